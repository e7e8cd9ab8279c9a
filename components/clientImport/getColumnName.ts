import { t } from 'i18next';

import type { ImportColumn } from '@/utils/clientImport';

export function getColumnName({ header }: ImportColumn, index: number): string {
  return header || t('clientImport.columns.unnamed', { number: index + 1 });
}
