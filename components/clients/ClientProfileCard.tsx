import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { ContactShortcuts } from '@/components/clients/ContactShortcuts';
import { DueBadge } from '@/components/clients/DueBadge';
import { PendingBadge } from '@/components/sync/PendingBadge';
import { Avatar } from '@/components/ui/Avatar';
import { Badge } from '@/components/ui/Badge';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Icon, type IconName } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { usePractitioner } from '@/hooks/data/usePractitioner';
import { usePracticeFormatter } from '@/hooks/usePracticeFormatter';
import { useToday } from '@/hooks/useToday';
import type { Client } from '@/types/models';
import { getAge } from '@/utils/birthDates';
import type { LocalDate } from '@/utils/dates';
import { formatPhoneNumber } from '@/utils/phone';
import { getFullName, joinDetails } from '@/utils/text';

export function ClientProfileCard({ client }: { client: Client }): ReactElement {
  const { t } = useTranslation();
  const { country } = usePractitioner();
  const { formatDate } = usePracticeFormatter();
  const today = useToday();
  const { phone, email, birth_date, visit_count, due_cents } = client;
  const name = getFullName(client);

  function describeBirthDate(date: LocalDate): string {
    const age = getAge(date, today);
    return joinDetails(
      formatDate(date, 'shortWithYear'),
      age > 0 && t('clients.detail.age', { count: age }),
    );
  }

  return (
    <Card>
      <View className="gap-3 p-4">
        <View className="flex-row items-center gap-3">
          <Avatar name={name} size="large" />
          <View className="flex-1">
            <Text role="heading" aria-level={2} variant="subtitle">
              {name}
            </Text>
            <View className="flex-row flex-wrap items-center gap-x-2 gap-y-1">
              <Text variant="secondary" color="muted">
                {visit_count > 0
                  ? t('clients.detail.visitCount', { count: visit_count })
                  : t('clients.visit.none')}
              </Text>
              {due_cents > 0 && <DueBadge dueCents={due_cents} />}
              {client.booking_blocked && (
                <Badge tone="danger" icon="slash" label={t('clients.detail.blocked')} />
              )}
              <PendingBadge recordId={client.id} />
            </View>
          </View>
        </View>
        {phone ? <DetailLine icon="phone" text={formatPhoneNumber(phone, country)} /> : null}
        {email ? <DetailLine icon="at-sign" text={email} /> : null}
        {birth_date ? <DetailLine icon="gift" text={describeBirthDate(birth_date)} /> : null}
      </View>
      <View className="bg-surface-tinted">
        {phone || email ? (
          <ContactShortcuts phone={phone} email={email} />
        ) : (
          <Button
            variant="link"
            icon="plus"
            label={t('clients.contact.add')}
            onPress={() => router.push(`/edit-client/${client.id}`)}
            className="my-1"
          />
        )}
      </View>
    </Card>
  );
}

function DetailLine({ icon, text }: { icon: IconName; text: string }): ReactElement {
  return (
    <View className="flex-row items-center gap-3">
      <Icon name={icon} size={16} color="muted" />
      <Text selectable className="min-w-0 flex-1">
        {text}
      </Text>
    </View>
  );
}
