import { useMemo } from 'react';

import type { DataResult } from '@/hooks/data/dataResult';
import { useClients } from '@/hooks/data/useClients';
import { usePractitioner } from '@/hooks/data/usePractitioner';
import { useStableArray } from '@/hooks/useStableArray';
import type { Client } from '@/types/models';
import { buildClientIndex, searchClients } from '@/utils/clientSearch';

/**
 * The clients that match `searchText`, archived ones included, sorted by last name.
 * The array keeps its identity while the matches stay the same.
 */
export function useClientSearch(searchText: string): DataResult<Client[]> {
  const { country } = usePractitioner();
  const { data: clients, error, refetch } = useClients();
  const index = useMemo(() => clients && buildClientIndex(clients), [clients]);
  const matches = useMemo(
    () => index && searchClients(index, searchText, country),
    [index, searchText, country],
  );
  return { data: useStableArray(matches), error, refetch };
}
