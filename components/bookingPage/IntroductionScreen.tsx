import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { FormTextField } from '@/components/form/FormTextField';
import { EditorScreen } from '@/components/practice/EditorScreen';
import { usePractitioner } from '@/hooks/data/usePractitioner';
import { useWrites } from '@/hooks/data/useWrites';
import { useEditorForm } from '@/hooks/practice/useEditorForm';
import { introSchema } from '@/utils/bookingPageForms';

const VISIBLE_LINE_COUNT = 8;

export function IntroductionScreen(): ReactElement {
  const { t } = useTranslation();
  const [practitioner] = useState(usePractitioner());
  const { updateRecord } = useWrites();
  const form = useEditorForm<{ intro: string }>({
    schema: introSchema,
    defaultValues: { intro: practitioner.intro },
    onSave: (values) => updateRecord('practitioner', practitioner, values),
  });
  return (
    <EditorScreen title={t('bookingPage.intro.title')} form={form}>
      <FormTextField
        control={form.control}
        name="intro"
        label={t('bookingPage.intro.label')}
        placeholder={t('bookingPage.intro.placeholder')}
        hint={t('bookingPage.intro.hint')}
        multiline
        numberOfLines={VISIBLE_LINE_COUNT}
        autoFocus
      />
    </EditorScreen>
  );
}
