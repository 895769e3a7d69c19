import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { NoteChip } from '../../../components/NoteChip';
import { RatingSummary } from '../../../components/RatingSummary';
import { Text } from '../../../components/Text';
import type { RestaurantResponse } from '../../../services/api/generatedApi';
import { spacing } from '../../../theme/tokens';

interface OptionDetailsProps {
  restaurant: RestaurantResponse;
  facts: string;
}

/** What a voter compares: the rating, `facts`, and the viewer's own note. */
export function OptionDetails({ restaurant, facts }: OptionDetailsProps): ReactElement {
  const { averageRating, note } = restaurant;
  return (
    <>
      <View style={styles.facts}>
        {averageRating !== null && <RatingSummary average={averageRating} variant="micro" />}
        {facts !== '' && (
          <Text variant="micro" style={styles.text}>
            {facts}
          </Text>
        )}
      </View>
      {note ? <NoteChip text={note} style={styles.note} /> : null}
    </>
  );
}

const styles = StyleSheet.create({
  facts: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: spacing.sm },
  text: { flexShrink: 1 },
  note: { marginTop: spacing.xxs },
});
