import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { render } from '@testing-library/react-native';
import type { ComponentType, PropsWithChildren, ReactElement } from 'react';
import { Provider } from 'react-redux';

import { AppProviders } from '../../src/AppProviders';
import { DeviceContext } from '../../src/device/DeviceContext';
import { ApiUrlContext } from '../../src/services/api/ApiUrlContext';
import { createTestStore, type TestStore, type TestStoreOptions } from './createTestStore';
import { TEST_API_URL } from './mockApi';

const Stack = createNativeStackNavigator();

interface RenderOptions extends TestStoreOptions {
  /** The screens that the test can navigate to, by route name. */
  otherScreens?: Record<string, ComponentType>;
}

/** Renders `element` as the route `Test`, inside the real providers and on a fake device. */
export function renderWithProviders(
  element: ReactElement,
  { otherScreens = {}, ...storeOptions }: RenderOptions = {},
): TestStore {
  const testStore = createTestStore(storeOptions);

  function Wrapper({ children }: PropsWithChildren): ReactElement {
    return (
      <DeviceContext value={testStore.device}>
        <ApiUrlContext value={TEST_API_URL}>
          <Provider store={testStore.store}>
            <AppProviders>
              <Stack.Navigator screenOptions={{ headerShown: false }}>
                <Stack.Screen name="Test">{() => children}</Stack.Screen>
                {Object.entries(otherScreens).map(([name, component]) => (
                  <Stack.Screen key={name} name={name} component={component} />
                ))}
              </Stack.Navigator>
            </AppProviders>
          </Provider>
        </ApiUrlContext>
      </DeviceContext>
    );
  }

  render(element, { wrapper: Wrapper });
  return testStore;
}
