import { createStore } from '../../src/startup/createStore';
import { connectivityChanged } from '../../src/store/connectivitySlice';
import { signedIn } from '../../src/store/sessionSlice';
import type { AppStore } from '../../src/store/types';
import { createFakeDevice, type FakeDevice } from '../fakes/createFakeDevice';
import type { FakeDeviceState } from '../fakes/fakeDeviceState';
import { TEST_API_URL } from './mockApi';

export const TEST_CREDENTIALS = { accessToken: 'test-token', userId: 'user-1' };

export interface TestStoreOptions {
  deviceState?: Partial<FakeDeviceState>;
  isSignedIn?: boolean;
}

export interface TestStore extends FakeDevice {
  store: AppStore;
}

/** Returns the real store on a fake device, without persistence. */
export function createTestStore({
  deviceState,
  isSignedIn = true,
}: TestStoreOptions = {}): TestStore {
  const { device, controls } = createFakeDevice(deviceState);
  const store = createStore({ device, apiUrl: TEST_API_URL });
  device.network.subscribe((isOnline) => store.dispatch(connectivityChanged(isOnline)));
  if (isSignedIn) store.dispatch(signedIn(TEST_CREDENTIALS));
  return { store, device, controls };
}
