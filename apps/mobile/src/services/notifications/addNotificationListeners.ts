import type { StartListening } from '../../startup/createListeners';
import { clearGroupCache } from '../../store/clearGroupCache';
import { signedOut } from '../../store/sessionSlice';
import { groupsApi, selectGroup } from '../api/groupsApi';
import { getLastSequenceNumber } from '../feed/groupSummary';
import { cancelNotifications, cancelPlanNotifications, clearNotifications } from './inbox';
import { cancelChatNotifications } from './notificationThunks';

/** Cancels the displayed notifications that have become irrelevant. */
export function addNotificationListeners(startListening: StartListening): void {
  startListening({
    actionCreator: signedOut,
    effect: async (_action, { extra: { device } }) => {
      await Promise.all([
        clearNotifications(device),
        device.reminders.setReminders([]),
        device.notifications.setBackgroundFetchEnabled(false),
      ]);
    },
  });

  startListening({
    actionCreator: clearGroupCache,
    effect: async ({ payload: groupId }, { extra: { device } }) => {
      await cancelNotifications(device, groupId, ['messages', 'activity', 'requests']);
      await cancelPlanNotifications(device, groupId);
    },
  });

  // Covers what the user did on another device while this one had no connection.
  startListening({
    matcher: groupsApi.endpoints.listGroups.matchFulfilled,
    effect: ({ payload: { groups } }, { dispatch, getOriginalState, extra: { device } }) => {
      const previousState = getOriginalState();
      for (const group of groups) {
        const previous = selectGroup(previousState, group.id);
        // A response that predates a message says nothing about that message's notification.
        if (!previous || getLastSequenceNumber(previous) > getLastSequenceNumber(group)) continue;
        if (group.unreadCount === 0) dispatch(cancelChatNotifications(group.id));
        if (previous.pendingRequestCount > 0 && group.pendingRequestCount === 0) {
          cancelNotifications(device, group.id, ['requests']).catch(
            device.crashReporter.reportError,
          );
        }
      }
    },
  });
}
