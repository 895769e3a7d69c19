import type { PermissionAdapter } from '../../src/device/types';
import type { FakeDeviceStore } from './fakeDeviceStore';

export type PermissionKey =
  'locationPermission' | 'cameraPermission' | 'notificationPermission' | 'exactAlarmPermission';

export function createFakePermission(
  store: FakeDeviceStore,
  key: PermissionKey,
): PermissionAdapter {
  return {
    getPermission: async () => store.getState()[key],
    requestPermission: async () => {
      const state = store.getState();
      if (state[key] === 'undetermined' || state[key] === 'denied') {
        store.setState({ [key]: state.permissionPromptResult });
      }
      return store.getState()[key];
    },
  };
}
