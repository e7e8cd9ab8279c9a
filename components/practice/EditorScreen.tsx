import type { ComponentProps, ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ServerSubmitButton } from '@/components/form/ServerSubmitButton';
import { SubmitButton } from '@/components/form/SubmitButton';
import { PageHeader } from '@/components/ui/PageHeader';
import { Screen } from '@/components/ui/Screen';

interface EditorScreenProps {
  title: string;
  form: ComponentProps<typeof SubmitButton>['form'];
  /** Disables Save while offline, for an edit that can't be queued. */
  needsServer?: boolean;
  children: ReactNode;
}

export function EditorScreen({
  title,
  form,
  needsServer = false,
  children,
}: EditorScreenProps): ReactElement {
  const { t } = useTranslation();
  const SaveButton = needsServer ? ServerSubmitButton : SubmitButton;
  return (
    <Screen
      header={<PageHeader title={title} dismissal="close" />}
      footer={<SaveButton form={form} label={t('common.save')} />}
    >
      {children}
    </Screen>
  );
}
