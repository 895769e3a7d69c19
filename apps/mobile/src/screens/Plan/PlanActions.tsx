import { faCalendarPlus } from '@fortawesome/free-solid-svg-icons/faCalendarPlus';
import { faCalendarXmark } from '@fortawesome/free-solid-svg-icons/faCalendarXmark';
import { faLink } from '@fortawesome/free-solid-svg-icons/faLink';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ActionTileRow, type TileAction } from '../../components/ActionTileRow';
import { GuestSheet } from '../../components/guest/GuestSheet';
import type { GroupPlanProps } from '../../components/plan/PlanLoader';
import { useContactActions } from '../../hooks/restaurant/useContactActions';
import type { CityResponse, RestaurantResponse } from '../../services/api/generatedApi';
import { useCalendarExport } from './useCalendarExport';

export function PlanActions({
  group,
  plan,
  saved,
}: GroupPlanProps & { saved: RestaurantResponse | undefined }): ReactElement {
  const { t } = useTranslation(['plan', 'guests']);
  const [isGuestSheetVisible, setIsGuestSheetVisible] = useState(false);
  const { exportPlan, isExporting } = useCalendarExport(group.id, plan.id);
  const isCancelled = plan.status === 'cancelled';
  const planActions: TileAction[] = [
    {
      label: t(isCancelled ? 'calendar.update' : 'calendar.add'),
      icon: isCancelled ? faCalendarXmark : faCalendarPlus,
      isLoading: isExporting,
      onPress: exportPlan,
    },
    { label: t('guests:action'), icon: faLink, onPress: () => setIsGuestSheetVisible(true) },
  ];

  return (
    <>
      {saved && !isCancelled ? (
        <RestaurantActions restaurant={saved} city={group.city} planActions={planActions} />
      ) : (
        <ActionTileRow actions={planActions} />
      )}
      <GuestSheet
        groupId={group.id}
        mealId={plan.id}
        isVisible={isGuestSheetVisible}
        onClose={() => setIsGuestSheetVisible(false)}
      />
    </>
  );
}

interface RestaurantActionsProps {
  restaurant: RestaurantResponse;
  city: CityResponse;
  planActions: TileAction[];
}

function RestaurantActions({
  restaurant,
  city,
  planActions,
}: RestaurantActionsProps): ReactElement {
  const { contactActions, mapAppSheet } = useContactActions(restaurant, city);
  return (
    <>
      <ActionTileRow actions={[...contactActions, ...planActions]} />
      {mapAppSheet}
    </>
  );
}
