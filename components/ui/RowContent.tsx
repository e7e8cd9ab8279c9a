import type { ReactElement, ReactNode } from 'react';
import { PixelRatio, View } from 'react-native';

import type { IconName } from '@/components/ui/Icon';
import { IconTile } from '@/components/ui/IconTile';
import { Text } from '@/components/ui/Text';

export const ROW_CLASSES = 'min-h-[60px] flex-row items-center gap-3 px-4 py-3';

/** At the default text size. With less room beside it, `trailing` wraps below the text. */
const MIN_TEXT_WIDTH = 108;

export interface RowContentProps {
  title: string;
  subtitle?: string;
  /** Truncates a subtitle that holds user text; by default it wraps. */
  subtitleLineCount?: number;
  icon?: IconName;
  /** Replaces the icon tile, for example with an `Avatar`. */
  leading?: ReactNode;
  isDestructive?: boolean;
}

/** The leading part that `Row`, `SwitchRow` and `ChoiceRow` share. */
export function RowContent({
  title,
  subtitle,
  subtitleLineCount,
  icon,
  leading,
  isDestructive = false,
  trailing,
}: RowContentProps & { trailing?: ReactNode }): ReactElement {
  return (
    <>
      {icon ? <IconTile icon={icon} isDestructive={isDestructive} /> : leading}
      <View className="flex-1 flex-row flex-wrap items-center gap-x-3 gap-y-1">
        <View
          className="shrink grow"
          style={{ flexBasis: MIN_TEXT_WIDTH * PixelRatio.getFontScale() }}
        >
          <Text weight="medium" color={isDestructive ? 'danger' : 'foreground'}>
            {title}
          </Text>
          {subtitle ? (
            <Text variant="secondary" color="muted" numberOfLines={subtitleLineCount}>
              {subtitle}
            </Text>
          ) : null}
        </View>
        {trailing}
      </View>
    </>
  );
}
