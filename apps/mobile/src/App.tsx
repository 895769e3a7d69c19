import type { ReactElement } from 'react';

import { AppProviders } from './AppProviders';
import { DeviceContext } from './device/DeviceContext';
import { RootNavigator } from './navigation/RootNavigator';
import type { StoreDependencies } from './store/createStore';
import { StoreProvider } from './store/StoreProvider';

export function App({ device, apiUrl }: StoreDependencies): ReactElement {
  return (
    <DeviceContext value={device}>
      <StoreProvider device={device} apiUrl={apiUrl}>
        <AppProviders>
          <RootNavigator />
        </AppProviders>
      </StoreProvider>
    </DeviceContext>
  );
}
