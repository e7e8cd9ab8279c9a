import type { ComponentProps, ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { SubmitButton } from '@/components/form/SubmitButton';
import { Notice } from '@/components/ui/Notice';
import { useIsOffline } from '@/hooks/data/useSyncState';

/** The main button of a form that needs the server. Offline it is disabled and says why. */
export function ServerSubmitButton(
  props: Omit<ComponentProps<typeof SubmitButton>, 'isDisabled'>,
): ReactElement {
  const { t } = useTranslation();
  const isOffline = useIsOffline();
  return (
    <>
      {isOffline && <Notice icon="wifi-off" message={t('common.needsConnection')} />}
      <SubmitButton {...props} isDisabled={isOffline} />
    </>
  );
}
