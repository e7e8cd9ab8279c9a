import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { EditorLoader } from '@/components/form/EditorLoader';
import { ServiceEditor } from '@/components/services/ServiceEditor';
import { useServices } from '@/hooks/data/useServices';

export function EditServiceScreen({ serviceId }: { serviceId: string }): ReactElement {
  const { t } = useTranslation();
  return (
    <EditorLoader
      title={t('services.editTitle')}
      query={useServices()}
      select={(services) => services.find(({ id }) => id === serviceId)}
    >
      {(service) => <ServiceEditor service={service} />}
    </EditorLoader>
  );
}
