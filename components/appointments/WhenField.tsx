import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { OverlapNotice } from '@/components/appointments/OverlapNotice';
import { WhenRows } from '@/components/appointments/WhenRows';
import { FieldError } from '@/components/ui/FieldError';
import { Section } from '@/components/ui/Section';
import type { AppointmentSelection } from '@/hooks/appointments/useAppointmentSelection';
import type { OverlapCheck } from '@/hooks/appointments/useOverlapCheck';
import type { TimeError } from '@/utils/appointmentTimes';

interface WhenFieldProps {
  selection: AppointmentSelection;
  check: OverlapCheck;
  error: TimeError | null;
  children?: ReactNode;
}

export function WhenField({ selection, check, error, children }: WhenFieldProps): ReactElement {
  const { t } = useTranslation();
  return (
    <Section title={t('appointments.form.when')}>
      <WhenRows
        range={selection.range}
        onStartChange={selection.setStart}
        onEndTimeChange={selection.setEndTime}
      >
        {children}
      </WhenRows>
      {error && <FieldError message={t(`appointments.form.timeError.${error}`)} />}
      <OverlapNotice check={check} onSelectStart={selection.setStart} />
    </Section>
  );
}
