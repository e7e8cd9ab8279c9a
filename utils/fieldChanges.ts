function isSameValue(fieldName: string, first: unknown, second: unknown): boolean {
  // One instant has several spellings.
  if (fieldName.endsWith('_at') && typeof first === 'string' && typeof second === 'string') {
    return Date.parse(first) === Date.parse(second);
  }
  return first === second;
}

export function omitUndefinedFields<T extends object>(fields: T): T & Record<string, unknown> {
  const entries = Object.entries(fields).filter(([, value]) => value !== undefined);
  return Object.fromEntries(entries) as T & Record<string, unknown>;
}

export function pickFields(record: object, fieldNames: string[]): Record<string, unknown> {
  return Object.fromEntries(Object.entries(record).filter(([name]) => fieldNames.includes(name)));
}

/** The `fields` whose value differs from the one in `record`. */
export function pickChangedFields(record: object, fields: object): Record<string, unknown> {
  const previousValues = pickFields(record, Object.keys(fields));
  return Object.fromEntries(
    Object.entries(omitUndefinedFields(fields)).filter(
      ([name, value]) => !isSameValue(name, previousValues[name], value),
    ),
  );
}
