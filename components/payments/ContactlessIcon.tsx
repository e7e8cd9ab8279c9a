import type { ReactElement } from 'react';
import { View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { colors } from '@/constants/tokens';

const WAVES = 'M4.5 12h.01M9 8.5a7 7 0 0 1 0 7M13 6a11.5 11.5 0 0 1 0 12M17 3.5a16 16 0 0 1 0 17';

/** Drawn in Feather's style, which has no contactless symbol. */
export function ContactlessIcon({ size = 18 }: { size?: number }): ReactElement {
  return (
    <View aria-hidden>
      <Svg width={size} height={size} viewBox="0 0 24 24" fill="none">
        <Path d={WAVES} stroke={colors.foreground} strokeWidth={2} strokeLinecap="round" />
      </Svg>
    </View>
  );
}
