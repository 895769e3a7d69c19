import type { ReactElement } from 'react';

import { useVisibleCover } from '../hooks/safety/useVisibleCover';
import type { RestaurantResponse } from '../services/api/generatedApi';
import { getRestaurantAppearance, type TaggedRestaurant } from '../utils/tags';
import { EmojiPicture } from './EmojiPicture';
import { TILE_RADIUS_RATIO } from './IconTile';
import { Thumbnail } from './photo/Thumbnail';

const EMOJI_SIZE_RATIO = 0.56;
const MAX_RADIUS = 18;

interface RestaurantTileProps {
  restaurant: TaggedRestaurant & Partial<Pick<RestaurantResponse, 'cover'>>;
  size?: number;
}

export function RestaurantTile({ restaurant, size = 56 }: RestaurantTileProps): ReactElement {
  const borderRadius = Math.min(size * TILE_RADIUS_RATIO, MAX_RADIUS);
  const style = { width: size, height: size, borderRadius };
  const cover = useVisibleCover(restaurant.cover);
  if (cover) return <Thumbnail photo={cover} style={style} />;
  return (
    <EmojiPicture
      {...getRestaurantAppearance(restaurant)}
      emojiSize={Math.round(size * EMOJI_SIZE_RATIO)}
      style={style}
    />
  );
}
