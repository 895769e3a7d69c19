import type { Credentials } from '../../src/store/sessionSlice';

/** The `sessionStorage` key of the fake device state. */
export const DEVICE_STATE_KEY = 'device';

/** Prepended to the app's storage keys in `sessionStorage`. */
export const APP_STORAGE_PREFIX = 'app:';

export const SESSION_KEY = `${APP_STORAGE_PREFIX}persist:session`;

/** Returns the session slice as redux-persist stores it: each field is encoded separately. */
export function serializeSession({ accessToken, userId }: Credentials): string {
  return JSON.stringify({
    accessToken: JSON.stringify(accessToken),
    userId: JSON.stringify(userId),
  });
}
