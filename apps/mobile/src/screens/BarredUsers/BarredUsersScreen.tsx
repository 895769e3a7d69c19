import { faUserSlash } from '@fortawesome/free-solid-svg-icons/faUserSlash';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ExcludedUserRow } from '../../components/safety/ExcludedUserRow';
import { UndoListScreen } from '../../components/safety/UndoListScreen';
import type { RootScreenProps } from '../../navigation/types';
import type { ExcludedUserResponse } from '../../services/api/generatedApi';
import { useListBarredUsersQuery, useUnbarUserMutation } from '../../services/api/moderationApi';

export function BarredUsersScreen({ route }: RootScreenProps<'BarredUsers'>): ReactElement {
  const { t } = useTranslation('safety');
  const { groupId } = route.params;
  return (
    <UndoListScreen
      texts={t('barredList', { returnObjects: true })}
      emptyIcon={faUserSlash}
      query={useListBarredUsersQuery({ groupId })}
      getKey={({ userId }) => userId}
      renderRow={(user) => <BarredUserRow groupId={groupId} user={user} />}
    />
  );
}

interface BarredUserRowProps {
  groupId: string;
  user: ExcludedUserResponse;
}

function BarredUserRow({ groupId, user }: BarredUserRowProps): ReactElement {
  const [unbarUser, { isLoading }] = useUnbarUserMutation();
  return (
    <ExcludedUserRow
      user={user}
      action="unbar"
      isLoading={isLoading}
      send={() => unbarUser({ groupId, userId: user.userId })}
    />
  );
}
