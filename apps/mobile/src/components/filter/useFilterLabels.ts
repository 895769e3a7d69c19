import { useTranslation } from 'react-i18next';

import type { FilterResult } from '../../hooks/filter/useFilterResult';
import { useAreaName } from '../../hooks/restaurant/useAreaName';
import { useLanguage } from '../../i18n/useLanguage';
import type { Diet, PlanSummary, Radius } from '../../services/api/generatedApi';
import { findAreaAt } from '../../utils/filters/options';
import { createPlanTimeFormatter } from '../../utils/plans/planTimeFormatter';
import { formatPriceBand } from '../../utils/price';
import { useTagLabel } from '../../utils/tags';

export interface FilterLabels {
  getTagLabel(tag: string): string;
  getDietLabel(diet: Diet): string;
  getPriceLabel(band: number): string;
  getAreaLabel(area: string): string;
  /** "Near me" or "Near Ebisu" */
  getCenterLabel(center: Radius['center']): string;
  /** "Open now" or "Open Fri 7:30 PM" */
  getOpenLabel(plan?: PlanSummary): string;
}

export function useFilterLabels({ group, context, restaurants }: FilterResult): FilterLabels {
  const { t } = useTranslation(['filters', 'facts']);
  const language = useLanguage();
  const getTagLabel = useTagLabel();
  const getAreaName = useAreaName();

  const getAreaLabel = (area: string): string =>
    getAreaName(restaurants.find((restaurant) => restaurant.area === area) ?? {}) ?? area;

  return {
    getTagLabel,
    getAreaLabel,
    getDietLabel: (diet) => t(`facts:diets.${diet}`),
    getPriceLabel: (band) => formatPriceBand(band, group?.city.countryCode ?? '') ?? '',
    getCenterLabel(center) {
      if (center === null) return t('nearMe');
      const area = findAreaAt(restaurants, center);
      return area ? t('nearArea', { area: getAreaLabel(area) }) : t('nearPoint');
    },
    getOpenLabel(plan) {
      if (!plan) return t('openNow');
      const { formatRelative } = createPlanTimeFormatter(language, context.city, Date.now());
      return t('openAt', { time: formatRelative(plan.startsAt) });
    },
  };
}
