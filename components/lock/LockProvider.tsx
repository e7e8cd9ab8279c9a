import { useEffect, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';

import { LockScreen } from '@/components/lock/LockScreen';
import { PrivacyCover } from '@/components/lock/PrivacyCover';
import { WindowOverlay } from '@/components/lock/WindowOverlay';
import { useAdapters } from '@/hooks/useAdapters';
import { startLockMonitor } from '@/services/lock/lockMonitor';
import { selectIsCovered, useLockStore } from '@/stores/lock';
import { useSessionStore } from '@/stores/session';

/** Covers `children`, which stay mounted, while the signed-in app is locked or in the background. */
export function LockProvider({ children }: { children: ReactNode }): ReactElement {
  const { secureStorage } = useAdapters();
  const isSignedIn = useSessionStore((state) => state.status === 'signedIn');
  const isRestored = useSessionStore((state) => state.isRestored);
  const isCovered = useLockStore(selectIsCovered);
  const isLocked = useLockStore((state) => state.status === 'locked');

  useEffect(() => {
    if (isSignedIn) return startLockMonitor(secureStorage, isRestored);
  }, [isSignedIn, isRestored, secureStorage]);

  return (
    <View className="flex-1">
      {/* A flattened view would be created when `aria-hidden` changes, and reparent the navigator. */}
      <View collapsable={false} aria-hidden={isCovered} className="flex-1">
        {children}
      </View>
      {isCovered && (
        <WindowOverlay isModal={isLocked}>
          {isLocked ? (
            <SafeAreaProvider initialMetrics={initialWindowMetrics}>
              <LockScreen />
            </SafeAreaProvider>
          ) : (
            <PrivacyCover />
          )}
        </WindowOverlay>
      )}
    </View>
  );
}
