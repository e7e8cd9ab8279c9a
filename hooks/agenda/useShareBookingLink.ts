import { usePractitioner } from '@/hooks/data/usePractitioner';
import { useAction } from '@/hooks/useAction';
import { useAdapters } from '@/hooks/useAdapters';

export function useShareBookingLink(): () => Promise<void> {
  const { share } = useAdapters();
  const { booking_url } = usePractitioner();
  return useAction(() => share.shareText(booking_url)).run;
}
