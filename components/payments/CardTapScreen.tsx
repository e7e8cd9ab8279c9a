import { usePreventRemove } from 'expo-router/react-navigation';
import { StatusBar } from 'expo-status-bar';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { ContactlessIcon } from '@/components/payments/ContactlessIcon';
import { TapRings } from '@/components/payments/TapRings';
import { Button } from '@/components/ui/Button';
import { IconButton } from '@/components/ui/IconButton';
import { Text } from '@/components/ui/Text';
import { colors } from '@/constants/tokens';
import { useOutcomeFeedback } from '@/hooks/payments/useOutcomeFeedback';
import { useServiceName } from '@/hooks/payments/useServiceName';
import { usePracticeFormatter } from '@/hooks/usePracticeFormatter';
import type { CardPaymentProgress } from '@/services/adapters/cardPayments';
import type { Appointment, Payment } from '@/types/models';
import { joinDetails } from '@/utils/text';

interface CardTapScreenProps {
  appointment: Appointment;
  payment: Payment;
  state: CardPaymentProgress;
  onCancel: () => void;
}

/** Closing it cancels the payment and waits for the outcome, so that none goes unseen. */
export function CardTapScreen({
  appointment,
  payment,
  state,
  onCancel,
}: CardTapScreenProps): ReactElement {
  const { t } = useTranslation();
  const { formatMoney } = usePracticeFormatter();
  const insets = useSafeAreaInsets();
  const serviceName = useServiceName(appointment);
  const [isCancelling, setIsCancelling] = useState(false);
  const isProcessing = state === 'processing';
  const title = t(`payments.card.${state}.title`);

  function cancelPayment(): void {
    if (isProcessing) return;
    setIsCancelling(true);
    onCancel();
  }

  useOutcomeFeedback(title);
  usePreventRemove(true, cancelPayment);

  return (
    <View
      className="flex-1 bg-foreground px-5"
      style={{ paddingTop: insets.top + 12, paddingBottom: insets.bottom + 16 }}
    >
      <StatusBar style="light" />
      <IconButton
        icon="x"
        variant="inverse"
        label={t('common.close')}
        isDisabled={isProcessing}
        onPress={cancelPayment}
      />
      <ScrollView contentContainerClassName="grow items-center justify-evenly gap-3 pb-4">
        <TapRings>
          {isProcessing ? (
            <ActivityIndicator size="large" color={colors.foreground} />
          ) : (
            <ContactlessIcon size={68} />
          )}
        </TapRings>
        <View className="w-full">
          <Text
            variant="display"
            color="surface"
            numberOfLines={1}
            adjustsFontSizeToFit
            className="text-center"
          >
            {formatMoney(payment.amount_cents, payment.currency)}
          </Text>
          <Text color="inverse-muted" className="text-center">
            {joinDetails(appointment.client_name, serviceName)}
          </Text>
        </View>
        <View className="max-w-[240px] gap-1">
          <Text role="heading" variant="subtitle" color="surface" className="text-center">
            {title}
          </Text>
          <Text color="inverse-muted" className="min-h-11 text-center">
            {t(`payments.card.${state}.message`)}
          </Text>
        </View>
      </ScrollView>
      <Button
        variant="inverse"
        label={t('common.cancel')}
        isDisabled={isProcessing}
        isLoading={isCancelling && !isProcessing}
        onPress={cancelPayment}
      />
    </View>
  );
}
