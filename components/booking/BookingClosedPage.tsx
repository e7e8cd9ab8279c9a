import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { CallRow } from '@/components/booking/CallRow';
import { PracticePage } from '@/components/booking/PracticePage';
import { StatusMessage } from '@/components/ui/StatusMessage';
import type { PublicPractitioner } from '@/types/booking';

export function BookingClosedPage({
  practitioner,
}: {
  practitioner: PublicPractitioner;
}): ReactElement {
  const { t } = useTranslation();
  const title = t('booking.closed.title');
  return (
    <PracticePage title={title} practitioner={practitioner} isHeaderExpanded>
      <StatusMessage
        icon="calendar"
        title={title}
        message={t('booking.closed.message', { name: practitioner.display_name })}
      >
        <CallRow practitioner={practitioner} />
      </StatusMessage>
    </PracticePage>
  );
}
