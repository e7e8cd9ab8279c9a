import { useEffect, useRef, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Image, ScrollView, View } from 'react-native';

import markImage from '@/assets/images/mark.svg';
import { Text } from '@/components/ui/Text';
import { shadows } from '@/constants/tokens';

interface PageFrameProps {
  documentTitle: string;
  /** Stays in view under the scrolling content. */
  bottomBar?: ReactNode;
  children: ReactNode;
}

/** What every public page has: the document title, the main landmark, scrolling and the credit. */
export function PageFrame({ documentTitle, bottomBar, children }: PageFrameProps): ReactElement {
  const { t } = useTranslation();
  const focusTargetRef = useRef<View>(null);

  // A new title is a new page: the keyboard and screen readers start again from its top.
  useEffect(() => focusTargetRef.current?.focus(), [documentTitle]);

  return (
    <View role="main" className="flex-1 bg-background">
      <title>{documentTitle}</title>
      <ScrollView key={documentTitle} contentContainerStyle={{ flexGrow: 1 }}>
        <View ref={focusTargetRef} tabIndex={-1} className="absolute web:outline-none" />
        {children}
        <View className="flex-row items-center justify-center gap-1.5 py-6">
          {/* A tenth of the weight of `BrandMark`'s bitmap. */}
          <Image aria-hidden alt="" source={markImage} style={{ width: 20, height: 20 }} />
          <Text variant="secondary" color="muted">
            {t('booking.credit')}{' '}
            <Text variant="secondary" weight="semibold" color="muted">
              {t('common.appName')}
            </Text>
          </Text>
        </View>
      </ScrollView>
      {bottomBar ? (
        <View className="rounded-t-sheet bg-surface" style={{ boxShadow: shadows.bar }}>
          <View className="w-full max-w-[560px] self-center px-5 py-4">{bottomBar}</View>
        </View>
      ) : null}
    </View>
  );
}
