import type { ReactElement } from 'react';
import { View } from 'react-native';

import type { Appointment } from '@/types/models';

const CLASS_NAMES = {
  unpaid: { ring: 'border-border-strong bg-surface', fill: '' },
  partly_paid: { ring: 'border-primary-strong bg-surface', fill: 'w-1/2 bg-primary-strong' },
  paid: { ring: 'border-success bg-success', fill: '' },
} as const;

/** An empty, half or full disc, where a `PaymentBadge` has no room. */
export function PaymentSymbol({ state }: { state: Appointment['payment_state'] }): ReactElement {
  const { ring, fill } = CLASS_NAMES[state];
  return (
    <View className={`h-2 w-2 overflow-hidden rounded-full border ${ring}`}>
      <View className={`h-full ${fill}`} />
    </View>
  );
}
