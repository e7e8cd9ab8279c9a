import { BottomSheetModalProvider } from '@gorhom/bottom-sheet';
import { useEffect, useId, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';
import { create } from 'zustand';

import { ConfirmationSheet } from '@/components/shell/ConfirmationSheet';
import { ToastBar } from '@/components/shell/ToastBar';

const useModalHostStore = create<{ hostIds: string[] }>(() => ({ hostIds: [] }));

interface OverlayHostProps {
  /** A native modal covers the overlays of the screen beneath, so it needs a host of its own. */
  isModal?: boolean;
  children: ReactNode;
}

/** Draws sheets above `children`, and the toast and the confirmation if it is the topmost host. */
export function OverlayHost({ isModal = false, children }: OverlayHostProps): ReactElement {
  const hostId = useId();
  const isTopmost = useModalHostStore(({ hostIds }) =>
    isModal ? hostIds.at(-1) === hostId : hostIds.length === 0,
  );

  useEffect(() => {
    if (!isModal) return;
    useModalHostStore.setState(({ hostIds }) => ({ hostIds: [...hostIds, hostId] }));
    return () =>
      useModalHostStore.setState(({ hostIds }) => ({
        hostIds: hostIds.filter((id) => id !== hostId),
      }));
  }, [hostId, isModal]);

  return (
    <View className="flex-1 bg-background">
      <BottomSheetModalProvider>
        {children}
        {isTopmost && <ConfirmationSheet />}
      </BottomSheetModalProvider>
      {isTopmost && <ToastBar />}
    </View>
  );
}
