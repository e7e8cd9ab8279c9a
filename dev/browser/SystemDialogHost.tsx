import type { ReactElement } from 'react';
import { Modal, Pressable, Text, View } from 'react-native';

import { useSystemDialogStore } from './systemDialog';

function SystemDialogButton({
  label,
  onPress,
}: {
  label: string;
  onPress: () => void;
}): ReactElement {
  return (
    <Pressable
      role="button"
      className="min-h-12 flex-1 items-center justify-center rounded-full bg-surface-sunken active:opacity-70"
      onPress={onPress}
    >
      <Text className="font-poppins-semibold text-body text-foreground">{label}</Text>
    </Pressable>
  );
}

export function SystemDialogHost(): ReactElement | null {
  const dialog = useSystemDialogStore((state) => state.dialog);
  if (!dialog) {
    return null;
  }
  const { title, message, html, acceptLabel, declineLabel, close } = dialog;

  return (
    <Modal transparent aria-label={title} onRequestClose={() => close(false)}>
      <View className="flex-1 items-center justify-center bg-foreground/40 p-5">
        <View testID="system-dialog" className="w-full max-w-md gap-3 rounded-sheet bg-surface p-5">
          <Text className="font-poppins-medium text-caption uppercase text-muted">
            Browser preview of a system dialog
          </Text>
          <Text role="heading" className="font-poppins-semibold text-heading text-foreground">
            {title}
          </Text>
          {message && <Text className="font-poppins-regular text-body text-muted">{message}</Text>}
          {html && <iframe title={title} srcDoc={html} sandbox="" style={{ height: '60vh' }} />}
          <View className="flex-row gap-3 pt-1">
            {declineLabel && (
              <SystemDialogButton label={declineLabel} onPress={() => close(false)} />
            )}
            <SystemDialogButton label={acceptLabel} onPress={() => close(true)} />
          </View>
        </View>
      </View>
    </Modal>
  );
}
