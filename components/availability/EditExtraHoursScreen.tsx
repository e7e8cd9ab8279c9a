import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ExtraHoursEditor } from '@/components/availability/ExtraHoursEditor';
import { EditorLoader } from '@/components/form/EditorLoader';
import { useExtraHours } from '@/hooks/data/useAvailability';

export function EditExtraHoursScreen({ extraHoursId }: { extraHoursId: string }): ReactElement {
  const { t } = useTranslation();
  return (
    <EditorLoader
      title={t('availability.extraHours.title')}
      query={useExtraHours()}
      select={(records) => records.find(({ id }) => id === extraHoursId)}
    >
      {(extraHours) => <ExtraHoursEditor extraHours={extraHours} />}
    </EditorLoader>
  );
}
