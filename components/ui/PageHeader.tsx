import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { IconButton } from '@/components/ui/IconButton';
import { Text } from '@/components/ui/Text';
import { MAX_HEADER_FONT_SCALE } from '@/constants/navigation';
import { navigateBack } from '@/services/navigation';

interface PageHeaderProps {
  title: string;
  /** `back` for a pushed page, `close` for a modal. */
  dismissal?: 'back' | 'close';
  onDismiss?: () => void;
  action?: ReactNode;
}

export function PageHeader({
  title,
  dismissal = 'back',
  onDismiss = navigateBack,
  action,
}: PageHeaderProps): ReactElement {
  const { t } = useTranslation();
  return (
    <View className="flex-row items-center gap-1 px-5 pb-2 pt-3">
      <IconButton
        icon={dismissal === 'back' ? 'chevron-left' : 'x'}
        label={t(`common.${dismissal}`)}
        onPress={() => onDismiss()}
      />
      <Text
        role="heading"
        variant="heading"
        maxFontSizeMultiplier={MAX_HEADER_FONT_SCALE}
        className="flex-1 text-center"
      >
        {title}
      </Text>
      <View className="min-w-11 items-end">{action}</View>
    </View>
  );
}
