import type { ReactElement } from 'react';

import { getRestaurantAppearance, type TaggedRestaurant } from '../../utils/tags';
import { EmojiPicture } from '../EmojiPicture';

const EMOJI_SIZE_RATIO = 0.6;
const UNDECIDED_APPEARANCE = { emoji: '🎲', hue: 'blue' } as const;

interface PlanCoverProps {
  restaurant: TaggedRestaurant | null;
  height: number;
  /** Extends the cover under the status bar. */
  topInset?: number;
}

export function PlanCover({ restaurant, height, topInset = 0 }: PlanCoverProps): ReactElement {
  return (
    <EmojiPicture
      {...(restaurant ? getRestaurantAppearance(restaurant) : UNDECIDED_APPEARANCE)}
      emojiSize={Math.round(height * EMOJI_SIZE_RATIO)}
      style={{ height: height + topInset, paddingTop: topInset }}
    />
  );
}
