import { faBookmark } from '@fortawesome/free-solid-svg-icons/faBookmark';
import { faGear } from '@fortawesome/free-solid-svg-icons/faGear';
import { faUserGroup } from '@fortawesome/free-solid-svg-icons/faUserGroup';
import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { BlurTargetView } from 'expo-blur';
import { createRef, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, type View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Icon } from '../components/Icon';
import { Text } from '../components/Text';
import { GroupsScreen } from '../screens/Groups/GroupsScreen';
import { SavedScreen } from '../screens/Saved/SavedScreen';
import { SettingsScreen } from '../screens/Settings/SettingsScreen';
import { TabBarBackground } from './TabBarBackground';
import type { TabParamList } from './types';

const Tab = createBottomTabNavigator<TabParamList>();

const TAB_BAR_HEIGHT = 54;
const TAB_ICONS = { Groups: faUserGroup, Saved: faBookmark, Settings: faGear };

/** The bar overlays its screens, which pad their content by `useBottomTabBarHeight()`. */
export function TabNavigator(): ReactElement {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const [blurTargets] = useState(() => ({
    Groups: createRef<View>(),
    Saved: createRef<View>(),
    Settings: createRef<View>(),
  }));

  return (
    <Tab.Navigator
      screenLayout={({ route, children }) => (
        <BlurTargetView ref={blurTargets[route.name]} style={styles.screen}>
          {children}
        </BlurTargetView>
      )}
      screenOptions={({ route: { name } }) => ({
        headerShown: false,
        tabBarAccessibilityLabel: t(`tabs.${name}`),
        tabBarBackground: () => <TabBarBackground key={name} blurTarget={blurTargets[name]} />,
        tabBarIcon: ({ focused }) => (
          <Icon icon={TAB_ICONS[name]} size={22} color={focused ? 'primary' : 'textSecondary'} />
        ),
        tabBarLabel: ({ focused }) => (
          <Text
            variant="micro"
            color={focused ? 'primary' : 'textSecondary'}
            maxFontSizeMultiplier={1.2}
            style={styles.label}
          >
            {t(`tabs.${name}`)}
          </Text>
        ),
        tabBarLabelPosition: 'below-icon',
        tabBarStyle: [styles.tabBar, { height: TAB_BAR_HEIGHT + insets.bottom }],
      })}
    >
      <Tab.Screen name="Groups" component={GroupsScreen} />
      <Tab.Screen name="Saved" component={SavedScreen} />
      <Tab.Screen name="Settings" component={SettingsScreen} />
    </Tab.Navigator>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
  tabBar: { position: 'absolute', elevation: 0 },
  label: { fontSize: 11, fontWeight: '600' },
});
