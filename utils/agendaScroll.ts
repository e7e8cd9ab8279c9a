const DEFAULT_START_MINUTE = 8 * 60;

interface ScrollTargetInput {
  /** When the opening hours and the appointments of the visible dates start. */
  startMinutes: number[];
  /** Null unless today is visible. */
  nowMinute: number | null;
  /** How far below the top the current time may be. */
  maxLeadMinutes: number;
}

/** The full hour to show at the top: the start of the working day, unless that hides the now line. */
export function getDefaultTopMinute(input: ScrollTargetInput): number {
  const { startMinutes, nowMinute, maxLeadMinutes } = input;
  const startMinute = startMinutes.length > 0 ? Math.min(...startMinutes) : DEFAULT_START_MINUTE;
  const topMinute =
    nowMinute === null
      ? startMinute
      : Math.max(nowMinute - maxLeadMinutes, Math.min(startMinute, nowMinute));
  return Math.floor(topMinute / 60) * 60;
}
