import { BottomSheetModal, BottomSheetScrollView } from '@gorhom/bottom-sheet';
import { useEffect, useRef, type ReactElement, type ReactNode } from 'react';
import { AccessibilityInfo, Keyboard, Platform, View, type Text as NativeText } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import {
  SheetBackdrop,
  SheetBackground,
  SheetContainer,
  SheetHandle,
} from '@/components/ui/SheetParts';
import { Text } from '@/components/ui/Text';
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
  const titleRef = useRef<NativeText>(null);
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

  function focusTitle(snapIndex: number): void {
    // react-native-web has no `sendAccessibilityEvent`.
    if (snapIndex < 0 || !titleRef.current || Platform.OS === 'web') return;
    AccessibilityInfo.sendAccessibilityEvent(titleRef.current, 'focus');
  }

  return (
    <BottomSheetModal
      ref={modalRef}
      accessible={false}
      accessibilityLabel={null}
      accessibilityRole={null}
      stackBehavior="push"
      topInset={insets.top + 24}
      onDismiss={handleDismiss}
      onChange={focusTitle}
      containerComponent={SheetContainer}
      backdropComponent={SheetBackdrop}
      backgroundComponent={SheetBackground}
      handleComponent={SheetHandle}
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
            <Text ref={titleRef} role="heading" variant="subtitle">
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
