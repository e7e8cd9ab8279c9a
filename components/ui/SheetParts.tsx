import {
  BottomSheetBackdrop,
  type BottomSheetBackdropProps,
  type BottomSheetBackgroundProps,
} from '@gorhom/bottom-sheet';
import { createContext, use, useEffect, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

/** Adds to the count of visible sheets in the nearest `OverlayHost`. */
export const SheetCountContext = createContext<((increment: number) => void) | null>(null);

/** Stays mounted through the exit animation, which outlasts `Sheet`. */
export function SheetContainer({ children }: { children?: ReactNode }): ReactNode {
  const addToSheetCount = use(SheetCountContext);
  useEffect(() => {
    addToSheetCount?.(1);
    return () => addToSheetCount?.(-1);
  }, [addToSheetCount]);
  return children;
}

export function SheetBackdrop(props: BottomSheetBackdropProps): ReactElement {
  const { t } = useTranslation();
  return (
    <BottomSheetBackdrop
      {...props}
      appearsOnIndex={0}
      disappearsOnIndex={-1}
      accessibilityLabel={t('common.close')}
      // An empty hint would be replaced by the library's English one.
      accessibilityHint=" "
    />
  );
}

// Screen readers announce the library's own background and handle as sliders, in English.

export function SheetBackground({
  style,
  pointerEvents,
}: BottomSheetBackgroundProps): ReactElement {
  return <View className="rounded-sheet bg-background" style={[style, { pointerEvents }]} />;
}

export function SheetHandle(): ReactElement {
  return (
    <View className="items-center p-2.5">
      <View className="h-1 w-10 rounded-full bg-border-strong" />
    </View>
  );
}
