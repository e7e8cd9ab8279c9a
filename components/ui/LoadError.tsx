import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import { Notice } from '@/components/ui/Notice';
import { StatusMessage } from '@/components/ui/StatusMessage';
import { describeError } from '@/translation/describeError';

interface LoadErrorProps {
  error: unknown;
  onRetry: () => void;
  /** For one section of a screen, where a full-screen message would hide the others. */
  isInline?: boolean;
}

export function LoadError({ error, onRetry, isInline = false }: LoadErrorProps): ReactElement {
  const { t } = useTranslation();
  if (isInline) {
    return (
      <Notice
        tone="error"
        message={describeError(error)}
        action={{ label: t('common.retry'), onPress: () => onRetry() }}
      />
    );
  }
  return (
    <StatusMessage icon="cloud-off" title={t('errors.loadFailed')} message={describeError(error)}>
      <Button label={t('common.retry')} icon="refresh-cw" onPress={() => onRetry()} />
    </StatusMessage>
  );
}
