import { useLayoutEffect } from 'react';
import { Easing, useSharedValue, withTiming, type SharedValue } from 'react-native-reanimated';

export const PAGE_TRANSITION = { duration: 260, easing: Easing.out(Easing.cubic) };

/** The fractional page index on screen. It follows `index`, and a `Pager` moves it in a swipe. */
export function usePagerPosition(index: number): SharedValue<number> {
  const position = useSharedValue(index);
  useLayoutEffect(() => {
    const distance = position.get() - index;
    // Only the adjacent pages are mounted, so a longer jump slides in from one of them.
    if (Math.abs(distance) > 1) position.set(index + Math.sign(distance));
    position.set(withTiming(index, PAGE_TRANSITION));
  }, [index, position]);
  return position;
}
