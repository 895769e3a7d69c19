import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../components/Button';
import { Sheet } from '../../components/overlay/Sheet';
import { RestaurantSearchList } from '../../components/restaurant/RestaurantSearchList';
import { SelectablePlaceRow } from '../../components/restaurant/SelectablePlaceRow';
import { useRestaurantSubtitle } from '../../hooks/restaurant/useRestaurantSubtitle';
import type { RestaurantResponse } from '../../services/api/generatedApi';
import { LIMITS } from '../../services/api/generatedLimits';
import { getFullName } from '../../utils/restaurantName';
import { joinDetails } from '../../utils/text';
import { toggleItem } from '../../utils/toggleItem';

const { minItems: min, maxItems: max } = LIMITS.CreatePollRequest.restaurantIds;

export interface OptionSelection {
  groupId: string;
  restaurants: RestaurantResponse[];
  selectedIds: string[];
  onChange(selectedIds: string[]): void;
}

interface OptionSheetProps extends OptionSelection {
  isVisible: boolean;
  onClose(): void;
}

export function OptionSheet({ isVisible, onClose, ...selection }: OptionSheetProps): ReactElement {
  const { t } = useTranslation(['poll', 'common']);
  const selectedCount = selection.selectedIds.length;
  const hint = t(selectedCount < max ? 'create.optionRange' : 'create.full', { min, max });

  return (
    <Sheet
      isVisible={isVisible}
      onClose={onClose}
      title={t('create.chooseTitle')}
      message={hint}
      isScrollable={false}
      footer={
        <Button
          label={joinDetails([t('common:done'), t('create.selectedCount', { selectedCount, max })])}
          accessibilityLabel={t('common:done')}
          onPress={onClose}
        />
      }
    >
      <OptionList {...selection} />
    </Sheet>
  );
}

function OptionList({
  groupId,
  restaurants,
  selectedIds,
  onChange,
}: OptionSelection): ReactElement {
  const formatSubtitle = useRestaurantSubtitle(groupId);

  function renderRow(restaurant: RestaurantResponse): ReactElement {
    const isSelected = selectedIds.includes(restaurant.id);
    return (
      <SelectablePlaceRow
        place={restaurant}
        title={getFullName(restaurant)}
        subtitle={formatSubtitle(restaurant)}
        isSelected={isSelected}
        isDisabled={!isSelected && selectedIds.length >= max}
        onToggle={() => onChange(toggleItem(selectedIds, restaurant.id))}
      />
    );
  }

  return <RestaurantSearchList restaurants={restaurants} renderRow={renderRow} />;
}
