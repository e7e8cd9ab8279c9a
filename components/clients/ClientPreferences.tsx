import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ClientReminderRow } from '@/components/clients/ClientReminderRow';
import { RowGroup } from '@/components/ui/RowGroup';
import { Section } from '@/components/ui/Section';
import { SwitchRow } from '@/components/ui/SwitchRow';
import { useWrites } from '@/hooks/data/useWrites';
import { useAction } from '@/hooks/useAction';
import type { Client, ClientUpdate } from '@/types/models';

export function ClientPreferences({ client }: { client: Client }): ReactElement {
  const { t } = useTranslation();
  const { updateRecord } = useWrites();
  const { run: updateClient } = useAction((fields: ClientUpdate) =>
    updateRecord('clients', client, fields),
  );
  const { email, phone, emails_enabled } = client;

  function describeEmails(): string {
    if (!emails_enabled) return t('clients.preferences.emailsOff');
    return t(email ? 'clients.preferences.emailsOn' : 'clients.preferences.noEmail');
  }

  return (
    <Section title={t('clients.preferences.title')}>
      <RowGroup>
        <SwitchRow
          icon="mail"
          title={t('clients.preferences.emails')}
          subtitle={describeEmails()}
          isOn={emails_enabled}
          onChange={(isOn) => updateClient({ emails_enabled: isOn })}
        />
        {emails_enabled && <ClientReminderRow client={client} onChange={updateClient} />}
        <SwitchRow
          icon="slash"
          title={t('clients.preferences.block')}
          subtitle={t(
            email || phone
              ? 'clients.preferences.blockHint'
              : 'clients.preferences.blockNeedsContact',
          )}
          isOn={client.booking_blocked}
          onChange={(isOn) => updateClient({ booking_blocked: isOn })}
        />
      </RowGroup>
    </Section>
  );
}
