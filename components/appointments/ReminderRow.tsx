import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Icon } from '@/components/ui/Icon';
import { Row } from '@/components/ui/Row';
import { SwitchRow } from '@/components/ui/SwitchRow';
import { useDayFormatter } from '@/hooks/appointments/useDayFormatter';
import { useWrites } from '@/hooks/data/useWrites';
import { useAction } from '@/hooks/useAction';
import type { Appointment } from '@/types/models';
import type { ReminderState } from '@/utils/reminderState';

export function ReminderRow({
  appointment,
  state,
}: {
  appointment: Appointment;
  state: ReminderState;
}): ReactElement {
  const { t } = useTranslation();
  const { formatDayAndTime } = useDayFormatter();
  const { updateRecord } = useWrites();
  const setEnabled = useAction((reminder_enabled: boolean) =>
    updateRecord('appointments', appointment, { reminder_enabled }),
  );

  function describeState(): string {
    switch (state.kind) {
      case 'sent':
        return t('appointments.reminder.sent', { date: formatDayAndTime(state.sentAt) });
      case 'unavailable':
        return t(`appointments.reminder.${state.reason}`);
      case 'off':
        return t('appointments.reminder.off');
      case 'scheduled':
        return t('appointments.reminder.scheduled', {
          email: state.email,
          date: formatDayAndTime(state.dueAt),
        });
      case 'overdue':
        return t('appointments.reminder.overdue', { hours: state.leadHours });
    }
  }

  const content = { title: t('appointments.reminder.title'), subtitle: describeState() };
  if (state.kind === 'sent') {
    return <Row icon="bell" {...content} trailing={<Icon name="check" color="success" />} />;
  }
  if (state.kind === 'unavailable') return <Row icon="bell-off" {...content} />;
  return (
    <SwitchRow
      icon="bell"
      {...content}
      isOn={appointment.reminder_enabled}
      onChange={setEnabled.run}
    />
  );
}
