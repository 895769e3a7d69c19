import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { render } from '@testing-library/react-native';
import type { PropsWithChildren, ReactElement } from 'react';
import { Provider } from 'react-redux';

import { AppProviders } from '../../src/AppProviders';
import { DeviceContext } from '../../src/device/DeviceContext';
import { createTestStore, type TestStore, type TestStoreOptions } from './createTestStore';

const Stack = createNativeStackNavigator();

/** Renders `element` as the only screen, inside the real providers and on a fake device. */
export function renderWithProviders(element: ReactElement, options?: TestStoreOptions): TestStore {
  const testStore = createTestStore(options);

  function Wrapper({ children }: PropsWithChildren): ReactElement {
    return (
      <DeviceContext value={testStore.device}>
        <Provider store={testStore.store}>
          <AppProviders>
            <Stack.Navigator screenOptions={{ headerShown: false }}>
              <Stack.Screen name="Test">{() => children}</Stack.Screen>
            </Stack.Navigator>
          </AppProviders>
        </Provider>
      </DeviceContext>
    );
  }

  render(element, { wrapper: Wrapper });
  return testStore;
}
