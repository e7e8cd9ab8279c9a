import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import { StatusMessage } from '@/components/ui/StatusMessage';
import { describeError } from '@/translation/describeError';

interface LoadErrorProps {
  error: unknown;
  onRetry: () => void;
}

export function LoadError({ error, onRetry }: LoadErrorProps): ReactElement {
  const { t } = useTranslation();
  return (
    <StatusMessage icon="cloud-off" title={t('errors.loadFailed')} message={describeError(error)}>
      <Button label={t('common.retry')} icon="refresh-cw" onPress={() => onRetry()} />
    </StatusMessage>
  );
}
