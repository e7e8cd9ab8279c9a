import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ContactButtons } from '@/components/appointments/ContactButtons';
import { Card } from '@/components/ui/Card';
import { Row } from '@/components/ui/Row';
import { SwitchRow } from '@/components/ui/SwitchRow';
import type { ClientNotice } from '@/hooks/appointments/useClientNotice';
import { useNow } from '@/hooks/useNow';
import { hasStarted } from '@/utils/appointmentTimes';
import { getEmailBlocker, type Recipient } from '@/utils/clientNotice';
import type { Instant } from '@/utils/dates';
import { getFullName } from '@/utils/text';

interface NotifyClientSwitchProps {
  notice: ClientNotice;
  /** The start of the last appointment concerned. No email is sent about one that has started. */
  lastStartsAt: Instant;
}

export function NotifyClientSwitch({
  notice,
  lastStartsAt,
}: NotifyClientSwitchProps): ReactElement | null {
  const now = useNow();
  if (!notice.client || hasStarted(lastStartsAt, now)) return null;
  return (
    <Card>
      <NotifyClientRow {...notice} client={notice.client} />
    </Card>
  );
}

/** The switch without its card, or the reason why `client` can't be emailed. */
export function NotifyClientRow({
  client,
  isShared,
  isOn,
  setIsOn,
}: ClientNotice & { client: Recipient }): ReactElement {
  const { t } = useTranslation();
  const blocker = getEmailBlocker(client);
  return blocker ? (
    <Row
      icon="bell-off"
      title={t('appointments.notify.unavailable')}
      subtitle={t(`appointments.notify.${blocker}`)}
      trailing={<ContactButtons name={getFullName(client)} phone={client.phone} />}
    />
  ) : (
    <SwitchRow
      icon="mail"
      title={t('appointments.notify.title')}
      subtitle={[client.email, isShared && t('appointments.notify.shared')]
        .filter(Boolean)
        .join('\n')}
      subtitleLineCount={isShared ? undefined : 1}
      isOn={isOn}
      onChange={setIsOn}
    />
  );
}
