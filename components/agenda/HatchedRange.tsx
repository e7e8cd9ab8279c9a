import type { ReactElement } from 'react';
import { View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { colors } from '@/constants/tokens';
import { useGridContext } from '@/hooks/agenda/useGridContext';
import type { MinuteRange } from '@/utils/minuteRanges';

const LINE_SPACING = 10;

function buildHatchPath(top: number, width: number, height: number): string {
  // Offset by `top`, so that the lines of two ranges that touch are continuous.
  const phase = top % LINE_SPACING;
  const lineCount = Math.ceil((width + height + phase) / LINE_SPACING);
  return Array.from(
    { length: lineCount },
    (_, index) => `M0 ${index * LINE_SPACING - phase}l${width} ${-width}`,
  ).join('');
}

export function HatchedRange({ range }: { range: MinuteRange }): ReactElement {
  const { minuteHeight, columnWidth } = useGridContext();
  const top = range.start * minuteHeight;
  const height = (range.end - range.start) * minuteHeight;
  return (
    <View
      className="absolute inset-x-0 overflow-hidden bg-surface-sunken/40"
      style={{ top, height }}
    >
      <Svg width={columnWidth} height={height}>
        <Path d={buildHatchPath(top, columnWidth, height)} stroke={colors['surface-sunken']} />
      </Svg>
    </View>
  );
}
