import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AppointmentFormLoader } from '@/components/appointments/AppointmentFormLoader';
import { PreviousNote } from '@/components/appointments/PreviousNote';
import { NotesEditorScreen } from '@/components/notes/NotesEditorScreen';
import { useDayFormatter } from '@/hooks/appointments/useDayFormatter';
import { useWrites } from '@/hooks/data/useWrites';
import { getNotesDraftKey } from '@/utils/appointmentForm';
import { joinDetails } from '@/utils/text';

export function AppointmentNotesScreen({ appointmentId }: { appointmentId: string }): ReactElement {
  const { t } = useTranslation();
  const { formatShortDay } = useDayFormatter();
  const { updateRecord } = useWrites();
  const title = t('appointments.notes.editorTitle');
  return (
    <AppointmentFormLoader title={title} appointmentId={appointmentId}>
      {(appointment) => (
        <NotesEditorScreen
          title={title}
          subject={joinDetails(appointment.client_name, formatShortDay(appointment.starts_at))}
          draftKey={getNotesDraftKey(appointment.id)}
          record={appointment}
          onSave={(record, notes) => updateRecord('appointments', record, { notes: notes || null })}
        >
          <PreviousNote appointment={appointment} />
        </NotesEditorScreen>
      )}
    </AppointmentFormLoader>
  );
}
