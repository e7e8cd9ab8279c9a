import { useMemo, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, {
  clamp,
  useAnimatedStyle,
  withTiming,
  type SharedValue,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { PAGE_TRANSITION } from '@/hooks/agenda/usePagerPosition';

const ACTIVATION_DISTANCE = 12;
/** The fraction of a page past which a swipe turns it. */
const TURN_THRESHOLD = 0.3;
/** How long a release's velocity is projected, so that a short flick turns the page. */
const PROJECTION_SECONDS = 0.2;

interface PagerProps {
  index: number;
  /** From `usePagerPosition`. Pagers that share it move together. */
  position: SharedValue<number>;
  width: number;
  onIndexChange: (index: number) => void;
  renderPage: (pageIndex: number) => ReactNode;
  testID: string;
}

/** Swipes through an unbounded series of pages. Both neighbours are mounted, with their data. */
export function Pager({
  index,
  position,
  width,
  onIndexChange,
  renderPage,
  testID,
}: PagerProps): ReactElement {
  const gesture = useMemo(
    () =>
      Gesture.Pan()
        .withTestId(testID)
        .activeOffsetX([-ACTIVATION_DISTANCE, ACTIVATION_DISTANCE])
        .failOffsetY([-ACTIVATION_DISTANCE, ACTIVATION_DISTANCE])
        .onChange(({ changeX }) => {
          position.set(clamp(position.get() - changeX / width, index - 1, index + 1));
        })
        .onEnd(({ translationX, velocityX }, isCompleted) => {
          const distance = -(translationX + velocityX * PROJECTION_SECONDS) / width;
          const isTurned = isCompleted && Math.abs(distance) > TURN_THRESHOLD;
          const nextIndex = isTurned ? index + Math.sign(distance) : index;
          position.set(withTiming(nextIndex, PAGE_TRANSITION));
          if (isTurned) scheduleOnRN(onIndexChange, nextIndex);
        }),
    [index, position, width, onIndexChange, testID],
  );

  return (
    <GestureDetector gesture={gesture} touchAction="pan-y">
      <View collapsable={false} className="overflow-hidden" style={{ width }}>
        {[index - 1, index, index + 1].map((pageIndex) => (
          <Page key={pageIndex} {...{ pageIndex, index, position, width }}>
            {renderPage(pageIndex)}
          </Page>
        ))}
      </View>
    </GestureDetector>
  );
}

interface PageProps extends Pick<PagerProps, 'index' | 'position' | 'width'> {
  pageIndex: number;
  children: ReactNode;
}

function Page({ pageIndex, index, position, width, children }: PageProps): ReactElement {
  const isCurrent = pageIndex === index;
  const slideStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: (pageIndex - clamp(position.get(), index - 1, index + 1)) * width }],
  }));
  return (
    <Animated.View
      aria-hidden={!isCurrent}
      // Only the current page is in the flow, so it sets the pager's height.
      style={[{ width, position: isCurrent ? 'relative' : 'absolute' }, slideStyle]}
    >
      {children}
    </Animated.View>
  );
}
