import { fireEvent, screen } from '@testing-library/react-native';
import { ScrollView } from 'react-native';

import { GRID_METRICS } from '@/constants/agenda';
import { setPhoneWindow } from '@/test/agenda';
import { pressButton } from '@/test/interactions';
import { renderApp } from '@/test/renderApp';
import { advanceTime } from '@/test/testDevice';

const { hourHeight } = GRID_METRICS.day;
const EVENING_IN_PARIS = '2027-01-12T18:00:00Z';

async function openNextTuesday() {
  setPhoneWindow();
  await renderApp({ url: '/agenda?date=2027-01-19', now: EVENING_IN_PARIS });
  fireEvent(screen.getByTestId('time-grid'), 'layout', {
    nativeEvent: { layout: { width: 390, height: 600 } },
  });
  await advanceTime();
}

test('a link opens the grid at the start of that day without animation', async () => {
  await openNextTuesday();

  expect(ScrollView.prototype.scrollTo).toHaveBeenLastCalledWith({
    y: 9 * hourHeight,
    animated: false,
  });
});

test('Today animates the grid to two hours before the current time', async () => {
  await openNextTuesday();

  await pressButton('Today');

  expect(ScrollView.prototype.scrollTo).toHaveBeenLastCalledWith({
    y: 17 * hourHeight,
    animated: true,
  });
});
