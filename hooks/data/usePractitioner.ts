import { useQuery } from '@tanstack/react-query';
import { useMemo, useState } from 'react';

import { createDataResult, type DataResult } from '@/hooks/data/dataResult';
import { usePatchedRecords } from '@/hooks/data/useProjectedRecords';
import { practitionerQuery } from '@/services/cache/queries';
import type { Practitioner } from '@/types/models';

/** For route guards. Mount it only while signed in. */
export function usePractitionerState(): DataResult<Practitioner> & { needsOnboarding: boolean } {
  const query = useQuery(practitionerQuery);
  const records = useMemo(() => (query.data ? [query.data] : undefined), [query.data]);
  const practitioner = usePatchedRecords('practitioner', records)?.[0];
  return { ...createDataResult(practitioner, query), needsOnboarding: query.data === null };
}

/** For screens behind the guard, where the practitioner is known. */
export function usePractitioner(): Practitioner {
  const { data } = usePractitionerState();
  // A screen can render once more between sign-out and its removal.
  const [initialData] = useState(data);
  const practitioner = data ?? initialData;
  if (!practitioner) throw new Error('usePractitioner requires an onboarded practitioner');
  return practitioner;
}
