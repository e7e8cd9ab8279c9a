import { fireEvent, screen } from '@testing-library/react-native';

import { getBlockHour, selectView, setPhoneWindow, tapGrid } from '@/test/agenda';
import { pressButton } from '@/test/interactions';
import { renderApp } from '@/test/renderApp';

test('tapping Tuesday 10:00 and saving a new client shows a block in all three views', async () => {
  setPhoneWindow();
  const app = await renderApp({ url: '/agenda?date=2027-01-19' });

  await tapGrid('2027-01-19', 10);
  fireEvent.changeText(screen.getByPlaceholderText('Search or add a client'), 'Nora Lindqvist');
  await pressButton(/Add “Nora Lindqvist”/);
  await pressButton('Save');

  const [appointment] = app.server.data.appointments;
  expect(getBlockHour(appointment, 'day')).toBe(10);
  await selectView('Week');
  expect(getBlockHour(appointment, 'week')).toBe(10);
  await selectView('Month');
  expect(
    screen.getByRole('button', { name: 'Tuesday 19 January, 1 appointment' }),
  ).toBeOnTheScreen();
});

test('a swipe that ends within the press delay opens no form', async () => {
  setPhoneWindow();
  await renderApp({ url: '/agenda?date=2027-01-19' });

  await tapGrid('2027-01-19', 10, 'day', -240);

  expect(screen.queryByPlaceholderText('Search or add a client')).not.toBeOnTheScreen();
});
