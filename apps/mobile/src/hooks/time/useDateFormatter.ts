import { useMemo } from 'react';

import { useLanguage } from '../../i18n/useLanguage';
import { createDateFormatter, type DateFormatter } from '../../utils/dates';

/** Re-renders the caller when the language changes. */
export function useDateFormatter(): DateFormatter {
  const language = useLanguage();
  return useMemo(() => createDateFormatter(language), [language]);
}
