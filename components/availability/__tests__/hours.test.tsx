import { screen } from '@testing-library/react-native';

import {
  buildAvailabilityRule,
  buildExtraHours,
  buildPractitioner,
  buildTimeOff,
} from '@/test/factories';
import { pickValue, pressButton, pressControl } from '@/test/interactions';
import { renderPage } from '@/test/renderApp';

const MONDAY_MORNING = buildAvailabilityRule({ end_time: '12:00' });

describe('weekly hours', () => {
  async function openEditor() {
    const data = { availability: [MONDAY_MORNING] };
    const app = await renderPage('/availability', { data });
    await pressButton('Edit hours');
    return app;
  }

  test('adds a second range that ends at midnight', async () => {
    const app = await openEditor();
    await pressButton('Monday: add hours');
    await pickValue('Monday, until 15:00', '00:00');
    await pressButton('Save');

    expect(app.server.data.availability).toEqual([
      MONDAY_MORNING,
      { weekday: 0, start_time: '13:00', end_time: '00:00' },
    ]);
    expect(screen.getByText('13:00 – 00:00')).toBeVisible();
  });

  test('copies a day to the chosen days', async () => {
    const app = await openEditor();
    await pressButton('Monday: copy to other days');
    await pressControl('checkbox', 'Wednesday');
    await pressControl('checkbox', 'Saturday');
    await pressButton('Copy hours');
    await pressButton('Save');

    expect(app.server.data.availability).toEqual(
      [0, 2, 5].map((weekday) => ({ ...MONDAY_MORNING, weekday })),
    );
  });

  test.each([
    ['Monday, from 13:00', '11:00', 'These hours overlap.'],
    ['Monday, until 15:00', '12:30', 'The end must be after the start.'],
  ])('refuses %s set to %s', async (name, time, message) => {
    const app = await openEditor();
    await pressButton('Monday: add hours');
    await pickValue(name, time);
    await pressButton('Save');

    expect(screen.getByText(message)).toBeVisible();
    expect(screen.getByText('Check your hours on Monday.')).toBeVisible();
    expect(app.server.data.availability).toEqual([MONDAY_MORNING]);
  });

  test('warns when every day is closed', async () => {
    await openEditor();
    await pressControl('checkbox', 'Monday');

    expect(screen.getByText(/clients can’t book online/)).toBeVisible();
  });
});

describe('extra hours', () => {
  test('adds hours on a date', async () => {
    const app = await renderPage('/availability');
    await pressButton('Add extra hours');
    await pickValue(/Date/, '2027-01-23');
    await pickValue(/End/, '13:00');
    await pressButton('Save');

    expect(app.server.data.extraHours).toMatchObject([
      { date: '2027-01-23', start_time: '09:00', end_time: '13:00' },
    ]);
    expect(screen.getByRole('button', { name: 'Sat 23 Jan' })).toHaveTextContent(/09:00 – 13:00/);
  });

  test('refuses an overlap with other extra hours until it is fixed', async () => {
    await renderPage('/new-extra-hours', { data: { extraHours: [buildExtraHours()] } });
    await pressButton('Save');
    expect(screen.getByText(/overlap other extra hours/)).toBeVisible();

    await pickValue(/Date/, '2027-01-23');
    expect(screen.queryByText(/overlap other extra hours/)).toBeNull();
  });

  test('edits hours without an overlap with themselves', async () => {
    const hours = buildExtraHours();
    const data = { extraHours: [hours] };
    const app = await renderPage(`/edit-extra-hours/${hours.id}`, { data });
    await pickValue(/Start/, '10:00');
    await pressButton('Save');

    expect(app.server.data.extraHours).toEqual([{ ...hours, start_time: '10:00' }]);
  });

  test('warns about time off on the same hours', async () => {
    const timeOff = buildTimeOff({ ends_at: '2027-01-17T00:00:00Z' });
    await renderPage('/new-extra-hours', { data: { timeOff: [timeOff] } });

    expect(screen.getByText(/You have time off then/)).toBeVisible();
  });
});

describe('booking rules', () => {
  test.each([
    [/Minimum notice/, 'At least 24 hours before', { min_notice_min: 1440 }],
    [/Booking horizon/, 'Up to 90 days ahead', { horizon_days: 90 }],
    [/Cancellation cut-off/, 'Until the start', { cancel_cutoff_h: 0 }],
    [/Buffer/, '15 minutes between sessions', { buffer_min: 15 }],
    [/Reminder email/, '3 days before', { reminder_lead_h: 72 }],
    [/Reminder email/, 'Off', { reminder_lead_h: null }],
  ])('sets %s to "%s"', async (rowName, optionName, expectedFields) => {
    const app = await renderPage('/availability');
    await pressButton(rowName);
    await pressControl('radio', optionName);

    expect(app.server.data.practitioner).toMatchObject(expectedFields);
  });

  test('shows a stored value that is not a preset', async () => {
    const practitioner = buildPractitioner({ min_notice_min: 90 });
    await renderPage('/availability', { data: { practitioner } });

    expect(screen.getByText('At least 90 minutes before')).toBeVisible();
  });

  test('says when the reminder comes after the cut-off', async () => {
    const practitioner = buildPractitioner({ reminder_lead_h: 24 });
    await renderPage('/availability', { data: { practitioner } });

    expect(screen.getByText(/already too late to cancel/)).toBeVisible();
  });
});
