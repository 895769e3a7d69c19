import { accountApi } from '../services/api/accountApi';
import type { AccountResponse } from '../services/api/generatedApi';

/** Reads the signed-in user from the cache without a request. `SignedInServices` fetches it. */
export function useCurrentUser(): AccountResponse | undefined {
  return accountApi.endpoints.getAccount.useQueryState().data;
}
