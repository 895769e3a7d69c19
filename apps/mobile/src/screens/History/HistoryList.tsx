import { FlashList } from '@shopify/flash-list';
import { type ReactElement, type ReactNode, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { InlineAlert } from '../../components/InlineAlert';
import { SectionTitle } from '../../components/SectionTitle';
import type { PullToRefreshProps } from '../../hooks/request/usePullToRefresh';
import { useDateFormatter } from '../../hooks/time/useDateFormatter';
import type { GroupResponse, VisitResponse } from '../../services/api/generatedApi';
import { spacing } from '../../theme/tokens';
import { buildHistoryRows, type HistoryRow } from './historyRows';
import { useVisitActions } from './useVisitActions';
import { VisitCard } from './VisitCard';

interface HistoryListProps extends PullToRefreshProps {
  group: GroupResponse;
  visits: VisitResponse[];
  hasNextPage: boolean;
  isFetching: boolean;
  isFailed: boolean;
  onLoadNextPage(): void;
}

export function HistoryList({
  group,
  visits,
  hasNextPage,
  isFetching,
  isFailed,
  onLoadNextPage,
  ...refreshProps
}: HistoryListProps): ReactElement {
  const { t } = useTranslation(['history', 'common']);
  const insets = useSafeAreaInsets();
  const { formatMonth } = useDateFormatter();
  const { actions, overlays } = useVisitActions(group, visits);
  const rows = useMemo(() => buildHistoryRows(visits), [visits]);

  function renderRow(row: HistoryRow): ReactElement {
    return row.type === 'month' ? (
      <View style={styles.month}>
        <SectionTitle title={formatMonth(row.date)} />
      </View>
    ) : (
      <View style={styles.item}>
        <VisitCard groupId={group.id} visit={row.visit} {...actions} />
      </View>
    );
  }

  function renderFooter(): ReactNode {
    if (!hasNextPage) return null;
    return isFailed && !isFetching ? (
      <InlineAlert
        message={t('loadFailed')}
        action={{ label: t('common:retry'), onPress: onLoadNextPage }}
      />
    ) : (
      <ActivityIndicator aria-label={t('common:loading')} />
    );
  }

  return (
    <>
      <FlashList
        {...refreshProps}
        testID="history-list"
        data={rows}
        keyExtractor={({ key }) => key}
        getItemType={({ type }) => type}
        renderItem={({ item }) => renderRow(item)}
        // A page cannot load during another request. The list checks its end again afterward.
        onEndReached={hasNextPage && !isFetching && !isFailed ? onLoadNextPage : undefined}
        onEndReachedThreshold={1}
        ListFooterComponent={<View style={styles.item}>{renderFooter()}</View>}
        contentContainerStyle={{ paddingBottom: insets.bottom }}
        maintainVisibleContentPosition={{ disabled: true }}
      />
      {overlays}
    </>
  );
}

const styles = StyleSheet.create({
  month: { paddingHorizontal: spacing.screen, paddingVertical: spacing.sm },
  item: { paddingHorizontal: spacing.screen, paddingBottom: spacing.md },
});
