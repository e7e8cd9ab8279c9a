import { useState } from 'react';

import { usePractitioner } from '@/hooks/data/usePractitioner';
import type { Service } from '@/types/models';
import type { TimeRange } from '@/utils/appointmentFilter';
import { buildRange, isSameRange, setRangeEnd, setRangeStart } from '@/utils/appointmentTimes';
import type { Instant, LocalTime } from '@/utils/dates';

/** Without an `id`, the client is created when the appointment is saved. */
export interface ClientChoice {
  id?: string;
  name: string;
}

export interface SelectionValues {
  client: ClientChoice | null;
  serviceId: string;
  range: TimeRange;
}

export interface AppointmentSelection extends SelectionValues {
  isChanged: boolean;
  setClient: (client: ClientChoice | null) => void;
  /** Also applies the service's duration. */
  setService: (service: Service) => void;
  /** As `setService`, unless the user has chosen a service or an end already. */
  suggestService: (service: Service) => void;
  setStart: (startsAt: Instant) => void;
  setEndTime: (endTime: LocalTime) => void;
}

/** The client, the service and the time that an appointment form holds. */
export function useAppointmentSelection(defaultValues: SelectionValues): AppointmentSelection {
  const { timezone } = usePractitioner();
  const [initial] = useState(defaultValues);
  const [client, setClient] = useState(initial.client);
  const [serviceId, setServiceId] = useState(initial.serviceId);
  const [range, setRange] = useState(initial.range);
  const [isDurationChosen, setIsDurationChosen] = useState(false);
  const isClientChanged =
    client?.id !== initial.client?.id || client?.name !== initial.client?.name;

  function applyService(service: Service): void {
    setServiceId(service.id);
    setRange(buildRange(range.from, service.duration_min));
  }

  return {
    client,
    serviceId,
    range,
    isChanged:
      isClientChanged || serviceId !== initial.serviceId || !isSameRange(range, initial.range),
    setClient,
    setService: (service) => {
      setIsDurationChosen(true);
      applyService(service);
    },
    suggestService: (service) => {
      if (!isDurationChosen) applyService(service);
    },
    setStart: (startsAt) => setRange(setRangeStart(range, startsAt, timezone)),
    setEndTime: (endTime) => {
      setIsDurationChosen(true);
      setRange(setRangeEnd(range, endTime, timezone));
    },
  };
}
