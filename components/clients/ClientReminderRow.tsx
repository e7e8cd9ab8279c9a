import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { SelectRow } from '@/components/ui/SelectRow';
import { usePractitioner } from '@/hooks/data/usePractitioner';
import type { Client, ClientUpdate } from '@/types/models';

const HOURS_PER_DAY = 24;
const LEAD_HOURS = [2, 12, 24, 48, 72, 168];

/** A lead time in hours; null follows the practitioner's. */
type ReminderChoice = number | null | 'off';

interface ClientReminderRowProps {
  client: Client;
  onChange: (fields: ClientUpdate) => void;
}

export function ClientReminderRow({ client, onChange }: ClientReminderRowProps): ReactElement {
  const { t } = useTranslation();
  const { reminder_lead_h: defaultLeadHours } = usePractitioner();

  function describeLeadTime(hours: number | null): string {
    if (hours === null) return t('clients.preferences.reminderOff');
    return hours % HOURS_PER_DAY === 0
      ? t('clients.preferences.daysBefore', { count: hours / HOURS_PER_DAY })
      : t('clients.preferences.hoursBefore', { count: hours });
  }

  // An imported client can have a lead time that is not in the list.
  const ownLeadHours = client.reminder_lead_h === null ? [] : [client.reminder_lead_h];
  const leadHours = [...new Set([...LEAD_HOURS, ...ownLeadHours])].sort((a, b) => a - b);
  const setting = describeLeadTime(defaultLeadHours);

  return (
    <SelectRow<ReminderChoice>
      icon="bell"
      title={t('clients.preferences.reminder')}
      message={t('clients.preferences.reminderMessage')}
      options={[
        { value: null, label: t('clients.preferences.reminderDefault', { setting }) },
        ...leadHours.map((hours) => ({ value: hours, label: describeLeadTime(hours) })),
        { value: 'off', label: t('clients.preferences.reminderOff') },
      ]}
      value={client.reminders_enabled ? client.reminder_lead_h : 'off'}
      onChange={(choice) =>
        onChange(
          choice === 'off'
            ? { reminders_enabled: false }
            : { reminders_enabled: true, reminder_lead_h: choice },
        )
      }
    />
  );
}
