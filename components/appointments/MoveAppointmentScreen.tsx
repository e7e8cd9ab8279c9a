import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AppointmentFormLoader } from '@/components/appointments/AppointmentFormLoader';
import { AppointmentSummaryCard } from '@/components/appointments/AppointmentSummaryCard';
import { FreeTimeChips } from '@/components/appointments/FreeTimeChips';
import { NotifyClientSwitch } from '@/components/appointments/NotifyClientSwitch';
import { OverlapNotice } from '@/components/appointments/OverlapNotice';
import { WhenRows } from '@/components/appointments/WhenRows';
import { SeriesScopeChoice } from '@/components/series/SeriesScopeChoice';
import { Button } from '@/components/ui/Button';
import { ModalScreen } from '@/components/ui/ModalScreen';
import { Section } from '@/components/ui/Section';
import { useMove } from '@/hooks/appointments/useMove';
import { usePractitioner } from '@/hooks/data/usePractitioner';
import { useDiscardGuard } from '@/hooks/useDiscardGuard';
import { showAgendaTime } from '@/stores/agenda';
import type { Appointment } from '@/types/models';
import { isSameInstant } from '@/utils/appointmentTimes';

export function MoveAppointmentScreen({ appointmentId }: { appointmentId: string }): ReactElement {
  const { t } = useTranslation();
  return (
    <AppointmentFormLoader
      title={t('appointments.move.title')}
      appointmentId={appointmentId}
      requiresBooked
    >
      {(appointment) => <MoveForm appointment={appointment} />}
    </AppointmentFormLoader>
  );
}

function MoveForm({ appointment }: { appointment: Appointment }): ReactElement {
  const { t } = useTranslation();
  const { timezone } = usePractitioner();
  const [startsAt, setStartsAt] = useState(appointment.starts_at);
  const isMoved = !isSameInstant(startsAt, appointment.starts_at);
  const leaveScreen = useDiscardGuard(isMoved);
  const { check, scope, notice, confirmButton } = useMove(appointment, startsAt, () => {
    showAgendaTime(startsAt, timezone);
    leaveScreen();
  });

  return (
    <ModalScreen
      title={t('appointments.move.title')}
      footer={<Button {...confirmButton} isDisabled={!isMoved} />}
    >
      <AppointmentSummaryCard appointment={appointment} />
      <Section title={t('appointments.move.newTime')}>
        <WhenRows range={check.range} onStartChange={setStartsAt} />
        <OverlapNotice check={check} onSelectStart={setStartsAt} />
      </Section>
      <FreeTimeChips range={check.range} movedId={appointment.id} onSelect={setStartsAt} />
      <SeriesScopeChoice scope={scope} />
      <NotifyClientSwitch notice={notice} lastStartsAt={check.lastStartsAt} />
    </ModalScreen>
  );
}
