import { getDefaultTopMinute } from '@/utils/agendaScroll';

test.each([
  ['another day opens on the hour of its first start', [570, 840], null, 540],
  ['a closed day opens at 08:00', [], null, 480],
  ['this morning opens on the start of the day', [540], 600, 540],
  ['this afternoon opens shortly before now', [540], 930, 780],
  ['before opening time, today opens on now', [540], 400, 360],
])('%s', (_name, startMinutes, nowMinute, expected) => {
  expect(getDefaultTopMinute({ startMinutes, nowMinute, maxLeadMinutes: 120 })).toBe(expected);
});
