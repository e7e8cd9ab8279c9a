import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { BrandMark } from '@/components/ui/BrandMark';
import type { IconName } from '@/components/ui/Icon';
import { StatusDisc, type StatusTone } from '@/components/ui/StatusDisc';
import { Text } from '@/components/ui/Text';

interface StatusMessageProps {
  /** Without an icon the brand mark is shown, as empty states do. */
  icon?: IconName;
  tone?: StatusTone;
  title: string;
  message?: string;
  /** The buttons. */
  children?: ReactNode;
}

/** An empty state, an error or a result, centred in the space that remains. */
export function StatusMessage({
  icon,
  tone = 'primary',
  title,
  message,
  children,
}: StatusMessageProps): ReactElement {
  return (
    <View className="grow items-center justify-center gap-5 py-6">
      {icon ? (
        <StatusDisc icon={icon} tone={tone} />
      ) : (
        <View className="h-36 w-36 items-center justify-center rounded-full bg-primary-subtle">
          <BrandMark size={88} />
        </View>
      )}
      <View className="max-w-[340px] gap-1.5">
        <Text role="heading" aria-level={2} variant="subtitle" className="text-center">
          {title}
        </Text>
        {message ? (
          <Text color="muted" className="text-center">
            {message}
          </Text>
        ) : null}
      </View>
      {children ? <View className="w-full max-w-[400px] gap-2">{children}</View> : null}
    </View>
  );
}
