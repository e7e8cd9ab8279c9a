import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ClientAppointments } from '@/components/clients/ClientAppointments';
import { ClientPreferences } from '@/components/clients/ClientPreferences';
import { ClientProfileCard } from '@/components/clients/ClientProfileCard';
import { ClientRecordActions } from '@/components/clients/ClientRecordActions';
import { NotesCard } from '@/components/notes/NotesCard';
import { ClientPayments } from '@/components/payments/ClientPayments';
import { Button } from '@/components/ui/Button';
import { IconButton } from '@/components/ui/IconButton';
import { Notice } from '@/components/ui/Notice';
import { PageHeader } from '@/components/ui/PageHeader';
import { Screen } from '@/components/ui/Screen';
import { Section } from '@/components/ui/Section';
import { useClientArchiving } from '@/hooks/clients/useClientArchiving';
import { useClientAppointments } from '@/hooks/data/useAppointments';
import { useServerCache } from '@/hooks/data/useServerCache';
import type { Client } from '@/types/models';
import { getClientNotesDraftKey } from '@/utils/clientForm';

export function ClientScreen({ client }: { client: Client }): ReactElement {
  const { t } = useTranslation();
  const { refreshRecord } = useServerCache();
  const appointmentsQuery = useClientAppointments(client.id);
  const toggleArchived = useClientArchiving(client);

  return (
    <Screen
      header={
        <PageHeader
          title={t('clients.detail.title')}
          action={
            <IconButton
              icon="edit-2"
              label={t('clients.detail.edit')}
              onPress={() => router.push(`/edit-client/${client.id}`)}
            />
          }
        />
      }
      footer={
        <Button
          icon="plus"
          label={t('common.tabs.newAppointment')}
          onPress={() =>
            router.push({ pathname: '/new-appointment', params: { clientId: client.id } })
          }
        />
      }
      onRefresh={() =>
        Promise.all([refreshRecord('clients', client.id), appointmentsQuery.refetch()])
      }
    >
      {client.archived && (
        <Notice
          icon="archive"
          title={t('clients.archive.notice')}
          action={{ label: t('clients.archive.restore'), onPress: toggleArchived }}
        />
      )}
      <ClientProfileCard client={client} />
      <Section title={t('clients.notes.title')} icon="lock">
        <NotesCard
          notes={client.notes}
          placeholder={t('clients.notes.placeholder')}
          draftKey={getClientNotesDraftKey(client.id)}
          onPress={() => router.push(`/client-notes/${client.id}`)}
        />
      </Section>
      <ClientAppointments query={appointmentsQuery} />
      <ClientPayments clientId={client.id} />
      <ClientPreferences client={client} />
      <ClientRecordActions client={client} />
    </Screen>
  );
}
