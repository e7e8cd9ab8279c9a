import { router, type Href } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Row } from '@/components/ui/Row';
import type { RowContentProps } from '@/components/ui/RowContent';
import { useIsOffline } from '@/hooks/data/useSyncState';

/** Opens a screen that needs the server. Offline it is disabled and says why. */
export function ServerActionRow({
  href,
  subtitle,
  ...content
}: RowContentProps & { href: Href }): ReactElement {
  const { t } = useTranslation();
  const isOffline = useIsOffline();
  return (
    <Row
      {...content}
      subtitle={isOffline ? t('common.needsConnection') : subtitle}
      isDisabled={isOffline}
      onPress={() => router.push(href)}
    />
  );
}
