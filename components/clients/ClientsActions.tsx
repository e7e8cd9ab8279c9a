import { router } from 'expo-router';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ClientsMenuButton } from '@/components/clients/ClientsMenuButton';
import { IconButton } from '@/components/ui/IconButton';

interface ClientsActionsProps {
  hasClients: boolean;
  archivedCount: number;
}

/** The header buttons of the Clients tab, memoized because each keystroke renders the header. */
export const ClientsActions = memo(function ClientsActions({
  hasClients,
  archivedCount,
}: ClientsActionsProps): ReactElement {
  const { t } = useTranslation();
  return (
    <>
      {hasClients && <ClientsMenuButton archivedCount={archivedCount} />}
      <IconButton
        icon="plus"
        label={t('clients.form.newTitle')}
        onPress={() => router.push('/new-client')}
      />
    </>
  );
});
