import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { Notice } from '@/components/ui/Notice';
import { Text } from '@/components/ui/Text';
import { useAppointmentTexts } from '@/hooks/booking/useAppointmentTexts';
import { useIsWideLayout } from '@/hooks/booking/useIsWideLayout';
import type { Instant } from '@/utils/dates';
import { capitalize } from '@/utils/text';

interface SelectionBarProps {
  slot: Instant | undefined;
  timezone: string;
  detail: string;
  /** Why the previous choice failed. It is shown here because the bar is always in view. */
  errorMessage: string | null;
  confirmLabel: string;
  isConfirming?: boolean;
  onConfirm: (slot: Instant) => void;
}

export function SelectionBar({
  slot,
  timezone,
  detail,
  errorMessage,
  confirmLabel,
  isConfirming,
  onConfirm,
}: SelectionBarProps): ReactElement {
  const { t } = useTranslation();
  const isWide = useIsWideLayout();
  const { describeStart, describeVisitorTime } = useAppointmentTexts(timezone);
  const visitorTime = slot && describeVisitorTime(slot);
  return (
    <View className="gap-3">
      {errorMessage !== null && <Notice tone="error" message={errorMessage} />}
      <View className="flex-row items-center gap-3">
        <View aria-live="polite" className="flex-1">
          <Text weight="semibold">
            {slot ? capitalize(describeStart(slot, 'medium')) : t('booking.picker.prompt')}
          </Text>
          {visitorTime ? (
            <Text variant="secondary" weight="semibold" color="primary-strong">
              {visitorTime}
            </Text>
          ) : null}
          <Text variant="secondary" color="muted">
            {detail}
          </Text>
        </View>
        <Button
          label={confirmLabel}
          isDisabled={!slot}
          isLoading={isConfirming}
          onPress={() => slot && onConfirm(slot)}
          className={isWide ? 'w-[208px]' : 'min-w-[128px]'}
        />
      </View>
    </View>
  );
}
