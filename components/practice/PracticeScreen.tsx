import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Avatar } from '@/components/ui/Avatar';
import { Badge } from '@/components/ui/Badge';
import { Row } from '@/components/ui/Row';
import { RowGroup } from '@/components/ui/RowGroup';
import { Screen } from '@/components/ui/Screen';
import { Section } from '@/components/ui/Section';
import { TitleHeader } from '@/components/ui/TitleHeader';
import { usePractitioner } from '@/hooks/data/usePractitioner';

export function PracticeScreen(): ReactElement {
  const { t } = useTranslation();
  const practitioner = usePractitioner();
  const isOpen = practitioner.booking_enabled;
  return (
    <Screen header={<TitleHeader title={t('common.tabs.practice')} />}>
      <RowGroup>
        <Row
          leading={<Avatar name={practitioner.display_name} size="large" />}
          title={practitioner.display_name}
          subtitle={t(`common.profession.${practitioner.profession}`)}
          onPress={() => router.push('/edit-profile')}
        />
      </RowGroup>
      <Section title={t('practice.bookingSection')}>
        <RowGroup>
          <Row
            icon="tag"
            title={t('practice.services')}
            subtitle={t('practice.servicesHint')}
            onPress={() => router.push('/services')}
          />
          <Row
            icon="clock"
            title={t('practice.availability')}
            subtitle={t('practice.availabilityHint')}
            onPress={() => router.push('/availability')}
          />
          <Row
            icon="globe"
            title={t('practice.bookingPage')}
            subtitle={t('practice.bookingPageHint')}
            trailing={
              <Badge
                tone={isOpen ? 'success' : 'warning'}
                label={t(isOpen ? 'practice.open' : 'practice.closed')}
              />
            }
            onPress={() => router.push('/booking-page')}
          />
          <Row
            icon="calendar"
            title={t('practice.feed.title')}
            subtitle={t(
              practitioner.calendar_feed_url ? 'practice.feed.onHint' : 'practice.feed.offHint',
            )}
            onPress={() => router.push('/calendar-feed')}
          />
        </RowGroup>
      </Section>
      <Section title={t('practice.accountSection')}>
        <RowGroup>
          <Row
            icon="settings"
            title={t('practice.settings')}
            subtitle={t('practice.settingsHint')}
            onPress={() => router.push('/settings')}
          />
        </RowGroup>
      </Section>
    </Screen>
  );
}
