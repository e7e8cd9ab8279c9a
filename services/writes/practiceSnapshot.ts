import type { QueryClient } from '@tanstack/react-query';
import { t } from 'i18next';

import { getCachedAppointments } from '@/services/cache/cacheUpdates';
import { clientsQuery, practitionerQuery, servicesQuery } from '@/services/cache/queries';
import { getNow } from '@/services/clock';
import { useSyncStore } from '@/stores/sync';
import type { PracticeSnapshot } from '@/types/writes';
import { listEffects, projectRecords } from '@/utils/projection';

/** What the screens show now: the cache with the pending writes applied. */
export function getPracticeSnapshot(queryClient: QueryClient): PracticeSnapshot {
  const { pendingWrites } = useSyncStore.getState();
  const storedPractitioner = queryClient.getQueryData(practitionerQuery.queryKey);
  const [practitioner] = projectRecords(
    storedPractitioner ? [storedPractitioner] : [],
    listEffects(pendingWrites, 'practitioner'),
  );
  if (!practitioner) throw new Error('getPracticeSnapshot requires an onboarded practitioner');

  return {
    now: getNow(),
    deletedClientName: t('common.deletedClient'),
    practitioner,
    services: projectRecords(
      queryClient.getQueryData(servicesQuery.queryKey) ?? [],
      listEffects(pendingWrites, 'services'),
    ),
    clients: projectRecords(
      queryClient.getQueryData(clientsQuery.queryKey) ?? [],
      listEffects(pendingWrites, 'clients'),
    ),
    appointments: projectRecords(
      getCachedAppointments(queryClient),
      listEffects(pendingWrites, 'appointments'),
    ),
  };
}
