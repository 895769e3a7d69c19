import { faBan } from '@fortawesome/free-solid-svg-icons/faBan';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ExcludedUserRow } from '../../components/safety/ExcludedUserRow';
import { UndoListScreen } from '../../components/safety/UndoListScreen';
import type { ExcludedUserResponse } from '../../services/api/generatedApi';
import { useListBlockedUsersQuery, useUnblockUserMutation } from '../../services/api/moderationApi';

export function BlockedUsersScreen(): ReactElement {
  const { t } = useTranslation('safety');
  return (
    <UndoListScreen
      texts={t('blockedList', { returnObjects: true })}
      emptyIcon={faBan}
      query={useListBlockedUsersQuery()}
      getKey={({ userId }) => userId}
      renderRow={(user) => <BlockedUserRow user={user} />}
    />
  );
}

function BlockedUserRow({ user }: { user: ExcludedUserResponse }): ReactElement {
  const [unblockUser, { isLoading }] = useUnblockUserMutation();
  return (
    <ExcludedUserRow
      user={user}
      action="unblock"
      isLoading={isLoading}
      send={() => unblockUser({ userId: user.userId })}
    />
  );
}
