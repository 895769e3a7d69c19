import type { ReactElement } from 'react';

import { useHoursFormatter } from '../../hooks/restaurant/useHoursFormatter';
import { HOLIDAY_INDEX, WEEKDAYS } from '../../utils/hours/weeklyHours';
import { Chip } from '../Chip';
import { ChipGroup } from '../ChipGroup';

interface DayChipsProps {
  title: string;
  /** Indexes of `WeeklyHours`. The default is all of them. */
  options?: readonly number[];
  days: number[];
  onToggle(day: number, isSelected: boolean): void;
}

export function DayChips({
  title,
  options = [...WEEKDAYS, HOLIDAY_INDEX],
  days,
  onToggle,
}: DayChipsProps): ReactElement {
  const { formatLongDay, formatShortDay } = useHoursFormatter();
  return (
    <ChipGroup title={title}>
      {options.map((day) => (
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
