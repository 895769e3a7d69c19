import { memo, type ReactElement } from 'react';

import { Text } from '../../../components/Text';
import { useMessageSummary } from '../../../hooks/chat/useMessageSummary';
import { useDateFormatter } from '../../../hooks/time/useDateFormatter';
import type { MessageResponse } from '../../../services/api/generatedApi';
import { useAppSelector } from '../../../store/hooks';
import { selectUserId } from '../../../store/sessionSlice';
import { joinDetails, preventLineBreaks } from '../../../utils/text';
import { PickCard } from '../cards/PickCard';
import { SavedRestaurantCard } from '../cards/SavedRestaurantCard';
import { PollCard } from '../poll/PollCard';
import { MessageBubble } from './MessageBubble';
import { OwnLayout, ReceivedLayout, WideLayout } from './MessageLayouts';

export interface ActionTarget {
  text: string | null;
  /** Absent for an outgoing message. */
  message?: MessageResponse;
}

export interface RowHandlers {
  showActions(target: ActionTarget): void;
  viewPhoto(sequenceNumber: number): void;
  openLink(url: string): void;
  saveLink(linkText: string): void;
}

interface MessageRowProps {
  message: MessageResponse;
  startsCluster: boolean;
  endsCluster: boolean;
  handlers: RowHandlers;
}

export const MessageRow = memo(function MessageRow({
  message,
  startsCluster,
  endsCluster,
  handlers,
}: MessageRowProps): ReactElement {
  const { formatTime } = useDateFormatter();
  const summarizeMessage = useMessageSummary();
  const isOwn = useAppSelector(selectUserId) === message.senderId;
  const { groupId, kind, pollId, restaurant } = message;
  const time = formatTime(message.createdAt);

  // The keys keep a recycled row from passing its request state to another card.
  if (kind === 'pick' && restaurant) {
    return (
      <WideLayout message={message}>
        <PickCard key={message.id} message={message} restaurant={restaurant} />
      </WideLayout>
    );
  }
  if (kind === 'poll' && pollId) {
    return (
      <WideLayout message={message} action="startedVote">
        <PollCard key={pollId} groupId={groupId} pollId={pollId} title={message.text} />
      </WideLayout>
    );
  }
  if (restaurant) {
    return (
      <ReceivedLayout message={message} action="savedPlace">
        <SavedRestaurantCard groupId={groupId} restaurant={restaurant} />
      </ReceivedLayout>
    );
  }
  if (kind === 'system') {
    return (
      <WideLayout message={message}>
        <Text variant="caption" color="textSecondary" align="center">
          {joinDetails([summarizeMessage(message), preventLineBreaks(time)])}
        </Text>
      </WideLayout>
    );
  }

  const bubble = <MessageBubble message={message} isOwn={isOwn} handlers={handlers} />;
  return isOwn ? (
    <OwnLayout startsCluster={startsCluster} caption={endsCluster ? time : undefined}>
      {bubble}
    </OwnLayout>
  ) : (
    <ReceivedLayout message={message} startsCluster={startsCluster} endsCluster={endsCluster}>
      {bubble}
    </ReceivedLayout>
  );
});
