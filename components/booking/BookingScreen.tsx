import { router, useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { PracticePage } from '@/components/booking/PracticePage';
import { SelectionBar } from '@/components/booking/SelectionBar';
import { ServicePicker } from '@/components/booking/ServicePicker';
import { SlotPicker } from '@/components/booking/SlotPicker';
import { useDeferredModule } from '@/components/booking/useDeferredModule';
import { listBookingDaysQueries } from '@/hooks/booking/publicQueries';
import { useAppointmentTexts } from '@/hooks/booking/useAppointmentTexts';
import { useSlotSelection } from '@/hooks/booking/useSlotSelection';
import type { PublicProfile, PublicService } from '@/types/booking';
import type { Instant } from '@/utils/dates';
import { isSlotRefusal } from '@/utils/freeDays';

export interface BookingStepProps {
  slug: string;
  profile: PublicProfile;
  service: PublicService;
}

/** The first step of a booking: the service and the time. */
export function BookingScreen({ slug, profile, service }: BookingStepProps): ReactElement {
  const { t } = useTranslation();
  const { refusal } = useLocalSearchParams<{ refusal?: string }>();
  const { describePrice } = useAppointmentTexts(profile.timezone);
  const selection = useSlotSelection(listBookingDaysQueries(profile, service.id));
  // The contact form downloads while the visitor reaches for Continue.
  useDeferredModule({ isEnabled: selection.slot !== undefined });

  function openDetails(time: Instant): void {
    router.push({ pathname: '/book/[slug]/details', params: { slug, service: service.id, time } });
  }

  const errorMessage = isSlotRefusal(refusal) ? t(`errors.code.${refusal}`) : null;
  return (
    <PracticePage
      title={t('booking.title')}
      practitioner={profile}
      isHeaderExpanded
      aside={
        <ServicePicker
          profile={profile}
          selectedId={service.id}
          onSelect={(serviceId) => router.setParams({ service: serviceId })}
        />
      }
      footer={
        selection.isEmpty ? null : (
          <SelectionBar
            slot={selection.slot}
            timezone={profile.timezone}
            detail={describePrice(service.price_cents, profile.currency)}
            errorMessage={errorMessage}
            confirmLabel={t('common.continue')}
            onConfirm={openDetails}
          />
        )
      }
    >
      <SlotPicker practitioner={profile} selection={selection} />
    </PracticePage>
  );
}
