import { useGetAccountQuery } from './api/accountApi';
import { useAutomaticCity } from './groups/useAutomaticCity';
import { useMembershipEnd } from './groups/useMembershipEnd';
import { usePendingInvite } from './groups/usePendingInvite';

/** Runs the hooks that live as long as a session, whichever screen is open. */
export function SignedInServices(): null {
  useGetAccountQuery();
  useAutomaticCity();
  useMembershipEnd();
  usePendingInvite();
  return null;
}
