import { useGetAccountQuery } from './api/accountApi';

/** Runs the hooks that live as long as a session, whichever screen is open. */
export function SignedInServices(): null {
  useGetAccountQuery();
  return null;
}
