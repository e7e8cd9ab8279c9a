import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ServiceListRow } from '@/components/services/ServiceListRow';
import { Button } from '@/components/ui/Button';
import { PageHeader } from '@/components/ui/PageHeader';
import { QueryContent } from '@/components/ui/QueryContent';
import { RowGroup } from '@/components/ui/RowGroup';
import { Screen } from '@/components/ui/Screen';
import { Section } from '@/components/ui/Section';
import { StatusMessage } from '@/components/ui/StatusMessage';
import { useServices } from '@/hooks/data/useServices';
import type { Service } from '@/types/models';

export function ServiceListScreen(): ReactElement {
  const { t } = useTranslation();
  const query = useServices();
  return (
    <Screen
      header={<PageHeader title={t('practice.services')} />}
      footer={
        <Button icon="plus" label={t('services.add')} onPress={() => router.push('/new-service')} />
      }
      onRefresh={query.refetch}
    >
      <QueryContent query={query}>
        {(services) => {
          const activeServices = services.filter(({ archived }) => !archived);
          return (
            <>
              {activeServices.length === 0 && (
                <StatusMessage
                  title={t('services.empty.title')}
                  message={t('services.empty.message')}
                />
              )}
              <ServiceSection
                title={t('services.onlineSection')}
                services={activeServices.filter((service) => service.online_bookable)}
              />
              <ServiceSection
                title={t('services.privateSection')}
                services={activeServices.filter((service) => !service.online_bookable)}
              />
              <ServiceSection
                title={t('services.archivedSection')}
                services={services.filter(({ archived }) => archived)}
              />
            </>
          );
        }}
      </QueryContent>
    </Screen>
  );
}

interface ServiceSectionProps {
  title: string;
  services: Service[];
}

function ServiceSection({ title, services }: ServiceSectionProps): ReactElement | null {
  if (services.length === 0) return null;
  return (
    <Section title={title}>
      <RowGroup>
        {services.map((service) => (
          <ServiceListRow key={service.id} service={service} />
        ))}
      </RowGroup>
    </Section>
  );
}
