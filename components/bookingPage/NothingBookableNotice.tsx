import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Notice } from '@/components/ui/Notice';
import { useOpeningSchedule } from '@/hooks/agenda/useOpeningSchedule';
import { useServices } from '@/hooks/data/useServices';
import { useToday } from '@/hooks/useToday';

/** Shown when the page is open but has no service or no hours to offer. */
export function NothingBookableNotice(): ReactElement | null {
  const { t } = useTranslation();
  const today = useToday();
  const { data: services } = useServices();
  const schedule = useOpeningSchedule();

  if (services?.every((service) => service.archived || !service.online_bookable)) {
    return (
      <Notice
        tone="warning"
        message={t('bookingPage.noService')}
        action={{ label: t('practice.services'), onPress: () => router.push('/services') }}
      />
    );
  }
  if (schedule?.rules.length === 0 && schedule.extraHours.every(({ date }) => date < today)) {
    return (
      <Notice
        tone="warning"
        message={t('availability.hours.none')}
        action={{ label: t('availability.hours.edit'), onPress: () => router.push('/edit-hours') }}
      />
    );
  }
  return null;
}
