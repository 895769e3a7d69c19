import { faChevronDown } from '@fortawesome/free-solid-svg-icons/faChevronDown';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { RECENT_VISIT_DAY_COUNT, type RestaurantFilter } from '../../utils/restaurantFilter';
import { joinDetails } from '../../utils/text';
import { Chip } from '../Chip';
import { ActionSheet } from '../overlay/ActionSheet';

type VisitCondition = RestaurantFilter['visit'];

const VISIT_CONDITIONS: readonly VisitCondition[] = [null, 'never', 'notRecent'];

interface VisitChipProps {
  value: VisitCondition;
  onChange(value: VisitCondition): void;
  countMatches(value: VisitCondition): number | undefined;
  tone?: 'default' | 'onGradient';
}

/** One chip with a menu. A chip per condition would push the tag chips off the screen. */
export function VisitChip({
  value,
  onChange,
  countMatches,
  ...chipProps
}: VisitChipProps): ReactElement {
  const { t } = useTranslation('restaurants');
  const [isMenuVisible, setIsMenuVisible] = useState(false);
  const getLabel = (condition: VisitCondition): string =>
    t(`filter.${condition ?? 'anyVisit'}`, { dayCount: RECENT_VISIT_DAY_COUNT });

  return (
    <>
      <Chip
        {...chipProps}
        label={value ? getLabel(value) : t('filter.visit')}
        count={value ? countMatches(value) : undefined}
        trailingIcon={faChevronDown}
        isSelected={value !== null}
        onPress={() => setIsMenuVisible(true)}
      />
      <ActionSheet
        isVisible={isMenuVisible}
        onClose={() => setIsMenuVisible(false)}
        title={t('filter.visit')}
        actions={VISIT_CONDITIONS.map((condition) => ({
          label: joinDetails([getLabel(condition), countMatches(condition)?.toString()]),
          isSelected: condition === value,
          onPress: () => onChange(condition),
        }))}
      />
    </>
  );
}
