import { useFocusEffect } from 'expo-router';
import { useCallback, useMemo, useState } from 'react';
import { useWindowDimensions, type LayoutChangeEvent } from 'react-native';
import type Animated from 'react-native-reanimated';
import {
  useAnimatedRef,
  useAnimatedScrollHandler,
  useSharedValue,
  type AnimatedRef,
  type AnimatedScrollViewProps,
  type SharedValue,
} from 'react-native-reanimated';

import { TAB_BAR_OVERLAP } from '@/constants/navigation';
import { useGridContext } from '@/hooks/agenda/useGridContext';
import { clearScrollRequest, useAgendaStore } from '@/stores/agenda';

/** The room that a requested time needs below it to count as visible, and gets above it. */
const REVEAL_MARGIN_MINUTES = 60;

export interface GridViewport {
  scrollRef: AnimatedRef<Animated.ScrollView>;
  offset: SharedValue<number>;
  /** Without the part that the tab bar covers. */
  height: SharedValue<number>;
}

/** Scrolls to `defaultTopMinute` at first, and later as the agenda store requests. */
export function useGridScroll(defaultTopMinute: number): {
  viewport: GridViewport;
  scrollProps: Pick<AnimatedScrollViewProps, 'contentOffset' | 'onScroll' | 'onLayout'>;
} {
  const { minuteHeight } = useGridContext();
  const [initialOffset] = useState({ x: 0, y: defaultTopMinute * minuteHeight });
  const [isLaidOut, setIsLaidOut] = useState(false);
  const scrollRequest = useAgendaStore((state) => state.scrollRequest);
  const scrollRef = useAnimatedRef<Animated.ScrollView>();
  const offset = useSharedValue(initialOffset.y);
  const height = useSharedValue(useWindowDimensions().height);
  const onScroll = useAnimatedScrollHandler((event) => offset.set(event.contentOffset.y));

  const applyScrollRequest = useCallback(
    ({ animated }: { animated: boolean }) => {
      if (!scrollRequest) return;
      clearScrollRequest();
      if (scrollRequest.minute === null) {
        scrollRef.current?.scrollTo({ y: defaultTopMinute * minuteHeight, animated });
        return;
      }
      const top = scrollRequest.minute * minuteHeight;
      const margin = REVEAL_MARGIN_MINUTES * minuteHeight;
      const isVisible = top >= offset.get() && top + margin <= offset.get() + height.get();
      if (!isVisible) scrollRef.current?.scrollTo({ y: Math.max(0, top - margin), animated });
    },
    [scrollRequest, defaultTopMinute, minuteHeight, scrollRef, offset, height],
  );

  useFocusEffect(
    useCallback(() => {
      if (isLaidOut) applyScrollRequest({ animated: true });
    }, [isLaidOut, applyScrollRequest]),
  );

  function onLayout({ nativeEvent: { layout } }: LayoutChangeEvent): void {
    // A screen beneath another can report an empty layout.
    if (layout.height === 0) return;
    height.set(layout.height - TAB_BAR_OVERLAP);
    if (isLaidOut) return;
    // A browser ignores `contentOffset`.
    scrollRef.current?.scrollTo({ ...initialOffset, animated: false });
    // Without animation, so that the first touch does not land on a moving grid.
    applyScrollRequest({ animated: false });
    setIsLaidOut(true);
  }

  const viewport = useMemo(() => ({ scrollRef, offset, height }), [scrollRef, offset, height]);
  return { viewport, scrollProps: { contentOffset: initialOffset, onScroll, onLayout } };
}
