import { usePractitioner } from '@/hooks/data/usePractitioner';
import { useWrites } from '@/hooks/data/useWrites';
import { useAdapters } from '@/hooks/useAdapters';

/** The returned function resolves to whether an account was connected. */
export function useConnectAccount(): () => Promise<boolean> {
  const { cardPayments } = useAdapters();
  const practitioner = usePractitioner();
  const { updateRecord } = useWrites();
  return async () => {
    const accountId = await cardPayments?.connectAccount();
    if (!accountId) return false;
    await updateRecord('practitioner', practitioner, { payment_account_id: accountId });
    return true;
  };
}
