import { useEffect, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { RejectedWriteCard } from '@/components/sync/RejectedWriteCard';
import { Button } from '@/components/ui/Button';
import { PageHeader } from '@/components/ui/PageHeader';
import { Screen } from '@/components/ui/Screen';
import { StatusMessage } from '@/components/ui/StatusMessage';
import { Text } from '@/components/ui/Text';
import { useSyncState } from '@/hooks/data/useSyncState';
import { useRejectedWrites } from '@/hooks/sync/useRejectedWrites';
import { navigateBack } from '@/services/navigation';
import { hideToast } from '@/stores/toast';

function EmptyState(): ReactElement {
  const { t } = useTranslation();
  const { pendingCount } = useSyncState();
  const content =
    pendingCount > 0
      ? ({
          icon: 'upload-cloud',
          title: t('sync.notSaved.pendingTitle'),
          message: t('sync.banner.pendingCount', { count: pendingCount }),
        } as const)
      : ({
          icon: 'check',
          tone: 'success',
          title: t('sync.notSaved.emptyTitle'),
          message: t('sync.notSaved.emptyMessage'),
        } as const);
  return (
    <StatusMessage {...content}>
      <Button label={t('common.done')} onPress={() => navigateBack()} />
    </StatusMessage>
  );
}

export function NotSavedScreen(): ReactElement {
  const { t } = useTranslation();
  const { writes } = useRejectedWrites();
  // The toast that reports a rejection would cover the back button.
  useEffect(hideToast, []);
  return (
    <Screen header={<PageHeader title={t('sync.notSaved.title')} />}>
      {writes.length === 0 ? (
        <EmptyState />
      ) : (
        <Text variant="secondary" color="muted">
          {t('sync.notSaved.intro')}
        </Text>
      )}
      {writes.map((write) => (
        <RejectedWriteCard key={write.id} write={write} />
      ))}
    </Screen>
  );
}
