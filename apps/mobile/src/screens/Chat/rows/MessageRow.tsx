import { memo, type ReactElement } from 'react';

import { Text } from '../../../components/Text';
import { useMessageSummary } from '../../../hooks/chat/useMessageSummary';
import { useDateFormatter } from '../../../hooks/time/useDateFormatter';
import type { MessageResponse } from '../../../services/api/generatedApi';
import { useAppSelector } from '../../../store/hooks';
import { selectUserId } from '../../../store/sessionSlice';
import { handleNewerVariant } from '../../../utils/handleNewerVariant';
import { joinDetails, preventLineBreaks } from '../../../utils/text';
import { FoldedMessages } from '../cards/FoldedMessages';
import { ImportCard } from '../cards/ImportCard';
import { PickCard } from '../cards/PickCard';
import { isPlanMessage, PlanCard } from '../cards/PlanCard';
import { RoutinesButton } from '../cards/RoutinesButton';
import { SavedRestaurantCard } from '../cards/SavedRestaurantCard';
import type { FoldableMessage } from '../list/folding';
import { PollCard } from '../poll/PollCard';
import { ReactionPills } from '../reactions/ReactionPills';
import { BlockedBubble } from './BlockedBubble';
import { MessageBubble, type BubbleMessage } from './MessageBubble';
import { OwnLayout, ReceivedLayout, WideLayout } from './MessageLayouts';

export interface ActionTarget {
  text: string | null;
  /** Absent for an outgoing message. */
  message?: BubbleMessage;
}

export interface ViewedPhoto {
  sequenceNumber: number;
  photoKey: string;
}

export interface RowHandlers {
  showActions(target: ActionTarget): void;
  viewPhoto(target: ViewedPhoto): void;
  showMessage(sequenceNumber: number): void;
  showReactions(sequenceNumber: number): void;
  openLink(url: string): void;
  saveLink(linkText: string): void;
}

interface MessageRowProps {
  message: MessageResponse;
  foldedMessages?: FoldableMessage[];
  startsCluster: boolean;
  endsCluster: boolean;
  handlers: RowHandlers;
}

// The keys keep a recycled row from passing its request state to another card.
export const MessageRow = memo(function MessageRow(props: MessageRowProps): ReactElement {
  const { message, foldedMessages } = props;
  const { groupId } = message;

  switch (message.kind) {
    case 'text':
    case 'photo':
      return <BubbleRow {...props} message={message} />;
    case 'pick':
      return (
        <WideLayout message={message}>
          <PickCard key={message.id} message={message} foldedMessages={foldedMessages} />
        </WideLayout>
      );
    case 'poll':
      return (
        <WideLayout message={message} action={message.routineName ? 'routinePoll' : 'startedPoll'}>
          <PollCard
            key={message.id}
            groupId={groupId}
            pollId={message.pollId}
            title={message.text}
          />
        </WideLayout>
      );
    case 'system':
      if (isPlanMessage(message)) return <PlanCard message={message} />;
      if (message.systemType === 'places_imported' && !message.isDeleted) {
        return (
          <ReceivedLayout message={message}>
            <ImportCard key={message.id} message={message} />
          </ReceivedLayout>
        );
      }
      return message.systemType === 'restaurant_saved' ? (
        <ReceivedLayout
          message={message}
          action="savedPlace"
          footer={
            foldedMessages && (
              <FoldedMessages
                key={foldedMessages[0]?.id}
                messages={foldedMessages}
                color="primary"
              />
            )
          }
        >
          <SavedRestaurantCard groupId={groupId} restaurant={message.restaurant} />
        </ReceivedLayout>
      ) : (
        <SummaryRow message={message} />
      );
    default:
      return handleNewerVariant(message, <SummaryRow message={message} />);
  }
});

function BubbleRow({
  message,
  startsCluster,
  endsCluster,
  handlers,
}: MessageRowProps & { message: BubbleMessage }): ReactElement {
  const { formatTime } = useDateFormatter();
  const isOwn = useAppSelector(selectUserId) === message.senderId;
  const bubble = (
    <BlockedBubble
      message={message}
      onLongPress={() => handlers.showActions({ text: null, message })}
    >
      <MessageBubble message={message} isOwn={isOwn} handlers={handlers} />
    </BlockedBubble>
  );
  const reactions = message.reactions && (
    <ReactionPills
      reactions={message.reactions}
      isOwnMessage={isOwn}
      onPress={() => handlers.showReactions(message.sequenceNumber)}
    />
  );
  return isOwn ? (
    <OwnLayout
      startsCluster={startsCluster}
      caption={endsCluster ? formatTime(message.createdAt) : undefined}
    >
      {bubble}
      {reactions}
    </OwnLayout>
  ) : (
    <ReceivedLayout
      message={message}
      startsCluster={startsCluster}
      endsCluster={endsCluster}
      footer={reactions}
    >
      {bubble}
    </ReceivedLayout>
  );
}

function SummaryRow({ message }: { message: MessageResponse }): ReactElement {
  const { formatTime } = useDateFormatter();
  const summarizeMessage = useMessageSummary();
  return (
    <WideLayout message={message}>
      <Text variant="caption" color="textSecondary" align="center">
        {joinDetails([summarizeMessage(message), preventLineBreaks(formatTime(message.createdAt))])}
      </Text>
      {'routineName' in message && <RoutinesButton groupId={message.groupId} />}
    </WideLayout>
  );
}
