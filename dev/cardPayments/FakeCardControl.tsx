import { Fragment, type ReactElement } from 'react';
import { Platform, Pressable, View } from 'react-native';
import { initialWindowMetrics } from 'react-native-safe-area-context';
import { FullWindowOverlay } from 'react-native-screens';

import { Text } from '@/components/ui/Text';

import { useFakeChargeStore, type FakeCardCommand } from './fakeCardProvider';

const COMMANDS: { command: FakeCardCommand; label: string }[] = [
  { command: 'approve', label: 'Approve' },
  { command: 'decline', label: 'Decline' },
  { command: 'timeOut', label: 'Time out' },
  { command: 'stall', label: 'Stall' },
];

// On iOS a native modal covers every sibling of the navigator.
const Overlay = Platform.OS === 'ios' ? FullWindowOverlay : Fragment;

/** Answers the fake provider's oldest open charge. Hidden while there is none. */
export function FakeCardControl(): ReactElement | null {
  const charge = useFakeChargeStore((state) => state.charges[0]);
  if (!charge) return null;
  return (
    <Overlay>
      <View
        testID="fake-card-control"
        className="absolute left-[72px] right-3 rounded-control border border-dashed border-border-strong bg-foreground px-1 pt-1"
        style={{ top: (initialWindowMetrics?.insets.top ?? 0) + 4 }}
      >
        <Text variant="caption" color="inverse-muted" className="text-center">
          Simulated card reader
        </Text>
        <View className="flex-row">
          {COMMANDS.map(({ command, label }) => (
            <Pressable
              key={command}
              role="button"
              onPress={() => charge.runCommand(command)}
              className="min-h-11 grow items-center justify-center active:opacity-60"
            >
              <Text variant="secondary" weight="semibold" color="primary">
                {label}
              </Text>
            </Pressable>
          ))}
        </View>
      </View>
    </Overlay>
  );
}
