import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { SelectRow } from '@/components/ui/SelectRow';
import { usePractitioner } from '@/hooks/data/usePractitioner';
import type { Client, ClientUpdate } from '@/types/models';
import { BOOKING_RULES, listRuleChoices, toLargestUnit } from '@/utils/bookingRules';

/** The lead time that stands for no reminder among the choices. */
const NO_REMINDER = 0;

interface ClientReminderRowProps {
  client: Client;
  onChange: (fields: ClientUpdate) => void;
}

export function ClientReminderRow({ client, onChange }: ClientReminderRowProps): ReactElement {
  const { t } = useTranslation();
  const practitioner = usePractitioner();

  function describeLeadTime(hours: number): string {
    if (hours === NO_REMINDER) return t('clients.preferences.reminderOff');
    const { unit, count } = toLargestUnit(hours * BOOKING_RULES.reminder_lead_h.unitMinutes);
    const duration = t(`availability.duration.${unit}`, { count });
    return t('availability.rules.reminder_lead_h.value', { duration });
  }

  const setting = describeLeadTime(practitioner.reminder_lead_h ?? NO_REMINDER);
  const leadHours = listRuleChoices('reminder_lead_h', client.reminder_lead_h ?? NO_REMINDER);

  return (
    <SelectRow<number | null>
      icon="bell"
      title={t('clients.preferences.reminder')}
      message={t('clients.preferences.reminderMessage')}
      options={[
        { value: null, label: t('clients.preferences.reminderDefault', { setting }) },
        ...leadHours.map((hours) => ({ value: hours, label: describeLeadTime(hours) })),
      ]}
      value={client.reminders_enabled ? client.reminder_lead_h : NO_REMINDER}
      onChange={(hours) =>
        onChange(
          hours === NO_REMINDER
            ? { reminders_enabled: false }
            : { reminders_enabled: true, reminder_lead_h: hours },
        )
      }
    />
  );
}
