import { useEffect, type ReactElement } from 'react';
import { AccessibilityInfo, Pressable } from 'react-native';
import Animated, { FadeInUp } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { hideToast, useToastStore } from '@/stores/toast';

const TONE_ICONS = { info: 'bell', success: 'check-circle', error: 'alert-circle' } as const;
const SHORT_DURATION_MS = 3000;
const LONG_DURATION_MS = 7000;

export function ToastBar(): ReactElement | null {
  const insets = useSafeAreaInsets();
  const toast = useToastStore((state) => (state.suppressionCount > 0 ? null : state.toast));

  useEffect(() => {
    if (!toast) return;
    AccessibilityInfo.announceForAccessibility(toast.message);
    const isBrief = toast.tone === 'success' && !toast.onPress;
    const timer = setTimeout(hideToast, isBrief ? SHORT_DURATION_MS : LONG_DURATION_MS);
    return () => clearTimeout(timer);
  }, [toast]);

  if (!toast) return null;
  const { message, tone = 'info', onPress } = toast;
  return (
    <Animated.View
      key={message}
      entering={FadeInUp.duration(200)}
      style={{ position: 'absolute', top: insets.top + 8, left: 20, right: 20 }}
    >
      <Pressable
        role={onPress ? 'button' : 'status'}
        onPress={() => {
          hideToast();
          onPress?.();
        }}
        className={`min-h-[52px] flex-row items-center gap-3 rounded-card px-4 py-3 active:opacity-80 ${tone === 'error' ? 'bg-danger' : 'bg-foreground'}`}
      >
        <Icon name={TONE_ICONS[tone]} color={tone === 'error' ? 'surface' : 'primary'} />
        <Text variant="secondary" weight="medium" color="surface" className="flex-1">
          {message}
        </Text>
        {onPress && <Icon name="chevron-right" color="surface" />}
      </Pressable>
    </Animated.View>
  );
}
