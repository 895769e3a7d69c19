import { useTranslation } from 'react-i18next';

import { useToast } from '../../../components/overlay/ToastProvider';
import type { GroupRestaurantProps } from '../../../components/restaurant/RestaurantLoader';
import type { UpdateFactsRequest } from '../../../services/api/generatedApi';
import { useUpdateFactsMutation } from '../../../services/api/restaurantsApi';

export interface FactsSheetProps extends GroupRestaurantProps {
  isVisible: boolean;
  onClose(): void;
}

/** Pass only the edited fields: each one replaces another member's value and the catalog's. */
export function useUpdateFacts({
  group,
  restaurant,
  onClose,
}: FactsSheetProps): (changes: UpdateFactsRequest) => Promise<void> {
  const { t } = useTranslation('restaurantDetail');
  const showToast = useToast();
  const [updateFacts] = useUpdateFactsMutation();

  return async (updateFactsRequest) => {
    if (Object.keys(updateFactsRequest).length > 0) {
      const target = { groupId: group.id, restaurantId: restaurant.id };
      await updateFacts({ ...target, updateFactsRequest }).unwrap();
      showToast({ message: t('edit.saved') });
    }
    onClose();
  };
}
