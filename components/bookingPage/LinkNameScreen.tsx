import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { FormTextField } from '@/components/form/FormTextField';
import { EditorScreen } from '@/components/practice/EditorScreen';
import { Card } from '@/components/ui/Card';
import { Notice } from '@/components/ui/Notice';
import { Section } from '@/components/ui/Section';
import { Text } from '@/components/ui/Text';
import { usePractitioner } from '@/hooks/data/usePractitioner';
import { useServerCache } from '@/hooks/data/useServerCache';
import { useEditorForm } from '@/hooks/practice/useEditorForm';
import { api } from '@/services/api/client';
import type { Practitioner } from '@/types/models';
import { buildSlugSchema } from '@/utils/bookingPageForms';
import { removeScheme, replaceSlug } from '@/utils/links';

export function LinkNameScreen(): ReactElement {
  const { t } = useTranslation();
  const { slug, booking_url } = usePractitioner();
  const { storeRecord } = useServerCache();
  const form = useEditorForm<{ slug: string }>({
    schema: buildSlugSchema(t('errors.field.invalid_slug')),
    defaultValues: { slug },
    errorFields: { slug_taken: 'slug' },
    // Not queued: only the server knows whether the slug is free.
    onSave: async (values) => {
      const { data } = await api.patch<Practitioner>('/practitioner', values);
      storeRecord('practitioner', data);
    },
  });
  const typedSlug = useWatch({ control: form.control, name: 'slug' });

  return (
    <EditorScreen title={t('bookingPage.slug.title')} form={form} needsServer>
      <FormTextField
        control={form.control}
        name="slug"
        label={t('bookingPage.slug.title')}
        hint={t('bookingPage.slug.hint')}
        autoFocus
        autoCapitalize="none"
        autoCorrect={false}
        inputMode="url"
        enterKeyHint="done"
        onSubmitEditing={form.submit}
      />
      <Section title={t('bookingPage.slug.preview')}>
        <Card className="p-4">
          <Text weight="medium">
            {removeScheme(replaceSlug(booking_url, typedSlug.trim().toLowerCase()))}
          </Text>
        </Card>
      </Section>
      <Notice message={t('bookingPage.slug.oldLinks')} />
    </EditorScreen>
  );
}
