import type { ReactElement } from 'react';

import { useVisibleCover } from '../../hooks/safety/useVisibleCover';
import type { RestaurantResponse } from '../../services/api/generatedApi';
import { getRestaurantAppearance, type TaggedRestaurant } from '../../utils/tags';
import { EmojiPicture } from '../EmojiPicture';
import { Thumbnail } from '../photo/Thumbnail';

const EMOJI_SIZE_RATIO = 0.6;
const UNDECIDED_APPEARANCE = { emoji: '🎲', hue: 'blue' } as const;

interface RestaurantCoverProps {
  restaurant: (TaggedRestaurant & Partial<Pick<RestaurantResponse, 'cover'>>) | null;
  height: number;
  /** Extends the cover under the status bar. */
  topInset?: number;
}

/** The cover photo or the emoji, as wide as its parent. Null stands for a place not yet chosen. */
export function RestaurantCover({
  restaurant,
  height,
  topInset = 0,
}: RestaurantCoverProps): ReactElement {
  const style = { height: height + topInset, paddingTop: topInset };
  const cover = useVisibleCover(restaurant?.cover);
  if (cover) return <Thumbnail photo={cover} size="full" style={style} />;
  return (
    <EmojiPicture
      {...(restaurant ? getRestaurantAppearance(restaurant) : UNDECIDED_APPEARANCE)}
      emojiSize={Math.round(height * EMOJI_SIZE_RATIO)}
      style={style}
    />
  );
}
