import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { NotifyClientSwitch } from '@/components/appointments/NotifyClientSwitch';
import { OverlapNotice } from '@/components/appointments/OverlapNotice';
import { SeriesScopeChoice } from '@/components/series/SeriesScopeChoice';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Sheet } from '@/components/ui/Sheet';
import { Text } from '@/components/ui/Text';
import { useDayFormatter } from '@/hooks/appointments/useDayFormatter';
import { useMove } from '@/hooks/appointments/useMove';
import { usePracticeFormatter } from '@/hooks/usePracticeFormatter';
import type { Appointment } from '@/types/models';
import type { TimeRange } from '@/utils/appointmentFilter';
import { getAppointmentRange } from '@/utils/appointmentTimes';
import type { Instant } from '@/utils/dates';
import { capitalize } from '@/utils/text';

interface MoveConfirmationSheetProps {
  appointment: Appointment;
  startsAt: Instant;
  /** Called after the move is saved, and when it is dismissed. */
  onClose: () => void;
}

export function MoveConfirmationSheet({
  appointment,
  startsAt,
  onClose,
}: MoveConfirmationSheetProps): ReactElement {
  const { t } = useTranslation();
  const { check, scope, notice, confirmButton } = useMove(appointment, startsAt, onClose);
  return (
    <Sheet
      title={t('appointments.move.confirmTitle')}
      message={appointment.client_name}
      onClose={onClose}
    >
      <Card className="flex-row">
        <MoveTime side="from" range={getAppointmentRange(appointment)} />
        <MoveTime side="to" range={check.range} />
      </Card>
      <OverlapNotice check={check} />
      <SeriesScopeChoice scope={scope} />
      <NotifyClientSwitch notice={notice} lastStartsAt={check.lastStartsAt} />
      <View className="gap-2">
        <Button {...confirmButton} />
        <Button label={t('common.cancel')} variant="plain" onPress={onClose} />
      </View>
    </Sheet>
  );
}

function MoveTime({ side, range }: { side: 'from' | 'to'; range: TimeRange }): ReactElement {
  const { t } = useTranslation();
  const { formatTimeRange } = usePracticeFormatter();
  const { formatMediumDay } = useDayFormatter();
  const isNew = side === 'to';
  return (
    <View accessible className={`flex-1 px-4 py-3 ${isNew ? 'bg-surface-tinted' : ''}`}>
      <Text variant="caption" weight="semibold" color={isNew ? 'primary-strong' : 'muted'}>
        {t(`appointments.move.${side}`)}
      </Text>
      <Text weight={isNew ? 'bold' : 'medium'} color={isNew ? 'foreground' : 'muted'}>
        {formatTimeRange(range.from, range.to)}
      </Text>
      <Text variant="secondary" color="muted">
        {capitalize(formatMediumDay(range.from))}
      </Text>
    </View>
  );
}
