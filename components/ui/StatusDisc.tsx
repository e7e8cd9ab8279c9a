import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Icon, type IconName } from '@/components/ui/Icon';

const TONES = {
  success: { outer: 'bg-success-subtle', inner: 'bg-success', color: 'surface' },
  danger: { outer: 'bg-danger-subtle', inner: 'bg-danger', color: 'surface' },
  primary: { outer: 'bg-primary-subtle', inner: 'bg-primary', color: 'foreground' },
} as const;

export type StatusTone = keyof typeof TONES;

/** The concentric discs at the top of a result screen. */
export function StatusDisc({ icon, tone }: { icon: IconName; tone: StatusTone }): ReactElement {
  const { outer, inner, color } = TONES[tone];
  return (
    <View className={`h-[120px] w-[120px] items-center justify-center rounded-full ${outer}`}>
      <View className={`h-20 w-20 items-center justify-center rounded-full ${inner}`}>
        <Icon name={icon} size={36} color={color} />
      </View>
    </View>
  );
}
