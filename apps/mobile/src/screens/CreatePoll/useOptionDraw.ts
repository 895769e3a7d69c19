import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useToast } from '../../components/overlay/ToastProvider';
import { useRestaurantFilter } from '../../hooks/restaurant/useRestaurantFilter';
import { drawSample } from '../../utils/drawSample';

const MIN_DRAW_SIZE = 3;

export interface OptionDraw {
  /** Replaces `optionCount` options with random restaurants that match the group's filter. */
  drawOptions(optionCount?: number): Promise<void>;
  isDrawing: boolean;
}

export function useOptionDraw(groupId: string, onDrawn: (ids: string[]) => void): OptionDraw {
  const { t } = useTranslation('restaurants');
  const showToast = useToast();
  const { findCurrentMatches } = useRestaurantFilter(groupId);
  const [isDrawing, setIsDrawing] = useState(false);

  async function drawOptions(optionCount = 0): Promise<void> {
    setIsDrawing(true);
    const matches = await findCurrentMatches();
    setIsDrawing(false);
    if (matches === null) return showToast({ message: t('location.unavailable'), tone: 'error' });
    onDrawn(drawSample(matches, Math.max(MIN_DRAW_SIZE, optionCount)).map(({ id }) => id));
  }

  return { drawOptions, isDrawing };
}
