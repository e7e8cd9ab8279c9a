import { useTranslation } from 'react-i18next';

import { usePractitioner } from '@/hooks/data/usePractitioner';
import { useAction } from '@/hooks/useAction';
import { useAdapters } from '@/hooks/useAdapters';
import { formatPhoneNumber } from '@/utils/phone';
import { renderPoster } from '@/utils/poster';

export function usePrintPoster(): () => Promise<void> {
  const { t, i18n } = useTranslation();
  const { print } = useAdapters();
  const { display_name, profession, booking_url, address, phone, country } = usePractitioner();
  return useAction(async () => {
    const html = await renderPoster({
      language: i18n.language,
      name: display_name,
      profession: t(`common.profession.${profession}`),
      headline: t('bookingPage.poster.headline'),
      instruction: t('bookingPage.poster.instruction'),
      bookingUrl: booking_url,
      contactLines: [address, phone && formatPhoneNumber(phone, country)].filter(
        (line) => line !== null,
      ),
    });
    await print.printHtml(html);
  }).run;
}
