import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { NoteChip } from '../../../components/NoteChip';
import { RatingSummary } from '../../../components/RatingSummary';
import { HoursLine } from '../../../components/restaurant/HoursLine';
import { Text } from '../../../components/Text';
import type { RestaurantFacts } from '../../../hooks/restaurant/useRestaurantFacts';
import type { RestaurantResponse } from '../../../services/api/generatedApi';
import { spacing } from '../../../theme/tokens';

interface OptionDetailsProps {
  restaurant: RestaurantResponse;
  facts: RestaurantFacts;
}

/** What a voter compares: the rating, price, distance and hours, and their own note. */
export function OptionDetails({ restaurant, facts }: OptionDetailsProps): ReactElement {
  const { averageRating, note } = restaurant;
  return (
    <>
      <View style={styles.facts}>
        {averageRating !== null && <RatingSummary average={averageRating} variant="micro" />}
        {facts.priceAndDistance !== '' && (
          <Text variant="micro" style={styles.text}>
            {facts.priceAndDistance}
          </Text>
        )}
      </View>
      <HoursLine summary={facts.hours} />
      {note ? <NoteChip text={note} style={styles.note} /> : null}
    </>
  );
}

const styles = StyleSheet.create({
  facts: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: spacing.sm },
  text: { flexShrink: 1 },
  note: { marginTop: spacing.xxs },
});
