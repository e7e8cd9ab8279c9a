import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Button } from '@/components/ui/Button';
import type { IconName } from '@/components/ui/Icon';

interface SectionActionProps {
  icon: IconName;
  label: string;
  onPress: () => void;
}

/** The tinted last row of a section's card. */
export function SectionAction(buttonProps: SectionActionProps): ReactElement {
  return (
    <View className="bg-surface-tinted py-0.5">
      <Button variant="link" {...buttonProps} />
    </View>
  );
}
