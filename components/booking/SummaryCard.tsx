import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { IconLine } from '@/components/booking/IconLine';
import { Card } from '@/components/ui/Card';
import { Text } from '@/components/ui/Text';
import { useAppointmentTexts } from '@/hooks/booking/useAppointmentTexts';
import type { PublicPractitioner, PublicService } from '@/types/booking';
import { getTimezoneCity, type Instant } from '@/utils/dates';
import { capitalize, joinDetails } from '@/utils/text';

interface SummaryCardProps {
  practitioner: PublicPractitioner;
  service: Omit<PublicService, 'id' | 'colour'>;
  startsAt: Instant;
  /** On a tinted strip at the foot of the card. */
  footer?: ReactNode;
}

export function SummaryCard({
  practitioner: { timezone, currency, address },
  service,
  startsAt,
  footer,
}: SummaryCardProps): ReactElement {
  const { t } = useTranslation();
  const { describeStart, describeVisitorTime, describePrice } = useAppointmentTexts(timezone);
  const visitorTime = describeVisitorTime(startsAt);
  const location = service.location ?? address;
  return (
    <Card className="border border-border">
      <View className="gap-2 p-4">
        <Text variant="heading">{capitalize(describeStart(startsAt, 'long'))}</Text>
        <IconLine
          icon="globe"
          text={joinDetails(
            t('booking.picker.timezone', { city: getTimezoneCity(timezone) }),
            visitorTime,
          )}
        />
        <IconLine
          icon="clock"
          text={joinDetails(service.name, t('common.minutes', { minutes: service.duration_min }))}
        />
        <IconLine icon="credit-card" text={describePrice(service.price_cents, currency)} />
        {service.is_video_call && <IconLine icon="video" text={t('booking.videoCallNote')} />}
        {!service.is_video_call && location ? <IconLine icon="map-pin" text={location} /> : null}
      </View>
      {footer ? <View className="bg-surface-tinted p-1">{footer}</View> : null}
    </Card>
  );
}
