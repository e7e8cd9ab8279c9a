import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { NextPageButton } from '@/components/payments/NextPageButton';
import { Avatar } from '@/components/ui/Avatar';
import { Button } from '@/components/ui/Button';
import { PageHeader } from '@/components/ui/PageHeader';
import { QueryContent } from '@/components/ui/QueryContent';
import { Row } from '@/components/ui/Row';
import { RowGroup } from '@/components/ui/RowGroup';
import { Screen } from '@/components/ui/Screen';
import { StatusMessage } from '@/components/ui/StatusMessage';
import { Text } from '@/components/ui/Text';
import { usePagedQuery } from '@/hooks/payments/usePagedQuery';
import { usePaymentLabels } from '@/hooks/payments/usePaymentLabels';
import { usePracticeFormatter } from '@/hooks/usePracticeFormatter';
import { navigateBack } from '@/services/navigation';
import type { Schemas } from '@/types/models';
import { joinDetails } from '@/utils/text';

type UnpaidAppointment = Schemas['UnpaidAppointment'];

export function UnpaidScreen(): ReactElement {
  const { t } = useTranslation();
  const query = usePagedQuery<UnpaidAppointment>('/payments/unpaid', {});
  return (
    <Screen header={<PageHeader title={t('payments.unpaid.title')} />} onRefresh={query.refetch}>
      <QueryContent query={query}>
        {(appointments) =>
          appointments.length > 0 ? (
            <RowGroup>
              {appointments.map((appointment) => (
                <UnpaidRow key={appointment.appointment_id} appointment={appointment} />
              ))}
            </RowGroup>
          ) : (
            <StatusMessage
              icon="check"
              tone="success"
              title={t('payments.unpaid.emptyTitle')}
              message={t('payments.unpaid.emptyMessage')}
            >
              <Button label={t('common.done')} onPress={navigateBack} />
            </StatusMessage>
          )
        }
      </QueryContent>
      <NextPageButton query={query} />
    </Screen>
  );
}

function UnpaidRow({ appointment }: { appointment: UnpaidAppointment }): ReactElement {
  const { t } = useTranslation();
  const { formatMoney } = usePracticeFormatter();
  const { describeDate } = usePaymentLabels();
  const { client_name, currency, due_cents, price_cents, starts_at, status } = appointment;
  return (
    <Row
      leading={<Avatar name={client_name} />}
      title={client_name}
      subtitle={joinDetails(
        describeDate(starts_at),
        status === 'no_show' ? t('agenda.mark.no_show') : appointment.service_name,
      )}
      onPress={() => router.navigate(`/appointment/${appointment.appointment_id}`)}
      trailing={
        <View className="items-end">
          <Text weight="semibold">{formatMoney(due_cents, currency)}</Text>
          {due_cents < price_cents && (
            <Text variant="caption" color="muted">
              {t('payments.unpaid.ofPrice', { amount: formatMoney(price_cents, currency) })}
            </Text>
          )}
        </View>
      }
    />
  );
}
