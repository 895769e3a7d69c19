import { createThemedStyles } from '../../../theme/createThemedStyles';
import { BUBBLE_RADIUS } from '../rows/bubbleStyles';

export const usePhotoFrameStyles = createThemedStyles(({ colors, spacing }) => ({
  frame: {
    maxWidth: '100%',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    padding: spacing.sm,
    overflow: 'hidden',
    borderRadius: BUBBLE_RADIUS,
    backgroundColor: colors.surface,
  },
}));
