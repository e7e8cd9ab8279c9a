import type { ComponentProps, ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { SubmitButton } from '@/components/form/SubmitButton';
import { Notice } from '@/components/ui/Notice';
import { useIsOffline } from '@/hooks/data/useSyncState';

export function ExportButton({
  form,
}: Pick<ComponentProps<typeof SubmitButton>, 'form'>): ReactElement {
  const { t } = useTranslation();
  const isOffline = useIsOffline();
  return (
    <>
      {isOffline && <Notice icon="wifi-off" message={t('common.needsConnection')} />}
      <SubmitButton
        form={form}
        icon="share"
        label={t(form.isSubmitting ? 'dataExport.preparing' : 'dataExport.export')}
        isDisabled={isOffline}
      />
    </>
  );
}
