import type { ReactElement } from 'react';

import { Button } from '@/components/ui/Button';
import { Screen } from '@/components/ui/Screen';
import { StatusMessage } from '@/components/ui/StatusMessage';
import { useSessionActions } from '@/hooks/session/useSessionActions';
import { useSessionManager } from '@/hooks/session/useSessionManager';
import { buildSignOutConfirmation } from '@/hooks/settings/useSignOut';
import { useAction } from '@/hooks/useAction';

/** The sign-out confirmation as a screen, for where no sheet can open, as beneath the lock. */
export function SignOutView({ onCancel }: { onCancel: () => void }): ReactElement {
  const { title, message, confirmLabel, cancelLabel, isDestructive } = buildSignOutConfirmation(
    useSessionManager().getUnsentCount(),
  );
  const { run: signOut, isRunning } = useAction(useSessionActions().signOut);
  return (
    <Screen
      footer={
        <>
          <Button
            variant={isDestructive ? 'danger' : 'primary'}
            label={confirmLabel}
            isLoading={isRunning}
            onPress={signOut}
          />
          <Button variant="plain" label={cancelLabel} onPress={onCancel} />
        </>
      }
    >
      <StatusMessage
        icon="log-out"
        tone={isDestructive ? 'danger' : 'primary'}
        title={title}
        message={message}
      />
    </Screen>
  );
}
