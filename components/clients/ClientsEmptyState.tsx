import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { StatusMessage } from '@/components/ui/StatusMessage';

interface ClientsEmptyStateProps {
  searchText: string;
  hasArchivedClients: boolean;
}

export function ClientsEmptyState({
  searchText,
  hasArchivedClients,
}: ClientsEmptyStateProps): ReactElement {
  const { t } = useTranslation();
  const addButton = (
    <Button
      label={t('clients.list.add')}
      onPress={() => router.push({ pathname: '/new-client', params: { searchText } })}
    />
  );

  if (searchText !== '') {
    // Shown in the list, which has no gutter, and at its top, above the keyboard.
    return (
      <View className="px-5">
        <StatusMessage
          icon="search"
          title={t('clients.list.noMatchTitle')}
          message={t('clients.list.noMatchMessage')}
        >
          {addButton}
        </StatusMessage>
      </View>
    );
  }
  if (hasArchivedClients) {
    return (
      <StatusMessage
        title={t('clients.list.allArchivedTitle')}
        message={t('clients.list.allArchivedMessage')}
      >
        {addButton}
        <Button
          variant="plain"
          label={t('clients.archive.title')}
          onPress={() => router.push('/archived-clients')}
        />
      </StatusMessage>
    );
  }
  return (
    <StatusMessage title={t('clients.list.emptyTitle')} message={t('clients.list.emptyMessage')}>
      {addButton}
      <Button
        variant="plain"
        label={t('clients.list.import')}
        onPress={() => router.push('/import-clients')}
      />
    </StatusMessage>
  );
}
