import { useState, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';
import { KeyboardAwareScrollView, KeyboardStickyView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { PullToRefresh } from '@/components/ui/PullToRefresh';

const GUTTER = 20;
const FOOTER_PADDING = 16;
/** Also clears the raised button of the tab bar. */
const CONTENT_BOTTOM_PADDING = 32;

interface ScreenProps {
  header?: ReactNode;
  /** The main buttons. They stay in view, above the keyboard. */
  footer?: ReactNode;
  /** False when the content is a list or a grid that scrolls, and sets its gutter, by itself. */
  isScrollable?: boolean;
  onRefresh?: () => unknown;
  children: ReactNode;
}

export function Screen({
  header,
  footer,
  isScrollable = true,
  onRefresh,
  children,
}: ScreenProps): ReactElement {
  const insets = useSafeAreaInsets();
  const [footerHeight, setFooterHeight] = useState(0);
  return (
    <View className="flex-1 bg-background" style={{ paddingTop: insets.top }}>
      {header}
      {isScrollable ? (
        <KeyboardAwareScrollView
          bottomOffset={footerHeight + GUTTER}
          keyboardShouldPersistTaps="handled"
          refreshControl={onRefresh && <PullToRefresh onRefresh={onRefresh} />}
          contentContainerStyle={{
            flexGrow: 1,
            gap: 16,
            paddingTop: 8,
            paddingHorizontal: GUTTER,
            paddingBottom: CONTENT_BOTTOM_PADDING + (footer ? 0 : insets.bottom),
          }}
        >
          {children}
        </KeyboardAwareScrollView>
      ) : (
        <View className="flex-1">{children}</View>
      )}
      {footer ? (
        <KeyboardStickyView offset={{ opened: insets.bottom }}>
          <View
            className="gap-2 bg-background px-5 pt-3"
            style={{ paddingBottom: FOOTER_PADDING + insets.bottom }}
            onLayout={(event) => setFooterHeight(event.nativeEvent.layout.height)}
          >
            {footer}
          </View>
        </KeyboardStickyView>
      ) : null}
    </View>
  );
}
