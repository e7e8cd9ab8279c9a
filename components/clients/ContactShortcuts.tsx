import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';

import { Icon, type IconName } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { useContactActions } from '@/hooks/useContactActions';
import type { Client } from '@/types/models';

export function ContactShortcuts({ phone, email }: Pick<Client, 'phone' | 'email'>): ReactElement {
  const { t } = useTranslation();
  const { callPhone, sendText, sendEmail } = useContactActions();

  function renderShortcut(icon: IconName, label: string, onPress: () => void): ReactElement {
    return (
      <Pressable
        role="button"
        aria-label={label}
        onPress={onPress}
        className="min-h-11 grow flex-row items-center justify-center gap-1 rounded-full border border-primary-light bg-surface px-1.5 py-1 active:opacity-60"
      >
        <Icon name={icon} size={16} color="primary-strong" />
        <Text variant="secondary" weight="semibold">
          {label}
        </Text>
      </Pressable>
    );
  }

  return (
    <View className="flex-row flex-wrap gap-1.5 px-4 py-3">
      {phone ? renderShortcut('phone', t('clients.contact.call'), () => callPhone(phone)) : null}
      {phone
        ? renderShortcut('message-circle', t('clients.contact.text'), () => sendText(phone))
        : null}
      {email ? renderShortcut('mail', t('clients.contact.email'), () => sendEmail(email)) : null}
    </View>
  );
}
