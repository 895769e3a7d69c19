import { faCalendarPlus } from '@fortawesome/free-solid-svg-icons/faCalendarPlus';
import { faCalendarXmark } from '@fortawesome/free-solid-svg-icons/faCalendarXmark';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ActionTileRow, type TileAction } from '../../components/ActionTileRow';
import type { GroupPlanProps } from '../../components/plan/PlanLoader';
import { useContactActions } from '../../hooks/restaurant/useContactActions';
import type { CityResponse, RestaurantResponse } from '../../services/api/generatedApi';
import { useCalendarExport } from './useCalendarExport';

export function PlanActions({
  group,
  plan,
  saved,
}: GroupPlanProps & { saved: RestaurantResponse | undefined }): ReactElement {
  const { t } = useTranslation('plan');
  const { exportPlan, isExporting } = useCalendarExport(group.id, plan.id);
  const isCancelled = plan.status === 'cancelled';
  const planActions: TileAction[] = [
    {
      label: t(isCancelled ? 'calendar.update' : 'calendar.add'),
      icon: isCancelled ? faCalendarXmark : faCalendarPlus,
      isLoading: isExporting,
      onPress: exportPlan,
    },
  ];

  return saved && !isCancelled ? (
    <RestaurantActions restaurant={saved} city={group.city} planActions={planActions} />
  ) : (
    <ActionTileRow actions={planActions} />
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
