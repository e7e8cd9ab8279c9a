import { useQuery } from '@tanstack/react-query';
import { useEffect } from 'react';
import { AppState } from 'react-native';

import type { DataResult } from '@/hooks/data/dataResult';
import { usePractitioner } from '@/hooks/data/usePractitioner';
import type { CardReader } from '@/hooks/payments/useCardPayment';
import { useAdapters } from '@/hooks/useAdapters';
import type { PermissionState } from '@/services/adapters/types';

export type CardBlocker =
  'noProvider' | 'unsupportedDevice' | 'missingAccount' | 'locationRequestable' | 'locationBlocked';

export type CardReadiness = { reader: CardReader } | { blocker: CardBlocker };

interface DeviceState {
  isSupported: boolean;
  permission: PermissionState;
}

/** The reader, or the first thing that keeps this phone from taking a card. */
export function useCardReader(): DataResult<CardReadiness> {
  const { cardPayments: provider, location } = useAdapters();
  const accountId = usePractitioner().payment_account_id;
  const { data, error, refetch } = useQuery({
    queryKey: ['card-reader'],
    queryFn: async (): Promise<DeviceState> => ({
      isSupported: (await provider?.isDeviceSupported()) ?? false,
      permission: await location.getPermission(),
    }),
    gcTime: 0,
  });

  // The permission is changed in the phone's settings, outside the app.
  useEffect(() => {
    const subscription = AppState.addEventListener('change', (status) => {
      if (status === 'active') void refetch();
    });
    return () => subscription.remove();
  }, [refetch]);

  function getReadiness({ isSupported, permission }: DeviceState): CardReadiness {
    if (!provider) return { blocker: 'noProvider' };
    if (!isSupported) return { blocker: 'unsupportedDevice' };
    if (accountId === null) return { blocker: 'missingAccount' };
    if (permission === 'requestable') return { blocker: 'locationRequestable' };
    if (permission === 'blocked') return { blocker: 'locationBlocked' };
    return { reader: { provider, accountId } };
  }

  return { data: data && getReadiness(data), error: data ? null : error, refetch };
}
