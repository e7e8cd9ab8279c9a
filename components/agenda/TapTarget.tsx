import { useRef, type ReactElement } from 'react';
import { Pressable, type GestureResponderEvent, type PressableProps } from 'react-native';

const MAX_TAP_DISTANCE = 10;

interface TapTargetProps extends Omit<PressableProps, 'onPress'> {
  /** `locationY` is where the pointer went down, and 0 for a screen reader or a keyboard. */
  onTap: (locationY: number) => void;
}

/** A `Pressable` inside a swipe or a drag: a mouse reports a click at the end of those too. */
export function TapTarget({ onTap, ...pressableProps }: TapTargetProps): ReactElement {
  const originRef = useRef<{ pageX: number; pageY: number; locationY: number } | null>(null);

  // `onPressIn` has a delay. A release within that delay calls it with the release position.
  function recordOrigin(event: GestureResponderEvent): boolean {
    const { pageX, pageY, locationY } = event.nativeEvent;
    originRef.current = { pageX, pageY, locationY };
    return false;
  }

  function handlePress(event: GestureResponderEvent): void {
    const origin = originRef.current;
    originRef.current = null;
    const distance = origin
      ? Math.hypot(event.nativeEvent.pageX - origin.pageX, event.nativeEvent.pageY - origin.pageY)
      : 0;
    if (distance > MAX_TAP_DISTANCE) return;
    onTap(origin?.locationY ?? 0);
  }

  return (
    <Pressable
      {...pressableProps}
      onStartShouldSetResponderCapture={recordOrigin}
      onPress={handlePress}
    />
  );
}
