import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useAnnouncement } from '../components/useAnnouncement';
import { AddRestaurantScreen } from '../screens/AddRestaurant/AddRestaurantScreen';
import { AttributionsScreen } from '../screens/Attributions/AttributionsScreen';
import { BarredUsersScreen } from '../screens/BarredUsers/BarredUsersScreen';
import { BlockedUsersScreen } from '../screens/BlockedUsers/BlockedUsersScreen';
import { CopyRestaurantsScreen } from '../screens/CopyRestaurants/CopyRestaurantsScreen';
import { CreateGroupScreen } from '../screens/CreateGroup/CreateGroupScreen';
import { CreatePollScreen } from '../screens/CreatePoll/CreatePollScreen';
import { DeleteAccountScreen } from '../screens/DeleteAccount/DeleteAccountScreen';
import { CreatePlanScreen } from '../screens/EditPlan/CreatePlanScreen';
import { EditPlanScreen } from '../screens/EditPlan/EditPlanScreen';
import { EditRestaurantScreen } from '../screens/EditRestaurant/EditRestaurantScreen';
import { EditRoutineScreen } from '../screens/EditRoutine/EditRoutineScreen';
import { ForgotPasswordScreen } from '../screens/ForgotPassword/ForgotPasswordScreen';
import { FormerReviewsScreen } from '../screens/FormerReviews/FormerReviewsScreen';
import { GalleryScreen } from '../screens/Gallery/GalleryScreen';
import { GroupScreen } from '../screens/Group/GroupScreen';
import { GroupSettingsScreen } from '../screens/GroupSettings/GroupSettingsScreen';
import { HistoryScreen } from '../screens/History/HistoryScreen';
import { ImportPlacesScreen } from '../screens/ImportPlaces/ImportPlacesScreen';
import { JoinGroupScreen } from '../screens/JoinGroup/JoinGroupScreen';
import { PickScreen } from '../screens/Pick/PickScreen';
import { PlanScreen } from '../screens/Plan/PlanScreen';
import { PollScreen } from '../screens/Poll/PollScreen';
import { RemovedRestaurantsScreen } from '../screens/RemovedRestaurants/RemovedRestaurantsScreen';
import { RestaurantDetailScreen } from '../screens/RestaurantDetail/RestaurantDetailScreen';
import { RoutinesScreen } from '../screens/Routines/RoutinesScreen';
import { ScanInviteScreen } from '../screens/ScanInvite/ScanInviteScreen';
import { SignInScreen } from '../screens/SignIn/SignInScreen';
import { SignUpScreen } from '../screens/SignUp/SignUpScreen';
import { VerifyScreen } from '../screens/Verify/VerifyScreen';
import { useIncomingText } from '../services/groups/useSharedText';
import { SignedInServices } from '../services/SignedInServices';
import { useDeepLinks } from '../services/useDeepLinks';
import { selectIsOnline } from '../store/connectivitySlice';
import { useAppSelector } from '../store/hooks';
import { selectIsSignedIn } from '../store/sessionSlice';
import { TabNavigator } from './TabNavigator';
import type { RootStackParamList } from './types';

const Stack = createNativeStackNavigator<RootStackParamList>();

/** These slide up as cards. A native modal would cover the app's sheets, dialogs and toasts. */
const SLIDE_UP_ROUTES = new Set<keyof RootStackParamList>([
  'AddRestaurant',
  'ImportPlaces',
  'Pick',
  'CreatePoll',
  'EditRoutine',
  'CreatePlan',
  'EditPlan',
]);

export function RootNavigator(): ReactElement {
  const { t } = useTranslation();
  const isSignedIn = useAppSelector(selectIsSignedIn);
  const isOnline = useAppSelector(selectIsOnline);
  // Here instead of in `OfflineBanner`, which every mounted screen has.
  useAnnouncement(isOnline ? null : t('offline'));
  useDeepLinks();
  useIncomingText();

  return (
    <>
      <Stack.Navigator
        screenOptions={({ route }) => ({
          headerShown: false,
          // From iOS 26 the default back swipe covers the screen, and would take the die's flick,
          // a map's pan and a row's swipe.
          fullScreenGestureEnabled: false,
          animation: SLIDE_UP_ROUTES.has(route.name) ? 'slide_from_bottom' : 'default',
        })}
      >
        {isSignedIn ? (
          <>
            <Stack.Screen name="Tabs" component={TabNavigator} />
            <Stack.Screen name="CreateGroup" component={CreateGroupScreen} />
            <Stack.Screen name="JoinGroup" component={JoinGroupScreen} />
            <Stack.Screen name="ScanInvite" component={ScanInviteScreen} />
            <Stack.Screen
              name="Group"
              component={GroupScreen}
              getId={({ params }) => params.groupId}
            />
            <Stack.Screen name="GroupSettings" component={GroupSettingsScreen} />
            <Stack.Screen name="AddRestaurant" component={AddRestaurantScreen} />
            <Stack.Screen name="RestaurantDetail" component={RestaurantDetailScreen} />
            <Stack.Screen name="EditRestaurant" component={EditRestaurantScreen} />
            <Stack.Screen name="ImportPlaces" component={ImportPlacesScreen} />
            <Stack.Screen name="CopyRestaurants" component={CopyRestaurantsScreen} />
            <Stack.Screen name="Gallery" component={GalleryScreen} />
            <Stack.Screen name="History" component={HistoryScreen} />
            <Stack.Screen name="RemovedRestaurants" component={RemovedRestaurantsScreen} />
            <Stack.Screen name="Pick" component={PickScreen} />
            <Stack.Screen name="CreatePoll" component={CreatePollScreen} />
            <Stack.Screen name="Poll" component={PollScreen} />
            <Stack.Screen name="Routines" component={RoutinesScreen} />
            <Stack.Screen name="EditRoutine" component={EditRoutineScreen} />
            <Stack.Screen name="CreatePlan" component={CreatePlanScreen} />
            <Stack.Screen name="EditPlan" component={EditPlanScreen} />
            <Stack.Screen
              name="Plan"
              component={PlanScreen}
              getId={({ params }) => params.planId}
            />
            <Stack.Screen name="BarredUsers" component={BarredUsersScreen} />
            <Stack.Screen name="BlockedUsers" component={BlockedUsersScreen} />
            <Stack.Screen name="FormerReviews" component={FormerReviewsScreen} />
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
