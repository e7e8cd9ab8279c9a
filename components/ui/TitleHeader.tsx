import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { Text } from '@/components/ui/Text';
import { MAX_HEADER_FONT_SCALE } from '@/constants/navigation';

interface TitleHeaderProps {
  title: string;
  subtitle?: string;
  actions?: ReactNode;
}

/** The large header of a tab. */
export function TitleHeader({ title, subtitle, actions }: TitleHeaderProps): ReactElement {
  return (
    <View className="flex-row items-center gap-2 px-5 pb-2 pt-3">
      <View className="flex-1">
        <Text
          role="heading"
          variant="title"
          numberOfLines={1}
          adjustsFontSizeToFit
          maxFontSizeMultiplier={MAX_HEADER_FONT_SCALE}
        >
          {title}
        </Text>
        {subtitle ? (
          <Text variant="secondary" color="muted" maxFontSizeMultiplier={MAX_HEADER_FONT_SCALE}>
            {subtitle}
          </Text>
        ) : null}
      </View>
      {actions}
    </View>
  );
}
