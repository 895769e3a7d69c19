import type { PropsWithChildren, ReactElement } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import { DialogProvider } from './components/DialogProvider';
import { ErrorBoundary } from './components/ErrorBoundary';
import { OverlayHost } from './components/OverlayHost';
import { PreferencesProvider } from './components/PreferencesProvider';
import { ToastProvider } from './components/ToastProvider';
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
                <OverlayHost>
                  <ToastProvider>
                    <DialogProvider>{children}</DialogProvider>
                  </ToastProvider>
                </OverlayHost>
              </NavigationProvider>
            </ErrorBoundary>
          </PreferencesProvider>
        </KeyboardProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
