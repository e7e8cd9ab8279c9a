import { useQuery } from '@tanstack/react-query';

import { createDataResult, NOT_FOUND_ERROR, type DataResult } from '@/hooks/data/dataResult';
import { useProjectedRecords } from '@/hooks/data/useProjectedRecords';
import { clientsQuery } from '@/services/cache/queries';
import type { Client } from '@/types/models';

/** Every client, archived ones included, in no particular order. */
export function useClients(): DataResult<Client[]> {
  const query = useQuery(clientsQuery);
  return createDataResult(useProjectedRecords('clients', query.data), query);
}

/** A deleted or unknown client gives the error `not_found`. */
export function useClient(clientId: string): DataResult<Client> {
  const { data: clients, error, refetch } = useClients();
  const client = clients?.find(({ id }) => id === clientId);
  return createDataResult(client, { error: clients ? NOT_FOUND_ERROR : error, refetch });
}
