import { useNavigation } from '@react-navigation/native';
import type { ReactElement, ReactNode } from 'react';

import { toApiError } from '../../services/api/apiError';
import type { GroupResponse, PlanResponse } from '../../services/api/generatedApi';
import { useGetPlanQuery } from '../../services/api/plansApi';
import { GroupLoader } from '../group/GroupLoader';
import { QueryState } from '../QueryState';
import { Screen } from '../Screen';
import { ScreenHeader } from '../ScreenHeader';
import { PlanSkeleton } from './PlanSkeleton';

export interface GroupPlanProps {
  group: GroupResponse;
  plan: PlanResponse;
}

interface PlanLoaderProps {
  groupId: string;
  planId: string;
  children: (props: GroupPlanProps) => ReactNode;
}

export function PlanLoader({ groupId, planId, children }: PlanLoaderProps): ReactElement {
  const navigation = useNavigation();
  const query = useGetPlanQuery({ groupId, planId });
  const plan = query.currentData;

  if (plan && toApiError(query.error).status !== 404) {
    return <GroupLoader groupId={groupId}>{(group) => children({ group, plan })}</GroupLoader>;
  }
  return (
    <Screen>
      <ScreenHeader onBack={navigation.goBack} />
      <QueryState query={query} skeleton={<PlanSkeleton />}>
        {() => null}
      </QueryState>
    </Screen>
  );
}
