import type { Schemas } from '@/types/models';
import { addDays, addMonths, getMonthStart, type LocalDate } from '@/utils/dates';

export const EXPORT_PRESETS = ['lastMonth', 'thisMonth', 'lastYear', 'thisYear'] as const;

export type ExportPreset = (typeof EXPORT_PRESETS)[number];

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

/** The period of the month that starts on `month`, and the preset that stands for it, if any. */
export function getMonthExport(
  month: LocalDate,
  today: LocalDate,
): { period: ExportPeriod; preset: ExportPreset | null } {
  const preset = (['lastMonth', 'thisMonth'] as const).find(
    (name) => getExportPeriod(name, today).from === month,
  );
  return preset
    ? { period: getExportPeriod(preset, today), preset }
    : { period: { from: month, to: addDays(addMonths(month, 1), -1) }, preset: null };
}

/** The first day of last month, or of this month when only this one of the two has payments. */
export function getDefaultExportMonth(
  today: LocalDate,
  summaries: Schemas['CurrencySummary'][] = [],
): LocalDate {
  const thisMonth = getMonthStart(today);
  const lastMonth = addMonths(thisMonth, -1);
  const paidMonths = summaries
    .flatMap(({ months }) => months)
    .filter(({ total_cents }) => total_cents > 0)
    .map(({ month }) => month);
  return paidMonths.includes(thisMonth) && !paidMonths.includes(lastMonth) ? thisMonth : lastMonth;
}
