import { StatusBar } from 'expo-status-bar';
import { useEffect, type ReactElement, type ReactNode } from 'react';
import { Keyboard, Modal, Platform, View } from 'react-native';
import { FullWindowOverlay } from 'react-native-screens';

import { suppressToasts } from '@/stores/toast';

interface WindowOverlayProps {
  /** On Android, adds a dialog window, which covers other dialogs and takes the back button. */
  isModal: boolean;
  children: ReactNode;
}

/** An opaque layer above every screen, native modal and sheet. Toasts wait while it is mounted. */
export function WindowOverlay({ isModal, children }: WindowOverlayProps): ReactElement {
  useEffect(() => suppressToasts(), []);

  const content = (
    <View aria-modal className="absolute inset-0 bg-background">
      <StatusBar style="dark" />
      {children}
    </View>
  );
  if (Platform.OS === 'ios') return <FullWindowOverlay>{content}</FullWindowOverlay>;

  // The view hides the screen in the frames that the dialog window needs to open.
  return (
    <View className="absolute inset-0 bg-background">
      {isModal ? (
        <Modal statusBarTranslucent navigationBarTranslucent onRequestClose={Keyboard.dismiss}>
          {content}
        </Modal>
      ) : (
        content
      )}
    </View>
  );
}
