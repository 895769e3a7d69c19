import { faAnglesLeft } from '@fortawesome/free-solid-svg-icons/faAnglesLeft';
import { faAnglesRight } from '@fortawesome/free-solid-svg-icons/faAnglesRight';
import { faChevronLeft } from '@fortawesome/free-solid-svg-icons/faChevronLeft';
import { faChevronRight } from '@fortawesome/free-solid-svg-icons/faChevronRight';
import moment from 'moment';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useDateFormatter } from '../../hooks/time/useDateFormatter';
import { useToday } from '../../hooks/time/useToday';
import { useLanguage } from '../../i18n/useLanguage';
import { createThemedStyles } from '../../theme/createThemedStyles';
import { DISABLED_OPACITY, MIN_TOUCH_SIZE } from '../../theme/tokens';
import { formatLocalDate, listCalendarWeeks, listWeekdayInitials } from '../../utils/dates';
import { IconButton } from '../IconButton';
import { PressableArea } from '../PressableArea';
import { Text } from '../Text';

/** Seven numbers must fit across the narrowest phone. */
const MAX_DAY_SCALE = 1.3;
const EARLIER_STEPS = [
  { name: 'previousYear', icon: faAnglesLeft, monthCount: -12 },
  { name: 'previousMonth', icon: faChevronLeft, monthCount: -1 },
] as const;
const LATER_STEPS = [
  { name: 'nextMonth', icon: faChevronRight, monthCount: 1 },
  { name: 'nextYear', icon: faAnglesRight, monthCount: 12 },
] as const;

type Step = (typeof EARLIER_STEPS | typeof LATER_STEPS)[number];

interface DayCalendarProps {
  /** The highlighted dates, as YYYY-MM-DD. */
  selectedDates: readonly string[];
  earliestDate?: string;
  onSelect(date: string): void;
}

/** A month at a time, in which today and any earlier day can be pressed. */
export function DayCalendar({
  selectedDates,
  earliestDate = '',
  onSelect,
}: DayCalendarProps): ReactElement {
  const { t } = useTranslation('history');
  const styles = useStyles();
  const language = useLanguage();
  const today = useToday();
  const { formatDayLabel, formatMonth } = useDateFormatter();
  const [shownDate, setShownDate] = useState(today);
  const isCurrentMonth = moment(shownDate).isSame(today, 'month');

  function renderStep({ name, icon, monthCount }: Step): ReactElement {
    const target = moment.min(moment(shownDate).add(monthCount, 'months'), moment(today));
    return (
      <IconButton
        key={name}
        icon={icon}
        label={t(`calendar.${name}`)}
        variant="plain"
        isRepeatable
        isDisabled={monthCount > 0 && isCurrentMonth}
        onPress={() => setShownDate(formatLocalDate(target.valueOf()))}
      />
    );
  }

  function renderDay(date: string | null, index: number): ReactElement {
    if (date === null) return <View key={index} style={styles.cell} />;
    const isSelected = selectedDates.includes(date);
    const isDisabled = date < earliestDate || date > today;
    const color = date === today ? 'primary' : 'text';
    return (
      <PressableArea
        key={index}
        label={formatDayLabel(date)}
        accessibilityState={{ selected: isSelected }}
        aria-pressed={isSelected}
        isDisabled={isDisabled}
        onPress={() => onSelect(date)}
        style={[styles.cell, isDisabled && styles.disabled]}
      >
        <View style={[styles.day, isSelected && styles.selected]}>
          <Text
            variant={isSelected || date === today ? 'rowTitle' : 'body'}
            color={isSelected ? 'onFill' : color}
            maxFontSizeMultiplier={MAX_DAY_SCALE}
          >
            {moment(date).date()}
          </Text>
        </View>
      </PressableArea>
    );
  }

  return (
    <View style={styles.calendar}>
      <View style={styles.row}>
        {EARLIER_STEPS.map(renderStep)}
        <Text
          role="heading"
          aria-live="polite"
          variant="rowTitle"
          align="center"
          style={styles.fill}
        >
          {formatMonth(shownDate)}
        </Text>
        {LATER_STEPS.map(renderStep)}
      </View>
      <View aria-hidden style={styles.row}>
        {listWeekdayInitials(language).map((weekday) => (
          <Text
            key={weekday}
            variant="caption"
            color="textSecondary"
            align="center"
            maxFontSizeMultiplier={MAX_DAY_SCALE}
            style={styles.fill}
          >
            {weekday}
          </Text>
        ))}
      </View>
      {listCalendarWeeks(shownDate, language).map((week, index) => (
        <View key={index} style={styles.row}>
          {week.map(renderDay)}
        </View>
      ))}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors, radii }) => ({
  // Takes most of the screen margin, so that a day is a full touch target on the narrowest phone.
  calendar: { marginHorizontal: -10 },
  row: { flexDirection: 'row', alignItems: 'center' },
  fill: { flex: 1 },
  cell: { flex: 1, height: MIN_TOUCH_SIZE, alignItems: 'center', justifyContent: 'center' },
  day: {
    width: 38,
    height: 38,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
  },
  selected: { backgroundColor: colors.primaryFill },
  disabled: { opacity: DISABLED_OPACITY },
}));
