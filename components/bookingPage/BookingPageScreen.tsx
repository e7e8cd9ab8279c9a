import { openURL } from 'expo-linking';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { BookingLinkCard } from '@/components/bookingPage/BookingLinkCard';
import { NothingBookableNotice } from '@/components/bookingPage/NothingBookableNotice';
import { PendingBadge } from '@/components/sync/PendingBadge';
import { IconButton } from '@/components/ui/IconButton';
import { PageHeader } from '@/components/ui/PageHeader';
import { Row } from '@/components/ui/Row';
import { RowGroup } from '@/components/ui/RowGroup';
import { Screen } from '@/components/ui/Screen';
import { Section } from '@/components/ui/Section';
import { SwitchRow } from '@/components/ui/SwitchRow';
import { usePractitioner, usePractitionerState } from '@/hooks/data/usePractitioner';
import { useIsOffline } from '@/hooks/data/useSyncState';
import { useWrites } from '@/hooks/data/useWrites';
import { usePrintPoster } from '@/hooks/practice/usePrintPoster';
import { useShareQrCode } from '@/hooks/practice/useShareQrCode';
import { useAction } from '@/hooks/useAction';
import { formatPhoneNumber } from '@/utils/phone';
import { joinDetails } from '@/utils/text';

export function BookingPageScreen(): ReactElement {
  const { t } = useTranslation();
  const practitioner = usePractitioner();
  const { refetch } = usePractitionerState();
  const { booking_enabled: isOpen, address, phone, country } = practitioner;
  const isOffline = useIsOffline();
  const { updateRecord } = useWrites();
  const { setQrCode, shareQrCode } = useShareQrCode();
  const printPoster = usePrintPoster();
  const { run: openPage } = useAction(() => openURL(practitioner.booking_url));
  const { run: setIsOpen } = useAction((booking_enabled: boolean) =>
    updateRecord('practitioner', practitioner, { booking_enabled }),
  );
  const contactText = joinDetails(
    address?.replaceAll('\n', ', '),
    phone && formatPhoneNumber(phone, country),
  );

  return (
    <Screen
      header={
        <PageHeader
          title={t('practice.bookingPage')}
          action={
            <IconButton
              icon="external-link"
              label={t('bookingPage.open')}
              onPress={() => openPage()}
            />
          }
        />
      }
      onRefresh={refetch}
    >
      <RowGroup>
        <SwitchRow
          icon="globe"
          title={t('bookingPage.online')}
          subtitle={t(isOpen ? 'bookingPage.onlineOn' : 'bookingPage.onlineOff')}
          isOn={isOpen}
          onChange={setIsOpen}
        />
      </RowGroup>
      {isOpen && <NothingBookableNotice />}
      <BookingLinkCard qrCodeRef={setQrCode} />
      <Section
        title={t('bookingPage.pageSection')}
        trailing={<PendingBadge recordId={practitioner.id} />}
      >
        <RowGroup>
          <Row
            icon="link"
            title={t('bookingPage.slug.title')}
            subtitle={isOffline ? t('common.needsConnection') : practitioner.slug}
            isDisabled={isOffline}
            onPress={() => router.push('/edit-link-name')}
          />
          <Row
            icon="align-left"
            title={t('bookingPage.intro.title')}
            subtitle={practitioner.intro || t('bookingPage.intro.empty')}
            subtitleLineCount={1}
            onPress={() => router.push('/edit-introduction')}
          />
          <Row
            icon="map-pin"
            title={t('bookingPage.contact.title')}
            subtitle={contactText || t('bookingPage.contact.empty')}
            subtitleLineCount={1}
            onPress={() => router.push('/edit-practice-contact')}
          />
        </RowGroup>
      </Section>
      <Section title={t('bookingPage.promoteSection')}>
        <RowGroup>
          <Row
            icon="printer"
            title={t('bookingPage.poster.title')}
            subtitle={t('bookingPage.poster.hint')}
            onPress={() => printPoster()}
          />
          <Row
            icon="image"
            title={t('bookingPage.shareQrCode')}
            subtitle={t('bookingPage.shareQrCodeHint')}
            onPress={() => shareQrCode()}
          />
        </RowGroup>
      </Section>
    </Screen>
  );
}
