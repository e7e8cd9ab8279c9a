import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Avatar } from '@/components/ui/Avatar';
import { Row } from '@/components/ui/Row';
import { RowGroup } from '@/components/ui/RowGroup';
import { Section } from '@/components/ui/Section';
import { useAgendaRange } from '@/hooks/data/useAgenda';
import { useServices } from '@/hooks/data/useServices';
import { useNow } from '@/hooks/useNow';
import { usePracticeFormatter } from '@/hooks/usePracticeFormatter';
import { addDays, getElapsedMinutes, toLocalDate, type Instant } from '@/utils/dates';
import { capitalize, joinDetails } from '@/utils/text';

const LOOKAHEAD_DAYS = 60;

export function NextUp(): ReactElement | null {
  const { t } = useTranslation();
  const formatter = usePracticeFormatter();
  const now = useNow();
  const today = toLocalDate(now, formatter.timezone);
  const services = useServices().data;
  const appointment = useAgendaRange(today, addDays(today, LOOKAHEAD_DAYS)).data?.find(
    ({ status, starts_at }) => status === 'booked' && new Date(starts_at) > now,
  );
  if (!appointment) return null;

  function describeStart(startsAt: Instant): string {
    const minutes = Math.ceil(getElapsedMinutes(now, startsAt));
    if (minutes < 60) return t('agenda.nextUp.inMinutes', { minutes });
    const date = toLocalDate(startsAt, formatter.timezone);
    const nearbyDays = { [today]: t('common.today'), [addDays(today, 1)]: t('common.tomorrow') };
    const day = nearbyDays[date] ?? capitalize(formatter.formatDate(date, 'medium'));
    return `${day}, ${formatter.formatTime(startsAt)}`;
  }

  const service = services?.find(({ id }) => id === appointment.service_id);
  return (
    <Section title={t('agenda.nextUp.title')}>
      <RowGroup>
        <Row
          leading={<Avatar name={appointment.client_name} />}
          title={appointment.client_name}
          subtitle={joinDetails(describeStart(appointment.starts_at), service?.name)}
          onPress={() => router.push(`/appointment/${appointment.id}`)}
        />
      </RowGroup>
    </Section>
  );
}
