import { addDays, addMonths, getMonthStart, type LocalDate } from '@/utils/dates';

export const EXPORT_PRESETS = ['lastMonth', 'thisMonth', 'lastYear', 'thisYear'] as const;

export type ExportPreset = (typeof EXPORT_PRESETS)[number];

export const DEFAULT_EXPORT_PRESET: ExportPreset = 'lastMonth';

/** Both dates are included. */
export interface ExportPeriod {
  from: LocalDate;
  to: LocalDate;
}

export function getExportPeriod(preset: ExportPreset, today: LocalDate): ExportPeriod {
  const monthStart = getMonthStart(today);
  const yearStart = `${today.slice(0, 4)}-01-01`;
  switch (preset) {
    case 'lastMonth':
      return { from: addMonths(monthStart, -1), to: addDays(monthStart, -1) };
    case 'thisMonth':
      return { from: monthStart, to: today };
    case 'lastYear':
      return { from: addMonths(yearStart, -12), to: addDays(yearStart, -1) };
    case 'thisYear':
      return { from: yearStart, to: today };
  }
}
