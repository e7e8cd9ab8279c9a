import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { PendingBadge } from '@/components/sync/PendingBadge';
import type { IconName } from '@/components/ui/Icon';
import { Notice } from '@/components/ui/Notice';
import { RowGroup } from '@/components/ui/RowGroup';
import { Section } from '@/components/ui/Section';
import { SelectRow } from '@/components/ui/SelectRow';
import { usePractitioner } from '@/hooks/data/usePractitioner';
import { useWrites } from '@/hooks/data/useWrites';
import { useAction } from '@/hooks/useAction';
import {
  BOOKING_RULES,
  listRuleChoices,
  toLargestUnit,
  type BookingRuleName,
} from '@/utils/bookingRules';

export function BookingRulesSection(): ReactElement {
  const { t } = useTranslation();
  const { id, reminder_lead_h, cancel_cutoff_h } = usePractitioner();
  return (
    <Section title={t('availability.rules.title')} trailing={<PendingBadge recordId={id} />}>
      <RowGroup>
        <BookingRuleRow name="min_notice_min" icon="clock" />
        <BookingRuleRow name="horizon_days" icon="calendar" />
        <BookingRuleRow name="buffer_min" icon="coffee" />
        <BookingRuleRow name="cancel_cutoff_h" icon="x-circle" />
        <BookingRuleRow name="reminder_lead_h" icon="bell" />
      </RowGroup>
      {reminder_lead_h !== null && reminder_lead_h <= cancel_cutoff_h && (
        <Notice message={t('availability.rules.lateReminder')} />
      )}
    </Section>
  );
}

function BookingRuleRow({ name, icon }: { name: BookingRuleName; icon: IconName }): ReactElement {
  const { t } = useTranslation();
  const practitioner = usePractitioner();
  const { updateRecord } = useWrites();
  const currentValue = practitioner[name] ?? 0;
  const { run: saveValue } = useAction((value: number) =>
    updateRecord('practitioner', practitioner, {
      [name]: name === 'reminder_lead_h' && value === 0 ? null : value,
    }),
  );

  function formatChoice(value: number): string {
    if (value === 0 && name !== 'horizon_days') return t(`availability.rules.${name}.zero`);
    const { unit, count } = toLargestUnit(value * BOOKING_RULES[name].unitMinutes);
    const duration = t(`availability.duration.${unit}`, { count });
    return t(`availability.rules.${name}.value`, { duration });
  }

  return (
    <SelectRow
      icon={icon}
      title={t(`availability.rules.${name}.title`)}
      message={t(`availability.rules.${name}.explanation`)}
      options={listRuleChoices(name, currentValue).map((value) => ({
        value,
        label: formatChoice(value),
      }))}
      value={currentValue}
      onChange={saveValue}
    />
  );
}
