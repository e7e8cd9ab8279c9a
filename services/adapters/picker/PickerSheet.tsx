import type { ReactElement, ReactNode } from 'react';
import { Modal, Pressable, Text, View } from 'react-native';

interface PickerSheetProps {
  title: string;
  confirmLabel: string;
  onConfirm: () => void;
  onCancel: () => void;
  children: ReactNode;
}

/** A native modal, so that it also opens above a modal route. The backdrop is last in focus order. */
export function PickerSheet({
  title,
  confirmLabel,
  onConfirm,
  onCancel,
  children,
}: PickerSheetProps): ReactElement {
  return (
    <Modal transparent animationType="fade" aria-label={title} onRequestClose={onCancel}>
      <View className="flex-1 flex-col-reverse bg-foreground/40" onAccessibilityEscape={onCancel}>
        <View className="gap-3 rounded-t-sheet bg-surface px-5 pb-10 pt-5">
          <Text role="heading" className="font-poppins-semibold text-heading text-foreground">
            {title}
          </Text>
          <View className="items-center">{children}</View>
          <Pressable
            role="button"
            className="min-h-14 items-center justify-center rounded-full bg-primary px-6 active:opacity-70"
            onPress={onConfirm}
          >
            <Text className="font-poppins-semibold text-body text-foreground">{confirmLabel}</Text>
          </Pressable>
        </View>
        <Pressable className="flex-1" accessible={false} tabIndex={-1} onPress={onCancel} />
      </View>
    </Modal>
  );
}
