import { useEffect, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';

const PULSE_DURATION_MS = 1100;
const MIN_SCALE = 0.92;

/** An amber disc inside two pulsing rings. They stand still when the phone reduces motion. */
export function TapRings({ children }: { children: ReactNode }): ReactElement {
  const scale = useSharedValue(MIN_SCALE);
  useEffect(() => {
    scale.set(withRepeat(withTiming(1, { duration: PULSE_DURATION_MS }), -1, true));
  }, [scale]);
  const pulseStyle = useAnimatedStyle(() => ({ transform: [{ scale: scale.get() }] }));

  return (
    <View aria-hidden className="items-center justify-center">
      <Animated.View style={pulseStyle}>
        <View className="h-[264px] w-[264px] items-center justify-center rounded-full bg-primary/10">
          <View className="h-[200px] w-[200px] rounded-full bg-primary/15" />
        </View>
      </Animated.View>
      <View className="absolute h-[136px] w-[136px] items-center justify-center rounded-full bg-primary">
        {children}
      </View>
    </View>
  );
}
