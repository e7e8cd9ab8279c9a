import { notificationAsync, NotificationFeedbackType } from 'expo-haptics';
import { useEffect, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import { PageHeader } from '@/components/ui/PageHeader';
import { Screen } from '@/components/ui/Screen';
import { StatusMessage } from '@/components/ui/StatusMessage';
import { navigateBack } from '@/services/navigation';
import type { ImportResult } from '@/utils/clientImport';

export function ImportResultStep({ result }: { result: ImportResult }): ReactElement {
  const { t } = useTranslation();
  const { created_count, duplicate_count, skipped_count } = result;
  const sentences = [
    duplicate_count > 0 && t('clientImport.result.duplicates', { count: duplicate_count }),
    skipped_count > 0 && t('clientImport.result.skipped', { count: skipped_count }),
  ];

  useEffect(() => {
    void notificationAsync(NotificationFeedbackType.Success);
  }, []);

  return (
    <Screen
      header={<PageHeader title={t('clientImport.title')} dismissal="close" />}
      footer={<Button label={t('common.done')} onPress={navigateBack} />}
    >
      <StatusMessage
        icon="check"
        tone="success"
        title={t('clientImport.result.title', { count: created_count })}
        message={sentences.filter(Boolean).join(' ')}
      />
    </Screen>
  );
}
