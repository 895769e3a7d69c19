import type { TFunction } from 'i18next';
import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';

import type { MessageResponse, SystemMessage } from '../../services/api/generatedApi';
import { useAppSelector } from '../../store/hooks';
import { selectUserId } from '../../store/sessionSlice';
import { handleNewerVariant } from '../../utils/handleNewerVariant';
import { getFullName } from '../../utils/restaurantName';

type Translate = TFunction<['chat', 'common']>;

function summarizeSystemMessage(t: Translate, message: SystemMessage, sender: string): string {
  switch (message.systemType) {
    case 'member_joined':
    case 'member_left':
    case 'member_removed':
    case 'owner_changed': {
      const subject = message.subjectName ?? t('common:deletedUser');
      return t(`system.${message.systemType}`, { sender, subject });
    }
    case 'group_renamed':
      return t('system.group_renamed', { sender, text: message.text });
    case 'restaurant_saved':
      return t('system.restaurant_saved', { sender, restaurant: getFullName(message.restaurant) });
    case 'places_imported': {
      const key = message.isDeleted ? 'system.import_undone' : 'system.places_imported';
      return t(key, { sender, count: message.placeImport.savedCount });
    }
    case 'poll_cancelled':
      return t('system.poll_cancelled');
    default:
      return handleNewerVariant(message, t('message.unsupported'));
  }
}

function summarizeMessage(t: Translate, message: MessageResponse, userId: string | null): string {
  const sender = message.senderName ?? t('common:deletedUser');
  const prefixSender = (text: string): string =>
    t('summary.message', { sender: message.senderId === userId ? t('common:you') : sender, text });

  switch (message.kind) {
    case 'text':
      return prefixSender(message.text?.replace(/\s+/g, ' ') ?? t('message.deleted'));
    case 'photo':
      return prefixSender(t(message.isDeleted ? 'message.deleted' : 'photo.label'));
    case 'pick': {
      const key = message.pickDecision === 'dice' ? 'summary.dicePick' : 'summary.pollPick';
      return t(key, { sender, restaurant: getFullName(message.restaurant) });
    }
    case 'poll':
      return message.text
        ? t('summary.titledPoll', { sender, text: message.text })
        : t('summary.poll', { sender });
    case 'system':
      return summarizeSystemMessage(t, message, sender);
    default:
      return handleNewerVariant(message, t('message.unsupported'));
  }
}

/** Returns a function that describes a message in one line, with its sender. */
export function useMessageSummary(): (message: MessageResponse) => string {
  const { t } = useTranslation(['chat', 'common']);
  const userId = useAppSelector(selectUserId);
  return useCallback((message) => summarizeMessage(t, message, userId), [t, userId]);
}
