import { CommonActions } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { v4 as createUuid } from 'uuid';

import { GroupLoader } from '../../components/group/GroupLoader';
import { useCurrentMinute } from '../../hooks/time/useCurrentMinute';
import type { RootScreenProps } from '../../navigation/types';
import { useCreatePlanMutation } from '../../services/api/plansApi';
import { waitForSync } from '../../services/feed/syncGroup';
import { useAppDispatch } from '../../store/hooks';
import { PlanForm, type PlanValues } from './PlanForm';
import { getDefaultStart } from './timeChoices';

export function CreatePlanScreen({
  navigation,
  route,
}: RootScreenProps<'CreatePlan'>): ReactElement {
  const { groupId, restaurantId = null, pickMessageId } = route.params;
  const dispatch = useAppDispatch();
  const now = useCurrentMinute();
  const [createPlan] = useCreatePlanMutation();
  // One id for every attempt, so a retry after a lost response makes no second plan.
  const [clientMessageId] = useState(() => createUuid());

  /** Back from the plan must not return to the form, or to the dice that led to it. */
  function openPlan(planId: string, needsPoll: boolean): void {
    navigation.dispatch((state) => {
      const routes = [
        ...state.routes.filter(({ name }) => name !== 'CreatePlan' && name !== 'Pick'),
        { key: createUuid(), name: 'Plan', params: { groupId, planId } },
        ...(needsPoll
          ? [{ key: createUuid(), name: 'CreatePoll', params: { groupId, planId, isRandom: true } }]
          : []),
      ];
      return CommonActions.reset({ ...state, index: routes.length - 1, routes });
    });
  }

  async function savePlan({ startTime, ...values }: PlanValues): Promise<() => void> {
    const createPlanRequest = {
      ...values,
      clientMessageId,
      startsAt: new Date(startTime).toISOString(),
      pickMessageId: values.restaurantId === restaurantId ? pickMessageId : null,
    };
    const plan = await createPlan({ groupId, createPlanRequest }).unwrap();
    // The poll form reads the plan from the group's summary.
    await dispatch(waitForSync(groupId));
    return () => openPlan(plan.id, !plan.restaurant);
  }

  return (
    <GroupLoader groupId={groupId}>
      {(group) => (
        <PlanForm
          group={group}
          initialValues={{
            restaurantId,
            startTime: getDefaultStart(group.city.timeZone, now),
            note: '',
          }}
          savePlan={savePlan}
        />
      )}
    </GroupLoader>
  );
}
