import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { DeleteRow } from '@/components/practice/DeleteRow';
import { Row } from '@/components/ui/Row';
import { RowGroup } from '@/components/ui/RowGroup';
import { useServerCache } from '@/hooks/data/useServerCache';
import { useIsOffline } from '@/hooks/data/useSyncState';
import { useWrites } from '@/hooks/data/useWrites';
import type { EditorForm } from '@/hooks/practice/useEditorForm';
import { useAction } from '@/hooks/useAction';
import { api } from '@/services/api/client';
import { toApiError } from '@/services/api/http';
import { askConfirmation } from '@/stores/confirmation';
import { showToast } from '@/stores/toast';
import type { Service } from '@/types/models';
import type { ServiceInput, ServiceValues } from '@/utils/serviceForm';

interface ServiceActionsProps {
  service: Service;
  form: EditorForm<ServiceInput, ServiceValues>;
}

export function ServiceActions({ service, form }: ServiceActionsProps): ReactElement {
  const { t } = useTranslation();
  const isOffline = useIsOffline();
  const { updateRecord } = useWrites();
  const { flushWrites, removeRecord } = useServerCache();

  // Saves the form too, so that closing it loses no edit.
  const { run: toggleArchived } = useAction(
    form.handleSubmit(async (values) => {
      await updateRecord('services', service, { ...values, archived: !service.archived });
      form.close();
      showToast({ message: t(service.archived ? 'services.restored' : 'services.archived') });
    }),
  );

  async function offerArchiving(): Promise<void> {
    const isAccepted = await askConfirmation({
      title: t('services.inUse.title'),
      message: t('services.inUse.message'),
      confirmLabel: t('services.inUse.confirm'),
    });
    if (isAccepted) await toggleArchived();
  }

  // Not queued: only the server knows whether any appointment, however old, uses the service.
  async function deleteService(): Promise<void> {
    await flushWrites();
    try {
      await api.delete(`/services/${service.id}`);
    } catch (error) {
      if (toApiError(error).code !== 'service_in_use' || service.archived) throw error;
      return offerArchiving();
    }
    removeRecord('services', service.id);
    form.close();
  }

  return (
    <RowGroup>
      <Row
        icon={service.archived ? 'rotate-ccw' : 'archive'}
        title={t(service.archived ? 'services.restore' : 'services.archive')}
        subtitle={t(service.archived ? 'services.restoreHint' : 'services.archiveHint')}
        onPress={() => toggleArchived()}
      />
      <DeleteRow
        title={t('services.delete')}
        disabledReason={isOffline ? t('common.needsConnection') : undefined}
        confirmation={{
          title: t('services.deleteTitle', { name: service.name }),
          message: t('services.deleteMessage'),
          confirmLabel: t('common.delete'),
        }}
        onDelete={deleteService}
      />
    </RowGroup>
  );
}
