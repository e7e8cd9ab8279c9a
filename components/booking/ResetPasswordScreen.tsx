import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { BrandPage } from '@/components/booking/BrandPage';
import { PageHeading } from '@/components/booking/PageHeading';
import { useDeferredModule } from '@/components/booking/useDeferredModule';
import { QueryContent } from '@/components/ui/QueryContent';
import { Skeleton } from '@/components/ui/Skeleton';
import { StatusMessage } from '@/components/ui/StatusMessage';
import { toApiError } from '@/services/api/http';
import { confirmPasswordReset } from '@/services/api/publicRequests';

const OUTCOMES = {
  done: {
    icon: 'check',
    tone: 'success',
    titleKey: 'booking.reset.doneTitle',
    messageKey: 'booking.reset.doneMessage',
  },
  expired: {
    icon: 'clock',
    tone: 'primary',
    titleKey: 'booking.reset.expiredTitle',
    messageKey: 'errors.code.invalid_reset_token',
  },
} as const;

export function ResetPasswordScreen({ token }: { token: string }): ReactElement {
  const { t } = useTranslation();
  const deferredModule = useDeferredModule();
  const [outcome, setOutcome] = useState<keyof typeof OUTCOMES | null>(null);

  async function savePassword(password: string): Promise<void> {
    try {
      await confirmPasswordReset(token, password);
      setOutcome('done');
    } catch (error) {
      if (toApiError(error).code !== 'invalid_reset_token') throw error;
      setOutcome('expired');
    }
  }

  if (outcome) {
    const { icon, tone, titleKey, messageKey } = OUTCOMES[outcome];
    return (
      <BrandPage title={t(titleKey)}>
        <StatusMessage icon={icon} tone={tone} title={t(titleKey)} message={t(messageKey)} />
      </BrandPage>
    );
  }
  return (
    <BrandPage title={t('booking.reset.title')}>
      <PageHeading title={t('booking.reset.title')} message={t('booking.reset.message')} />
      <QueryContent query={deferredModule} skeleton={<Skeleton className="h-40 rounded-control" />}>
        {({ NewPasswordForm }) => <NewPasswordForm onSubmit={savePassword} />}
      </QueryContent>
    </BrandPage>
  );
}
