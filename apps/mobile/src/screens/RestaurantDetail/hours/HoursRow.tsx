import { faClock } from '@fortawesome/free-solid-svg-icons/faClock';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '../../../components/Button';
import { Sheet } from '../../../components/overlay/Sheet';
import type { GroupRestaurantProps } from '../../../components/restaurant/RestaurantLoader';
import { Text } from '../../../components/Text';
import { useCityName } from '../../../hooks/group/useCityName';
import { useHoursFormatter } from '../../../hooks/restaurant/useHoursFormatter';
import { useCurrentMinute } from '../../../hooks/time/useCurrentMinute';
import { createThemedStyles } from '../../../theme/createThemedStyles';
import { findTodayIndex } from '../../../utils/hours/openingStatus';
import { parseHours } from '../../../utils/hours/weeklyHours';
import { FactRow } from '../facts/FactRow';
import { HoursSheet } from './HoursSheet';

/** Shows today's hours, and opens the whole week. */
export function HoursRow({ group, restaurant }: GroupRestaurantProps): ReactElement {
  const { t } = useTranslation('facts');
  const styles = useStyles();
  const getCityName = useCityName();
  const { formatDayHours, formatLongDay } = useHoursFormatter();
  const [openSheet, setOpenSheet] = useState<'week' | 'editor' | null>(null);
  const closeSheet = (): void => setOpenSheet(null);
  const openEditor = (): void => setOpenSheet('editor');
  const week = restaurant.hours ? parseHours(restaurant.hours) : [];
  const todayIndex = findTodayIndex(week, group.city, useCurrentMinute());
  const todayHours = formatDayHours(week[todayIndex] ?? null).replace(/\n/g, t('listSeparator'));

  return (
    <>
      {restaurant.hours ? (
        <FactRow
          icon={faClock}
          name={t('hours.title')}
          text={t('hours.today', { hours: todayHours })}
          hasMenu
          onPress={() => setOpenSheet('week')}
        />
      ) : (
        <FactRow icon={faClock} text={t('hours.add')} onPress={openEditor} />
      )}
      <Sheet
        isVisible={openSheet === 'week'}
        onClose={closeSheet}
        title={t('hours.title')}
        message={t('hours.localTime', { city: getCityName(group.city) })}
        footer={<Button label={t('hours.edit')} variant="tinted" onPress={openEditor} />}
      >
        {week.map((day, index) => {
          const variant = index === todayIndex ? 'rowTitle' : 'body';
          return (
            <View key={index} accessible style={styles.day}>
              <Text variant={variant}>{formatLongDay(index)}</Text>
              <Text
                variant={variant}
                color={day?.length ? 'text' : 'textSecondary'}
                align="right"
                style={styles.hours}
              >
                {formatDayHours(day)}
              </Text>
            </View>
          );
        })}
      </Sheet>
      <HoursSheet
        group={group}
        restaurant={restaurant}
        isVisible={openSheet === 'editor'}
        onClose={closeSheet}
      />
    </>
  );
}

const useStyles = createThemedStyles(({ spacing }) => ({
  day: { flexDirection: 'row', gap: spacing.md, paddingHorizontal: spacing.xs },
  hours: { flex: 1 },
}));
