import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { IconTile } from '@/components/ui/IconTile';
import { Row } from '@/components/ui/Row';
import { usePracticeFormatter } from '@/hooks/usePracticeFormatter';
import type { Appointment } from '@/types/models';
import { joinDetails } from '@/utils/text';

const CHANGE_ICONS = {
  booked: 'calendar',
  rescheduled: 'corner-up-right',
  cancelled: 'x',
} as const;

export function ActivityRow({ appointment }: { appointment: Appointment }): ReactElement | null {
  const { t } = useTranslation();
  const { formatInstantDate, formatTime } = usePracticeFormatter();
  const { id, client_name, starts_at, unseen_change: change } = appointment;
  if (!change) return null;
  return (
    <Row
      leading={<IconTile icon={CHANGE_ICONS[change]} isDestructive={change === 'cancelled'} />}
      title={client_name}
      subtitle={joinDetails(
        t(`agenda.activity.change.${change}`),
        `${formatInstantDate(starts_at, 'medium')}, ${formatTime(starts_at)}`,
      )}
      onPress={() => router.push(`/appointment/${id}`)}
    />
  );
}
