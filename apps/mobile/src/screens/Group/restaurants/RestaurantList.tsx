import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { type ReactElement, useCallback, useEffect, useRef } from 'react';
import type { SwipeableMethods } from 'react-native-gesture-handler/ReanimatedSwipeable';

import type { PullToRefreshProps } from '../../../hooks/request/usePullToRefresh';
import type { CityResponse, RestaurantResponse } from '../../../services/api/generatedApi';
import { RestaurantListItem } from './RestaurantListItem';

/** Following the visible row would hide a new first row, and scroll after every change of order. */
const FIXED_SCROLL_OFFSET = { disabled: true };

interface RestaurantListProps extends PullToRefreshProps {
  restaurants: readonly RestaurantResponse[];
  city: CityResponse;
  /** The list returns to its first row when this changes. */
  criteriaKey: string;
  removingId: string | null;
  getSubtitle(restaurant: RestaurantResponse): string;
  onOpen(restaurant: RestaurantResponse): void;
  onEditNote(restaurant: RestaurantResponse): void;
  onRemove(restaurant: RestaurantResponse): void;
}

export function RestaurantList({
  restaurants,
  city,
  criteriaKey,
  removingId,
  getSubtitle,
  refreshing,
  onRefresh,
  ...itemHandlers
}: RestaurantListProps): ReactElement {
  const listRef = useRef<FlashListRef<RestaurantResponse>>(null);
  const swipedRowRef = useRef<SwipeableMethods | null>(null);

  useEffect(() => {
    listRef.current?.scrollToOffset({ offset: 0, animated: false });
  }, [criteriaKey]);

  const replaceSwipedRow = useCallback((row: SwipeableMethods | null) => {
    if (swipedRowRef.current !== row) swipedRowRef.current?.close();
    swipedRowRef.current = row;
  }, []);

  return (
    <FlashList
      ref={listRef}
      data={restaurants}
      keyExtractor={({ id }) => id}
      renderItem={({ item }) => (
        <RestaurantListItem
          {...itemHandlers}
          restaurant={item}
          city={city}
          subtitle={getSubtitle(item)}
          isRemoving={item.id === removingId}
          onSwipeStart={replaceSwipedRow}
        />
      )}
      refreshing={refreshing}
      onRefresh={onRefresh}
      onScrollBeginDrag={() => replaceSwipedRow(null)}
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      maintainVisibleContentPosition={FIXED_SCROLL_OFFSET}
    />
  );
}
