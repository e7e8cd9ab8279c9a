import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { TimeOffEditor } from '@/components/availability/TimeOffEditor';
import { EditorLoader } from '@/components/form/EditorLoader';
import { useTimeOff } from '@/hooks/data/useAvailability';

export function EditTimeOffScreen({ timeOffId }: { timeOffId: string }): ReactElement {
  const { t } = useTranslation();
  return (
    <EditorLoader
      title={t('availability.timeOff.editTitle')}
      query={useTimeOff()}
      select={(records) => records.find(({ id }) => id === timeOffId)}
    >
      {(timeOff) => <TimeOffEditor timeOff={timeOff} />}
    </EditorLoader>
  );
}
