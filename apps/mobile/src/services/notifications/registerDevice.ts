import { Platform } from 'react-native';
import { v4 as createUuid } from 'uuid';

import type { StorageAdapter } from '../../device/types';
import type { RegisterDeviceRequest } from '../api/generatedApi';
import { LIMITS } from '../api/generatedLimits';
import { sendRequest } from '../api/sendRequest';
import type { InboxContext } from './inbox';

/** The token survives sign-out, so that the next account replaces the previous one as its owner. */
const INSTALLATION_TOKEN_KEY = 'notifications:installationToken';

async function getInstallationToken(storage: StorageAdapter): Promise<string> {
  const storedToken = await storage.getItem(INSTALLATION_TOKEN_KEY);
  if (storedToken) return storedToken;
  const token = createUuid();
  await storage.setItem(INSTALLATION_TOKEN_KEY, token);
  return token;
}

/** Binds this installation to the session. Resolves to false if the request fails. */
export async function registerDevice(context: InboxContext, locale: string): Promise<boolean> {
  const body: RegisterDeviceRequest = {
    token: await getInstallationToken(context.device.storage),
    platform: Platform.OS === 'ios' ? 'ios' : 'android',
    locale: locale.slice(0, LIMITS.RegisterDeviceRequest.locale.maxLength),
  };
  const { error } = await sendRequest({ url: '/device', method: 'PUT', body }, context);
  return !error;
}
