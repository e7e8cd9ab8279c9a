import { ClosedHours } from '@/components/agenda/ClosedHours';
import { GridText } from '@/components/agenda/GridText';
import * as blockDetails from '@/hooks/agenda/useBlockDetails';
import { liftBlock, selectView, setPhoneWindow } from '@/test/agenda';
import { buildAppointment } from '@/test/factories';
import { renderApp } from '@/test/renderApp';

// Each render of a day renders its `ClosedHours` once, and each render of a block some `GridText`.
jest.mock('@/components/agenda/ClosedHours', () => ({ ClosedHours: jest.fn(() => null) }));
jest.mock('@/components/agenda/GridText', () => ({ GridText: jest.fn(() => null) }));

async function renderBusyWeek() {
  const appointments = [11, 12, 13, 14, 15, 16].flatMap((day) =>
    Array.from({ length: 10 }, (_, index) =>
      buildAppointment({ starts_at: new Date(Date.UTC(2027, 0, day, 7 + index)).toISOString() }),
    ),
  );
  setPhoneWindow();
  const app = await renderApp({ url: '/agenda', data: { appointments } });
  await selectView('Week');
  jest.mocked(ClosedHours).mockClear();
  return { app, wednesdayAppointment: app.server.data.appointments[20] };
}

function listRenderedDates() {
  return jest.mocked(ClosedHours).mock.calls.map(([props]) => props.date);
}

test('in a week of 60 appointments, an edit renders only its own day, once', async () => {
  const { app, wednesdayAppointment } = await renderBusyWeek();

  wednesdayAppointment.payment_state = 'paid';
  await app.emitEvent('data.changed', 'appointments', wednesdayAppointment.id);

  expect(listRenderedDates()).toEqual(['2027-01-13']);
});

test('an edit renders only its own block', async () => {
  const { app, wednesdayAppointment } = await renderBusyWeek();
  const useBlockDetails = jest.spyOn(blockDetails, 'useBlockDetails');

  wednesdayAppointment.payment_state = 'paid';
  await app.emitEvent('data.changed', 'appointments', wednesdayAppointment.id);

  expect(useBlockDetails.mock.calls.map(([{ id }]) => id)).toEqual([wednesdayAppointment.id]);
});

test('a drag renders no day', async () => {
  const { wednesdayAppointment } = await renderBusyWeek();

  const drag = await liftBlock(wednesdayAppointment, '2027-01-13', 'week');
  await drag.moveBy({ hours: 2, days: 1 });

  expect(listRenderedDates()).toEqual([]);
});

test('pointer moves within one quarter hour render nothing', async () => {
  const { wednesdayAppointment } = await renderBusyWeek();
  const drag = await liftBlock(wednesdayAppointment, '2027-01-13', 'week');
  await drag.moveBy({ hours: 2 });
  jest.mocked(GridText).mockClear();

  for (const hours of [2.02, 2.04, 2.06, 2.08, 2.1]) await drag.moveBy({ hours });

  expect(GridText).not.toHaveBeenCalled();
});
