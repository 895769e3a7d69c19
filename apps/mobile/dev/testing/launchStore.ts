import type { StorageAdapter } from '../../src/device/types';
import { createStore } from '../../src/startup/createStore';
import { startStore } from '../../src/startup/startStore';
import { createFakeDevice } from '../fakes/createFakeDevice';
import type { FakeDeviceState } from '../fakes/fakeDeviceState';
import type { TestStore } from './createTestStore';
import { TEST_API_URL } from './mockApi';

/** Starts a store as a cold start does, from the contents of `storage`. */
export async function launchStore(
  storage: StorageAdapter,
  deviceState?: Partial<FakeDeviceState>,
): Promise<TestStore> {
  const { device, controls } = createFakeDevice(deviceState, { storage });
  const store = createStore({ device, apiUrl: TEST_API_URL });
  await startStore(store, device);
  return { store, device, controls };
}
