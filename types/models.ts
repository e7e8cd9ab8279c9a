import type { components } from '@/types/api';

/** Every generated schema by name: `Schemas['PaymentSummary']`. */
export type Schemas = components['schemas'];

export type ErrorBody = Schemas['ErrorBody'];
export type TokenPair = Schemas['TokenPair'];
export type StreamEvent = Schemas['StreamEvent'];
export type ChangedResource = StreamEvent['resource'];

export type Practitioner = Schemas['PractitionerResponse'];
export type PractitionerUpdate = Schemas['PractitionerUpdate'];
export type Profession = Practitioner['profession'];

export type Service = Schemas['ServiceResponse'];
export type ServiceCreate = Schemas['ServiceCreate'];
export type ServiceUpdate = Schemas['ServiceUpdate'];

export type AvailabilityRule = Schemas['WeeklyRange'];
export type TimeOff = Schemas['TimeOffResponse'];
export type TimeOffCreate = Schemas['TimeOffCreate'];
export type TimeOffUpdate = Schemas['TimeOffUpdate'];
export type ExtraHours = Schemas['ExtraHoursResponse'];
export type ExtraHoursCreate = Schemas['ExtraHoursCreate'];
export type ExtraHoursUpdate = Schemas['ExtraHoursUpdate'];

export type Client = Schemas['ClientResponse'];
export type ClientCreate = Schemas['ClientCreate'];
export type ClientUpdate = Schemas['ClientUpdate'];
export type ClientPage = Schemas['ClientPage'];

export type Appointment = Schemas['AppointmentResponse'];
export type AppointmentCreate = Schemas['AppointmentCreate'];
export type AppointmentUpdate = Schemas['AppointmentUpdate'];
export type AppointmentStatus = Appointment['status'];
export type Agenda = Schemas['AgendaResponse'];

export type Payment = Schemas['PaymentResponse'];
export type PaymentCreate = Schemas['PaymentCreate'];
export type PaymentUpdate = Schemas['PaymentUpdate'];
