import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ExportButton } from '@/components/dataExport/ExportButton';
import { FormPasswordField } from '@/components/form/FormPasswordField';
import { Notice } from '@/components/ui/Notice';
import { PageHeader } from '@/components/ui/PageHeader';
import { Row } from '@/components/ui/Row';
import { RowGroup } from '@/components/ui/RowGroup';
import { Screen } from '@/components/ui/Screen';
import { Text } from '@/components/ui/Text';
import { useFileExport } from '@/hooks/dataExport/useFileExport';
import { useValidatedForm } from '@/hooks/useValidatedForm';
import { practiceExportSchema } from '@/utils/exportSchemas';

const CONTENTS = [
  { key: 'clients', icon: 'users' },
  { key: 'appointments', icon: 'calendar' },
  { key: 'payments', icon: 'credit-card' },
  { key: 'practice', icon: 'briefcase' },
] as const;

export function PracticeExportScreen(): ReactElement {
  const { t } = useTranslation();
  const exportFile = useFileExport();
  const [isExported, setIsExported] = useState(false);
  const form = useValidatedForm({
    schema: practiceExportSchema,
    defaultValues: { password: '' },
    errorFields: { invalid_password: 'password' },
    onSubmit: exportPractice,
  });

  async function exportPractice(data: { password: string }): Promise<void> {
    setIsExported(false);
    await exportFile({ method: 'POST', url: '/exports/practice', data });
    form.reset();
    setIsExported(true);
  }

  return (
    <Screen
      header={<PageHeader title={t('dataExport.practice.title')} dismissal="close" />}
      footer={
        <>
          {isExported && <Notice tone="success" message={t('dataExport.practice.exported')} />}
          <ExportButton form={form} />
        </>
      }
    >
      <Text color="muted">{t('dataExport.practice.intro')}</Text>
      <FormPasswordField
        control={form.control}
        name="password"
        label={t('dataExport.practice.password')}
        hint={t('dataExport.practice.passwordHint')}
        autoComplete="current-password"
        enterKeyHint="go"
        onSubmitEditing={() => form.submit()}
      />
      <RowGroup>
        {CONTENTS.map(({ key, icon }) => (
          <Row key={key} icon={icon} title={t(`dataExport.practice.contents.${key}`)} />
        ))}
      </RowGroup>
      <Notice tone="warning" icon="lock" message={t('dataExport.practice.warning')} />
    </Screen>
  );
}
