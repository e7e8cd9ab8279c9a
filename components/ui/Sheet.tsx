import {
  BottomSheetBackdrop,
  BottomSheetModal,
  BottomSheetScrollView,
  type BottomSheetBackdropProps,
} from '@gorhom/bottom-sheet';
import { useEffect, useRef, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Text } from '@/components/ui/Text';
import { colors, radii } from '@/constants/tokens';
import { useHardwareBack } from '@/hooks/useHardwareBack';

interface SheetProps {
  title: string;
  message?: string;
  /** Called when the user swipes the sheet away, taps the backdrop or presses Android's back. */
  onClose: () => void;
  children: ReactNode;
}

/**
 * Open while mounted: `{isOpen && <Sheet … />}`. Its content renders in the `OverlayHost`, outside
 * the route's contexts. Text fields belong in modal routes, not here.
 */
export function Sheet({ title, message, onClose, children }: SheetProps): ReactElement {
  const insets = useSafeAreaInsets();
  const modalRef = useRef<BottomSheetModal>(null);
  const isMountedRef = useRef(false);

  useEffect(() => {
    isMountedRef.current = true;
    Keyboard.dismiss();
    modalRef.current?.present();
    return () => {
      isMountedRef.current = false;
    };
  }, []);
  useHardwareBack(onClose);

  // An unmounted sheet reports its dismissal after the exit animation, when another may be open.
  function handleDismiss(): void {
    if (isMountedRef.current) onClose();
  }

  return (
    <BottomSheetModal
      ref={modalRef}
      accessible={false}
      stackBehavior="push"
      topInset={insets.top + 24}
      onDismiss={handleDismiss}
      backdropComponent={SheetBackdrop}
      backgroundStyle={{ backgroundColor: colors.background, borderRadius: radii.sheet }}
      handleIndicatorStyle={{ backgroundColor: colors['border-strong'], width: 40 }}
    >
      <BottomSheetScrollView>
        <View
          role="dialog"
          aria-modal
          aria-label={title}
          onAccessibilityEscape={onClose}
          className="gap-4 px-5 pt-2"
          style={{ paddingBottom: insets.bottom + 16 }}
        >
          <View className="gap-1">
            <Text role="heading" variant="subtitle">
              {title}
            </Text>
            {message ? <Text color="muted">{message}</Text> : null}
          </View>
          {children}
        </View>
      </BottomSheetScrollView>
    </BottomSheetModal>
  );
}

function SheetBackdrop(props: BottomSheetBackdropProps): ReactElement {
  const { t } = useTranslation();
  return (
    <BottomSheetBackdrop
      {...props}
      appearsOnIndex={0}
      disappearsOnIndex={-1}
      accessibilityLabel={t('common.close')}
      accessibilityHint=""
    />
  );
}
