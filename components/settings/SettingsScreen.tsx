import Constants from 'expo-constants';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { NotificationSection } from '@/components/settings/NotificationSection';
import { RegionSection } from '@/components/settings/RegionSection';
import { ServerActionRow } from '@/components/settings/ServerActionRow';
import { PendingBadge } from '@/components/sync/PendingBadge';
import { Avatar } from '@/components/ui/Avatar';
import { PageHeader } from '@/components/ui/PageHeader';
import { Row } from '@/components/ui/Row';
import { RowGroup } from '@/components/ui/RowGroup';
import { Screen } from '@/components/ui/Screen';
import { Section } from '@/components/ui/Section';
import { Text } from '@/components/ui/Text';
import { usePractitioner } from '@/hooks/data/usePractitioner';
import { useSignOut } from '@/hooks/settings/useSignOut';

export function SettingsScreen(): ReactElement {
  const { t } = useTranslation();
  const practitioner = usePractitioner();
  const { run: signOut } = useSignOut();

  return (
    <Screen header={<PageHeader title={t('settings.title')} />}>
      <Section
        title={t('settings.profile.title')}
        trailing={<PendingBadge recordId={practitioner.id} />}
      >
        <RowGroup>
          <Row
            leading={<Avatar name={practitioner.display_name} />}
            title={practitioner.display_name}
            subtitle={t(`common.profession.${practitioner.profession}`)}
            onPress={() => router.push('/edit-profile')}
          />
          <Row
            icon="file-text"
            title={t('settings.profile.receiptDetails')}
            subtitle={t('settings.profile.receiptDetailsHint')}
            onPress={() => router.push('/receipt-details')}
          />
        </RowGroup>
      </Section>
      <RegionSection />
      <NotificationSection />
      <Section title={t('settings.account.title')}>
        <RowGroup>
          <ServerActionRow
            icon="at-sign"
            title={t('settings.email.title')}
            subtitle={practitioner.email}
            subtitleLineCount={1}
            href="/change-email"
          />
          <ServerActionRow
            icon="key"
            title={t('settings.password.title')}
            href="/change-password"
          />
          <ServerActionRow
            icon="download"
            title={t('settings.account.export')}
            subtitle={t('settings.account.exportHint')}
            href="/export-practice"
          />
        </RowGroup>
      </Section>
      <RowGroup>
        <Row icon="log-out" title={t('settings.signOut.action')} onPress={signOut} />
        <ServerActionRow
          isDestructive
          icon="trash-2"
          title={t('settings.deletion.title')}
          href="/delete-account"
        />
      </RowGroup>
      <Text variant="caption" color="muted" className="text-center">
        {t('settings.version', { version: Constants.expoConfig?.version })}
      </Text>
    </Screen>
  );
}
