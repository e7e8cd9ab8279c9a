import { useLocalSearchParams } from 'expo-router';
import { Fragment, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import { PageHeader } from '@/components/ui/PageHeader';
import { QueryContent } from '@/components/ui/QueryContent';
import { Screen } from '@/components/ui/Screen';
import { DetailSkeleton } from '@/components/ui/Skeleton';
import { StatusMessage } from '@/components/ui/StatusMessage';
import { useClient } from '@/hooks/data/useClients';
import { navigateBack } from '@/services/navigation';
import type { Client } from '@/types/models';

interface ClientLoaderProps {
  dismissal: 'back' | 'close';
  /** Renders a whole screen. */
  children: (client: Client) => ReactElement;
}

/** The loading, error and deleted states of a route whose `id` parameter is a client's. */
export function ClientLoader({ dismissal, children }: ClientLoaderProps): ReactElement {
  const { t } = useTranslation();
  const query = useClient(useLocalSearchParams<{ id: string }>().id);
  if (query.data) return <Fragment key={query.data.id}>{children(query.data)}</Fragment>;
  return (
    <Screen header={<PageHeader title={t('clients.detail.title')} dismissal={dismissal} />}>
      {query.error?.code === 'not_found' ? (
        <StatusMessage
          icon="user-x"
          title={t('clients.detail.missingTitle')}
          message={t('clients.detail.missingMessage')}
        >
          <Button label={t('common.done')} onPress={navigateBack} />
        </StatusMessage>
      ) : (
        <QueryContent query={query} skeleton={<DetailSkeleton />}>
          {() => null}
        </QueryContent>
      )}
    </Screen>
  );
}
