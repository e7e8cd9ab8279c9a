import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { PageFrame } from '@/components/booking/PageFrame';
import { PracticeHeader } from '@/components/booking/PracticeHeader';
import { shadows } from '@/constants/tokens';
import { useIsWideLayout } from '@/hooks/booking/useIsWideLayout';
import type { PublicPractitioner } from '@/types/booking';
import { joinDetails } from '@/utils/text';

interface PracticePageProps {
  title: string;
  practitioner: PublicPractitioner;
  isHeaderExpanded?: boolean;
  /** Follows the header: in the left column of the wide layout, above `children` otherwise. */
  aside?: ReactNode;
  /** The main action: at the foot of the card in the wide layout, in a fixed bar otherwise. */
  footer?: ReactNode;
  children: ReactNode;
}

export function PracticePage({
  title,
  practitioner,
  isHeaderExpanded = false,
  aside,
  footer,
  children,
}: PracticePageProps): ReactElement {
  const isWide = useIsWideLayout();
  const documentTitle = joinDetails(title, practitioner.display_name);
  const header = (
    <PracticeHeader
      practitioner={practitioner}
      isExpanded={isHeaderExpanded || (isWide && !aside)}
      isWide={isWide}
    />
  );

  if (isWide) {
    return (
      <PageFrame documentTitle={documentTitle}>
        <View className="h-[190px] bg-primary" />
        <View className="-mt-[110px] w-full max-w-[1128px] self-center px-6">
          <View
            className="min-h-[600px] flex-row overflow-hidden rounded-sheet bg-surface"
            style={{ boxShadow: shadows.card }}
          >
            <View className="w-[37%] gap-6 border-r border-border bg-background/30 p-8">
              {header}
              {aside}
            </View>
            <View className="flex-1 gap-5 p-8">
              <View className="grow gap-4">{children}</View>
              {footer}
            </View>
          </View>
        </View>
      </PageFrame>
    );
  }

  return (
    <PageFrame documentTitle={documentTitle} bottomBar={footer}>
      <View className="rounded-b-sheet bg-primary">
        <View className="w-full max-w-[560px] self-center px-5 pb-5 pt-6">{header}</View>
      </View>
      <View className="w-full max-w-[560px] grow gap-4 self-center px-5 pt-4">
        {aside}
        {children}
      </View>
    </PageFrame>
  );
}
