import type { ComponentProps, ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ServerSubmitButton } from '@/components/form/ServerSubmitButton';

export function ExportButton({
  form,
}: Pick<ComponentProps<typeof ServerSubmitButton>, 'form'>): ReactElement {
  const { t } = useTranslation();
  return (
    <ServerSubmitButton
      form={form}
      icon="share"
      label={t(form.isSubmitting ? 'dataExport.preparing' : 'dataExport.export')}
    />
  );
}
