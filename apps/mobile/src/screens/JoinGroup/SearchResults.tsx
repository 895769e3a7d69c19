import { faMagnifyingGlass } from '@fortawesome/free-solid-svg-icons/faMagnifyingGlass';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '../../components/EmptyState';
import { GroupTile } from '../../components/GroupTile';
import { InlineAlert } from '../../components/InlineAlert';
import { ListRow } from '../../components/ListRow';
import { QueryState } from '../../components/QueryState';
import { SkeletonRows } from '../../components/SkeletonRows';
import { useCityName } from '../../hooks/group/useCityName';
import { useGroupSubtitle } from '../../hooks/group/useGroupSubtitle';
import type { CityResponse, GroupPreviewResponse } from '../../services/api/generatedApi';
import { useSearchGroupsQuery } from '../../services/api/joiningApi';
import { createThemedStyles } from '../../theme/createThemedStyles';
import { normalizeForSearch } from '../../utils/text';
import { JoinButton } from './JoinButton';
import { useJoinRequest } from './useJoinRequest';

const TILE_SIZE = 44;

export function SearchResults({
  city,
  query,
}: {
  city: CityResponse;
  query: string;
}): ReactElement {
  const { t } = useTranslation('groups');
  const styles = useStyles();
  const getCityName = useCityName();
  const hasName = normalizeForSearch(query) !== '';
  const searchQuery = useSearchGroupsQuery({ cityId: city.id, query }, { skip: !hasName });

  if (!hasName) {
    return (
      <EmptyState
        icon={faMagnifyingGlass}
        title={t('join.typeName')}
        message={t('join.typeNameMessage', { city: getCityName(city) })}
      />
    );
  }
  return (
    <QueryState query={searchQuery} skeleton={<SkeletonRows rowCount={3} tileSize={TILE_SIZE} />}>
      {({ groups, hasMore }) =>
        groups.length > 0 ? (
          <>
            {hasMore && (
              <InlineAlert
                tone="info"
                message={t('join.moreResults', { limit: groups.length })}
                style={styles.notice}
              />
            )}
            {groups.map((group) => (
              <SearchResult key={group.id} group={group} />
            ))}
          </>
        ) : (
          <EmptyState
            icon={faMagnifyingGlass}
            title={t('join.noResults')}
            message={t('join.noResultsMessage', { city: getCityName(city) })}
          />
        )
      }
    </QueryState>
  );
}

function SearchResult({ group }: { group: GroupPreviewResponse }): ReactElement {
  const subtitle = useGroupSubtitle(group);
  const joinRequest = useJoinRequest(group);
  return (
    <ListRow
      title={group.name}
      subtitle={subtitle}
      leading={<GroupTile groupId={group.id} size={TILE_SIZE} />}
      action={<JoinButton group={group} joinRequest={joinRequest} size="small" />}
      hasSeparator
    />
  );
}

const useStyles = createThemedStyles(({ spacing }) => ({
  notice: { marginHorizontal: spacing.screen, marginVertical: spacing.xs },
}));
