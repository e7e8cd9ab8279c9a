import type { Schemas } from '@/types/models';

export type PublicProfile = Schemas['PublicProfile'];
export type PublicPractitioner = Omit<PublicProfile, 'services'>;
export type PublicService = Schemas['PublicService'];
export type FreeDaysResponse = Schemas['FreeDaysResponse'];
export type BookingRequest = Schemas['BookingCreate'];
/** An appointment as the holder of its cancel token sees it. */
export type ClientAppointment = Schemas['BookingResponse'];
