import { buildClient } from '@/test/factories';
import { classifyClientName, listRecentClients } from '@/utils/appointmentForm';

test.each([
  ['Zoé', 'valid'],
  ['李明', 'valid'],
  ['', 'notAName'],
  ['06 39 98 00 01', 'notAName'],
  ['zoe@example.com', 'notAName'],
  [`Zoé ${'a'.repeat(101)}`, 'tooLong'],
])('classifyClientName(%j) is %s', (text, expected) => {
  expect(classifyClientName(text)).toBe(expected);
});

test('recent clients are ordered by last visit or creation, without archived ones', () => {
  const clients = [
    buildClient({ first_name: 'December', last_visit_at: '2026-12-01T09:00:00Z' }),
    buildClient({ first_name: 'Archived', last_visit_at: '2027-01-11T09:00:00Z', archived: true }),
    buildClient({ first_name: 'New', created_at: '2027-01-10T09:00:00Z' }),
    buildClient({ first_name: 'January', last_visit_at: '2027-01-05T09:00:00Z' }),
  ];

  expect(listRecentClients(clients).map(({ first_name }) => first_name)).toEqual([
    'New',
    'January',
    'December',
  ]);
});
