import { createContext } from 'react';

import type { Adapters } from './types';

export const AdaptersContext = createContext<Adapters | null>(null);
