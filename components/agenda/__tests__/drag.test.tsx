import { screen } from '@testing-library/react-native';
import { selectionAsync } from 'expo-haptics';
import { getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

import { getBlockHour, liftBlock, queryDragLabel, selectView, setPhoneWindow } from '@/test/agenda';
import { buildAppointment, buildClient } from '@/test/factories';
import { pressButton } from '@/test/interactions';
import { renderApp } from '@/test/renderApp';
import { addMinutes } from '@/utils/dates';

jest.mock('expo-haptics', () => ({
  ...jest.requireActual('expo-haptics'),
  selectionAsync: jest.fn(),
}));

const TODAY = '2027-01-12';
const CONFIRMATION_TITLE = 'Move this appointment?';

/** By default one appointment, today from 12:00 to 12:45 in Paris. */
async function renderAgenda(overrides = {}, date = TODAY) {
  const client = buildClient();
  const appointment = buildAppointment({
    client,
    starts_at: '2027-01-12T11:00:00Z',
    ends_at: '2027-01-12T11:45:00Z',
    ...overrides,
  });
  const data = { clients: [client], appointments: [appointment] };
  const app = await renderApp({ url: `/agenda?date=${date}`, data });
  const getStoredTimes = () => {
    const [{ starts_at, ends_at }] = app.server.data.appointments;
    return [starts_at, ends_at].map((instant) => new Date(instant).toISOString().slice(0, 16));
  };
  return { app, appointment, getStoredTimes };
}

beforeEach(() => setPhoneWindow());

test('dragging an appointment to 14:00 and confirming keeps its duration', async () => {
  const { appointment, getStoredTimes } = await renderAgenda();

  const drag = await liftBlock(appointment, TODAY);
  await drag.moveBy({ hours: 2.05 });
  await drag.drop();
  await pressButton('Move');

  expect(getStoredTimes()).toEqual(['2027-01-12T13:00', '2027-01-12T13:45']);
  expect(getBlockHour(appointment)).toBe(14);
});

test('each snap shows the new time and gives one haptic tick', async () => {
  const { appointment } = await renderAgenda();
  jest.mocked(selectionAsync).mockClear();

  const drag = await liftBlock(appointment, TODAY);
  for (const hours of [0.2, 0.3, 0.5]) await drag.moveBy({ hours });

  expect(queryDragLabel()).toHaveTextContent('12:30 – 13:15');
  expect(selectionAsync).toHaveBeenCalledTimes(2);
});

test('dismissing the confirmation leaves the appointment where it was', async () => {
  const { appointment, getStoredTimes } = await renderAgenda();
  const drag = await liftBlock(appointment, TODAY);
  await drag.moveBy({ hours: 2 });
  await drag.drop();

  await pressButton('Cancel');

  expect(getStoredTimes()[0]).toBe('2027-01-12T11:00');
  expect(queryDragLabel()).toBeNull();
});

test('a drop on the original time asks nothing', async () => {
  const { appointment } = await renderAgenda();

  const drag = await liftBlock(appointment, TODAY);
  await drag.drop();

  expect(screen.queryByText(CONFIRMATION_TITLE)).toBeNull();
});

test('a drag that the system interrupts asks nothing', async () => {
  const { appointment } = await renderAgenda();

  const drag = await liftBlock(appointment, TODAY);
  await drag.moveBy({ hours: 2 });
  await drag.cancel();

  expect(screen.queryByText(CONFIRMATION_TITLE)).toBeNull();
  expect(queryDragLabel()).toBeNull();
});

test('a drag ends when the client cancels the appointment meanwhile', async () => {
  const { app, appointment } = await renderAgenda();
  await liftBlock(appointment, TODAY);

  app.server.data.appointments[0].status = 'cancelled';
  await app.emitEvent('booking.cancelled', 'appointments', appointment.id);

  expect(queryDragLabel()).toBeNull();
});

test('a completed appointment cannot be dragged', async () => {
  const { appointment } = await renderAgenda({ status: 'completed' });

  expect(getByGestureTestId(`drag-${appointment.id}-${TODAY}`).config.enabled).toBe(false);
});

test('a move made offline shows at once, marked as pending', async () => {
  const { app, appointment } = await renderAgenda();
  await app.setOffline(true);

  const drag = await liftBlock(appointment, TODAY);
  await drag.moveBy({ hours: 2 });
  await drag.drop();
  await pressButton('Move');

  expect(screen.getByRole('button', { name: /14:00 – 14:45.*Waiting to sync/ })).toBeOnTheScreen();
});

test.each([
  ['2027-03-27', '2027-03-27T08:00:00Z', 3, '12:00 – 13:00', '2027-03-28T10:00'],
  ['2027-03-27', '2027-03-27T00:00:00Z', 1.5, '03:30 – 04:30', '2027-03-28T01:30'],
  ['2027-10-30', '2027-10-30T07:00:00Z', 3, '12:00 – 13:00', '2027-10-31T11:00'],
])(
  'from %s (%s), a drag of %d hours onto the DST day shows %s and saves it',
  async (date, starts_at, hours, expectedLabel, expectedStart) => {
    const ends_at = addMinutes(starts_at, 60);
    const { appointment, getStoredTimes } = await renderAgenda({ starts_at, ends_at }, date);
    await selectView('Week');

    const drag = await liftBlock(appointment, date, 'week');
    await drag.moveBy({ hours, days: 1 });
    expect(queryDragLabel()).toHaveTextContent(expectedLabel, { exact: false });
    await drag.drop();
    await pressButton('Move');

    expect(getStoredTimes()[0]).toBe(expectedStart);
  },
);
