import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';

import { Text } from '@/components/ui/Text';

const MAX_UNCOLLAPSED_LENGTH = 300;
const COLLAPSED_LINE_COUNT = 4;

interface IntroTextProps {
  intro: string;
  variant: 'body' | 'secondary';
}

/** A long introduction starts collapsed, so that the services stay in view. */
export function IntroText({ intro, variant }: IntroTextProps): ReactElement {
  const { t } = useTranslation();
  const [isExpanded, setIsExpanded] = useState(false);
  if (intro.length <= MAX_UNCOLLAPSED_LENGTH) return <Text variant={variant}>{intro}</Text>;
  return (
    <View>
      <Text variant={variant} numberOfLines={isExpanded ? undefined : COLLAPSED_LINE_COUNT}>
        {intro}
      </Text>
      <Pressable
        role="button"
        aria-expanded={isExpanded}
        onPress={() => setIsExpanded(!isExpanded)}
        className="-my-2 min-h-11 justify-center self-start active:opacity-60"
      >
        <Text variant="secondary" weight="semibold" className="underline">
          {t(isExpanded ? 'booking.showLess' : 'booking.showMore')}
        </Text>
      </Pressable>
    </View>
  );
}
