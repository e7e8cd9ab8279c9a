import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { CalendarFeedCard } from '@/components/practice/CalendarFeedCard';
import { DeleteRow } from '@/components/practice/DeleteRow';
import { Button } from '@/components/ui/Button';
import { Notice } from '@/components/ui/Notice';
import { PageHeader } from '@/components/ui/PageHeader';
import { Row } from '@/components/ui/Row';
import { RowGroup } from '@/components/ui/RowGroup';
import { Screen } from '@/components/ui/Screen';
import { StatusMessage } from '@/components/ui/StatusMessage';
import { showSuccess } from '@/hooks/appointments/showSuccess';
import { useIsOffline } from '@/hooks/data/useSyncState';
import { useCalendarFeed } from '@/hooks/practice/useCalendarFeed';
import { useAction } from '@/hooks/useAction';
import { askConfirmation } from '@/stores/confirmation';

export function CalendarFeedScreen(): ReactElement {
  const { t } = useTranslation();
  const isOffline = useIsOffline();
  const { feedUrl, createFeed, revokeFeed } = useCalendarFeed();
  const creation = useAction(createFeed);
  const { run: replaceFeed } = useAction(async () => {
    const isConfirmed = await askConfirmation({
      title: t('practice.feed.replaceTitle'),
      message: t('practice.feed.replaceMessage'),
      confirmLabel: t('practice.feed.replaceConfirm'),
    });
    if (!isConfirmed) return;
    await createFeed();
    showSuccess(t('practice.feed.replaced'));
  });
  const header = <PageHeader title={t('practice.feed.title')} />;
  const privacyNotice = <Notice icon="lock" message={t('practice.feed.privacy')} />;

  if (feedUrl === null) {
    return (
      <Screen
        header={header}
        footer={
          <>
            {isOffline && <Notice tone="warning" message={t('common.needsConnection')} />}
            <Button
              label={t('practice.feed.create')}
              isDisabled={isOffline}
              isLoading={creation.isRunning}
              onPress={() => creation.run()}
            />
          </>
        }
      >
        <StatusMessage
          icon="calendar"
          title={t('practice.feed.offTitle')}
          message={t('practice.feed.offMessage')}
        />
        {privacyNotice}
      </Screen>
    );
  }
  return (
    <Screen header={header}>
      <CalendarFeedCard feedUrl={feedUrl} />
      {privacyNotice}
      <RowGroup>
        <Row
          icon="refresh-cw"
          title={t('practice.feed.replace')}
          subtitle={t(isOffline ? 'common.needsConnection' : 'practice.feed.replaceHint')}
          isDisabled={isOffline}
          onPress={() => replaceFeed()}
        />
        <DeleteRow
          title={t('practice.feed.revoke')}
          disabledReason={isOffline ? t('common.needsConnection') : undefined}
          confirmation={{
            title: t('practice.feed.revokeTitle'),
            message: t('practice.feed.revokeMessage'),
            confirmLabel: t('practice.feed.revokeConfirm'),
          }}
          onDelete={revokeFeed}
        />
      </RowGroup>
    </Screen>
  );
}
