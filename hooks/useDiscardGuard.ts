import { useNavigation } from 'expo-router';
import { usePreventRemove } from 'expo-router/react-navigation';
import { useRef } from 'react';
import { useTranslation } from 'react-i18next';

import { navigateBack } from '@/services/navigation';
import { askConfirmation } from '@/stores/confirmation';

/**
 * Asks before a screen with unsaved edits closes, by any button or gesture. The returned function
 * leaves without asking, for use after a save.
 */
export function useDiscardGuard(
  hasUnsavedEdits: boolean,
  onDiscard?: () => void,
): (navigate?: () => void) => void {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isSavedRef = useRef(false);

  usePreventRemove(hasUnsavedEdits, async ({ data }) => {
    if (!isSavedRef.current) {
      const isDiscarded = await askConfirmation({
        title: t('common.discard.title'),
        message: t('common.discard.message'),
        confirmLabel: t('common.discard.confirm'),
        cancelLabel: t('common.discard.cancel'),
        isDestructive: true,
      });
      if (!isDiscarded) return;
      onDiscard?.();
    }
    // `dispatch` defaults `source` to this screen, and a parent stack drops a REPLACE from it.
    navigation.dispatch({ source: undefined, ...data.action });
  });

  return function leaveScreen(navigate = navigateBack) {
    isSavedRef.current = true;
    navigate();
  };
}
