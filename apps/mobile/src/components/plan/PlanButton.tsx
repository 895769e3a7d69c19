import { faCalendarCheck } from '@fortawesome/free-solid-svg-icons/faCalendarCheck';
import { faCalendarPlus } from '@fortawesome/free-solid-svg-icons/faCalendarPlus';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, type ButtonProps } from '../Button';

interface PlanButtonProps extends Pick<ButtonProps, 'variant' | 'style'> {
  groupId: string;
  restaurantId: string;
  pickMessageId?: string;
  /** The plan that already goes there. */
  planId?: string | null;
}

/** "Let's go", or "See the plan" once there is one. */
export function PlanButton({
  groupId,
  restaurantId,
  pickMessageId,
  planId,
  ...buttonProps
}: PlanButtonProps): ReactElement {
  const { t } = useTranslation('plan');
  const navigation = useNavigation();
  return (
    <Button
      {...buttonProps}
      label={t(planId ? 'seePlan' : 'letsGo')}
      icon={planId ? faCalendarCheck : faCalendarPlus}
      onPress={() =>
        planId
          ? navigation.navigate('Plan', { groupId, planId })
          : navigation.navigate('CreatePlan', { groupId, restaurantId, pickMessageId })
      }
    />
  );
}
