import { useSyncExternalStore } from 'react';

import type { Unsubscribe } from '../../src/device/types';
import { createEmitter } from './createEmitter';
import { DEFAULT_FAKE_DEVICE_STATE, type FakeDeviceState } from './fakeDeviceState';

export interface FakeDeviceStore {
  getState(): FakeDeviceState;
  setState(changes: Partial<FakeDeviceState>): void;
  subscribe(listener: (previousState: FakeDeviceState) => void): Unsubscribe;
}

export function createFakeDeviceStore(initialState: Partial<FakeDeviceState>): FakeDeviceStore {
  let state = { ...DEFAULT_FAKE_DEVICE_STATE, ...initialState };
  const { emit, subscribe } = createEmitter<FakeDeviceState>();
  return {
    getState: () => state,
    setState: (changes) => {
      const previousState = state;
      state = { ...state, ...changes };
      emit(previousState);
    },
    subscribe,
  };
}

export function useFakeDeviceState(store: FakeDeviceStore): FakeDeviceState {
  return useSyncExternalStore(store.subscribe, store.getState);
}
