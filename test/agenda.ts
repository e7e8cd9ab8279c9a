import { act, fireEvent, screen } from '@testing-library/react-native';
import { DeviceEventEmitter, Dimensions, StyleSheet } from 'react-native';
import { State } from 'react-native-gesture-handler';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

import { GRID_METRICS } from '@/constants/agenda';
import { advanceTime } from '@/test/testDevice';
import type { Appointment } from '@/types/models';
import type { GridView } from '@/utils/agendaPeriods';

const WINDOW = { width: 390, height: 844, scale: 3, fontScale: 1 };
const FRAME_MS = 20;

/** Jest's default window has twice the normal text size. */
export function setPhoneWindow(overrides = {}) {
  Dimensions.set({ window: { ...WINDOW, ...overrides } });
}

export async function selectView(name: 'Day' | 'Week' | 'Month') {
  fireEvent.press(screen.getByRole('radio', { name }));
  await advanceTime();
}

export function getBlock(appointment: Appointment) {
  return screen.getByTestId(`block-${appointment.id}`);
}

export function getFrame(element: ReturnType<typeof getBlock>) {
  return StyleSheet.flatten(element.props.style);
}

/** The wall-clock hour, with its fraction, at which the block's top edge lies. */
export function getBlockHour(appointment: Appointment, view: GridView = 'day') {
  return Math.round((getFrame(getBlock(appointment)).top / GRID_METRICS[view].hourHeight) * 4) / 4;
}

/** `slideX` is how far the pointer travels before its release. */
export async function tapGrid(date: string, hour: number, view: GridView = 'day', slideX = 0) {
  const area = screen.getByTestId(`day-${date}`, { includeHiddenElements: true });
  const start = { locationY: hour * GRID_METRICS[view].hourHeight + 2, pageX: 0, pageY: 0 };
  const release = { ...start, pageX: slideX };
  fireEvent(area, 'startShouldSetResponderCapture', { nativeEvent: start });
  // A release within the press delay reports both events.
  fireEvent(area, 'pressIn', { nativeEvent: release });
  fireEvent.press(area, { nativeEvent: release });
  await advanceTime();
}

export async function swipePager(testId: string, translationX: number) {
  act(() =>
    fireGestureHandler(getByGestureTestId(testId), [
      { state: State.BEGAN },
      { state: State.ACTIVE },
      { state: State.END, translationX, velocityX: 0 },
    ]),
  );
  await advanceTime();
}

/** `fireGestureHandler` plays a whole gesture at once; this one can be inspected in mid-drag. */
export async function liftBlock(appointment: Appointment, date: string, view: GridView = 'day') {
  const { handlerTag } = getByGestureTestId(`drag-${appointment.id}-${date}`);
  const { hourHeight, gutterWidth, columnCount } = GRID_METRICS[view];
  const columnWidth = (WINDOW.width - gutterWidth) / columnCount;

  async function emit(eventName: string, event: object) {
    act(() => DeviceEventEmitter.emit(eventName, { handlerTag, y: 10, ...event }));
    await advanceTime(FRAME_MS);
  }
  const changeState = (oldState: State, state: State) =>
    emit('onGestureHandlerStateChange', { oldState, state });

  await changeState(State.UNDETERMINED, State.BEGAN);
  await changeState(State.BEGAN, State.ACTIVE);
  return {
    /** The offset is from where the block was lifted. */
    moveBy: ({ hours = 0, days = 0 }) =>
      emit('onGestureHandlerEvent', {
        state: State.ACTIVE,
        translationX: days * columnWidth,
        translationY: hours * hourHeight,
      }),
    drop: () => changeState(State.ACTIVE, State.END),
    cancel: () => changeState(State.ACTIVE, State.CANCELLED),
  };
}

export function queryDragLabel() {
  return screen.queryByTestId('drag-time', { includeHiddenElements: true });
}
