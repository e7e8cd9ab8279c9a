import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { NewAppointmentForm } from '@/components/appointments/NewAppointmentForm';
import { Button } from '@/components/ui/Button';
import { ModalLoader } from '@/components/ui/ModalLoader';
import { ModalScreen } from '@/components/ui/ModalScreen';
import { StatusMessage } from '@/components/ui/StatusMessage';
import type { StartParameters } from '@/hooks/appointments/useDefaultStart';
import { useClients } from '@/hooks/data/useClients';
import { useServices } from '@/hooks/data/useServices';
import type { Client, Service } from '@/types/models';
import { findActiveService } from '@/utils/appointmentForm';

interface NewAppointmentScreenProps extends StartParameters {
  clientId?: string;
  serviceId?: string;
}

export function NewAppointmentScreen({
  clientId,
  serviceId,
  ...startParameters
}: NewAppointmentScreenProps): ReactElement {
  const { t } = useTranslation();
  const clientsQuery = useClients();
  const servicesQuery = useServices();
  const title = t('appointments.form.newTitle');

  function renderForm(clients: Client[], allServices: Service[]): ReactElement {
    const services = allServices.filter(({ archived }) => !archived);
    const client = clients.find(({ id }) => id === clientId);
    const service =
      findActiveService(services, serviceId) ??
      findActiveService(services, client?.last_service_id) ??
      services[0];
    if (!service) {
      return (
        <ModalScreen title={title}>
          <StatusMessage
            title={t('appointments.form.noServices.title')}
            message={t('appointments.form.noServices.message')}
          >
            <Button
              icon="plus"
              label={t('appointments.form.noServices.action')}
              onPress={() => router.push('/new-service')}
            />
          </StatusMessage>
        </ModalScreen>
      );
    }
    return (
      <NewAppointmentForm
        services={services}
        defaultService={service}
        defaultClient={client}
        startParameters={startParameters}
      />
    );
  }

  return (
    <ModalLoader title={title} query={clientsQuery}>
      {(clients) => (
        <ModalLoader title={title} query={servicesQuery}>
          {(services) => renderForm(clients, services)}
        </ModalLoader>
      )}
    </ModalLoader>
  );
}
