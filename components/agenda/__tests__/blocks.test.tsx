import { fireEvent, screen, within } from '@testing-library/react-native';

import { GRID_METRICS } from '@/constants/agenda';
import {
  getBlock,
  getBlockHour,
  getFrame,
  selectView,
  setPhoneWindow,
  tapGrid,
} from '@/test/agenda';
import { buildAppointment, buildClient, buildExtraHours, buildTimeOff } from '@/test/factories';
import { renderApp } from '@/test/renderApp';
import { advanceTime } from '@/test/testDevice';

const EMPTY_ROUTES = {
  '(app)/(pages)/appointment/[id]': () => null,
  '(app)/(modals)/move-appointment/[id]': () => null,
  '(app)/(modals)/new-appointment': () => null,
};

function renderAgenda(data = {}, url = '/agenda') {
  return renderApp({ url, data, routes: EMPTY_ROUTES });
}

function listLabels(name: RegExp) {
  return screen.getAllByRole('button', { name }).map(({ props }) => props.accessibilityLabel);
}

beforeEach(() => setPhoneWindow());

test('a block shows the client, the time, the service and the payment state', async () => {
  const appointment = buildAppointment({ payment_state: 'partly_paid' });
  await renderAgenda({ appointments: [appointment] });

  const block = within(getBlock(appointment));
  expect(block.getByText('Camille Roux')).toBeOnTheScreen();
  expect(block.getByText('14:00 – 15:00 · Consultation')).toBeOnTheScreen();
  expect(block.getByText('Partly paid')).toBeOnTheScreen();
});

test('a 15-minute block still shows the client and the start time', async () => {
  const appointment = buildAppointment({ ends_at: '2027-01-12T13:15:00Z' });
  await renderAgenda({ appointments: [appointment] });

  expect(getBlock(appointment)).toHaveTextContent(/Camille Roux.*14:00/);
});

test.each([
  [{ source: 'online' }, 'Booked online'],
  [{ series_id: 'series-1' }, 'Repeats'],
  [{ status: 'completed' }, 'Completed'],
  [{ status: 'no_show' }, 'No-show'],
])('the label of a block with %j ends with "%s"', async (overrides, mark) => {
  await renderAgenda({ appointments: [buildAppointment(overrides)] });

  expect(listLabels(/Camille Roux/)).toEqual([
    `Camille Roux, Tuesday 12 January, 14:00 – 15:00, Consultation, Unpaid, ${mark}`,
  ]);
});

test('a cancelled appointment leaves the grid and the count', async () => {
  await renderAgenda({ appointments: [buildAppointment({ status: 'cancelled' })] });

  expect(screen.queryByText('Camille Roux')).toBeNull();
  expect(screen.getByText('Tuesday 12 · Nothing booked')).toBeOnTheScreen();
});

test('a block in a third of the day shows only the first name and the start time', async () => {
  const appointments = [buildAppointment(), buildAppointment(), buildAppointment()];
  await renderAgenda({ appointments });

  expect(getBlock(appointments[0])).toHaveTextContent('Camille14:00');
});

test('overlapping blocks sit side by side', async () => {
  const first = buildAppointment();
  const second = buildAppointment({ starts_at: '2027-01-12T13:30:00Z' });
  await renderAgenda({ appointments: [first, second] });

  const { left, width } = getFrame(getBlock(first));
  expect(getFrame(getBlock(second)).left).toBeGreaterThan(left + width);
});

test('an appointment across midnight shows on both days', async () => {
  const appointment = buildAppointment({ starts_at: '2027-01-12T22:30:00Z' });
  await renderAgenda({ appointments: [appointment] });
  await selectView('Week');

  expect(screen.getAllByTestId(`block-${appointment.id}`)).toHaveLength(2);
});

test.each([
  ['2027-03-27', '2027-03-27T08:00:00Z'],
  ['2027-03-28', '2027-03-28T07:00:00Z'],
  ['2027-10-30', '2027-10-30T07:00:00Z'],
  ['2027-10-31', '2027-10-31T08:00:00Z'],
])('a 09:00 block is on the 09:00 row on %s', async (date, starts_at) => {
  const appointment = buildAppointment({ starts_at });
  await renderAgenda({ appointments: [appointment] }, `/agenda?date=${date}`);

  expect(getBlockHour(appointment)).toBe(9);
});

test('the now line is on the current time of the practice', async () => {
  await renderAgenda();

  const hour = getFrame(screen.getByTestId('now-line')).top / GRID_METRICS.day.hourHeight;
  expect(hour).toBeCloseTo(11.3, 1);
});

test('rows grow with the text size', async () => {
  setPhoneWindow({ fontScale: 2 });
  const appointment = buildAppointment();
  await renderAgenda({ appointments: [appointment] });

  expect(getFrame(getBlock(appointment)).height).toBeGreaterThan(1.9 * GRID_METRICS.day.hourHeight);
});

test('time off is named on the grid', async () => {
  await renderAgenda({ timeOff: [buildTimeOff({ label: 'Training' })] }, '/agenda?date=2027-01-13');

  expect(
    screen.getByLabelText('Time off, Training, Wednesday 13 January, 14:00 – 18:00'),
  ).toHaveTextContent('Training');
});

test('extra hours are free time on a closed day', async () => {
  await renderAgenda({ extraHours: [buildExtraHours()] }, '/agenda?date=2027-01-16');

  expect(listLabels(/^Free/)).toEqual(['Free, Saturday 16 January, 09:00 – 12:00']);
});

test('tapping a block opens the appointment', async () => {
  const appointment = buildAppointment();
  const app = await renderAgenda({ appointments: [appointment] });

  fireEvent.press(screen.getByRole('button', { name: /Camille Roux/ }));
  await advanceTime();

  expect(app.getPathname()).toBe(`/appointment/${appointment.id}`);
});

test('tapping an empty slot opens the form on that quarter hour', async () => {
  const app = await renderAgenda();

  await tapGrid('2027-01-12', 19.25);

  expect(app.getPathname()).toBe('/new-appointment');
  expect(app.getSearchParams()).toEqual({ startsAt: '2027-01-12T18:15:00.000Z' });
});

describe('with a screen reader', () => {
  test('appointments and free times are read in time order', async () => {
    const client = buildClient({ first_name: 'Idris', last_name: 'Benali' });
    const earlier = buildAppointment({ client, starts_at: '2027-01-12T08:00:00Z' });
    await renderAgenda({ appointments: [buildAppointment(), earlier] });

    expect(listLabels(/\d – \d/)).toEqual([
      expect.stringMatching(/^Idris Benali.*09:00 – 10:00/),
      'Free, Tuesday 12 January, 10:00 – 14:00',
      expect.stringMatching(/^Camille Roux.*14:00 – 15:00/),
      'Free, Tuesday 12 January, 15:00 – 18:00',
    ]);
  });

  test('activating a free time opens the form at its start', async () => {
    const app = await renderAgenda({ appointments: [buildAppointment()] });

    fireEvent(screen.getByRole('button', { name: /^Free.*15:00 – 18:00/ }), 'accessibilityTap');
    await advanceTime();

    expect(app.getSearchParams()).toEqual({ startsAt: '2027-01-12T14:00:00.000Z' });
  });

  test('the Move action opens the move form', async () => {
    const appointment = buildAppointment();
    const app = await renderAgenda({ appointments: [appointment] });

    fireEvent(screen.getByRole('button', { name: /Camille Roux/ }), 'accessibilityAction', {
      nativeEvent: { actionName: 'move' },
    });
    await advanceTime();

    expect(app.getPathname()).toBe(`/move-appointment/${appointment.id}`);
  });

  test('a completed appointment has no Move action', async () => {
    await renderAgenda({ appointments: [buildAppointment({ status: 'completed' })] });

    expect(screen.getByRole('button', { name: /Camille Roux/ })).toHaveProp(
      'accessibilityActions',
      [],
    );
  });
});
