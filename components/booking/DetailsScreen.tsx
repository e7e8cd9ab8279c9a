import { Redirect, router, useLocalSearchParams } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { BookingClosedPage } from '@/components/booking/BookingClosedPage';
import type { BookingStepProps } from '@/components/booking/BookingScreen';
import { PageHeading } from '@/components/booking/PageHeading';
import { PracticePage } from '@/components/booking/PracticePage';
import { SummaryCard } from '@/components/booking/SummaryCard';
import { useDeferredModule } from '@/components/booking/useDeferredModule';
import { Button } from '@/components/ui/Button';
import { QueryContent } from '@/components/ui/QueryContent';
import { toLocalDate } from '@/utils/dates';

/** The second step of a booking: who it is for, contact details and consent. */
export function DetailsScreen({ slug, profile, service }: BookingStepProps): ReactElement {
  const { t } = useTranslation();
  const { service: serviceId, time = '' } = useLocalSearchParams<{
    service?: string;
    time?: string;
  }>();
  const deferredModule = useDeferredModule();
  // A client who is blocked learns it only from the answer to their booking.
  const [isClosed, setIsClosed] = useState(false);

  if (isClosed) return <BookingClosedPage practitioner={profile} />;
  if (serviceId !== service.id || Number.isNaN(Date.parse(time))) {
    return <Redirect href={{ pathname: '/book/[slug]', params: { slug } }} />;
  }

  function openPicker(): void {
    const date = toLocalDate(time, profile.timezone);
    router.dismissTo({
      pathname: '/book/[slug]',
      params: { slug, service: serviceId, date, time },
    });
  }

  return (
    <PracticePage
      title={t('booking.details.title')}
      practitioner={profile}
      aside={
        <SummaryCard
          startsAt={time}
          practitioner={profile}
          service={service}
          footer={
            <Button variant="link" label={t('booking.details.change')} onPress={openPicker} />
          }
        />
      }
    >
      <PageHeading title={t('booking.details.title')} />
      <QueryContent query={deferredModule}>
        {({ ContactForm }) => (
          <ContactForm
            slug={slug}
            profile={profile}
            serviceId={service.id}
            startsAt={time}
            onClosed={() => setIsClosed(true)}
          />
        )}
      </QueryContent>
    </PracticePage>
  );
}
