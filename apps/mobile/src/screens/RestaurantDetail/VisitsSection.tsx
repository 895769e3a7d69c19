import { faCalendarCheck } from '@fortawesome/free-solid-svg-icons/faCalendarCheck';
import { faXmark } from '@fortawesome/free-solid-svg-icons/faXmark';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '../../components/Button';
import { Chip } from '../../components/Chip';
import { InlineAlert } from '../../components/InlineAlert';
import type { GroupRestaurantProps } from '../../components/restaurant/RestaurantLoader';
import { VisitDaySheet } from '../../components/restaurant/VisitDaySheet';
import { Text } from '../../components/Text';
import { useRecordVisit } from '../../hooks/restaurant/useRecordVisit';
import { useDateFormatter } from '../../hooks/time/useDateFormatter';
import { createThemedStyles } from '../../theme/createThemedStyles';
import { getLocalDate } from '../../utils/dates';
import { DetailSection } from './DetailSection';

const COLLAPSED_VISIT_COUNT = 4;
/** A visit within these days invites a rating. */
const RECENT_DAY_COUNT = 7;

interface VisitsSectionProps extends GroupRestaurantProps {
  /** Until it loads, the section shows the last visit from the cached list. */
  visitDates: string[] | undefined;
  /** Undefined if the user has rated the restaurant. */
  onRate: (() => void) | undefined;
}

export function VisitsSection({
  group,
  restaurant,
  visitDates = restaurant.lastVisitedOn ? [restaurant.lastVisitedOn] : [],
  onRate,
}: VisitsSectionProps): ReactElement {
  const { t } = useTranslation('restaurantDetail');
  const styles = useStyles();
  const { formatDayLabel } = useDateFormatter();
  const { recordVisit, deleteVisit, isRecording } = useRecordVisit(group.id, restaurant.id);
  const [isExpanded, setIsExpanded] = useState(false);
  const [isChoosingDay, setIsChoosingDay] = useState(false);

  const listedDates = isExpanded ? visitDates : visitDates.slice(0, COLLAPSED_VISIT_COUNT);
  const isVisitedToday = restaurant.lastVisitedOn === getLocalDate();
  const hasRecentVisit = visitDates.some((date) => date >= getLocalDate(RECENT_DAY_COUNT));

  return (
    <DetailSection title={t('visits.title')}>
      <View style={styles.row}>
        {visitDates.length === 0 && (
          <Text variant="caption" color="textSecondary">
            {t('visits.none')}
          </Text>
        )}
        {listedDates.map((date) => (
          <Chip
            key={date}
            label={formatDayLabel(date)}
            accessibilityLabel={t('visits.remove', { date: formatDayLabel(date) })}
            trailingIcon={faXmark}
            onPress={() => void deleteVisit(date)}
          />
        ))}
        {listedDates.length < visitDates.length && (
          <Chip
            label={t('visits.showAll', { total: visitDates.length })}
            onPress={() => setIsExpanded(true)}
          />
        )}
      </View>
      {onRate && hasRecentVisit && (
        <InlineAlert
          tone="info"
          message={t('visits.invitation')}
          action={{ label: t('visits.rate'), onPress: onRate }}
        />
      )}
      <View style={styles.row}>
        {!isVisitedToday && (
          <Button
            label={t('visits.record')}
            icon={faCalendarCheck}
            variant="tinted"
            size="small"
            isLoading={isRecording}
            onPress={recordVisit}
          />
        )}
        <Button
          label={t('visits.recordEarlier')}
          variant="text"
          size="small"
          isDisabled={isRecording}
          onPress={() => setIsChoosingDay(true)}
        />
      </View>
      <VisitDaySheet
        isVisible={isChoosingDay}
        selectedDates={visitDates}
        onSelect={recordVisit}
        onClose={() => setIsChoosingDay(false)}
      />
    </DetailSection>
  );
}

const useStyles = createThemedStyles(({ spacing }) => ({
  row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: spacing.sm },
}));
