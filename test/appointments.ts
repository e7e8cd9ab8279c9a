import type { FakeApi } from '@/test/fakeApi/FakeApi';
import type { Appointment } from '@/types/models';

export const THURSDAY_AT_TEN = '2027-01-14T09:00:00.000Z';
export const FORM_URL = `/new-appointment?startsAt=${THURSDAY_AT_TEN}`;
export const SEARCH_LABEL = 'Search or add a client';

export function getCreateBody({ server }: { server: FakeApi }) {
  return server.getRequests('POST', '/appointments').at(-1)?.body;
}

export function getPatchBody({ server }: { server: FakeApi }, { id }: Appointment) {
  return server.getRequests('PATCH', `/appointments/${id}`).at(-1)?.body;
}
