import { act, fireEvent, screen } from '@testing-library/react-native';
import { router } from 'expo-router';

import { showAgendaTime } from '@/stores/agenda';
import { confirmPickerValue } from '@/test/adapters/TestDateTimePicker';
import { selectView, setPhoneWindow, swipePager } from '@/test/agenda';
import { buildAppointment, buildTimeOff } from '@/test/factories';
import { pressButton } from '@/test/interactions';
import { renderApp } from '@/test/renderApp';
import { advanceTime } from '@/test/testDevice';

function expectPeriod(text: string | RegExp) {
  expect(screen.getByRole('button', { name: /Go to a date/ })).toHaveTextContent(text, {
    exact: false,
  });
}

beforeEach(() => setPhoneWindow());

test.each([
  ['Day', 'grid-pager', -200, 'Wednesday 13'],
  ['Day', 'grid-pager', 200, 'Monday 11'],
  ['Day', 'strip-pager', -200, 'Tuesday 19'],
  ['Week', 'grid-pager', -200, '18 – 24'],
  ['Month', 'month-pager', -200, 'February'],
])('in the %s view, swiping %s by %d shows %s', async (view, pager, translationX, expected) => {
  await renderApp({ url: '/agenda' });
  await selectView(view);

  await swipePager(pager, translationX);

  expectPeriod(expected);
});

test('a short swipe stays on the same day', async () => {
  await renderApp({ url: '/agenda' });

  await swipePager('grid-pager', -40);

  expectPeriod('Tuesday 12');
});

test('the next page is loaded before the swipe, also in a month that is not kept offline', async () => {
  const appointment = buildAppointment({ starts_at: '2028-02-01T09:00:00Z' });
  const app = await renderApp({
    url: '/agenda?date=2028-01-31',
    data: { appointments: [appointment] },
  });
  await app.setOffline(true);

  await swipePager('grid-pager', -200);

  expect(screen.getByText('Camille Roux')).toBeOnTheScreen();
});

test('a screen reader turns the page with an action of the title', async () => {
  await renderApp({ url: '/agenda' });

  fireEvent(screen.getByRole('button', { name: /Go to a date/ }), 'accessibilityAction', {
    nativeEvent: { actionName: 'previous' },
  });

  expectPeriod('Monday 11');
});

test('the date strip opens a day', async () => {
  await renderApp({ url: '/agenda' });

  await pressButton('Friday 15 January');

  expectPeriod('Friday 15');
});

test('the title jumps to any date', async () => {
  await renderApp({ url: '/agenda' });

  await pressButton(/Go to a date/);
  await confirmPickerValue('2029-06-05');
  await advanceTime();

  expectPeriod(/Jun 2029.*Tuesday 5/);
});

test('Today returns to the current day', async () => {
  await renderApp({ url: '/agenda?date=2027-03-04' });

  await pressButton('Today');

  expectPeriod('Tuesday 12');
});

test('a second link to the same date shows it again', async () => {
  await renderApp({ url: '/agenda?date=2027-03-04' });
  await pressButton('Today');

  act(() => router.navigate('/agenda?date=2027-03-04'));
  await advanceTime();

  expectPeriod('Thursday 4');
});

test('a date parameter that is no date shows today', async () => {
  await renderApp({ url: '/agenda?date=2027-02-30' });

  expectPeriod('Tuesday 12');
});

test('showAgendaTime selects the date in the timezone of the practice', async () => {
  await renderApp({ url: '/agenda' });

  act(() => showAgendaTime('2027-01-20T23:30:00Z', 'Europe/Paris'));
  await advanceTime();

  expectPeriod('Thursday 21');
});

test('the agenda moves to the new day at midnight', async () => {
  await renderApp({ url: '/agenda', now: '2027-01-12T22:59:30Z' });

  await advanceTime(60_000);

  expectPeriod('Wednesday 13');
});

test('the add button passes the date on screen to the form', async () => {
  const routes = { '(app)/(modals)/new-appointment': () => null };
  const app = await renderApp({ url: '/agenda?date=2027-03-04', routes });

  await pressButton('New appointment');

  expect(app.getSearchParams()).toEqual({ date: '2027-03-04' });
});

test('the share button shares the booking link', async () => {
  const app = await renderApp({ url: '/agenda' });

  await pressButton('Share my booking link');

  expect(app.adapters.share.shareText).toHaveBeenCalledWith(
    'https://calendula.test/book/anna-moreau',
  );
});

describe('the month view', () => {
  test('counts the appointments of each day', async () => {
    const appointments = ['09', '11'].map((hour) =>
      buildAppointment({ starts_at: `2027-01-20T${hour}:00:00Z` }),
    );
    await renderApp({ url: '/agenda', data: { appointments } });
    await selectView('Month');

    expect(
      screen.getByRole('button', { name: 'Wednesday 20 January, 2 appointments' }),
    ).toBeOnTheScreen();
  });

  test('marks a day whose hours are all time off', async () => {
    const timeOff = buildTimeOff({ starts_at: '2027-01-13T08:00:00Z' });
    await renderApp({ url: '/agenda', data: { timeOff: [timeOff] } });
    await selectView('Month');

    expect(screen.getByRole('button', { name: /13 January/ })).toHaveTextContent(/Off/);
  });

  test('opens the day view on a tapped day', async () => {
    await renderApp({ url: '/agenda' });
    await selectView('Month');

    await pressButton('Wednesday 20 January');

    expectPeriod('Wednesday 20');
  });

  test.each([
    ['2027-01-12T10:30:00Z', 'In 10 min · Consultation'],
    ['2027-01-12T13:00:00Z', 'Today, 14:00 · Consultation'],
    ['2027-01-13T08:00:00Z', 'Tomorrow, 09:00 · Consultation'],
  ])('describes the next appointment at %s as "%s"', async (starts_at, expected) => {
    const past = buildAppointment({ starts_at: '2027-01-12T08:00:00Z' });
    await renderApp({
      url: '/agenda',
      data: { appointments: [past, buildAppointment({ starts_at })] },
    });
    await selectView('Month');

    expect(screen.getByText(expected)).toBeOnTheScreen();
  });
});
