import { faCalendarDay } from '@fortawesome/free-solid-svg-icons/faCalendarDay';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useTheme } from '../../theme/useTheme';
import { getRestaurantAppearance, type TaggedRestaurant } from '../../utils/tags';
import { Gradient } from '../Gradient';
import { Icon } from '../Icon';

const ICON_SIZE_RATIO = 0.46;

interface PlanCoverProps {
  restaurant: TaggedRestaurant | null;
  height: number;
  /** Extends the cover under the status bar. */
  topInset?: number;
}

export function PlanCover({ restaurant, height, topInset = 0 }: PlanCoverProps): ReactElement {
  const { gradients } = useTheme();
  const appearance = restaurant && getRestaurantAppearance(restaurant);
  return (
    <View style={[styles.cover, { height: height + topInset, paddingTop: topInset }]}>
      <Gradient colors={gradients[appearance?.hue ?? 'blue']} />
      <Icon
        icon={appearance?.icon ?? faCalendarDay}
        size={height * ICON_SIZE_RATIO}
        color="onFill"
      />
    </View>
  );
}

const styles = StyleSheet.create({ cover: { alignItems: 'center', justifyContent: 'center' } });
