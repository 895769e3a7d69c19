import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';

import type { MessageResponse } from '../../services/api/generatedApi';
import { useAppSelector } from '../../store/hooks';
import { selectUserId } from '../../store/sessionSlice';
import { getFullName } from '../../utils/restaurantName';

/** Returns a function that describes a message in one line, with its sender. */
export function useMessageSummary(): (message: MessageResponse) => string {
  const { t } = useTranslation(['chat', 'common']);
  const userId = useAppSelector(selectUserId);

  return useCallback(
    (message) => {
      const sender = message.senderName ?? t('common:deletedUser');
      const text = (message.text ?? '').replace(/\s+/g, ' ');
      const restaurant = message.restaurant ? getFullName(message.restaurant) : '';
      const names = { sender, text, restaurant };

      if (message.systemType) {
        const subject = message.subjectName ?? t('common:deletedUser');
        return t(`system.${message.systemType}`, { ...names, subject });
      }
      if (message.kind === 'pick') {
        return t(message.pickDecision === 'dice' ? 'summary.dicePick' : 'summary.pollPick', names);
      }
      if (message.kind === 'poll') return t(text ? 'summary.titledPoll' : 'summary.poll', names);

      const content = message.kind === 'photo' ? t('photo.label') : text;
      return t('summary.message', {
        sender: message.senderId === userId ? t('common:you') : sender,
        text: message.isDeleted ? t('message.deleted') : content,
      });
    },
    [t, userId],
  );
}
