import { useMemo } from 'react';

import { useLanguage } from '../../i18n/useLanguage';
import { createHoursFormatter, type HoursFormatter } from '../../utils/hours/hoursFormatter';

export function useHoursFormatter(): HoursFormatter {
  const language = useLanguage();
  return useMemo(() => createHoursFormatter(language), [language]);
}
