import { faCalendarXmark } from '@fortawesome/free-solid-svg-icons/faCalendarXmark';
import { faPen } from '@fortawesome/free-solid-svg-icons/faPen';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { FloatingHeader } from '../../components/FloatingHeader';
import { useConfirm } from '../../components/overlay/DialogProvider';
import type { GroupPlanProps } from '../../components/plan/PlanLoader';
import { usePlanTitle } from '../../hooks/plan/usePlanTitle';
import { useErrorToast } from '../../hooks/request/useErrorToast';
import { useCancelPlanMutation } from '../../services/api/plansApi';

export function PlanHeader({
  group,
  plan,
  ...headerProps
}: GroupPlanProps & { isOpaque: boolean; hasPhoto: boolean }): ReactElement {
  const { t } = useTranslation('plan');
  const navigation = useNavigation();
  const confirm = useConfirm();
  const showErrorToast = useErrorToast();
  const getTitle = usePlanTitle();
  const [cancelPlan, { isLoading }] = useCancelPlanMutation();
  const target = { groupId: group.id, planId: plan.id };

  async function confirmCancellation(): Promise<void> {
    const isConfirmed = await confirm({
      title: t('cancel.title'),
      message: t('cancel.message'),
      confirmLabel: t('cancel.action'),
      cancelLabel: t('cancel.keep'),
      isDestructive: true,
      icon: faCalendarXmark,
    });
    if (isConfirmed) await cancelPlan(target).unwrap().catch(showErrorToast);
  }

  const actions = [
    {
      label: t('form.editTitle'),
      icon: faPen,
      onPress: () => navigation.navigate('EditPlan', target),
    },
    {
      label: t('cancel.action'),
      icon: faCalendarXmark,
      isDestructive: true,
      onPress: confirmCancellation,
    },
  ];

  return (
    <FloatingHeader
      title={getTitle(plan)}
      {...headerProps}
      actions={plan.canManage && plan.status === 'scheduled' ? actions : []}
      isLoading={isLoading}
    />
  );
}
