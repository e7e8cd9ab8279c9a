import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { EditorLoader } from '@/components/form/EditorLoader';
import { Button } from '@/components/ui/Button';
import { ModalScreen } from '@/components/ui/ModalScreen';
import { StatusMessage } from '@/components/ui/StatusMessage';
import { useAppointment } from '@/hooks/data/useAppointments';
import { navigateBack } from '@/services/navigation';
import type { Appointment } from '@/types/models';

interface AppointmentFormLoaderProps {
  title: string;
  appointmentId: string;
  requiresBooked?: boolean;
  children: (appointment: Appointment) => ReactElement;
}

/** Hands a form the appointment as it was when first known, which its write is checked against. */
export function AppointmentFormLoader({
  title,
  appointmentId,
  requiresBooked = false,
  children,
}: AppointmentFormLoaderProps): ReactElement {
  const { t } = useTranslation();
  const query = useAppointment(appointmentId);
  return (
    <EditorLoader title={title} query={query} select={(appointment) => appointment}>
      {(appointment) =>
        requiresBooked && appointment.status !== 'booked' ? (
          <ModalScreen title={title}>
            <StatusMessage
              icon="calendar"
              title={t('appointments.notBooked.title')}
              message={t('appointments.notBooked.message')}
            >
              <Button label={t('common.back')} onPress={navigateBack} />
            </StatusMessage>
          </ModalScreen>
        ) : (
          children(appointment)
        )
      }
    </EditorLoader>
  );
}
