import { faComments } from '@fortawesome/free-solid-svg-icons/faComments';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '../../../components/EmptyState';
import { FullHeightScrollView } from '../../../components/FullHeightScrollView';
import { InviteFriendsButton } from '../../../components/group/InviteFriendsButton';
import type { GroupResponse } from '../../../services/api/generatedApi';
import { EarlierMessagesButton } from './HistoryHeader';
import type { VisibleMessages } from './useVisibleMessages';

interface EmptyChatProps {
  group: GroupResponse;
  visibleMessages: VisibleMessages;
}

export function EmptyChat({ group, visibleMessages }: EmptyChatProps): ReactElement {
  const { t } = useTranslation('chat');
  const { hasEarlier } = visibleMessages;
  return (
    <FullHeightScrollView>
      <EmptyState
        icon={faComments}
        title={t(hasEarlier ? 'history.quietTitle' : 'history.emptyTitle')}
        message={t(hasEarlier ? 'history.quietMessage' : 'history.emptyMessage')}
      >
        {hasEarlier ? (
          <EarlierMessagesButton visibleMessages={visibleMessages} />
        ) : (
          <InviteFriendsButton group={group} />
        )}
      </EmptyState>
    </FullHeightScrollView>
  );
}
