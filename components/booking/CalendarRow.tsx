import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { LinkRow } from '@/components/booking/LinkRow';
import { getCalendarFileUrl } from '@/services/api/publicRequests';

export function CalendarRow({ token }: { token: string }): ReactElement {
  const { t } = useTranslation();
  return (
    <LinkRow
      href={getCalendarFileUrl(token)}
      icon="calendar"
      title={t('booking.appointment.addToCalendar')}
    />
  );
}
