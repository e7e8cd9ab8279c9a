import { useContext } from 'react';

import { AdaptersContext } from '@/services/adapters/context';
import type { Adapters } from '@/services/adapters/types';

export function useAdapters(): Adapters {
  const adapters = useContext(AdaptersContext);
  if (!adapters) {
    throw new Error('useAdapters requires an AdaptersContext provider.');
  }
  return adapters;
}
