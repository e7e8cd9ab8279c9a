import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { Sheet } from '@/components/ui/Sheet';
import { answerConfirmation, useConfirmationStore } from '@/stores/confirmation';

export function ConfirmationSheet(): ReactElement | null {
  const { t } = useTranslation();
  const request = useConfirmationStore((state) => state.pending?.request);
  if (!request) return null;
  return (
    <Sheet
      key={request.title}
      title={request.title}
      message={request.message}
      onClose={() => answerConfirmation(false)}
    >
      <View className="gap-2">
        <Button
          label={request.confirmLabel}
          variant={request.isDestructive ? 'danger' : 'primary'}
          onPress={() => answerConfirmation(true)}
        />
        <Button
          label={request.cancelLabel ?? t('common.cancel')}
          variant="plain"
          onPress={() => answerConfirmation(false)}
        />
      </View>
    </Sheet>
  );
}
