import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Notice } from '@/components/ui/Notice';
import { RowGroup } from '@/components/ui/RowGroup';
import { Section } from '@/components/ui/Section';
import { SwitchRow } from '@/components/ui/SwitchRow';
import { usePractitioner } from '@/hooks/data/usePractitioner';
import { useWrites } from '@/hooks/data/useWrites';
import { useAction } from '@/hooks/useAction';
import { useAdapters } from '@/hooks/useAdapters';
import { usePushStore } from '@/stores/push';

export function NotificationSection(): ReactElement {
  const { t } = useTranslation();
  const { notifications, openSystemSettings } = useAdapters();
  const practitioner = usePractitioner();
  const { updateRecord } = useWrites();
  const { permission, hasRegistrationFailed } = usePushStore();
  const isPushOn = practitioner.notify_by_push && permission === 'granted';

  const { run: setEmailEnabled } = useAction((isEnabled: boolean) =>
    updateRecord('practitioner', practitioner, { notify_by_email: isEnabled }),
  );
  const { run: setPushEnabled } = useAction(async (isEnabled: boolean) => {
    if (isEnabled) {
      await notifications.configureChannel(t('settings.notifications.channel'));
      usePushStore.setState({ permission: await notifications.requestPermission() });
    }
    await updateRecord('practitioner', practitioner, { notify_by_push: isEnabled });
  });
  const { run: openSettings } = useAction(() => openSystemSettings());

  return (
    <Section title={t('settings.notifications.title')}>
      <RowGroup>
        <SwitchRow
          icon="mail"
          title={t('settings.notifications.email')}
          subtitle={practitioner.email}
          subtitleLineCount={1}
          isOn={practitioner.notify_by_email}
          onChange={setEmailEnabled}
        />
        {practitioner.push_available && (
          <SwitchRow
            icon="bell"
            title={t('settings.notifications.push')}
            subtitle={t('settings.notifications.pushHint')}
            isOn={isPushOn}
            onChange={setPushEnabled}
          />
        )}
      </RowGroup>
      {practitioner.notify_by_push && permission === 'blocked' && (
        <Notice
          tone="warning"
          icon="bell-off"
          message={t('settings.notifications.blocked')}
          action={{ label: t('settings.notifications.openSystemSettings'), onPress: openSettings }}
        />
      )}
      {isPushOn && hasRegistrationFailed && (
        <Notice tone="warning" message={t('settings.notifications.registrationFailed')} />
      )}
    </Section>
  );
}
