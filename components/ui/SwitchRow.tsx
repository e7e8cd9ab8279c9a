import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Choice } from '@/components/ui/Choice';
import { ROW_CLASSES, RowContent, type RowContentProps } from '@/components/ui/RowContent';

interface SwitchRowProps extends RowContentProps {
  isOn: boolean;
  onChange: (isOn: boolean) => void;
  isDisabled?: boolean;
}

/** The whole row is the switch, so that it can be hit with one thumb. */
export function SwitchRow({
  isOn,
  onChange,
  isDisabled = false,
  ...content
}: SwitchRowProps): ReactElement {
  return (
    <Choice
      role="switch"
      isChecked={isOn}
      disabled={isDisabled}
      onPress={() => onChange(!isOn)}
      className={`${ROW_CLASSES} active:bg-background`}
    >
      <RowContent {...content} />
      <View
        className={`h-[30px] w-[50px] justify-center rounded-full px-[3px] ${isOn ? 'items-end bg-success' : 'items-start bg-border-strong'} ${isDisabled ? 'opacity-40' : ''}`}
      >
        <View className="h-6 w-6 rounded-full bg-surface" />
      </View>
    </Choice>
  );
}
