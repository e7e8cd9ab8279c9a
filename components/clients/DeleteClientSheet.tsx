import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { Notice } from '@/components/ui/Notice';
import { Sheet } from '@/components/ui/Sheet';
import { showSuccess } from '@/hooks/appointments/showSuccess';
import { useDayFormatter } from '@/hooks/appointments/useDayFormatter';
import { useClientArchiving } from '@/hooks/clients/useClientArchiving';
import { useClientAppointments } from '@/hooks/data/useAppointments';
import { useWrites } from '@/hooks/data/useWrites';
import { useAction } from '@/hooks/useAction';
import { useNow } from '@/hooks/useNow';
import { navigateBack } from '@/services/navigation';
import type { Client } from '@/types/models';
import { splitClientHistory } from '@/utils/clientHistory';
import { capitalize, getFullName } from '@/utils/text';

interface DeleteClientSheetProps {
  client: Client;
  onClose: () => void;
}

export function DeleteClientSheet({ client, onClose }: DeleteClientSheetProps): ReactElement {
  const { t } = useTranslation();
  const { formatDayAndTime } = useDayFormatter();
  const { deleteRecord } = useWrites();
  const toggleArchived = useClientArchiving(client);
  const { data: appointments = [], isPartial } = useClientAppointments(client.id);
  const { upcoming } = splitClientHistory(appointments, useNow());
  const deletion = useAction(async () => {
    await deleteRecord('clients', client);
    showSuccess(t('clients.deletion.done'));
    navigateBack();
  });

  async function archiveClient(): Promise<void> {
    await toggleArchived();
    onClose();
  }

  return (
    <Sheet
      title={t('clients.deletion.title', { name: getFullName(client) })}
      message={t('clients.deletion.message')}
      onClose={onClose}
    >
      {upcoming.length > 0 && (
        <Notice
          tone="warning"
          icon="calendar"
          title={t('clients.deletion.cancelled', { count: upcoming.length })}
          message={upcoming
            .map(({ starts_at }) => capitalize(formatDayAndTime(starts_at)))
            .join('\n')}
        />
      )}
      {isPartial && <Notice icon="cloud-off" message={t('clients.deletion.partial')} />}
      <Notice icon="archive" message={t('clients.deletion.keepRecords')} />
      <View className="gap-2">
        {!client.archived && (
          <Button
            variant="outline"
            label={t('clients.deletion.archiveInstead')}
            onPress={archiveClient}
          />
        )}
        <Button
          variant="danger"
          label={t('clients.deletion.confirm')}
          isLoading={deletion.isRunning}
          onPress={() => deletion.run()}
        />
        <Button variant="plain" label={t('common.cancel')} onPress={onClose} />
      </View>
    </Sheet>
  );
}
