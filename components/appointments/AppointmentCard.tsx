import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { PixelRatio, Pressable, View } from 'react-native';

import { ContactButtons } from '@/components/appointments/ContactButtons';
import { StatusBadge } from '@/components/appointments/StatusBadge';
import { TimeStrip } from '@/components/appointments/TimeStrip';
import { PendingBadge } from '@/components/sync/PendingBadge';
import { Avatar } from '@/components/ui/Avatar';
import { Card } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { useAppointmentService } from '@/hooks/appointments/useAppointmentService';
import { useDayFormatter } from '@/hooks/appointments/useDayFormatter';
import { useVisitHistory } from '@/hooks/appointments/useVisitHistory';
import { usePracticeFormatter } from '@/hooks/usePracticeFormatter';
import type { Appointment, Client } from '@/types/models';
import { shadeColor, tintColor } from '@/utils/color';
import { getElapsedMinutes } from '@/utils/dates';
import { joinDetails } from '@/utils/text';

/** At the default text size. With less room beside it, the contact buttons wrap below the name. */
const MIN_SUMMARY_WIDTH = 170;

interface AppointmentCardProps {
  appointment: Appointment;
  /** Undefined once the client is deleted. */
  client: Client | undefined;
}

export function AppointmentCard({ appointment, client }: AppointmentCardProps): ReactElement {
  const { formatPrice } = usePracticeFormatter();
  return (
    <Card>
      <ServiceStrip appointment={appointment} />
      <ClientSummary appointment={appointment} client={client} />
      <TimeStrip appointment={appointment}>
        <View className="ml-auto items-end gap-1">
          <StatusBadge status={appointment.status} />
          <PendingBadge recordId={appointment.id} />
          {(appointment.status !== 'cancelled' || appointment.has_late_fee) && (
            <Text variant="secondary" weight="medium" color="muted">
              {formatPrice(appointment.price_cents, appointment.currency)}
            </Text>
          )}
        </View>
      </TimeStrip>
    </Card>
  );
}

function ServiceStrip({ appointment }: { appointment: Appointment }): ReactElement {
  const { t } = useTranslation();
  const service = useAppointmentService(appointment);
  const color = shadeColor(service.color);
  const minutes = getElapsedMinutes(appointment.starts_at, appointment.ends_at);
  return (
    <View
      className="flex-row flex-wrap items-center justify-between gap-x-3 px-4 py-2"
      style={{ backgroundColor: tintColor(service.color) }}
    >
      <Text variant="secondary" weight="semibold" className="shrink" style={{ color }}>
        {joinDetails(service.name, t('common.minutes', { minutes }))}
      </Text>
      <View className="flex-row items-center gap-1.5">
        {appointment.source === 'online' && (
          <Icon name="globe" size={13} color={{ value: color }} />
        )}
        <Text variant="secondary" style={{ color }}>
          {t(`appointments.source.${appointment.source}`)}
        </Text>
      </View>
    </View>
  );
}

function ClientSummary({ appointment, client }: AppointmentCardProps): ReactElement {
  const { t } = useTranslation();
  const { formatShortDay } = useDayFormatter();
  const { visitNumber, previousVisit } = useVisitHistory(appointment);
  const name = appointment.client_name;

  function describeVisit(): string {
    const date = previousVisit && formatShortDay(previousVisit.starts_at);
    if (visitNumber === null) return date ? t('appointments.visit.last', { date }) : '';
    if (visitNumber === 1) return t('appointments.visit.first');
    return joinDetails(
      t('appointments.visit.number', { count: visitNumber, ordinal: true }),
      date && t('appointments.visit.lastOn', { date }),
    );
  }

  const visit = describeVisit();
  return (
    <View className="flex-row flex-wrap items-center justify-end gap-2 px-4 py-3.5">
      <Pressable
        role="button"
        disabled={!client}
        onPress={() => router.push(`/client/${appointment.client_id}`)}
        className="shrink grow flex-row items-center gap-3 active:opacity-60"
        style={{ flexBasis: MIN_SUMMARY_WIDTH * PixelRatio.getFontScale() }}
      >
        <Avatar name={name} />
        <View className="flex-1">
          <Text variant="heading">{name}</Text>
          {visit ? (
            <Text variant="secondary" color="muted">
              {visit}
            </Text>
          ) : null}
        </View>
      </Pressable>
      <ContactButtons
        name={name}
        phone={client?.phone ?? appointment.booked_phone}
        email={client?.email}
      />
    </View>
  );
}
