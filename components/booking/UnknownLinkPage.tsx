import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { BrandPage } from '@/components/booking/BrandPage';
import { StatusMessage } from '@/components/ui/StatusMessage';

export function UnknownLinkPage(): ReactElement {
  const { t } = useTranslation();
  const title = t('booking.unknownLink.title');
  return (
    <BrandPage title={title}>
      <StatusMessage icon="link" title={title} message={t('booking.unknownLink.message')} />
    </BrandPage>
  );
}
