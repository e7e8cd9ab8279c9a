import { useQuery } from '@tanstack/react-query';

import { createDataResult, type DataResult } from '@/hooks/data/dataResult';
import { useProjectedRecords } from '@/hooks/data/useProjectedRecords';
import { servicesQuery } from '@/services/cache/queries';
import type { Service } from '@/types/models';

/** Every service, archived ones included, oldest first. */
export function useServices(): DataResult<Service[]> {
  const query = useQuery(servicesQuery);
  return createDataResult(useProjectedRecords('services', query.data), query);
}
