import { faCircleInfo } from '@fortawesome/free-solid-svg-icons/faCircleInfo';
import { faLocationArrow } from '@fortawesome/free-solid-svg-icons/faLocationArrow';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button } from '../../components/Button';
import type { GroupRestaurantProps } from '../../components/restaurant/RestaurantLoader';
import { useDirections } from '../../hooks/restaurant/useDirections';
import { spacing } from '../../theme/tokens';

export function ResultActions({ group, restaurant }: GroupRestaurantProps): ReactElement {
  const { t } = useTranslation(['facts', 'pick']);
  const navigation = useNavigation();
  const { openDirections, mapAppSheet } = useDirections(restaurant, group.city);
  const params = { groupId: group.id, restaurantId: restaurant.id };

  return (
    <View style={styles.row}>
      <Button
        label={t('directions')}
        icon={faLocationArrow}
        variant="tinted"
        size="medium"
        onPress={openDirections}
        style={styles.button}
      />
      <Button
        label={t('pick:details')}
        icon={faCircleInfo}
        variant="tinted"
        size="medium"
        onPress={() => navigation.navigate('RestaurantDetail', params)}
        style={styles.button}
      />
      {mapAppSheet}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.sm },
  button: { flexGrow: 1 },
});
