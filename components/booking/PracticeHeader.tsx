import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { IconLine } from '@/components/booking/IconLine';
import { IntroText } from '@/components/booking/IntroText';
import { Text } from '@/components/ui/Text';
import type { PublicPractitioner } from '@/types/booking';
import { getInitials } from '@/utils/text';

interface PracticeHeaderProps {
  practitioner: PublicPractitioner;
  /** Adds the intro and the address. */
  isExpanded: boolean;
  isWide: boolean;
}

export function PracticeHeader({
  practitioner: { display_name, profession, intro, address },
  isExpanded,
  isWide,
}: PracticeHeaderProps): ReactElement {
  const { t } = useTranslation();
  // The narrow header is amber, where muted text lacks contrast.
  const secondaryColor = isWide ? 'muted' : 'foreground';
  return (
    <View className="gap-3">
      <View className={`gap-3 ${isWide ? '' : 'flex-row items-center'}`}>
        <View
          aria-hidden
          className={`h-16 w-16 items-center justify-center rounded-[22px] ${isWide ? 'bg-primary-subtle' : 'bg-surface'}`}
        >
          <Text variant="subtitle">{getInitials(display_name)}</Text>
        </View>
        <View className="shrink">
          <Text role="heading" aria-level={1} variant="title">
            {display_name}
          </Text>
          <Text color={secondaryColor}>{t(`common.profession.${profession}`)}</Text>
        </View>
      </View>
      {isExpanded && intro ? (
        <IntroText intro={intro} variant={isWide ? 'body' : 'secondary'} />
      ) : null}
      {isExpanded && address ? (
        <IconLine icon="map-pin" text={address} color={secondaryColor} />
      ) : null}
    </View>
  );
}
