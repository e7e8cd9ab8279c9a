import BottomSheet from '@gorhom/bottom-sheet';
import { act, render, screen } from '@testing-library/react-native';
import { AccessibilityInfo, Text } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';

import { OverlayHost } from '@/components/shell/OverlayHost';
import { Sheet } from '@/components/ui/Sheet';

// The sources, as Metro resolves them: the CommonJS build's worklets capture all of react-native.
jest.mock('@gorhom/bottom-sheet', () => jest.requireActual('@gorhom/bottom-sheet/src'));

// The sheet looks up its scroll view's native tag, which Jest's host components lack.
jest.spyOn(jest.requireActual('react-native'), 'findNodeHandle', 'get').mockReturnValue(() => 1);

function SheetScreen() {
  return (
    <GestureHandlerRootView>
      <OverlayHost>
        <Text>Agenda</Text>
        <Sheet title="Move?" onClose={jest.fn()}>
          <Text>Details</Text>
        </Sheet>
      </OverlayHost>
    </GestureHandlerRootView>
  );
}

/** Returns the library's animation callbacks, since no animation starts without a layout engine. */
async function openSheet() {
  render(<SheetScreen />);
  await act(() => jest.advanceTimersByTimeAsync(100));
  return screen.UNSAFE_getByType(BottomSheet.type).props;
}

beforeEach(() => jest.useFakeTimers());

test('screen readers reach the sheet and not the screen beneath', async () => {
  await openSheet();

  expect(screen.getByText('Details')).toBeOnTheScreen();
  expect(screen.queryByText('Agenda')).toBeNull();
});

test('screen readers reach the screen again after the sheet closes', async () => {
  const { onClose } = await openSheet();

  act(() => onClose());

  expect(screen.getByText('Agenda')).toBeOnTheScreen();
});

test('no English default of the library is announced', async () => {
  await openSheet();

  expect(screen.queryAllByLabelText(/bottom sheet/i)).toEqual([]);
  expect(screen.queryAllByHintText(/bottom sheet/i)).toEqual([]);
});

test('an opened sheet takes the focus of a screen reader', async () => {
  const { onChange } = await openSheet();

  act(() => onChange(0));

  expect(AccessibilityInfo.sendAccessibilityEvent).toHaveBeenCalledWith(expect.anything(), 'focus');
});
