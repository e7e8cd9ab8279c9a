import type { IconName } from '@/components/ui/Icon';
import type { MethodName } from '@/utils/payments';

export const METHOD_ICONS: Record<MethodName, IconName> = {
  card_present: 'credit-card',
  cash: 'file-text',
  card_terminal: 'tablet',
  cheque: 'edit-3',
  transfer: 'repeat',
  other: 'more-horizontal',
};
