import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ClientPicker, type ClientPickerProps } from '@/components/appointments/ClientPicker';
import { ClientRow } from '@/components/clients/ClientRow';
import { Avatar } from '@/components/ui/Avatar';
import { Card } from '@/components/ui/Card';
import { Row } from '@/components/ui/Row';
import { Section } from '@/components/ui/Section';
import { Text } from '@/components/ui/Text';
import type { ClientChoice } from '@/hooks/appointments/useAppointmentSelection';
import { useClients } from '@/hooks/data/useClients';

interface ClientFieldProps extends ClientPickerProps {
  choice: ClientChoice | null;
  onClear: () => void;
}

export function ClientField({ choice, onClear, ...pickerProps }: ClientFieldProps): ReactElement {
  const { t } = useTranslation();
  return (
    <Section title={t('appointments.form.client')}>
      {choice ? (
        <ChosenClient choice={choice} onPress={onClear} />
      ) : (
        <ClientPicker {...pickerProps} />
      )}
    </Section>
  );
}

function ChosenClient({
  choice,
  onPress,
}: {
  choice: ClientChoice;
  onPress: () => void;
}): ReactElement {
  const { t } = useTranslation();
  const client = useClients().data?.find(({ id }) => id === choice.id);
  const trailing = (
    <Text variant="secondary" weight="semibold" color="primary-strong">
      {t('appointments.form.changeClient')}
    </Text>
  );
  return (
    <Card>
      {client ? (
        <ClientRow client={client} trailing={trailing} onPress={onPress} />
      ) : (
        <Row
          leading={<Avatar name={choice.name} />}
          title={choice.name}
          subtitle={choice.id ? undefined : t('appointments.form.newClient')}
          trailing={trailing}
          onPress={onPress}
        />
      )}
    </Card>
  );
}
