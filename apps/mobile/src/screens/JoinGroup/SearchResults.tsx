import { faMagnifyingGlass } from '@fortawesome/free-solid-svg-icons/faMagnifyingGlass';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { EmptyState } from '../../components/EmptyState';
import { GroupTile } from '../../components/GroupTile';
import { InlineAlert } from '../../components/InlineAlert';
import { ListRow } from '../../components/ListRow';
import { MenuButton } from '../../components/overlay/MenuButton';
import { QueryState } from '../../components/QueryState';
import { SkeletonRows } from '../../components/SkeletonRows';
import { useCityName } from '../../hooks/group/useCityName';
import { useGroupSubtitle } from '../../hooks/group/useGroupSubtitle';
import { useReportSheet } from '../../hooks/safety/useReportSheet';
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
  const { t } = useTranslation('members');
  const styles = useStyles();
  const subtitle = useGroupSubtitle(group);
  const joinRequest = useJoinRequest(group);
  const { listSafetyActions, reportSheet } = useReportSheet(group.id);
  return (
    <>
      <ListRow
        title={group.name}
        subtitle={subtitle}
        leading={<GroupTile groupId={group.id} size={TILE_SIZE} />}
        action={
          <View style={styles.actions}>
            <JoinButton group={group} joinRequest={joinRequest} size="small" />
            <MenuButton
              label={t('options', { name: group.name })}
              title={group.name}
              actions={listSafetyActions({ targetType: 'group', targetId: group.id })}
            />
          </View>
        }
        hasSeparator
      />
      {reportSheet}
    </>
  );
}

const useStyles = createThemedStyles(({ spacing }) => ({
  // The menu's icon, not its touch target, ends at the screen margin.
  actions: { flexDirection: 'row', alignItems: 'center', marginRight: -spacing.md },
  notice: { marginHorizontal: spacing.screen, marginVertical: spacing.xs },
}));
