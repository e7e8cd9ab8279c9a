import { useTranslation } from 'react-i18next';

import { useServices } from '@/hooks/data/useServices';
import type { Appointment } from '@/types/models';

/** What a payment made now would be for, as its receipt names it. */
export function useServiceName(appointment: Appointment | undefined): string | undefined {
  const { t } = useTranslation();
  const { data: services } = useServices();
  if (appointment?.status === 'no_show' || appointment?.status === 'cancelled') {
    return t('payments.missedAppointmentFee');
  }
  return services?.find(({ id }) => id === appointment?.service_id)?.name;
}
