import type { ReactElement } from 'react';
import { View } from 'react-native';

import type { IconName } from '@/components/ui/Icon';
import { StatusDisc, type StatusTone } from '@/components/ui/StatusDisc';
import { Text } from '@/components/ui/Text';

interface OutcomeHeadingProps {
  icon: IconName;
  tone: StatusTone;
  title: string;
  message: string;
}

export function OutcomeHeading({ icon, tone, title, message }: OutcomeHeadingProps): ReactElement {
  return (
    <View role={tone === 'danger' ? 'alert' : undefined} className="items-center pb-3">
      <StatusDisc icon={icon} tone={tone} />
      <Text role="heading" aria-level={2} variant="title" className="pb-1.5 pt-5 text-center">
        {title}
      </Text>
      <Text color="muted" className="text-center">
        {message}
      </Text>
    </View>
  );
}
