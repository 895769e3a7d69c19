import type { NotificationData } from '../../device/types';
import { navigationRef } from '../../navigation/navigationRef';
import type { NotificationResponse } from '../api/generatedApi';

/** The Group screen loads a group that is not cached yet, and explains one that is gone. */
export function openNotificationTarget(data: NotificationData): void {
  const { groupId, target } = data as Pick<NotificationResponse, 'groupId' | 'target'>;
  const { planId = '' } = data;
  if (target === 'groups') navigationRef.navigate('Tabs', { screen: 'Groups' }, { pop: true });
  else if (target === 'plan') navigationRef.navigate('Plan', { groupId, planId }, { pop: true });
  else navigationRef.navigate('Group', { groupId, tab: target }, { pop: true });
}
