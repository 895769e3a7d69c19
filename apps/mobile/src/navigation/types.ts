import type { BottomTabScreenProps } from '@react-navigation/bottom-tabs';
import type { CompositeScreenProps, NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';

export type GroupTab = 'restaurants' | 'chat' | 'members';

export type TabParamList = {
  Groups: undefined;
  Saved: undefined;
  Settings: undefined;
};

export type RootStackParamList = {
  SignIn: undefined;
  SignUp: undefined;
  Verify: undefined;
  ForgotPassword: { email: string };

  Tabs: NavigatorScreenParams<TabParamList> | undefined;
  CreateGroup: undefined;
  JoinGroup: { inviteCode?: string } | undefined;
  ScanInvite: undefined;
  Group: { groupId: string; tab?: GroupTab };
  GroupSettings: { groupId: string };
  /** `isShared` marks text from another app, for which the user can still change the group. */
  AddRestaurant: { groupId: string; linkText?: string; isShared?: boolean };
  RestaurantDetail: { groupId: string; restaurantId: string; isRating?: boolean };
  History: { groupId: string };
  Gallery: { groupId: string; restaurantId: string };
  EditRestaurant: { groupId: string; restaurantId: string };
  ImportPlaces: { groupId: string; isGuideVisible?: boolean };
  CopyRestaurants: { groupId: string };
  RemovedRestaurants: { groupId: string };
  Pick: { groupId: string; isRollDeferred?: boolean };
  CreatePoll: { groupId: string; isRandom?: boolean; planId?: string };
  Poll: { groupId: string; pollId: string };
  Routines: { groupId: string };
  EditRoutine: { groupId: string; routineId?: string };
  CreatePlan: { groupId: string; restaurantId?: string; pickMessageId?: string };
  EditPlan: { groupId: string; planId: string };
  Plan: { groupId: string; planId: string; isRecordingVisit?: boolean };
  BlockedUsers: undefined;
  BarredUsers: { groupId: string };
  FormerReviews: undefined;
  DeleteAccount: undefined;
  Attributions: undefined;
};

export type RootScreenProps<Name extends keyof RootStackParamList> = NativeStackScreenProps<
  RootStackParamList,
  Name
>;

export type TabScreenProps<Name extends keyof TabParamList> = CompositeScreenProps<
  BottomTabScreenProps<TabParamList, Name>,
  RootScreenProps<'Tabs'>
>;

declare global {
  namespace ReactNavigation {
    // eslint-disable-next-line @typescript-eslint/no-empty-object-type -- It types useNavigation().
    interface RootParamList extends RootStackParamList {}
  }
}
