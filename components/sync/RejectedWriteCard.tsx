import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import {
  describeWriteAction,
  describeWriteSubject,
  WRITE_ICONS,
} from '@/components/sync/describeWrite';
import { RecordFields, WeeklyHoursFields } from '@/components/sync/WriteFields';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Notice } from '@/components/ui/Notice';
import { Row } from '@/components/ui/Row';
import { useRejectedWrites } from '@/hooks/sync/useRejectedWrites';
import { useAction } from '@/hooks/useAction';
import { usePracticeFormatter } from '@/hooks/usePracticeFormatter';
import { ApiError } from '@/services/api/http';
import { askConfirmation } from '@/stores/confirmation';
import { describeError } from '@/translation/describeError';
import type { RejectedWrite, Rejection, RetryMode } from '@/types/writes';

function getRetryMode({ code, blockedBy }: Rejection): RetryMode {
  if (blockedBy) return 'unchanged';
  if (code === 'overlap') return 'allowOverlap';
  return code === 'edit_conflict' ? 'overwrite' : 'unchanged';
}

export function RejectedWriteCard({ write }: { write: RejectedWrite }): ReactElement {
  const { t } = useTranslation();
  const formatter = usePracticeFormatter();
  const { writes, retryWrite, discardWrite } = useRejectedWrites();
  const { rejection } = write;
  const blocker = writes.find(({ id }) => id === rejection.blockedBy);
  const retryMode = getRetryMode(rejection);

  const retry = useAction(() => retryWrite(write.id, retryMode));
  const discard = useAction(async () => {
    const isConfirmed = await askConfirmation({
      title: t('sync.notSaved.discardTitle'),
      message: t('sync.notSaved.discardMessage'),
      confirmLabel: t('sync.notSaved.discardConfirm'),
      isDestructive: true,
    });
    if (isConfirmed) await discardWrite(write.id);
  });

  function describeReason(): string {
    if (blocker) return t('sync.notSaved.blocked', { change: describeWriteAction(blocker) });
    if (rejection.blockedBy) return t('sync.notSaved.blockerGone');
    return describeError(new ApiError(rejection));
  }

  return (
    <Card>
      <Row
        icon={WRITE_ICONS[write.resource]}
        title={describeWriteAction(write)}
        subtitle={describeWriteSubject(write, formatter)}
      />
      <View className="gap-3 px-4 pb-4">
        <Notice tone={blocker ? 'info' : 'warning'} message={describeReason()} />
        {'record' in write && (
          <RecordFields write={write} hasConflict={retryMode === 'overwrite'} />
        )}
        {'rules' in write && <WeeklyHoursFields rules={write.rules} />}
      </View>
      <View className="flex-row flex-wrap-reverse gap-2 bg-surface-tinted px-4 py-3">
        <Button
          variant="plainDanger"
          label={t('sync.notSaved.discard')}
          onPress={discard.run}
          className="grow"
        />
        {!blocker && (
          <Button
            label={t(`sync.notSaved.retry.${retryMode}`)}
            onPress={retry.run}
            isLoading={retry.isRunning}
            className="shrink grow-[3]"
          />
        )}
      </View>
    </Card>
  );
}
