import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';

import { PlanLoader, type GroupPlanProps } from '../../components/plan/PlanLoader';
import type { RootScreenProps } from '../../navigation/types';
import { useUpdatePlanMutation } from '../../services/api/plansApi';
import { PlanForm, type PlanValues } from './PlanForm';

export function EditPlanScreen({ route }: RootScreenProps<'EditPlan'>): ReactElement {
  return <PlanLoader {...route.params}>{(props) => <PlanEditor {...props} />}</PlanLoader>;
}

function PlanEditor({ group, plan }: GroupPlanProps): ReactElement {
  const navigation = useNavigation();
  const [updatePlan] = useUpdatePlanMutation();
  const [initialValues] = useState<PlanValues>({
    restaurantId: plan.restaurant?.id ?? null,
    startTime: Date.parse(plan.startsAt),
    note: plan.note ?? '',
  });

  /** Sends only the edited fields, which keeps another member's concurrent edit of the others. */
  async function savePlan(values: PlanValues): Promise<() => void> {
    const isEdited = (name: keyof PlanValues): boolean => values[name] !== initialValues[name];
    const updatePlanRequest = {
      restaurantId: isEdited('restaurantId') ? values.restaurantId : null,
      startsAt: isEdited('startTime') ? new Date(values.startTime).toISOString() : null,
      note: isEdited('note') ? values.note : null,
    };
    await updatePlan({ groupId: group.id, planId: plan.id, updatePlanRequest }).unwrap();
    return navigation.goBack;
  }

  return <PlanForm group={group} plan={plan} initialValues={initialValues} savePlan={savePlan} />;
}
