import { faPlus } from '@fortawesome/free-solid-svg-icons/faPlus';
import { faQrcode } from '@fortawesome/free-solid-svg-icons/faQrcode';
import { useBottomTabBarHeight } from '@react-navigation/bottom-tabs';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, View } from 'react-native';

import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { IconButton } from '../../components/IconButton';
import { OfflineBanner } from '../../components/OfflineBanner';
import { ActionSheet } from '../../components/overlay/ActionSheet';
import { PageTitle } from '../../components/PageTitle';
import { QueryState } from '../../components/QueryState';
import { Screen } from '../../components/Screen';
import { SectionTitle } from '../../components/SectionTitle';
import { Text } from '../../components/Text';
import { useCityName } from '../../hooks/group/useCityName';
import { usePullToRefresh } from '../../hooks/request/usePullToRefresh';
import { useCurrentMinute } from '../../hooks/time/useCurrentMinute';
import type { TabScreenProps } from '../../navigation/types';
import { useListGroupsQuery } from '../../services/api/groupsApi';
import { useListJoinNoticesQuery } from '../../services/api/joinNoticesApi';
import { selectCurrentCity } from '../../store/citySlice';
import { useAppSelector } from '../../store/hooks';
import { createThemedStyles } from '../../theme/createThemedStyles';
import { spacing } from '../../theme/tokens';
import { findNextPlan } from '../../utils/plans/agenda';
import { CurrentCity } from './CurrentCity';
import { GroupCard } from './GroupCard';
import { GroupsSkeleton } from './GroupsSkeleton';
import { JoinNotices } from './JoinNotices';
import { NextMealCard } from './NextMealCard';
import { orderGroups, type GroupRow } from './orderGroups';
import { PendingGroupCard } from './PendingGroupCard';

export function GroupsScreen({ navigation }: TabScreenProps<'Groups'>): ReactElement {
  const { t } = useTranslation('groups');
  const styles = useStyles();
  const tabBarHeight = useBottomTabBarHeight();
  const getCityName = useCityName();
  const city = useAppSelector(selectCurrentCity);
  const groupsQuery = useListGroupsQuery();
  const { data: notices = [] } = useListJoinNoticesQuery(undefined, { refetchOnReconnect: false });
  const now = useCurrentMinute();
  const pullToRefresh = usePullToRefresh(groupsQuery);
  const [isMenuVisible, setIsMenuVisible] = useState(false);

  const createAction = {
    label: t('create.title'),
    icon: faPlus,
    onPress: () => navigation.navigate('CreateGroup'),
  };
  const joinAction = {
    label: t('join.title'),
    icon: faQrcode,
    onPress: () => navigation.navigate('JoinGroup'),
  };

  function renderRow({ item, index }: { item: GroupRow; index: number }): ReactElement {
    if (item.type === 'group') return <GroupCard group={item.group} />;
    if (item.type === 'pending') return <PendingGroupCard group={item.group} />;
    return (
      <View style={styles.heading}>
        {index === 0 && city && (
          <Text variant="bodySmall" color="textSecondary">
            {t('noneInCity', { city: getCityName(city) })}
          </Text>
        )}
        <SectionTitle title={t('otherCities')} />
      </View>
    );
  }

  return (
    <Screen background="grouped" edges={['top']}>
      <PageTitle
        title={t('title')}
        right={
          <IconButton
            variant="primary"
            icon={faPlus}
            label={t('add')}
            onPress={() => setIsMenuVisible(true)}
          />
        }
      />
      <CurrentCity />
      <OfflineBanner />
      <QueryState query={groupsQuery} skeleton={<GroupsSkeleton />}>
        {(groupList) => (
          <FlatList
            data={orderGroups(groupList, city?.id ?? null)}
            renderItem={renderRow}
            ListHeaderComponent={
              notices.length > 0 || findNextPlan(groupList.groups, now) ? (
                <View style={styles.header}>
                  {notices.length > 0 && <JoinNotices notices={notices} />}
                  <NextMealCard groups={groupList.groups} />
                </View>
              ) : null
            }
            ListEmptyComponent={
              <EmptyState
                title={t('empty.title')}
                message={t('empty.message')}
                style={styles.empty}
              >
                <Button {...createAction} />
                <Button {...joinAction} variant="tinted" />
              </EmptyState>
            }
            contentContainerStyle={[styles.content, { paddingBottom: tabBarHeight + spacing.lg }]}
            {...pullToRefresh}
          />
        )}
      </QueryState>
      <ActionSheet
        isVisible={isMenuVisible}
        onClose={() => setIsMenuVisible(false)}
        title={t('add')}
        actions={[createAction, joinAction]}
      />
    </Screen>
  );
}

const useStyles = createThemedStyles(() => ({
  content: {
    flexGrow: 1,
    gap: spacing.md,
    paddingHorizontal: spacing.screen,
    paddingTop: spacing.sm,
  },
  header: { gap: spacing.md },
  heading: { gap: spacing.lg, paddingTop: spacing.xs },
  empty: { marginHorizontal: -spacing.screen },
}));
