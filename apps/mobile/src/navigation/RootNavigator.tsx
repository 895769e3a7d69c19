import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ReactElement } from 'react';

import { AttributionsScreen } from '../screens/Attributions/AttributionsScreen';
import { DeleteAccountScreen } from '../screens/DeleteAccount/DeleteAccountScreen';
import { ForgotPasswordScreen } from '../screens/ForgotPassword/ForgotPasswordScreen';
import { SignInScreen } from '../screens/SignIn/SignInScreen';
import { SignUpScreen } from '../screens/SignUp/SignUpScreen';
import { VerifyScreen } from '../screens/Verify/VerifyScreen';
import { SignedInServices } from '../services/SignedInServices';
import { useAppSelector } from '../store/hooks';
import { selectIsSignedIn } from '../store/sessionSlice';
import { TabNavigator } from './TabNavigator';
import type { RootStackParamList } from './types';

const Stack = createNativeStackNavigator<RootStackParamList>();

/** These slide up as cards. A native modal would cover the app's sheets, dialogs and toasts. */
const SLIDE_UP_ROUTES = new Set<keyof RootStackParamList>(['AddRestaurant', 'Pick', 'CreatePoll']);

export function RootNavigator(): ReactElement {
  const isSignedIn = useAppSelector(selectIsSignedIn);

  return (
    <>
      <Stack.Navigator
        screenOptions={({ route }) => ({
          headerShown: false,
          animation: SLIDE_UP_ROUTES.has(route.name) ? 'slide_from_bottom' : 'default',
        })}
      >
        {isSignedIn ? (
          <>
            <Stack.Screen name="Tabs" component={TabNavigator} />
            <Stack.Screen name="DeleteAccount" component={DeleteAccountScreen} />
            <Stack.Screen name="Attributions" component={AttributionsScreen} />
          </>
        ) : (
          <>
            <Stack.Screen
              name="SignIn"
              component={SignInScreen}
              options={{ animationTypeForReplace: 'pop' }}
            />
            <Stack.Screen name="SignUp" component={SignUpScreen} />
            <Stack.Screen name="Verify" component={VerifyScreen} />
            <Stack.Screen name="ForgotPassword" component={ForgotPasswordScreen} />
          </>
        )}
      </Stack.Navigator>
      {/* After the navigator, so that its effects can navigate to the signed-in routes. */}
      {isSignedIn && <SignedInServices />}
    </>
  );
}
