import { faUserGroup } from '@fortawesome/free-solid-svg-icons/faUserGroup';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useGroup } from '../../hooks/group/useGroup';
import type { GroupResponse } from '../../services/api/generatedApi';
import { useListGroupsQuery } from '../../services/api/groupsApi';
import { Button } from '../Button';
import { EmptyState } from '../EmptyState';
import { FullHeightScrollView } from '../FullHeightScrollView';
import { QueryState } from '../QueryState';
import { Screen } from '../Screen';
import { ScreenHeader } from '../ScreenHeader';

interface GroupLoaderProps {
  groupId: string;
  children: (group: GroupResponse) => ReactNode;
}

/** Renders `children` once the group is in the cached list, which lags a creation or an approval. */
export function GroupLoader({ groupId, children }: GroupLoaderProps): ReactNode {
  const group = useGroup(groupId);
  return group ? children(group) : <MissingGroup />;
}

function MissingGroup(): ReactNode {
  const { t } = useTranslation(['groups', 'errors']);
  const navigation = useNavigation();
  const { data, error, isFetching, refetch } = useListGroupsQuery();

  return (
    <Screen>
      <ScreenHeader onBack={navigation.goBack} />
      {/* Only a fresh list shows that the group is gone. */}
      <QueryState query={{ data: isFetching ? undefined : data, error, isFetching, refetch }}>
        {() => (
          <FullHeightScrollView>
            <EmptyState
              icon={faUserGroup}
              title={t('unavailable.title')}
              message={t('errors:codes.group_not_found')}
            >
              <Button variant="tinted" label={t('unavailable.back')} onPress={navigation.goBack} />
            </EmptyState>
          </FullHeightScrollView>
        )}
      </QueryState>
    </Screen>
  );
}
