import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useToast } from '../../components/overlay/ToastProvider';
import { useRestaurantFilter } from '../../hooks/restaurant/useRestaurantFilter';
import type { PlanSummary, RestaurantResponse } from '../../services/api/generatedApi';
import { LIMITS } from '../../services/api/generatedLimits';
import { drawSample } from '../../utils/drawSample';
import { getOpeningState } from '../../utils/hours/openingStatus';

const MIN_DRAW_SIZE = 3;

export interface OptionDraw {
  /** Replaces `optionCount` options with random restaurants that match the group's filter. */
  drawOptions(optionCount?: number): Promise<void>;
  isDrawing: boolean;
}

export function useOptionDraw(
  groupId: string,
  plan: PlanSummary | undefined,
  onDrawn: (ids: string[]) => void,
): OptionDraw {
  const { t } = useTranslation('restaurants');
  const showToast = useToast();
  const { context, findCurrentMatches } = useRestaurantFilter(groupId);
  const [isDrawing, setIsDrawing] = useState(false);

  /** Excludes those closed at the time of `plan`, unless that leaves too few for a poll. */
  function selectCandidates(matches: RestaurantResponse[]): RestaurantResponse[] {
    if (!plan) return matches;
    const mealTime = Date.parse(plan.startsAt);
    const candidates = matches.filter(
      ({ hours }) => getOpeningState(hours, context.city, mealTime) !== 'closed',
    );
    return candidates.length >= LIMITS.CreatePollRequest.restaurantIds.minItems
      ? candidates
      : matches;
  }

  async function drawOptions(optionCount = 0): Promise<void> {
    setIsDrawing(true);
    const matches = await findCurrentMatches();
    setIsDrawing(false);
    if (matches === null) return showToast({ message: t('location.unavailable'), tone: 'error' });
    const drawSize = Math.max(MIN_DRAW_SIZE, optionCount);
    onDrawn(drawSample(selectCandidates(matches), drawSize).map(({ id }) => id));
  }

  return { drawOptions, isDrawing };
}
