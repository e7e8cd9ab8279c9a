import type { ReactElement, ReactNode } from 'react';
import { PixelRatio, View } from 'react-native';

import type { IconName } from '@/components/ui/Icon';
import { IconTile } from '@/components/ui/IconTile';
import { Text } from '@/components/ui/Text';
import { preventDetailBreaks } from '@/utils/text';

export const ROW_CLASSES = 'min-h-[60px] flex-row items-center gap-3 px-4 py-3';

/** At the default text size. With less room beside it, `trailing` wraps below the text. */
const MIN_TEXT_WIDTH = 108;
const MIN_LONG_TITLE_WIDTH = 160;
const LONG_TITLE_LENGTH = 28;
/** The characters that fit one line of the narrowest row, at the default text size. */
const MAX_UNBROKEN_LENGTH = 18;
/** From this text scale on, the text takes the width of the decorative icon tile. */
const ICONLESS_FONT_SCALE = 1.5;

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
  const fontScale = PixelRatio.getFontScale();
  const maxUnbrokenLength = MAX_UNBROKEN_LENGTH / fontScale;
  const minTextWidth = title.length < LONG_TITLE_LENGTH ? MIN_TEXT_WIDTH : MIN_LONG_TITLE_WIDTH;
  return (
    <>
      {icon
        ? fontScale < ICONLESS_FONT_SCALE && <IconTile icon={icon} isDestructive={isDestructive} />
        : leading}
      <View className="flex-1 flex-row flex-wrap items-center gap-x-3 gap-y-1">
        <View className="shrink grow" style={{ flexBasis: minTextWidth * fontScale }}>
          <Text weight="medium" color={isDestructive ? 'danger' : 'foreground'}>
            {preventDetailBreaks(title, maxUnbrokenLength)}
          </Text>
          {subtitle ? (
            <Text variant="secondary" color="muted" numberOfLines={subtitleLineCount}>
              {preventDetailBreaks(subtitle, maxUnbrokenLength)}
            </Text>
          ) : null}
        </View>
        {trailing}
      </View>
    </>
  );
}
