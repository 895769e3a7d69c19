import { createThemedStyles } from '../../../theme/createThemedStyles';
import { MIN_TOUCH_SIZE } from '../../../theme/tokens';

export const AVATAR_SIZE = 30;
export const BUBBLE_RADIUS = 20;
const TAIL_RADIUS = 6;

export const useBubbleStyles = createThemedStyles(({ colors }) => ({
  received: {
    borderRadius: BUBBLE_RADIUS,
    borderBottomLeftRadius: TAIL_RADIUS,
    backgroundColor: colors.surface,
  },
  own: {
    borderRadius: BUBBLE_RADIUS,
    borderBottomRightRadius: TAIL_RADIUS,
    backgroundColor: colors.primaryFill,
  },
  padded: { maxWidth: '100%', paddingHorizontal: 14, paddingVertical: 9 },
  touchTarget: { minHeight: MIN_TOUCH_SIZE, justifyContent: 'center' },
  outlined: { borderWidth: 1, borderColor: colors.border, backgroundColor: colors.background },
}));
