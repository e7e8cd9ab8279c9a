import { screen } from '@testing-library/react-native';

import { setPhoneWindow } from '@/test/agenda';
import { getPatchBody } from '@/test/appointments';
import { buildAppointment, buildClient, buildTimeOff, DEFAULT_SERVICE_ID } from '@/test/factories';
import { pickValue, pressButton, pressControl, typeText } from '@/test/interactions';
import { renderApp, renderPage } from '@/test/renderApp';
import { addMinutes, MINUTES_PER_DAY } from '@/utils/dates';

const FIRST_START = '2027-01-14T09:00:00.000Z';
const client = buildClient({ email: 'roux@example.com' });
const otherClient = buildClient({ first_name: 'Yann', last_name: 'Petit' });
const series = {
  id: '00000000-0000-4000-8000-0000000000aa',
  client_id: client.id,
  service_id: DEFAULT_SERVICE_ID,
  interval_weeks: 1,
  last_date: '2027-01-28',
  next_starts_at: '2027-02-04T09:00:00Z',
  needs_extension: true,
  extension_declined: false,
  appointments: [],
};

function getWeeklyStart(index) {
  return addMinutes(FIRST_START, index * 7 * MINUTES_PER_DAY);
}

function buildOccurrence(index, conflicts = {}) {
  const starts_at = getWeeklyStart(index);
  const ends_at = addMinutes(starts_at, 60);
  return {
    date: starts_at.slice(0, 10),
    starts_at,
    ends_at,
    appointments: [],
    time_off: [],
    ...conflicts,
  };
}

function buildOtherAppointment(starts_at) {
  return buildAppointment({ client: otherClient, starts_at });
}

describe('a new series', () => {
  const freeDates = [0, 1, 2].map((index) => buildOccurrence(index));
  const conflictingDates = [
    buildOccurrence(0),
    buildOccurrence(1, { appointments: [buildOtherAppointment(getWeeklyStart(1))] }),
    buildOccurrence(2, { time_off: [buildTimeOff({ label: 'Training' })] }),
  ];

  async function renderForm(occurrences = freeDates) {
    const app = await renderPage(`/new-appointment?startsAt=${FIRST_START}&clientId=${client.id}`, {
      data: { clients: [client] },
      configureServer: (server) => {
        server.on('POST', '/series/preview', () => [200, occurrences]);
        server.on('POST', '/series', () => [201, series]);
        server.on('GET', '/series/:id', () => [200, series]);
      },
    });
    return { app, getBody: () => app.server.getRequests('POST', '/series').at(-1)?.body };
  }

  async function selectInterval(name = 'Every week') {
    await pressButton(/Does not repeat/);
    await pressControl('radio', name);
  }

  test('is saved with its interval and count', async () => {
    const { getBody } = await renderForm();

    await selectInterval('Every 2 weeks');
    await typeText('Number of dates', '3');
    await pressButton('Save 3 appointments');

    expect(getBody()).toMatchObject({
      client_id: client.id,
      starts_at: FIRST_START,
      interval_weeks: 2,
      count: 3,
    });
  });

  test('is saved with a last date instead of a count', async () => {
    const { getBody } = await renderForm();
    await selectInterval();

    await pressControl('radio', 'Until a date');
    await pickValue(/Last date/, '2027-01-30');
    await pressButton('Save 3 appointments');

    expect(getBody().until).toBe('2027-01-30');
    expect(getBody()).not.toHaveProperty('count');
  });

  test('is refused above 52 dates', async () => {
    await renderForm();
    await selectInterval();

    await typeText('Number of dates', '53');

    expect(screen.getByText('Enter a whole number from 1 to 52.')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Save' })).toBeDisabled();
  });

  test('lists its conflicts and skips them by default', async () => {
    const { getBody } = await renderForm(conflictingDates);
    await selectInterval();
    expect(screen.getByText('Yann Petit, 10:00 – 11:00')).toBeOnTheScreen();
    expect(screen.getByText('Training')).toBeOnTheScreen();

    await pressButton('Save 1 appointment');

    expect(getBody()).toMatchObject({
      skipped_dates: ['2027-01-21', '2027-01-28'],
      allow_overlap: false,
    });
  });

  test('keeps a conflicting date that is unticked', async () => {
    const { getBody } = await renderForm(conflictingDates);
    await selectInterval();

    await pressControl('checkbox', /21 Jan/);
    await pressButton('Save 2 appointments');

    expect(getBody()).toMatchObject({ skipped_dates: ['2027-01-28'], allow_overlap: true });
  });

  test('lists a date that was taken between the preview and the save', async () => {
    const { app } = await renderForm();
    await selectInterval();
    app.server.fail('POST', '/series', 409, 'overlap');
    app.server.on('POST', '/series/preview', () => [200, conflictingDates]);

    await pressButton('Save 3 appointments');

    expect(screen.getByText('This time overlaps another appointment.')).toBeOnTheScreen();
    expect(screen.getByRole('checkbox', { name: /21 Jan/ })).toBeChecked();
  });

  test('cannot be started offline', async () => {
    const { app } = await renderForm();

    await app.setOffline(true);

    expect(screen.getByRole('button', { name: /Needs a connection/ })).toBeDisabled();
  });

  test('cannot be saved once the connection drops', async () => {
    const { app } = await renderForm();
    await selectInterval();

    await app.setOffline(true);

    expect(screen.getByText(/^A series needs a connection/)).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: /^Save/ })).toBeDisabled();
  });
});

describe('an occurrence', () => {
  async function renderForm(action, occurrenceIndex, otherAppointments = []) {
    const occurrences = [0, 1, 2].map((index) =>
      buildAppointment({ client, series_id: series.id, starts_at: getWeeklyStart(index) }),
    );
    const appointment = occurrences[occurrenceIndex];
    const app = await renderPage(`/${action}-appointment/${appointment.id}`, {
      data: { clients: [client], appointments: [...occurrences, ...otherAppointments] },
    });
    return () => getPatchBody(app, appointment);
  }

  test('is cancelled alone by default', async () => {
    const getBody = await renderForm('cancel', 0);

    await pressButton('Cancel this appointment');

    expect(getBody().scope).toBe('this');
  });

  test('is cancelled with the following ones', async () => {
    const getBody = await renderForm('cancel', 1);

    await pressControl('radio', /This and following/);
    await pressButton('Cancel 2 appointments');

    expect(getBody().scope).toBe('following');
  });

  test('has no scope choice when it is the last', async () => {
    await renderForm('cancel', 2);

    expect(screen.queryByRole('radio')).toBeNull();
  });

  test('moved with the following ones warns about their overlaps', async () => {
    const getBody = await renderForm('move', 0, [buildOtherAppointment('2027-01-28T13:00:00Z')]);
    await pressControl('radio', '14:00');

    await pressControl('radio', /This and following/);
    expect(screen.getByText(/^Overlaps Yann Petit, Thu,? 28 Jan, 14:00/)).toBeOnTheScreen();
    await pressButton('Move anyway');

    expect(getBody()).toMatchObject({ scope: 'following', allow_overlap: true });
  });
});

describe('the offer to extend', () => {
  const extensionPath = `/series/${series.id}/extension`;

  function renderAgenda() {
    setPhoneWindow();
    const stored = { ...series };
    const endOffer = () => [200, Object.assign(stored, { needs_extension: false })];
    return renderApp({
      url: '/agenda',
      data: { clients: [client] },
      configureServer: (server) => {
        server.on('GET', '/series', () => [200, [stored]]);
        server.on('GET', '/series/:id', () => [200, stored]);
        server.on('PATCH', '/series/:id', endOffer);
        server.on('POST', `${extensionPath}/preview`, () => [
          200,
          [buildOccurrence(3), buildOccurrence(4)],
        ]);
        server.on('POST', extensionPath, endOffer);
      },
    });
  }

  test('leads from the agenda to the new dates', async () => {
    const app = await renderAgenda();

    await pressButton(/Camille Roux’s series ends on 28 Jan/);
    await typeText('Number of dates', '2');
    await pressButton('Save 2 appointments');

    expect(app.server.getRequests('POST', extensionPath)).toMatchObject([
      { body: { count: 2, notify_client: true } },
    ]);
    expect(screen.queryByText(/series ends/)).toBeNull();
  });

  test('can be declined', async () => {
    const app = await renderAgenda();

    await pressButton('Don’t extend');

    expect(app.server.getRequests('PATCH', `/series/${series.id}`)).toMatchObject([
      { body: { extension_declined: true } },
    ]);
    expect(screen.queryByText(/series ends/)).toBeNull();
  });
});
