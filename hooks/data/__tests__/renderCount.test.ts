import { useAgendaRange } from '@/hooks/data/useAgenda';
import { useClients } from '@/hooks/data/useClients';
import { useToday } from '@/hooks/useToday';
import { renderDataHook } from '@/test/renderDataHook';
import { advanceTime, setAppState } from '@/test/testDevice';

test('a failed refetch of cached data causes no render', async () => {
  const useValue = jest.fn(() => [useClients(), useAgendaRange('2027-01-11', '2027-01-17')]);
  const app = await renderDataHook(useValue);
  // After a restart, the hooks have their data from their first render.
  await app.restart();
  app.server.fail('GET', '/clients', 400, 'bad_request');
  app.server.fail('GET', '/agenda', 400, 'bad_request');
  useValue.mockClear();

  await setAppState('background');
  await setAppState('active');
  await advanceTime(1000);

  expect(useValue).not.toHaveBeenCalled();
});

test('a clock tick within the same day causes no render', async () => {
  const useValue = jest.fn(useToday);
  await renderDataHook(useValue);
  useValue.mockClear();

  await advanceTime(2 * 60_000);

  expect(useValue).not.toHaveBeenCalled();
});
