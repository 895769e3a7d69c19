import type { PropsWithChildren, ReactElement } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import { ErrorBoundary } from './components/ErrorBoundary';
import { DialogProvider } from './components/overlay/DialogProvider';
import { OverlayHost } from './components/overlay/OverlayHost';
import { TapShieldProvider } from './components/overlay/TapShieldProvider';
import { ToastProvider } from './components/overlay/ToastProvider';
import { PreferencesProvider } from './components/PreferencesProvider';
import { NavigationProvider } from './navigation/NavigationProvider';

/** The providers below the device and the store. */
export function AppProviders({ children }: PropsWithChildren): ReactElement {
  return (
    <GestureHandlerRootView>
      <SafeAreaProvider>
        <KeyboardProvider>
          <PreferencesProvider>
            <ErrorBoundary>
              <NavigationProvider>
                <TapShieldProvider>
                  <OverlayHost>
                    <ToastProvider>
                      <DialogProvider>{children}</DialogProvider>
                    </ToastProvider>
                  </OverlayHost>
                </TapShieldProvider>
              </NavigationProvider>
            </ErrorBoundary>
          </PreferencesProvider>
        </KeyboardProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
