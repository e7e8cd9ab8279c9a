import { useTranslation } from 'react-i18next';

import { showSuccess } from '@/hooks/appointments/showSuccess';
import { useWrites } from '@/hooks/data/useWrites';
import { useAction } from '@/hooks/useAction';
import type { Client } from '@/types/models';
import { getFullName } from '@/utils/text';

/** Returns a function that archives `client`, or restores an archived one. */
export function useClientArchiving(client: Client): () => Promise<void> {
  const { t } = useTranslation();
  const { updateRecord } = useWrites();
  return useAction(async () => {
    const archived = !client.archived;
    await updateRecord('clients', client, { archived });
    const name = getFullName(client);
    showSuccess(t(archived ? 'clients.archive.archived' : 'clients.archive.restored', { name }));
  }).run;
}
