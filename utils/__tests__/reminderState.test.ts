import { buildAppointment, buildClient, buildPractitioner, TEST_NOW } from '@/test/factories';
import { getReminderState } from '@/utils/reminderState';

function getState({ appointment = {}, client = {}, practitioner = {} }) {
  return getReminderState(
    buildAppointment({ starts_at: '2027-01-19T13:00:00Z', ...appointment }),
    buildClient({ email: 'roux@example.com', ...client }),
    buildPractitioner(practitioner),
    new Date(TEST_NOW),
  );
}

test("the client's lead time overrides the practice's", () => {
  expect(getState({ client: { reminder_lead_h: 24 } })).toMatchObject({
    dueAt: '2027-01-18T13:00:00.000Z',
  });
});

test('a reminder is overdue inside the lead time', () => {
  expect(getState({ appointment: { starts_at: '2027-01-13T13:00:00Z' } })).toEqual({
    kind: 'overdue',
    leadHours: 48,
  });
});

test.each([
  [{ client: { email: null } }, 'noEmail'],
  [{ client: { emails_enabled: false } }, 'clientOff'],
  [{ client: { reminders_enabled: false } }, 'clientOff'],
  [{ practitioner: { reminder_lead_h: null } }, 'practiceOff'],
])('%j makes the reminder unavailable', (overrides, reason) => {
  expect(getState(overrides)).toEqual({ kind: 'unavailable', reason });
});

test('a cancelled appointment has no reminder', () => {
  expect(getState({ appointment: { status: 'cancelled' } })).toBeNull();
});
