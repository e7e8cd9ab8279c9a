import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { LinkRow } from '@/components/booking/LinkRow';
import { useDeferredModule } from '@/components/booking/useDeferredModule';
import { Card } from '@/components/ui/Card';
import type { PublicPractitioner } from '@/types/booking';

export function CallRow({
  practitioner: { phone, country },
}: {
  practitioner: PublicPractitioner;
}): ReactElement | null {
  const { t } = useTranslation();
  const { data: deferredModule } = useDeferredModule({ isEnabled: phone !== null });
  if (phone === null) return null;
  return (
    <Card>
      <LinkRow
        href={`tel:${phone}`}
        icon="phone"
        title={t('booking.call')}
        subtitle={deferredModule?.formatPhoneNumber(phone, country) ?? phone}
      />
    </Card>
  );
}
