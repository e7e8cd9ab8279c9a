import { useQuery } from '@tanstack/react-query';
import { useLocalSearchParams } from 'expo-router';
import type { ComponentType, ReactElement } from 'react';

import { BookingClosedPage } from '@/components/booking/BookingClosedPage';
import type { BookingStepProps } from '@/components/booking/BookingScreen';
import { PageQueryContent } from '@/components/booking/PageQueryContent';
import { getProfileQuery } from '@/hooks/booking/publicQueries';

/** Renders `Screen` with the practice and the service of the URL, while booking is open. */
export function ProfileLoader({
  Screen,
}: {
  Screen: ComponentType<BookingStepProps>;
}): ReactElement {
  const { slug, service: serviceId } = useLocalSearchParams<{ slug: string; service?: string }>();
  const query = useQuery(getProfileQuery(slug));
  return (
    <PageQueryContent query={query}>
      {(profile) => {
        const service = profile.services.find(({ id }) => id === serviceId) ?? profile.services[0];
        return profile.booking_enabled && service ? (
          <Screen slug={slug} profile={profile} service={service} />
        ) : (
          <BookingClosedPage practitioner={profile} />
        );
      }}
    </PageQueryContent>
  );
}
