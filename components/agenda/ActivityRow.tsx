import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Avatar } from '@/components/ui/Avatar';
import { Badge } from '@/components/ui/Badge';
import { Row } from '@/components/ui/Row';
import { usePracticeFormatter } from '@/hooks/usePracticeFormatter';
import type { Appointment } from '@/types/models';
import { capitalize, joinDetails } from '@/utils/text';

const CHANGE_TONES = { booked: 'success', rescheduled: 'warning', cancelled: 'danger' } as const;

export function ActivityRow({ appointment }: { appointment: Appointment }): ReactElement {
  const { t } = useTranslation();
  const formatter = usePracticeFormatter();
  const change = appointment.unseen_change;
  return (
    <Row
      leading={<Avatar name={appointment.client_name} />}
      title={appointment.client_name}
      subtitle={joinDetails(
        capitalize(formatter.formatInstantDate(appointment.starts_at, 'medium')),
        formatter.formatTime(appointment.starts_at),
      )}
      trailing={
        change && (
          <Badge tone={CHANGE_TONES[change]} label={t(`agenda.activity.change.${change}`)} />
        )
      }
      onPress={() => router.push(`/appointment/${appointment.id}`)}
    />
  );
}
