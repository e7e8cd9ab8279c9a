import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { IconButton } from '@/components/ui/IconButton';
import { useContactActions } from '@/hooks/useContactActions';

interface ContactButtonsProps {
  name: string;
  phone?: string | null;
  email?: string | null;
}

export function ContactButtons({ name, phone, email }: ContactButtonsProps): ReactElement | null {
  const { t } = useTranslation();
  const { callPhone, sendEmail } = useContactActions();
  if (!phone && !email) return null;
  return (
    <View className="flex-row gap-1.5">
      {email ? (
        <IconButton
          icon="mail"
          variant="tinted"
          label={t('appointments.contact.email', { name })}
          onPress={() => sendEmail(email)}
        />
      ) : null}
      {phone ? (
        <IconButton
          icon="phone"
          variant="tinted"
          label={t('appointments.contact.call', { name })}
          onPress={() => callPhone(phone)}
        />
      ) : null}
    </View>
  );
}
