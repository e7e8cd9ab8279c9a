import { openURL } from 'expo-linking';
import { useTranslation } from 'react-i18next';

import { useAction } from '@/hooks/useAction';
import { showToast } from '@/stores/toast';

interface ContactActions {
  callPhone: (phone: string) => Promise<void>;
  sendText: (phone: string) => Promise<void>;
  sendEmail: (email: string) => Promise<void>;
}

/** Opens the device's phone, messages or mail app, and shows a toast when it has none. */
export function useContactActions(): ContactActions {
  const { t } = useTranslation();
  const { run: openLink } = useAction(openURL, () =>
    showToast({ tone: 'error', message: t('clients.contact.noApp') }),
  );
  return {
    callPhone: (phone) => openLink(`tel:${phone}`),
    sendText: (phone) => openLink(`sms:${phone}`),
    // A local part may hold `?`, `&` or `%`, which a mail app would read as parameters.
    sendEmail: (email) => openLink(`mailto:${email.split('@').map(encodeURIComponent).join('@')}`),
  };
}
