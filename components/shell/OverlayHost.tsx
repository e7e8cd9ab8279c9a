import { BottomSheetModalProvider } from '@gorhom/bottom-sheet';
import { useReducer, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';

import { ConfirmationSheet } from '@/components/shell/ConfirmationSheet';
import { ToastBar } from '@/components/shell/ToastBar';
import { SheetCountContext } from '@/components/ui/SheetParts';

interface OverlayHostProps {
  /** Only one host at a time draws the toast and the confirmation. */
  isTopmost?: boolean;
  children: ReactNode;
}

/** Draws sheets above `children`, which screen readers skip while one is visible. */
export function OverlayHost({ isTopmost = true, children }: OverlayHostProps): ReactElement {
  const [sheetCount, addToSheetCount] = useReducer(
    (count, increment: number) => count + increment,
    0,
  );
  const isCovered = sheetCount > 0;
  return (
    <View className="flex-1 bg-background">
      <SheetCountContext value={addToSheetCount}>
        <BottomSheetModalProvider>
          {/* Not flattened, so that a change of these props does not reparent the navigator. */}
          <View
            collapsable={false}
            accessibilityElementsHidden={isCovered}
            importantForAccessibility={isCovered ? 'no-hide-descendants' : 'auto'}
            className="flex-1"
          >
            {children}
          </View>
          {isTopmost && <ConfirmationSheet />}
        </BottomSheetModalProvider>
      </SheetCountContext>
      {isTopmost && <ToastBar />}
    </View>
  );
}
