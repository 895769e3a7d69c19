import { faMagnifyingGlass } from '@fortawesome/free-solid-svg-icons/faMagnifyingGlass';
import { FlashList } from '@shopify/flash-list';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Button } from '../../../components/Button';
import { EmptyState } from '../../../components/EmptyState';
import { FullHeightScrollView } from '../../../components/FullHeightScrollView';
import { QueryState } from '../../../components/QueryState';
import { SkeletonRows } from '../../../components/SkeletonRows';
import { useSearchMessagePagesInfiniteQuery } from '../../../services/api/chatSearchApi';
import type { MessageResponse } from '../../../services/api/generatedApi';
import { SearchResultRow } from './SearchResultRow';

interface SearchResultsProps {
  groupId: string;
  query: string;
  onSelect(sequenceNumber: number): void;
}

export function SearchNotice(props: { title: string; message: string }): ReactElement {
  return (
    <FullHeightScrollView>
      <EmptyState icon={faMagnifyingGlass} {...props} />
    </FullHeightScrollView>
  );
}

export function SearchResults({ groupId, query, onSelect }: SearchResultsProps): ReactElement {
  const { t } = useTranslation(['chat', 'common']);
  const search = useSearchMessagePagesInfiniteQuery({ groupId, query });

  function loadNextPage(): void {
    if (search.hasNextPage && !search.isFetching) void search.fetchNextPage();
  }

  function renderMessages(messages: MessageResponse[]): ReactElement {
    if (messages.length === 0) {
      return <SearchNotice title={t('search.noResults')} message={t('search.noResultsMessage')} />;
    }
    return (
      <FlashList
        key={query}
        data={messages}
        keyExtractor={({ id }) => id}
        renderItem={({ item }) => (
          <SearchResultRow
            message={item}
            query={query}
            onPress={() => onSelect(item.sequenceNumber)}
          />
        )}
        ListFooterComponent={
          search.hasNextPage ? (
            <Button
              label={t(search.isError ? 'common:retry' : 'search.more')}
              variant="tinted"
              size="small"
              isLoading={search.isFetchingNextPage}
              onPress={loadNextPage}
              style={styles.more}
            />
          ) : null
        }
        keyboardDismissMode="on-drag"
        keyboardShouldPersistTaps="handled"
        onEndReached={search.isError ? undefined : loadNextPage}
      />
    );
  }

  return (
    <QueryState query={search} skeleton={<SkeletonRows tileSize={36} />}>
      {({ pages }) => renderMessages(pages.flatMap(({ messages }) => messages))}
    </QueryState>
  );
}

const styles = StyleSheet.create({ more: { alignSelf: 'center', marginVertical: 12 } });
