import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { ContactButtons } from '@/components/appointments/ContactButtons';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Row } from '@/components/ui/Row';
import { usePractitioner } from '@/hooks/data/usePractitioner';
import { useWrites } from '@/hooks/data/useWrites';
import { useAction } from '@/hooks/useAction';
import { askConfirmation } from '@/stores/confirmation';
import type { Appointment, Client } from '@/types/models';
import { splitFullName } from '@/utils/appointmentForm';
import { formatPhoneNumber } from '@/utils/phone';

interface BookedAsCardProps {
  appointment: Appointment;
  client: Client;
}

/** The name and the phone typed in an online booking, where they differ from the client's. */
export function BookedAsCard({ appointment, client }: BookedAsCardProps): ReactElement | null {
  const { t } = useTranslation();
  const { country } = usePractitioner();
  const { createRecord, updateRecord } = useWrites();
  const { booked_name: name, booked_phone: phone } = appointment;

  const separateClient = useAction(async (bookedName: string) => {
    const isConfirmed = await askConfirmation({
      title: t('appointments.bookedAs.confirmTitle', { name: bookedName }),
      message: t('appointments.bookedAs.confirmMessage'),
      confirmLabel: t('appointments.bookedAs.confirm'),
    });
    if (!isConfirmed) return;
    const { id } = await createRecord('clients', {
      ...splitFullName(bookedName),
      email: client.email,
      phone,
    });
    await updateRecord('appointments', appointment, { client_id: id }, { notify_client: false });
  });
  const clearName = useAction(() =>
    updateRecord('appointments', appointment, { booked_name: null }),
  );
  if (!name && !phone) return null;

  const subtitleLines = [
    name && t('appointments.bookedAs.message'),
    phone && formatPhoneNumber(phone, country),
  ];
  return (
    <Card>
      <Row
        icon="users"
        title={
          name ? t('appointments.bookedAs.title', { name }) : t('appointments.bookedAs.phoneTitle')
        }
        subtitle={subtitleLines.filter(Boolean).join('\n')}
        trailing={<ContactButtons name={name ?? appointment.client_name} phone={phone} />}
      />
      {name ? (
        <View className="bg-surface-tinted">
          <Button
            variant="link"
            label={t('appointments.bookedAs.separate')}
            onPress={() => separateClient.run(name)}
          />
          <Button
            variant="plain"
            label={t('appointments.bookedAs.samePerson')}
            onPress={() => clearName.run()}
          />
        </View>
      ) : null}
    </Card>
  );
}
