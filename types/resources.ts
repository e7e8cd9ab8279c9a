import type {
  Appointment,
  AppointmentCreate,
  AppointmentUpdate,
  Client,
  ClientCreate,
  ClientUpdate,
  ExtraHours,
  ExtraHoursCreate,
  ExtraHoursUpdate,
  Payment,
  PaymentUpdate,
  Practitioner,
  PractitionerUpdate,
  Service,
  ServiceCreate,
  ServiceUpdate,
  TimeOff,
  TimeOffCreate,
  TimeOffUpdate,
} from '@/types/models';

/** The record type of each resource. A key is the resource's URL segment. */
export interface Records {
  practitioner: Practitioner;
  services: Service;
  clients: Client;
  appointments: Appointment;
  'time-off': TimeOff;
  'extra-hours': ExtraHours;
  payments: Payment;
}

export type Resource = keyof Records;
export type CreatableResource = Exclude<Resource, 'practitioner' | 'payments'>;
export type DeletableResource = Exclude<CreatableResource, 'appointments'>;

/** Request fields that steer an appointment write and are not stored. */
export type WriteOptions = Pick<
  AppointmentUpdate,
  'allow_overlap' | 'notify_client' | 'defer_notice' | 'scope'
>;

type Fields<Body> = Omit<Body, 'id' | 'expected' | keyof WriteOptions>;

export interface CreateFields {
  services: Fields<ServiceCreate>;
  clients: Fields<ClientCreate>;
  appointments: Fields<AppointmentCreate>;
  'time-off': Fields<TimeOffCreate>;
  'extra-hours': Fields<ExtraHoursCreate>;
}

export interface UpdateFields {
  practitioner: Fields<PractitionerUpdate>;
  services: Fields<ServiceUpdate>;
  clients: Fields<ClientUpdate>;
  appointments: Fields<AppointmentUpdate>;
  'time-off': Fields<TimeOffUpdate>;
  'extra-hours': Fields<ExtraHoursUpdate>;
  payments: Fields<PaymentUpdate>;
}
