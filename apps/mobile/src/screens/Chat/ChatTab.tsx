import { useNavigation } from '@react-navigation/native';
import type { FlashListRef } from '@shopify/flash-list';
import { useEffect, useMemo, useRef, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { InlineAlert } from '../../components/InlineAlert';
import { QueryState } from '../../components/QueryState';
import { useOpenLink } from '../../hooks/device/useOpenLink';
import { toApiError } from '../../services/api/apiError';
import type { GroupResponse } from '../../services/api/generatedApi';
import { updateChatHistory, useGetChatQuery } from '../../services/api/messagesApi';
import { restaurantsApi } from '../../services/api/restaurantsApi';
import { findMessage, trimHistory, type ChatHistory } from '../../services/chat/chatHistory';
import { WITHOUT_REFETCH } from '../../services/feed/feedQueries';
import { syncGroup } from '../../services/feed/syncGroup';
import { useChatPresence } from '../../services/realtime/useChatPresence';
import { selectHasSyncFailed } from '../../store/feedSlice';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { createThemedStyles } from '../../theme/createThemedStyles';
import { Composer } from './composer/Composer';
import type { ChatRow } from './list/chatRows';
import { ChatSkeleton } from './list/ChatSkeleton';
import { ExcerptList } from './list/ExcerptList';
import { MessageList } from './list/MessageList';
import { useMessageJump } from './list/useMessageJump';
import { MessageActionSheet } from './MessageActionSheet';
import { ChatPhotoViewer } from './photos/ChatPhotoViewer';
import { ReactionsSheet } from './reactions/ReactionsSheet';
import type { ActionTarget, RowHandlers, ViewedPhoto } from './rows/MessageRow';
import { useBubbleMessage } from './useBubbleMessage';

interface ChatTabProps {
  group: GroupResponse;
  isVisible: boolean;
}

export function ChatTab({ group, isVisible }: ChatTabProps): ReactElement {
  const { id: groupId } = group;
  const { t } = useTranslation(['chat', 'common']);
  const styles = useStyles();
  const dispatch = useAppDispatch();
  const navigation = useNavigation();
  const openLink = useOpenLink();
  const listRef = useRef<FlashListRef<ChatRow>>(null);
  const [actionTarget, setActionTarget] = useState<ActionTarget | null>(null);
  const [viewedPhoto, setViewedPhoto] = useState<ViewedPhoto>();
  const viewedMessage = useBubbleMessage(groupId, viewedPhoto?.sequenceNumber);
  const [reactedNumber, setReactedNumber] = useState<number | null>(null);
  const jump = useMessageJump(groupId, listRef);
  const { anchor, showMessage } = jump;

  const chatQuery = useGetChatQuery({ groupId });
  const { data: history, error } = chatQuery;
  const hasSyncFailed = useAppSelector((state) => selectHasSyncFailed(state, groupId));
  const hasRefreshFailed = hasSyncFailed || (error && toApiError(error).code !== 'offline');
  useEffect(() => () => dispatch(updateChatHistory(groupId, trimHistory)), [dispatch, groupId]);
  useChatPresence(groupId, isVisible);
  // The rows read the restaurants and their ratings from the cache.
  restaurantsApi.endpoints.listRestaurants.useQuerySubscription({ groupId }, WITHOUT_REFETCH);
  restaurantsApi.endpoints.refreshRatings.useQuerySubscription({ groupId });

  const handlers = useMemo<RowHandlers>(
    () => ({
      showActions: setActionTarget,
      viewPhoto: setViewedPhoto,
      showMessage,
      showReactions: setReactedNumber,
      saveLink: (linkText) => navigation.navigate('AddRestaurant', { groupId, linkText }),
      openLink,
    }),
    [groupId, navigation, openLink, showMessage],
  );

  function renderList(data: ChatHistory): ReactElement {
    const props = { group, history: data, jump, isVisible, handlers, listRef };
    return anchor === null || findMessage(data, anchor) ? (
      <MessageList key={anchor} {...props} />
    ) : (
      <ExcerptList key={anchor} sequenceNumber={anchor} {...props} />
    );
  }

  return (
    <View style={styles.fill}>
      <View style={styles.fill}>
        <QueryState query={chatQuery} skeleton={<ChatSkeleton />}>
          {renderList}
        </QueryState>
      </View>
      {history && hasRefreshFailed && (
        <InlineAlert
          tone="warning"
          message={t('history.refreshFailed')}
          action={{ label: t('common:retry'), onPress: () => void dispatch(syncGroup(groupId)) }}
          style={styles.alert}
        />
      )}
      {history && (
        <Composer groupId={groupId} onSent={jump.showLatest} onShowMessage={showMessage} />
      )}
      <MessageActionSheet
        groupId={groupId}
        target={actionTarget}
        onOpenLink={handlers.openLink}
        onClose={() => setActionTarget(null)}
      />
      <ReactionsSheet
        groupId={groupId}
        sequenceNumber={reactedNumber}
        onClose={() => setReactedNumber(null)}
      />
      <ChatPhotoViewer
        groupId={groupId}
        message={viewedMessage}
        initialKey={viewedPhoto?.photoKey ?? null}
        onClose={() => setViewedPhoto(undefined)}
      />
    </View>
  );
}

const useStyles = createThemedStyles(({ spacing }) => ({
  fill: { flex: 1 },
  alert: { marginHorizontal: spacing.screen, marginVertical: spacing.sm },
}));
