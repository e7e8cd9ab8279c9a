import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { BookingRulesSection } from '@/components/availability/BookingRulesSection';
import { ExtraHoursSection } from '@/components/availability/ExtraHoursSection';
import { TimeOffSection } from '@/components/availability/TimeOffSection';
import { WeeklyHoursSection } from '@/components/availability/WeeklyHoursSection';
import { PageHeader } from '@/components/ui/PageHeader';
import { Screen } from '@/components/ui/Screen';
import { useAvailability, useExtraHours, useTimeOff } from '@/hooks/data/useAvailability';
import { usePractitionerState } from '@/hooks/data/usePractitioner';

export function AvailabilityScreen(): ReactElement {
  const { t } = useTranslation();
  const queries = [useAvailability(), useTimeOff(), useExtraHours(), usePractitionerState()];
  return (
    <Screen
      header={<PageHeader title={t('practice.availability')} />}
      onRefresh={() => Promise.all(queries.map((query) => query.refetch()))}
    >
      <WeeklyHoursSection />
      <TimeOffSection />
      <ExtraHoursSection />
      <BookingRulesSection />
    </Screen>
  );
}
