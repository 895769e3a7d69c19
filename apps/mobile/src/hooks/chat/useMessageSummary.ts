import type { TFunction } from 'i18next';
import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';

import type { Language } from '../../i18n/language';
import { useLanguage } from '../../i18n/useLanguage';
import type { MessageResponse, PlanMessage, SystemMessage } from '../../services/api/generatedApi';
import { useAppSelector } from '../../store/hooks';
import { selectUserId } from '../../store/sessionSlice';
import { handleNewerVariant } from '../../utils/handleNewerVariant';
import { createPlanTimeFormatter } from '../../utils/plans/planTimeFormatter';
import { getFullName } from '../../utils/restaurantName';
import { joinDetails } from '../../utils/text';
import { useIsBlocked } from '../safety/useIsBlocked';

type Translate = TFunction<['chat', 'common', 'routines', 'safety']>;

function describePlan({ planTime, restaurant }: PlanMessage, language: Language): string {
  const time = createPlanTimeFormatter(language, planTime, Date.now()).formatAbsolute(
    planTime.startsAt,
  );
  return joinDetails([restaurant && getFullName(restaurant), time]);
}

function summarizeSystemMessage(
  t: Translate,
  message: SystemMessage,
  sender: string,
  language: Language,
): string {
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
    case 'routine_paused':
    case 'routine_unmatched':
      return t(`routines:${message.systemType}`, { name: message.routineName });
    case 'poll_cancelled':
      return t('system.poll_cancelled');
    case 'plan_created':
    case 'plan_moved':
    case 'plan_decided':
    case 'plan_cancelled':
    case 'plan_visited':
      return t(`system.${message.systemType}`, { sender, plan: describePlan(message, language) });
    default:
      return handleNewerVariant(message, t('message.unsupported'));
  }
}

function summarizeMessage(
  t: Translate,
  message: MessageResponse,
  userId: string | null,
  language: Language,
): string {
  const sender = message.senderName ?? t('common:deletedUser');
  const prefixSender = (text: string): string =>
    t('summary.message', { sender: message.senderId === userId ? t('common:you') : sender, text });

  switch (message.kind) {
    case 'text':
      return prefixSender(message.text?.replace(/\s+/g, ' ') ?? t('message.deleted'));
    case 'photo':
      if (!message.photos) return prefixSender(t('message.deleted'));
      return prefixSender(
        joinDetails([t('message.photos', { count: message.photos.length }), message.text]),
      );
    case 'pick': {
      const restaurant = getFullName(message.restaurant);
      if (message.routineName)
        return t('summary.routinePick', { sender: message.routineName, restaurant });
      const key = message.pickDecision === 'dice' ? 'summary.dicePick' : 'summary.pollPick';
      return t(key, { sender, restaurant });
    }
    case 'poll':
      if (message.routineName) return t('summary.routinePoll', { sender: message.routineName });
      return message.text
        ? t('summary.titledPoll', { sender, text: message.text })
        : t('summary.poll', { sender });
    case 'system':
      return summarizeSystemMessage(t, message, sender, language);
    default:
      return handleNewerVariant(message, t('message.unsupported'));
  }
}

/** Returns a function that describes a message in one line, with its sender. */
export function useMessageSummary(): (message: MessageResponse) => string {
  const { t } = useTranslation(['chat', 'common', 'routines', 'safety']);
  const userId = useAppSelector(selectUserId);
  const language = useLanguage();
  const isBlocked = useIsBlocked();
  return useCallback(
    (message) =>
      (message.kind === 'text' || message.kind === 'photo') && isBlocked(message.senderId)
        ? t('safety:blocked.message')
        : summarizeMessage(t, message, userId, language),
    [isBlocked, t, userId, language],
  );
}
