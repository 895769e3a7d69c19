import type { PermissionAdapter } from '../../src/device/types';
import type { FakeDeviceStore } from './fakeDeviceStore';

export type PermissionKey = 'locationPermission' | 'cameraPermission' | 'notificationPermission';

export function createFakePermission(
  store: FakeDeviceStore,
  key: PermissionKey,
): PermissionAdapter {
  return {
    getPermission: async () => store.getState()[key],
    requestPermission: async () => {
      const state = store.getState();
      if (state[key] === 'undetermined') {
        store.setState({ [key]: state.permissionPromptResult });
      }
      return store.getState()[key];
    },
  };
}
