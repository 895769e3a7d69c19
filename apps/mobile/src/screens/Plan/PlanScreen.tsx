import { useEffect, type ReactElement } from 'react';

import { PlanLoader } from '../../components/plan/PlanLoader';
import type { RootScreenProps } from '../../navigation/types';
import { syncGroup } from '../../services/feed/syncGroup';
import { useAppDispatch } from '../../store/hooks';
import { PlanDetail } from './PlanDetail';

export function PlanScreen({ route }: RootScreenProps<'Plan'>): ReactElement {
  const { groupId, planId, isRecordingVisit = false } = route.params;
  const dispatch = useAppDispatch();
  // A notification about a move can open the screen before the socket has connected.
  useEffect(() => void dispatch(syncGroup(groupId)), [dispatch, groupId]);

  return (
    <PlanLoader groupId={groupId} planId={planId}>
      {(props) => <PlanDetail {...props} isRecordingInitially={isRecordingVisit} />}
    </PlanLoader>
  );
}
