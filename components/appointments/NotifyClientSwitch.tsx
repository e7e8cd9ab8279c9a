import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ContactButtons } from '@/components/appointments/ContactButtons';
import { Card } from '@/components/ui/Card';
import { Row } from '@/components/ui/Row';
import { SwitchRow } from '@/components/ui/SwitchRow';
import type { ClientNotice } from '@/hooks/appointments/useClientNotice';
import { useNow } from '@/hooks/useNow';
import { hasStarted } from '@/utils/appointmentTimes';
import { getEmailBlocker } from '@/utils/clientNotice';
import type { Instant } from '@/utils/dates';
import { getFullName } from '@/utils/text';

interface NotifyClientSwitchProps {
  notice: ClientNotice;
  /** The start of the last appointment concerned. No email is sent about one that has started. */
  lastStartsAt: Instant;
}

export function NotifyClientSwitch({
  notice: { client, isShared, isOn, setIsOn },
  lastStartsAt,
}: NotifyClientSwitchProps): ReactElement | null {
  const { t } = useTranslation();
  const now = useNow();
  if (!client || hasStarted(lastStartsAt, now)) return null;

  const blocker = getEmailBlocker(client);
  return (
    <Card>
      {blocker ? (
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
          isOn={isOn}
          onChange={setIsOn}
        />
      )}
    </Card>
  );
}
