import { useIsFocused } from '@react-navigation/native';
import { useEffect, useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet } from 'react-native';
import { Screen as NativeScreen, ScreenContainer } from 'react-native-screens';

import { GroupLoader } from '../../components/group/GroupLoader';
import { OfflineBanner } from '../../components/OfflineBanner';
import { Screen } from '../../components/Screen';
import { TopTabs } from '../../components/TopTabs';
import { useUserCoordinateRefresh } from '../../hooks/device/useUserCoordinateRefresh';
import { useIsMuted } from '../../hooks/group/useIsMuted';
import type { GroupTab, RootScreenProps } from '../../navigation/types';
import type { GroupResponse } from '../../services/api/generatedApi';
import { syncGroup } from '../../services/feed/syncGroup';
import { useAppDispatch } from '../../store/hooks';
import { ChatTab } from '../Chat/ChatTab';
import { GroupHeader } from './header/GroupHeader';
import { MembersTab } from './members/MembersTab';
import { PinnedBar } from './pinned/PinnedBar';
import { RestaurantsTab } from './restaurants/RestaurantsTab';

export function GroupScreen({ navigation, route }: RootScreenProps<'Group'>): ReactElement {
  const { t } = useTranslation(['groups', 'common']);
  const { groupId, tab = 'restaurants' } = route.params;
  const isMuted = useIsMuted(groupId);
  const isFocused = useIsFocused();
  useUserCoordinateRefresh();
  const dispatch = useAppDispatch();
  // It covers a socket that is down without the app knowing.
  useEffect(() => void dispatch(syncGroup(groupId)), [dispatch, groupId]);

  function selectTab(nextTab: GroupTab): void {
    Keyboard.dismiss();
    navigation.setParams({ tab: nextTab });
  }

  function renderGroup(group: GroupResponse): ReactElement {
    return (
      <Screen edges={['top']}>
        <GroupHeader group={group} />
        <TopTabs<GroupTab>
          tabs={[
            { value: 'restaurants', label: t('tabs.restaurants') },
            {
              value: 'chat',
              label: t('tabs.chat'),
              badgeCount: group.unreadCount,
              isBadgeMuted: isMuted,
              badgeLabel: t('common:unreadCount', { count: group.unreadCount }),
            },
            {
              value: 'members',
              label: t('tabs.members'),
              badgeCount: group.pendingRequestCount,
              badgeLabel: t('requestCount', { count: group.pendingRequestCount }),
            },
          ]}
          value={tab}
          onChange={selectTab}
        />
        <OfflineBanner />
        <PinnedBar group={group} />
        <ScreenContainer hasTwoStates style={styles.panels}>
          <TabPanel isActive={tab === 'restaurants'}>
            <RestaurantsTab group={group} />
          </TabPanel>
          <TabPanel isActive={tab === 'chat'}>
            <ChatTab group={group} isVisible={isFocused && tab === 'chat'} />
          </TabPanel>
          <TabPanel isActive={tab === 'members'}>
            <MembersTab group={group} />
          </TabPanel>
        </ScreenContainer>
      </Screen>
    );
  }

  return <GroupLoader groupId={groupId}>{renderGroup}</GroupLoader>;
}

/**
 * Mounts `children` on first use. An inactive panel is detached and keeps its native views, whereas
 * `display: 'none'` would destroy them and lose the scroll position.
 */
function TabPanel({ isActive, children }: { isActive: boolean; children: ReactNode }): ReactNode {
  const [isMounted, setIsMounted] = useState(isActive);
  if (isActive && !isMounted) setIsMounted(true);

  return (
    isMounted && (
      <NativeScreen enabled activityState={isActive ? 2 : 0} style={StyleSheet.absoluteFill}>
        {children}
      </NativeScreen>
    )
  );
}

const styles = StyleSheet.create({ panels: { flex: 1 } });
