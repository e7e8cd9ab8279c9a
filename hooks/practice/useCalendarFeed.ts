import { usePractitioner } from '@/hooks/data/usePractitioner';
import { useServerCache } from '@/hooks/data/useServerCache';
import { api } from '@/services/api/client';

interface CalendarFeed {
  /** Null while the feed is off. */
  feedUrl: string | null;
  /** Also revokes the previous address. */
  createFeed: () => Promise<void>;
  revokeFeed: () => Promise<void>;
}

export function useCalendarFeed(): CalendarFeed {
  const { id, calendar_feed_url } = usePractitioner();
  const { refreshRecord } = useServerCache();

  async function sendRequest(method: 'POST' | 'DELETE'): Promise<void> {
    await api.request({ method, url: '/calendar-feed' });
    await refreshRecord('practitioner', id);
  }

  return {
    feedUrl: calendar_feed_url,
    createFeed: () => sendRequest('POST'),
    revokeFeed: () => sendRequest('DELETE'),
  };
}
