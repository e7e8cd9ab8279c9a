const DETAIL_SEPARATOR = ' · ';

/** For a date that starts a line: most languages write weekdays and months in lower case. */
export function capitalize(text: string): string {
  return text.charAt(0).toUpperCase() + text.slice(1);
}

/** Lower case without accents, for comparing and searching. */
export function foldText(text: string): string {
  return text
    .normalize('NFD')
    .replace(/[\u0300-\u036f]/g, '')
    .toLowerCase();
}

export function getFullName(person: { first_name: string; last_name: string }): string {
  return `${person.first_name} ${person.last_name}`.trim();
}

/** The first letters of the first and the last word of `name`. */
export function getInitials(name: string): string {
  const [first = '', ...others] = name
    .trim()
    .split(/\s+/)
    .map((word) => Array.from(word)[0]);
  return (first + (others.at(-1) ?? '')).toUpperCase();
}

/** Joins the parts of a secondary line, skipping empty ones: "45 min · €60". */
export function joinDetails(...details: (string | false | null | undefined)[]): string {
  return details.filter(Boolean).join(DETAIL_SEPARATOR);
}

/**
 * Makes a line from `joinDetails` wrap between its details: in each one of at most `maxLength`
 * characters, spaces become non-breaking.
 */
export function preventDetailBreaks(line: string, maxLength: number): string {
  if (!line.includes(DETAIL_SEPARATOR)) return line;
  return line
    .split(DETAIL_SEPARATOR)
    .map((detail) => (detail.length > maxLength ? detail : detail.replaceAll(' ', '\u00a0')))
    .join(DETAIL_SEPARATOR);
}
