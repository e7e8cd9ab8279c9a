import Feather from '@expo/vector-icons/Feather';
import type { ComponentProps, ReactElement } from 'react';
import { View } from 'react-native';

import { colors, type ColorToken } from '@/constants/tokens';

export type IconName = ComponentProps<typeof Feather>['name'];

interface IconProps {
  name: IconName;
  size?: number;
  /** A token, or a record's own color such as a service's. */
  color?: ColorToken | { value: string };
}

/** Decorative: the control or the text beside it carries the label. */
export function Icon({ name, size = 18, color = 'foreground' }: IconProps): ReactElement {
  return (
    <View aria-hidden style={{ width: size, height: size }}>
      <Feather
        name={name}
        size={size}
        color={typeof color === 'string' ? colors[color] : color.value}
      />
    </View>
  );
}
