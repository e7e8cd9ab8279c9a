import type { ComponentProps, ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { Notice } from '@/components/ui/Notice';
import type { ClientImport } from '@/hooks/clientImport/useClientImport';
import { useIsOffline } from '@/hooks/data/useSyncState';

interface ImportFooterProps extends ComponentProps<typeof Button> {
  clientImport: ClientImport;
}

/** A step's main button, with the progress or the failure of its request. */
export function ImportFooter({
  clientImport: { preview, progress, errorMessage },
  label,
  isDisabled,
  ...buttonProps
}: ImportFooterProps): ReactElement {
  const { t } = useTranslation();
  const isOffline = useIsOffline();

  if (progress) {
    const percent = Math.round(progress.uploadedRatio * 100);
    const progressLabel = progress.isDryRun
      ? t('clientImport.progress.reading')
      : t('clientImport.progress.adding', { count: preview?.result.created_count ?? 0 });
    return (
      <>
        <View
          accessible
          role="progressbar"
          aria-label={t('clientImport.progress.uploading')}
          aria-valuemin={0}
          aria-valuemax={100}
          aria-valuenow={percent}
          className="h-1.5 overflow-hidden rounded-full bg-surface-sunken"
        >
          <View className="h-full bg-primary-strong" style={{ width: `${percent}%` }} />
        </View>
        <Button {...buttonProps} label={progressLabel} isLoading />
      </>
    );
  }
  return (
    <>
      {errorMessage !== null && <Notice tone="error" message={errorMessage} />}
      {isOffline && errorMessage === null && (
        <Notice icon="wifi-off" message={t('common.needsConnection')} />
      )}
      <Button {...buttonProps} label={label} isDisabled={isDisabled || isOffline} />
    </>
  );
}
