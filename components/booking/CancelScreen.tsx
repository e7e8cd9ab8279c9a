import { Redirect, router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { AppointmentScreenProps } from '@/components/booking/AppointmentLoader';
import { AppointmentSummary } from '@/components/booking/AppointmentSummary';
import { PageHeading } from '@/components/booking/PageHeading';
import { PracticePage } from '@/components/booking/PracticePage';
import { Button } from '@/components/ui/Button';
import { Notice } from '@/components/ui/Notice';
import { useAppointmentChange } from '@/hooks/booking/useAppointmentChange';
import { cancelClientAppointment } from '@/services/api/publicRequests';

export function CancelScreen({ token, appointment }: AppointmentScreenProps): ReactElement {
  const { t } = useTranslation();
  const { run, isRunning, errorMessage } = useAppointmentChange(token);
  const appointmentHref = { pathname: '/booking/[token]', params: { token } };

  if (!appointment.can_cancel) return <Redirect href={appointmentHref} />;

  const title = t('booking.cancel.title');
  return (
    <PracticePage
      title={title}
      practitioner={appointment}
      footer={
        <View className="gap-2">
          {errorMessage !== null && <Notice tone="error" message={errorMessage} />}
          <Button
            variant="danger"
            label={t('booking.cancel.confirm')}
            isLoading={isRunning}
            onPress={() => run(() => cancelClientAppointment(token))}
          />
          <Button
            variant="plain"
            label={t('booking.cancel.keep')}
            isDisabled={isRunning}
            onPress={() => router.dismissTo(appointmentHref)}
          />
        </View>
      }
    >
      <PageHeading
        title={title}
        message={t('booking.cancel.message', { name: appointment.display_name })}
      />
      <AppointmentSummary appointment={appointment} />
    </PracticePage>
  );
}
