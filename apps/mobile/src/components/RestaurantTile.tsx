import type { ReactElement } from 'react';

import { getRestaurantAppearance, type TaggedRestaurant } from '../utils/tags';
import { IconTile } from './IconTile';

interface RestaurantTileProps {
  restaurant: TaggedRestaurant;
  size?: number;
}

export function RestaurantTile({ restaurant, size = 56 }: RestaurantTileProps): ReactElement {
  return <IconTile {...getRestaurantAppearance(restaurant)} size={size} />;
}
