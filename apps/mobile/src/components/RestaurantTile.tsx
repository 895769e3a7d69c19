import type { ReactElement } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';

import { getRestaurantAppearance, type TaggedRestaurant } from '../utils/tags';
import { IconTile } from './IconTile';

interface RestaurantTileProps {
  restaurant: TaggedRestaurant;
  size?: number;
  style?: StyleProp<ViewStyle>;
}

export function RestaurantTile({
  restaurant,
  size = 56,
  style,
}: RestaurantTileProps): ReactElement {
  return <IconTile {...getRestaurantAppearance(restaurant)} size={size} style={style} />;
}
