import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ContactButtons } from '@/components/appointments/ContactButtons';
import { ClientNotToldNotice } from '@/components/sync/ClientNotToldNotice';
import { Avatar } from '@/components/ui/Avatar';
import { Button } from '@/components/ui/Button';
import { PageHeader } from '@/components/ui/PageHeader';
import { Row } from '@/components/ui/Row';
import { RowGroup } from '@/components/ui/RowGroup';
import { Screen } from '@/components/ui/Screen';
import { Section } from '@/components/ui/Section';
import { StatusMessage } from '@/components/ui/StatusMessage';
import { useDayFormatter } from '@/hooks/appointments/useDayFormatter';
import { usePractitioner } from '@/hooks/data/usePractitioner';
import { useIsClientNoticePending } from '@/hooks/data/useSyncState';
import type { Cancellation } from '@/hooks/practice/useTimeOffCancellations';
import { navigateBack } from '@/services/navigation';
import { formatPhoneNumber } from '@/utils/phone';
import { capitalize } from '@/utils/text';

/** Who was emailed about a cancellation, and who still has to be called. */
export function CancellationsScreen({
  cancellations,
}: {
  cancellations: Cancellation[];
}): ReactElement {
  const { t } = useTranslation();
  const emailed = cancellations.filter(({ isEmailed }) => isEmailed);
  const notEmailed = cancellations.filter(({ isEmailed }) => !isEmailed);
  // Writes sync in order, so the last one is pending for as long as any is.
  const lastEmailed = emailed.at(-1);
  return (
    <Screen
      header={<PageHeader title={t('availability.covered.title')} />}
      footer={<Button label={t('common.done')} onPress={navigateBack} />}
    >
      <StatusMessage
        icon="check"
        tone="success"
        title={t('availability.cancelled.title', { count: cancellations.length })}
        message={notEmailed.length > 0 ? t('availability.cancelled.callHint') : undefined}
      />
      {lastEmailed && <ClientNotToldNotice appointmentId={lastEmailed.appointment.id} />}
      <CancellationSection title={t('availability.cancelled.toCall')} cancellations={notEmailed} />
      <CancellationSection title={t('availability.cancelled.emailed')} cancellations={emailed} />
    </Screen>
  );
}

interface CancellationSectionProps {
  title: string;
  cancellations: Cancellation[];
}

export function CancellationSection({
  title,
  cancellations,
}: CancellationSectionProps): ReactElement | null {
  if (cancellations.length === 0) return null;
  return (
    <Section title={title}>
      <RowGroup>
        {cancellations.map((cancellation) => (
          <CancellationRow key={cancellation.appointment.id} {...cancellation} />
        ))}
      </RowGroup>
    </Section>
  );
}

function CancellationRow({ appointment, isEmailed, phone }: Cancellation): ReactElement {
  const { t } = useTranslation();
  const { country } = usePractitioner();
  const isPending = useIsClientNoticePending(appointment.id);
  const isTold = isEmailed && !isPending;
  const name = appointment.client_name;
  const startText = capitalize(useDayFormatter().formatDayAndTime(appointment.starts_at));
  const phoneText = phone ? formatPhoneNumber(phone, country) : t('availability.cancelled.noPhone');
  return (
    <Row
      leading={<Avatar name={name} />}
      title={name}
      subtitle={isTold ? startText : `${startText}\n${phoneText}`}
      trailing={!isTold && <ContactButtons name={name} phone={phone} />}
    />
  );
}
