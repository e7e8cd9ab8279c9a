import { createContext, use } from 'react';

import type { Service } from '@/types/models';
import type { GridGeometry } from '@/utils/agendaDrag';
import type { GridView } from '@/utils/agendaPeriods';
import type { Formatter } from '@/utils/formatter';
import type { OpeningSchedule } from '@/utils/openingHours';

export interface GridContextValue extends GridGeometry {
  view: GridView;
  gutterWidth: number;
  /** The text size factor that the grid's lengths include. */
  fontScale: number;
  formatter: Formatter;
  services: Service[] | undefined;
  schedule: OpeningSchedule | undefined;
}

/** Spares each block its own query subscriptions. An appointment edit does not change it. */
export const GridContext = createContext<GridContextValue | null>(null);

export function useGridContext(): GridContextValue {
  const value = use(GridContext);
  if (!value) throw new Error('useGridContext requires a GridContext provider');
  return value;
}
