import { useServerCache } from '@/hooks/data/useServerCache';
import { useAction } from '@/hooks/useAction';
import { api } from '@/services/api/client';

/** Ends the offer to extend a series. The series can still be extended from an appointment. */
export function useDeclineExtension(
  onDeclined?: () => void,
): ReturnType<typeof useAction<[string]>> {
  const { refreshRecord } = useServerCache();
  return useAction(async (seriesId: string) => {
    await api.patch(`/series/${seriesId}`, { extension_declined: true });
    await refreshRecord('series', seriesId);
    onDeclined?.();
  });
}
