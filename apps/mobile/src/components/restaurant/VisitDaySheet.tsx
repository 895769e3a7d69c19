import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useDateFormatter } from '../../hooks/time/useDateFormatter';
import { getLocalDate } from '../../utils/dates';
import { ActionSheet } from '../overlay/ActionSheet';

/** A visit within these days can be added afterward, and invites a rating. */
export const RECENT_DAY_COUNT = 7;

/** Returns today and the `RECENT_DAY_COUNT` days before it as YYYY-MM-DD, the latest first. */
export function listRecentDates(): string[] {
  return Array.from({ length: RECENT_DAY_COUNT + 1 }, (_, daysAgo) => getLocalDate(daysAgo));
}

interface VisitDaySheetProps {
  isVisible: boolean;
  dates: string[];
  onSelect(date: string): void;
  onClose(): void;
}

export function VisitDaySheet({
  dates,
  onSelect,
  ...sheetProps
}: VisitDaySheetProps): ReactElement {
  const { t } = useTranslation('restaurantDetail');
  const { formatDayLabel } = useDateFormatter();
  return (
    <ActionSheet
      {...sheetProps}
      title={t('visits.chooseDay')}
      actions={dates.map((date) => ({
        label: formatDayLabel(date),
        onPress: () => onSelect(date),
      }))}
    />
  );
}
