import type { ReactElement } from 'react';

import { Chip } from '../../../components/Chip';
import { ChipGroup } from '../../../components/ChipGroup';
import { useHoursFormatter } from '../../../hooks/restaurant/useHoursFormatter';
import { HOLIDAY_INDEX, WEEKDAYS } from '../../../utils/hours/weeklyHours';

interface DayChipsProps {
  title: string;
  days: number[];
  onToggle(day: number, isSelected: boolean): void;
}

export function DayChips({ title, days, onToggle }: DayChipsProps): ReactElement {
  const { formatLongDay, formatShortDay } = useHoursFormatter();
  return (
    <ChipGroup title={title}>
      {[...WEEKDAYS, HOLIDAY_INDEX].map((day) => (
        <Chip
          key={day}
          label={formatShortDay(day)}
          accessibilityLabel={formatLongDay(day)}
          isSelected={days.includes(day)}
          onPress={() => onToggle(day, !days.includes(day))}
        />
      ))}
    </ChipGroup>
  );
}
