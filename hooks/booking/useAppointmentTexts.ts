import { getCalendars } from 'expo-localization';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useFormatter } from '@/hooks/useFormatter';
import { getTimezoneCity, type Instant } from '@/utils/dates';
import type { DateStyle, Formatter } from '@/utils/formatter';

interface AppointmentTexts {
  /** "Thu 14 Jan, 14:00" in the practice's timezone. */
  describeStart: (startsAt: Instant, style: DateStyle) => string;
  /** Null when the visitor's clock shows the same time as the practice's. */
  describeVisitorTime: (startsAt: Instant) => string | null;
  describePrice: (cents: number, currency: string) => string;
}

function formatStart(formatter: Formatter, startsAt: Instant, style: DateStyle): string {
  return `${formatter.formatInstantDate(startsAt, style)}, ${formatter.formatTime(startsAt)}`;
}

export function useAppointmentTexts(timezone: string): AppointmentTexts {
  const { t } = useTranslation();
  const [visitorTimezone] = useState(() => getCalendars()[0].timeZone ?? timezone);
  const formatter = useFormatter(timezone);
  const visitorFormatter = useFormatter(visitorTimezone);
  return {
    describeStart: (startsAt, style) => formatStart(formatter, startsAt, style),
    describeVisitorTime: (startsAt) => {
      const time = formatStart(visitorFormatter, startsAt, 'medium');
      return time === formatStart(formatter, startsAt, 'medium')
        ? null
        : t('booking.picker.visitorTime', { time, city: getTimezoneCity(visitorTimezone) });
    },
    describePrice: (cents, currency) =>
      cents === 0
        ? t('booking.free')
        : t('booking.paidAtVisit', { price: formatter.formatPrice(cents, currency) }),
  };
}
