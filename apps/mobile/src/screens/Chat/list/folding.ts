import type {
  MessageResponse,
  PickMessage,
  RestaurantSavedMessage,
} from '../../../services/api/generatedApi';

export type FoldableMessage = PickMessage | RestaurantSavedMessage;

export interface Fold {
  /** The id of the oldest message, which stays the same while the fold grows. */
  key: string;
  message: MessageResponse;
  /** The messages that `message` stands for, oldest first. Absent if there are none. */
  foldedMessages?: FoldableMessage[];
}

function isFoldable(message: MessageResponse): message is MessageResponse & FoldableMessage {
  return (
    (message.kind === 'pick' && message.pickDecision === 'dice' && !message.routineName) ||
    (message.kind === 'system' && message.systemType === 'restaurant_saved')
  );
}

function getDay({ createdAt }: MessageResponse): string {
  return new Date(createdAt).toDateString();
}

/**
 * Folds consecutive rolls, and consecutive saves, of one day into the last of them. A fold never
 * extends over the start of a page, because a prepend must not change the rows on screen.
 */
export function foldMessages(messages: MessageResponse[], pageStartIds: readonly string[]): Fold[] {
  const folds: Fold[] = [];
  for (const message of messages) {
    const fold = folds.at(-1);
    if (
      fold &&
      isFoldable(fold.message) &&
      isFoldable(message) &&
      fold.message.kind === message.kind &&
      getDay(fold.message) === getDay(message) &&
      !pageStartIds.includes(message.id)
    ) {
      (fold.foldedMessages ??= []).push(fold.message);
      fold.message = message;
    } else {
      folds.push({ key: message.id, message });
    }
  }
  return folds;
}
