/** Lengths are in points at the default text size. */
export const GRID_METRICS = {
  day: { columnCount: 1, hourHeight: 80, gutterWidth: 56, maxLeadMinutes: 120 },
  week: { columnCount: 7, hourHeight: 56, gutterWidth: 46, maxLeadMinutes: 300 },
} as const;

export const GRID_TOP_PADDING = 18;
/** Lets 24:00 scroll clear of the tab bar and its raised button. */
export const GRID_BOTTOM_PADDING = 56;

/** The grid's rows grow with the text size up to this factor, and so does the text in them. */
export const MAX_GRID_FONT_SCALE = 2;
/** For text in one of seven columns, which cannot widen. */
export const MAX_COLUMN_FONT_SCALE = 1.3;

/**
 * A week's column is about 48 points wide, too narrow for the caption size. The padding holds the
 * accent of a capital, which iOS clips above so short a line.
 */
export const WEEK_TEXT_STYLE = {
  fontSize: 10,
  lineHeight: 12,
  paddingTop: 2,
  marginTop: -2,
} as const;
