import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { FormSwitchRow } from '@/components/form/FormSwitchRow';
import { FormTextField } from '@/components/form/FormTextField';
import { EditorScreen } from '@/components/practice/EditorScreen';
import { ServiceActions } from '@/components/services/ServiceActions';
import { ServiceFields } from '@/components/services/ServiceFields';
import { Notice } from '@/components/ui/Notice';
import { RowGroup } from '@/components/ui/RowGroup';
import { usePractitioner } from '@/hooks/data/usePractitioner';
import { useServices } from '@/hooks/data/useServices';
import { useWrites } from '@/hooks/data/useWrites';
import { useEditorForm } from '@/hooks/practice/useEditorForm';
import { usePracticeFormatter } from '@/hooks/usePracticeFormatter';
import type { Service } from '@/types/models';
import {
  buildNewServiceInput,
  buildServiceSchema,
  toServiceInput,
  type ServiceInput,
  type ServiceValues,
} from '@/utils/serviceForm';

/** Edits `service`, or creates one. */
export function ServiceEditor({ service }: { service?: Service }): ReactElement {
  const { t } = useTranslation();
  const { currency } = usePractitioner();
  const { locale } = usePracticeFormatter();
  const { data: services = [] } = useServices();
  const { createRecord, updateRecord } = useWrites();
  const form = useEditorForm<ServiceInput, ServiceValues>({
    schema: buildServiceSchema(currency, locale),
    defaultValues: service
      ? toServiceInput(service, currency, locale)
      : buildNewServiceInput(services.filter(({ archived }) => !archived)),
    onSave: async (values) => {
      if (service) await updateRecord('services', service, values);
      else await createRecord('services', values);
    },
  });

  return (
    <EditorScreen title={t(service ? 'services.editTitle' : 'services.newTitle')} form={form}>
      {service?.archived && <Notice icon="archive" message={t('services.archivedNotice')} />}
      <ServiceFields control={form.control} getPath={(name) => name} currency={currency} />
      <FormTextField
        control={form.control}
        name="location"
        label={t('common.optional', { label: t('services.field.location') })}
        hint={t('services.field.locationHint')}
        autoCapitalize="none"
        autoCorrect={false}
      />
      <RowGroup>
        <FormSwitchRow
          control={form.control}
          name="online_bookable"
          icon="globe"
          title={t('services.field.online')}
          subtitle={t('services.field.onlineHint')}
        />
      </RowGroup>
      {service && <ServiceActions service={service} form={form} />}
    </EditorScreen>
  );
}
