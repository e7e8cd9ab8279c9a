import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { NotesEditorScreen } from '@/components/notes/NotesEditorScreen';
import { useWrites } from '@/hooks/data/useWrites';
import type { Client } from '@/types/models';
import { getClientNotesDraftKey } from '@/utils/clientForm';
import { getFullName } from '@/utils/text';

export function ClientNotesScreen({ client }: { client: Client }): ReactElement {
  const { t } = useTranslation();
  const { updateRecord } = useWrites();
  const [initialClient] = useState(client);
  return (
    <NotesEditorScreen
      title={t('clients.notes.screenTitle')}
      subject={getFullName(client)}
      draftKey={getClientNotesDraftKey(client.id)}
      record={initialClient}
      onSave={(record, notes) => updateRecord('clients', record, { notes })}
    />
  );
}
