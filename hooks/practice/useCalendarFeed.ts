import { usePractitioner } from '@/hooks/data/usePractitioner';
import { useServerCache } from '@/hooks/data/useServerCache';
import { api } from '@/services/api/client';
import type { Practitioner } from '@/types/models';

interface CalendarFeed {
  /** Null while the feed is off. */
  feedUrl: string | null;
  /** Also revokes the previous address. */
  createFeed: () => Promise<void>;
  revokeFeed: () => Promise<void>;
}

export function useCalendarFeed(): CalendarFeed {
  const { calendar_feed_url } = usePractitioner();
  const { storeRecord } = useServerCache();

  async function sendRequest(method: 'POST' | 'DELETE'): Promise<void> {
    await api.request({ method, url: '/calendar-feed' });
    // Unlike `refreshRecord`, this rejects, so a revoked address is never shown as the new one.
    const { data } = await api.get<Practitioner>('/practitioner');
    storeRecord('practitioner', data);
  }

  return {
    feedUrl: calendar_feed_url,
    createFeed: () => sendRequest('POST'),
    revokeFeed: () => sendRequest('DELETE'),
  };
}
