import { useState, type ReactElement } from 'react';

import { DeviceUnlockView } from '@/components/lock/DeviceUnlockView';
import { PasswordUnlockView } from '@/components/lock/PasswordUnlockView';
import { PrivacyCover } from '@/components/lock/PrivacyCover';
import { SignOutView } from '@/components/lock/SignOutView';
import { useDeviceUnlock } from '@/hooks/lock/useDeviceUnlock';

export function LockScreen(): ReactElement {
  const { isAvailable, showPrompt } = useDeviceUnlock();
  const [view, setView] = useState<'device' | 'password' | 'signOut'>('device');

  if (isAvailable === null) return <PrivacyCover />;
  if (view === 'signOut') return <SignOutView onCancel={() => setView('device')} />;
  if (view === 'password' || !isAvailable) {
    return (
      <PasswordUnlockView
        onUseDevice={isAvailable ? showPrompt : undefined}
        onSignOut={() => setView('signOut')}
      />
    );
  }
  return (
    <DeviceUnlockView
      onUnlock={showPrompt}
      onUsePassword={() => setView('password')}
      onSignOut={() => setView('signOut')}
    />
  );
}
