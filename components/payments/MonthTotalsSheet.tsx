import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { METHOD_ICONS } from '@/components/payments/methodIcons';
import { Button } from '@/components/ui/Button';
import { Row } from '@/components/ui/Row';
import { RowGroup } from '@/components/ui/RowGroup';
import { Sheet } from '@/components/ui/Sheet';
import { Text } from '@/components/ui/Text';
import { usePracticeFormatter } from '@/hooks/usePracticeFormatter';
import type { Schemas } from '@/types/models';
import { getMethodName } from '@/utils/payments';
import { capitalize } from '@/utils/text';

interface MonthTotalsSheetProps {
  total: Schemas['MonthTotal'];
  currency: string;
  onClose: () => void;
}

export function MonthTotalsSheet({
  total,
  currency,
  onClose,
}: MonthTotalsSheetProps): ReactElement {
  const { t } = useTranslation();
  const { formatDate, formatMoney } = usePracticeFormatter();
  const hasPayments = total.methods.length > 0;

  function openExport(): void {
    onClose();
    router.navigate(`/export-payments?month=${total.month}`);
  }

  return (
    <Sheet
      title={capitalize(formatDate(total.month, 'monthWithYear'))}
      message={
        hasPayments
          ? t('payments.tab.monthTotal', { amount: formatMoney(total.total_cents, currency) })
          : t('payments.tab.emptyMonth')
      }
      onClose={onClose}
    >
      {hasPayments && (
        <RowGroup>
          {total.methods.map((methodTotal) => {
            const name = getMethodName(methodTotal);
            return (
              <Row
                key={name}
                icon={METHOD_ICONS[name]}
                title={t(`payments.method.${name}`)}
                subtitle={t('payments.tab.paymentCount', { count: methodTotal.payment_count })}
                trailing={
                  <Text weight="semibold">{formatMoney(methodTotal.total_cents, currency)}</Text>
                }
              />
            );
          })}
        </RowGroup>
      )}
      <View className="gap-2">
        {hasPayments && <Button label={t('payments.tab.exportMonth')} onPress={openExport} />}
        <Button variant="plain" label={t('common.close')} onPress={onClose} />
      </View>
    </Sheet>
  );
}
