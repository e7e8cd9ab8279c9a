import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { CountryRow } from '@/components/settings/CountryRow';
import { CurrencyRow } from '@/components/settings/CurrencyRow';
import { TimezoneRow } from '@/components/settings/TimezoneRow';
import { RowGroup } from '@/components/ui/RowGroup';
import { Section } from '@/components/ui/Section';
import { SelectRow } from '@/components/ui/SelectRow';
import { usePractitioner } from '@/hooks/data/usePractitioner';
import { useServices } from '@/hooks/data/useServices';
import { useWrites } from '@/hooks/data/useWrites';
import { useRegionNames } from '@/hooks/settings/useRegionNames';
import { useAction } from '@/hooks/useAction';
import { usePracticeFormatter } from '@/hooks/usePracticeFormatter';
import { getNow } from '@/services/clock';
import { askConfirmation } from '@/stores/confirmation';
import { showToast } from '@/stores/toast';
import { LANGUAGES, resolveLanguage, type LanguageCode } from '@/translation/languages';
import { buildTimezoneOption } from '@/utils/regionOptions';

const LANGUAGE_OPTIONS = Object.entries(LANGUAGES).map(([code, { name }]) => ({
  value: resolveLanguage(code),
  label: name,
}));
/** Illustrates a currency change when no service has a price. */
const EXAMPLE_PRICE_CENTS = 6000;

export function RegionSection(): ReactElement {
  const { t } = useTranslation();
  const practitioner = usePractitioner();
  const { data: services } = useServices();
  const { updateRecord } = useWrites();
  const { formatPrice } = usePracticeFormatter();
  const regionNames = useRegionNames();

  const { run: changeLanguage } = useAction((language: LanguageCode) =>
    updateRecord('practitioner', practitioner, { language }),
  );

  const { run: changeCountry } = useAction((country: string) =>
    updateRecord('practitioner', practitioner, { country }),
  );

  const { run: changeTimezone } = useAction(async (timezone: string) => {
    const city = buildTimezoneOption(timezone, regionNames, getNow()).label;
    const isConfirmed = await askConfirmation({
      title: t('settings.region.timezoneChange.title', { city }),
      message: t('settings.region.timezoneChange.message'),
      confirmLabel: t('settings.region.timezoneChange.confirm'),
    });
    if (isConfirmed) await updateRecord('practitioner', practitioner, { timezone });
  });

  const { run: changeCurrency } = useAction(async (currency: string) => {
    const pricedService = services?.find((service) => !service.archived && service.price_cents > 0);
    const priceCents = pricedService?.price_cents ?? EXAMPLE_PRICE_CENTS;
    const isConfirmed = await askConfirmation({
      title: t('settings.region.currencyChange.title', { currency }),
      message: t('settings.region.currencyChange.message', {
        previousPrice: formatPrice(priceCents, practitioner.currency),
        price: formatPrice(priceCents, currency),
      }),
      confirmLabel: t('settings.region.currencyChange.confirm'),
    });
    if (!isConfirmed) return;
    await updateRecord('practitioner', practitioner, { currency });
    showToast({
      tone: 'success',
      message: t('settings.region.currencyChange.checkPrices'),
      onPress: () => router.push('/services'),
    });
  });

  return (
    <Section title={t('settings.region.title')}>
      <RowGroup>
        <SelectRow
          icon="globe"
          title={t('settings.region.language')}
          options={LANGUAGE_OPTIONS}
          value={resolveLanguage(practitioner.language)}
          onChange={changeLanguage}
        />
        <TimezoneRow value={practitioner.timezone} onChange={changeTimezone} />
        <CurrencyRow value={practitioner.currency} onChange={changeCurrency} />
        <CountryRow value={practitioner.country} onChange={changeCountry} />
      </RowGroup>
    </Section>
  );
}
