import type { IconDefinition } from '@fortawesome/fontawesome-svg-core';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { FlatList } from 'react-native';

import { type RefetchableQuery, usePullToRefresh } from '../../hooks/request/usePullToRefresh';
import { createThemedStyles } from '../../theme/createThemedStyles';
import { EmptyState } from '../EmptyState';
import { FullHeightScrollView } from '../FullHeightScrollView';
import { OfflineBanner } from '../OfflineBanner';
import { type QueryResult, QueryState } from '../QueryState';
import { Screen } from '../Screen';
import { ScreenHeader } from '../ScreenHeader';
import { SkeletonRows } from '../SkeletonRows';
import { Text } from '../Text';

interface UndoListScreenProps<Item> {
  texts: { title: string; hint: string; emptyTitle: string; emptyMessage: string };
  emptyIcon: IconDefinition;
  query: QueryResult<Item[]> & RefetchableQuery;
  getKey(item: Item): string;
  renderRow(item: Item): ReactElement;
}

/** A screen that lists blocks, bars or reviews, each with the control that takes it back. */
export function UndoListScreen<Item>({
  texts,
  emptyIcon,
  query,
  getKey,
  renderRow,
}: UndoListScreenProps<Item>): ReactElement {
  const styles = useStyles();
  const navigation = useNavigation();
  const refreshProps = usePullToRefresh(query);

  return (
    <Screen>
      <ScreenHeader title={texts.title} onBack={navigation.goBack} />
      <OfflineBanner />
      <QueryState query={query} skeleton={<SkeletonRows rowCount={3} tileSize={42} isRound />}>
        {(items) =>
          items.length === 0 ? (
            <FullHeightScrollView>
              <EmptyState icon={emptyIcon} title={texts.emptyTitle} message={texts.emptyMessage} />
            </FullHeightScrollView>
          ) : (
            <FlatList
              {...refreshProps}
              data={items}
              keyExtractor={getKey}
              renderItem={({ item }) => renderRow(item)}
              ListHeaderComponent={
                <Text variant="caption" color="textSecondary" style={styles.hint}>
                  {texts.hint}
                </Text>
              }
            />
          )
        }
      </QueryState>
    </Screen>
  );
}

const useStyles = createThemedStyles(({ spacing }) => ({
  hint: { paddingHorizontal: spacing.screen, paddingVertical: spacing.sm },
}));
