import { useErrorToast } from '../../hooks/request/useErrorToast';
import { useUpdateAccountMutation } from '../../services/api/accountApi';
import type { UpdateAccountRequest } from '../../services/api/generatedApi';

/** Returns a function that applies a change at once, and reverts it with a toast if it fails. */
export function useUpdateSettings(): (updateAccountRequest: UpdateAccountRequest) => void {
  const [updateAccount] = useUpdateAccountMutation();
  const showErrorToast = useErrorToast();
  return (updateAccountRequest) =>
    void updateAccount({ updateAccountRequest }).unwrap().catch(showErrorToast);
}
