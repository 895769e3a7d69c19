import { useTranslation } from 'react-i18next';

import { useIsBlocked } from '../../../hooks/safety/useIsBlocked';
import type { Quote } from '../../../services/api/generatedApi';
import { useAppSelector } from '../../../store/hooks';
import { selectUserId } from '../../../store/sessionSlice';

interface QuoteText {
  sender: string;
  text: string;
}

/** `quote` is absent if the original is not cached. A message is also a `Quote` of itself. */
export function useQuoteText(quote?: Quote): QuoteText {
  const { t } = useTranslation(['chat', 'common', 'photos', 'safety']);
  const userId = useAppSelector(selectUserId);
  const isBlocked = useIsBlocked();
  if (!quote) return { sender: t('reply.action'), text: t('reply.earlierMessage') };

  const sender =
    quote.senderId === userId ? t('common:you') : (quote.senderName ?? t('common:deletedUser'));
  if (quote.isDeleted) return { sender, text: t('message.deleted') };
  if (isBlocked(quote.senderId)) return { sender, text: t('safety:blocked.message') };
  return { sender, text: quote.text?.replace(/\s+/g, ' ') ?? t('photos:photo') };
}
