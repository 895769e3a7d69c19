import type { ReactElement } from 'react';

import { AppProviders } from './AppProviders';
import { DeviceContext } from './device/DeviceContext';
import { RootNavigator } from './navigation/RootNavigator';
import { StoreProvider } from './startup/StoreProvider';
import type { StoreDependencies } from './store/types';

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
