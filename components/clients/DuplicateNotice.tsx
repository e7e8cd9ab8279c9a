import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useWatch, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Notice } from '@/components/ui/Notice';
import { useInputFormats } from '@/hooks/clients/useInputFormats';
import { useClients } from '@/hooks/data/useClients';
import type { Client } from '@/types/models';
import { findLikelyDuplicates } from '@/utils/clientDuplicates';
import { parseIdentity, type ClientFields, type ClientFormValues } from '@/utils/clientForm';
import { getFullName } from '@/utils/text';

interface DuplicateNoticeProps {
  control: Control<ClientFormValues, unknown, ClientFields>;
  /** The client being edited. Whoever already resembled them is not reported. */
  initialClient?: Client;
}

export function DuplicateNotice({
  control,
  initialClient,
}: DuplicateNoticeProps): ReactElement | null {
  const { t } = useTranslation();
  const { data: clients = [] } = useClients();
  const identity = parseIdentity(useWatch({ control }), useInputFormats());
  const duplicate = findLikelyDuplicates(clients, identity).find(
    ({ client }) =>
      !initialClient ||
      (client.id !== initialClient.id &&
        findLikelyDuplicates([client], initialClient).length === 0),
  );
  if (!duplicate) return null;

  const { client, matchedField } = duplicate;
  return (
    <Notice
      tone="warning"
      icon="users"
      message={t(`clients.duplicate.${matchedField}`, { name: getFullName(client) })}
      action={{
        label: t('clients.duplicate.open'),
        onPress: () => router.replace(`/client/${client.id}`),
      }}
    />
  );
}
