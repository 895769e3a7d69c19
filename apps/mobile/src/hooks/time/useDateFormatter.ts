import { useMemo } from 'react';

import { useLanguage } from '../../i18n/useLanguage';
import { createDateFormatter, type DateFormatter } from '../../utils/dates';
import { useToday } from './useToday';

/** Re-renders the caller when the language or the date changes. */
export function useDateFormatter(): DateFormatter {
  const language = useLanguage();
  const today = useToday();
  return useMemo(() => createDateFormatter(language, today), [language, today]);
}
