import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { shadows } from '@/constants/tokens';

/** More than the corner radius and the shadow's blur together. */
const BACKGROUND_OVERFLOW = 40;

interface CardSegmentProps {
  isFirst: boolean;
  isLast: boolean;
  children: ReactNode;
}

/** One row of a `RowGroup`, with the gutter, for a virtualized list whose rows share no parent. */
export function CardSegment({ isFirst, isLast, children }: CardSegmentProps): ReactElement {
  return (
    <View className={`overflow-hidden px-5 ${isLast ? 'pb-4' : 'pb-0'}`}>
      <View>
        {/* Extends past the clipped row, so that its shadow joins that of the next rows. */}
        <View
          className="absolute inset-x-0 rounded-card bg-surface"
          style={{
            top: isFirst ? 0 : -BACKGROUND_OVERFLOW,
            bottom: isLast ? 0 : -BACKGROUND_OVERFLOW,
            boxShadow: shadows.card,
          }}
        />
        <View
          className={`overflow-hidden border-border ${isFirst ? 'rounded-t-card' : 'border-t'} ${isLast ? 'rounded-b-card' : ''}`}
        >
          {children}
        </View>
      </View>
    </View>
  );
}
