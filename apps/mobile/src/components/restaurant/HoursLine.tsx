import type { ReactElement } from 'react';

import type { HoursSummary } from '../../hooks/restaurant/useHoursSummary';
import { Text } from '../Text';

const STRONG_VARIANTS = { caption: 'captionStrong', label: 'labelStrong' } as const;

interface HoursLineProps {
  summary: HoursSummary;
  /** Follows the hours, or stands alone if they are unknown. */
  details?: string | null;
  variant?: keyof typeof STRONG_VARIANTS;
}

/** "Open until 11 PM · 220 m". Renders nothing if both parts are missing. */
export function HoursLine({
  summary: { state, text },
  details,
  variant = 'caption',
}: HoursLineProps): ReactElement | null {
  if (!text && !details) return null;
  return (
    <Text variant={variant} color="textSecondary">
      {text && (
        <Text variant={STRONG_VARIANTS[variant]} color={state === 'open' ? 'successText' : 'error'}>
          {text}
        </Text>
      )}
      {text && details ? ' · ' : ''}
      {details}
    </Text>
  );
}
