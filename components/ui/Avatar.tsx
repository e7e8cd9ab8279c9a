import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Text } from '@/components/ui/Text';
import { pickStableColor, shadeColor, tintColor } from '@/utils/color';
import { getInitials } from '@/utils/text';

const SIZES = {
  medium: { className: 'h-11 w-11 rounded-control', variant: 'body' },
  large: { className: 'h-14 w-14 rounded-card', variant: 'heading' },
} as const;

interface AvatarProps {
  name: string;
  size?: keyof typeof SIZES;
}

export function Avatar({ name, size = 'medium' }: AvatarProps): ReactElement {
  const color = pickStableColor(name);
  const { className, variant } = SIZES[size];
  return (
    <View
      aria-hidden
      className={`items-center justify-center ${className}`}
      style={{ backgroundColor: tintColor(color) }}
    >
      <Text
        variant={variant}
        weight="semibold"
        allowFontScaling={false}
        style={{ color: shadeColor(color) }}
      >
        {getInitials(name)}
      </Text>
    </View>
  );
}
