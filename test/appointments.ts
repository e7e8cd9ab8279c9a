import type { FakeApi } from '@/test/fakeApi/FakeApi';
import type { Appointment } from '@/types/models';

export function getPatchBody({ server }: { server: FakeApi }, { id }: Appointment) {
  return server.getRequests('PATCH', `/appointments/${id}`).at(-1)?.body;
}
