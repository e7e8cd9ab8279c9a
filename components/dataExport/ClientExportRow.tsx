import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';

import { Row } from '@/components/ui/Row';
import { colors } from '@/constants/tokens';
import { useIsOffline } from '@/hooks/data/useSyncState';
import { useFileExport } from '@/hooks/dataExport/useFileExport';
import { useAction } from '@/hooks/useAction';

export function ClientExportRow({ clientId }: { clientId: string }): ReactElement {
  const { t } = useTranslation();
  const isOffline = useIsOffline();
  const fileExport = useAction(useFileExport());
  return (
    <Row
      icon="share"
      title={t('dataExport.client.title')}
      subtitle={t(isOffline ? 'common.needsConnection' : 'dataExport.client.hint')}
      trailing={
        fileExport.isRunning ? (
          <ActivityIndicator aria-label={t('dataExport.preparing')} color={colors.muted} />
        ) : null
      }
      isDisabled={isOffline}
      onPress={() => fileExport.run({ url: `/exports/clients/${clientId}` })}
    />
  );
}
