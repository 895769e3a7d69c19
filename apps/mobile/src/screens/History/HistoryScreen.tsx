import { faPlus } from '@fortawesome/free-solid-svg-icons/faPlus';
import { faUtensils } from '@fortawesome/free-solid-svg-icons/faUtensils';
import { useNavigation } from '@react-navigation/native';
import { type ReactElement, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { FullHeightScrollView } from '../../components/FullHeightScrollView';
import { GroupLoader } from '../../components/group/GroupLoader';
import { IconButton } from '../../components/IconButton';
import { OfflineBanner } from '../../components/OfflineBanner';
import { QueryState } from '../../components/QueryState';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { Text } from '../../components/Text';
import { usePullToRefresh } from '../../hooks/request/usePullToRefresh';
import type { RootScreenProps } from '../../navigation/types';
import type { GroupResponse } from '../../services/api/generatedApi';
import { useListHistoryPagesInfiniteQuery } from '../../services/api/historyApi';
import { joinDetails, preventLineBreaks } from '../../utils/text';
import { AddVisitSheets } from './AddVisitSheets';
import { HistoryList } from './HistoryList';
import { HistorySkeleton } from './HistorySkeleton';

export function HistoryScreen({ route }: RootScreenProps<'History'>): ReactElement {
  return (
    <GroupLoader groupId={route.params.groupId}>{(group) => <History group={group} />}</GroupLoader>
  );
}

function History({ group }: { group: GroupResponse }): ReactElement {
  const { t } = useTranslation('history');
  const navigation = useNavigation();
  const query = useListHistoryPagesInfiniteQuery({ groupId: group.id });
  const refreshProps = usePullToRefresh(query);
  const [isAdding, setIsAdding] = useState(false);
  const pages = query.data?.pages;
  const visits = useMemo(() => pages?.flatMap((page) => page.visits) ?? [], [pages]);
  const { visitCount = 0, restaurantCount = 0 } = pages?.[0] ?? {};
  const canAdd = group.restaurantCount > 0;
  const startAdding = (): void => setIsAdding(true);

  function renderContent(): ReactElement {
    if (visits.length > 0) {
      return (
        <HistoryList
          {...refreshProps}
          group={group}
          visits={visits}
          hasNextPage={query.hasNextPage}
          isFetching={query.isFetching}
          isFailed={query.isError}
          onLoadNextPage={() => void query.fetchNextPage()}
        />
      );
    }
    return (
      <FullHeightScrollView>
        <EmptyState
          icon={faUtensils}
          hue="orange"
          title={t('empty.title')}
          message={t('empty.message')}
        >
          {canAdd && <Button label={t('add')} icon={faPlus} onPress={startAdding} />}
        </EmptyState>
      </FullHeightScrollView>
    );
  }

  return (
    <Screen background="grouped" edges={['top']}>
      <ScreenHeader
        onBack={navigation.goBack}
        right={
          canAdd &&
          visits.length > 0 && (
            <IconButton icon={faPlus} label={t('add')} variant="primary" onPress={startAdding} />
          )
        }
      >
        <Text role="heading" variant="cardTitle" numberOfLines={1}>
          {t('title')}
        </Text>
        <Text variant="caption" color="textSecondary" numberOfLines={2}>
          {joinDetails([
            group.name,
            visitCount > 0 && preventLineBreaks(t('mealCount', { count: visitCount })),
            visitCount > 0 && preventLineBreaks(t('placeCount', { count: restaurantCount })),
          ])}
        </Text>
      </ScreenHeader>
      <OfflineBanner />
      <QueryState query={query} skeleton={<HistorySkeleton />}>
        {renderContent}
      </QueryState>
      <AddVisitSheets groupId={group.id} isVisible={isAdding} onClose={() => setIsAdding(false)} />
    </Screen>
  );
}
