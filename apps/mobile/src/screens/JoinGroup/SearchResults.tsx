import { faMagnifyingGlass } from '@fortawesome/free-solid-svg-icons/faMagnifyingGlass';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '../../components/EmptyState';
import { GroupTile } from '../../components/GroupTile';
import { ListRow } from '../../components/ListRow';
import { QueryState } from '../../components/QueryState';
import { SkeletonRows } from '../../components/SkeletonRows';
import { useCityName } from '../../hooks/group/useCityName';
import { useGroupSubtitle } from '../../hooks/group/useGroupSubtitle';
import type { CityResponse, GroupPreviewResponse } from '../../services/api/generatedApi';
import { useSearchGroupsQuery } from '../../services/api/joiningApi';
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
  const getCityName = useCityName();
  const searchQuery = useSearchGroupsQuery({ cityId: city.id, query });

  return (
    <QueryState query={searchQuery} skeleton={<SkeletonRows rowCount={3} tileSize={TILE_SIZE} />}>
      {(groups) =>
        groups.length > 0 ? (
          groups.map((group) => <SearchResult key={group.id} group={group} />)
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
