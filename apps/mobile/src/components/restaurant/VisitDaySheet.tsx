import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { DayCalendar } from '../form/DayCalendar';
import { Sheet } from '../overlay/Sheet';

interface VisitDaySheetProps {
  isVisible: boolean;
  selectedDates: readonly string[];
  earliestDate?: string;
  onSelect(date: string): void;
  onClose(): void;
}

/** Closes when a day is pressed. */
export function VisitDaySheet({
  selectedDates,
  earliestDate,
  onSelect,
  ...sheetProps
}: VisitDaySheetProps): ReactElement {
  const { t } = useTranslation('restaurantDetail');
  return (
    <Sheet {...sheetProps} title={t('visits.chooseDay')}>
      <DayCalendar
        selectedDates={selectedDates}
        earliestDate={earliestDate}
        onSelect={(date) => {
          sheetProps.onClose();
          onSelect(date);
        }}
      />
    </Sheet>
  );
}
