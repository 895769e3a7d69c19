import AsyncStorage from '@react-native-async-storage/async-storage';
import { Platform } from 'react-native';
import type { PermissionStatus as SystemStatus } from 'react-native-permissions';

import { createTaskQueue } from '../../utils/createTaskQueue';
import type { PermissionAdapter, PermissionStatus } from '../types';

interface SystemPermission {
  name: string;
  checkStatus(): Promise<SystemStatus>;
  requestStatus(): Promise<SystemStatus>;
}

const STATUS_BY_SYSTEM_STATUS: Record<SystemStatus, PermissionStatus> = {
  granted: 'granted',
  limited: 'granted',
  denied: 'denied',
  blocked: 'blocked',
  unavailable: 'blocked',
};

/**
 * Android cancels a request made during another prompt, and a sign-in can cause two at once. Reads
 * wait too: a closing prompt foregrounds the app, which must not read the status from before it.
 */
const enqueueTask = createTaskQueue();

/**
 * A check reports `denied` for a permission that was never requested. On Android it also reports
 * `denied` after any refusal, so the result of the last request is stored to tell them apart.
 */
export function createPermissionAdapter(permission: SystemPermission): PermissionAdapter {
  const storageKey = `device:permission:${permission.name}`;

  async function readStatus(): Promise<PermissionStatus> {
    const status = STATUS_BY_SYSTEM_STATUS[await permission.checkStatus()];
    if (status !== 'denied') {
      await AsyncStorage.removeItem(storageKey);
      return status;
    }
    const lastStatus = await AsyncStorage.getItem(storageKey);
    return lastStatus === 'denied' || lastStatus === 'blocked' ? lastStatus : 'undetermined';
  }

  async function showPrompt(): Promise<PermissionStatus> {
    const status = STATUS_BY_SYSTEM_STATUS[await permission.requestStatus()];
    if (Platform.OS === 'android') {
      await AsyncStorage.setItem(storageKey, status);
    }
    return status;
  }

  return {
    getPermission: () => enqueueTask(readStatus),
    requestPermission: () => enqueueTask(showPrompt),
  };
}
