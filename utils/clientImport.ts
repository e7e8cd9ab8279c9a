import type { Schemas } from '@/types/models';

export type ImportResult = Schemas['ImportResult'];
export type ImportRow = Schemas['ImportRow'];
export type ImportColumn = Schemas['ImportColumn'];
export type ImportField = Schemas['ImportField'];
export type DateOrder = Schemas['DateOrder'];

/** Replaces what the server detects. */
export interface ImportOverrides {
  fields?: ImportField[];
  date_order?: DateOrder;
}

export const MAX_IMPORT_BYTE_COUNT = 20 * 1024 * 1024;

export const ROW_FILTERS = ['new', 'duplicate', 'problem'] as const;

export type RowFilter = (typeof ROW_FILTERS)[number];

const NAME_FIELDS: readonly ImportField[] = [
  'first_name',
  'last_name',
  'full_name',
  'reversed_full_name',
];

/** The other fields come only from a file that the app exported. */
const SELECTABLE_FIELDS: readonly ImportField[] = [
  ...NAME_FIELDS,
  'phone',
  'email',
  'birth_date',
  'notes',
  'ignored',
];

export function listFieldOptions({ field }: ImportColumn): ImportField[] {
  return [...new Set([...SELECTABLE_FIELDS, field])];
}

/** A vCard file has no columns, and always has names. */
export function isNameColumnMissing({ format, columns }: ImportResult): boolean {
  return format === 'csv' && !columns.some(({ field }) => NAME_FIELDS.includes(field));
}

/** A row with a problem is also in the group of its status. */
export function groupImportRows(rows: readonly ImportRow[]): Record<RowFilter, ImportRow[]> {
  return {
    new: rows.filter(({ status }) => status === 'new'),
    duplicate: rows.filter(({ status }) => status === 'duplicate'),
    problem: rows.filter(({ problems }) => problems.length > 0),
  };
}
