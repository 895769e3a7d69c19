import type { Device, NotificationChannelId } from '../../device/types';
import { createTaskQueue } from '../../utils/createTaskQueue';
import type { AcknowledgeNotificationsRequest, NotificationResponse } from '../api/generatedApi';
import { sendRequest, type RequestContext } from '../api/sendRequest';

/** Holds the id of the last notification under each display id. */
const DISPLAYED_IDS_KEY = 'notifications:displayedIds';
/** Each plan adds a display id, so the least recently used are dropped. */
const MAX_DISPLAYED_ID_COUNT = 500;

/** This module uses no store, because the background task runs without one. */
export interface InboxContext extends RequestContext {
  device: Device;
}

/** Keeps a slow fetch from undoing a later display or cancellation. */
const enqueueTask = createTaskQueue();

/** A newer notification replaces the displayed one of the same group, channel and plan. */
function getDisplayId(
  groupId: string,
  channel: NotificationChannelId,
  planId?: string | null,
): string {
  return [groupId, channel, planId].filter(Boolean).join(':');
}

async function readDisplayedIds(device: Device): Promise<Record<string, string>> {
  const storedText = await device.storage.getItem(DISPLAYED_IDS_KEY);
  return JSON.parse(storedText ?? '{}') as Record<string, string>;
}

/** The server repeats a notification until its acknowledgement arrives, also after a restart. */
async function displayOnce(device: Device, notification: NotificationResponse): Promise<void> {
  const { id, groupId, channel, planId, target, title, body } = notification;
  const displayId = getDisplayId(groupId, channel, planId);
  const { [displayId]: previousId, ...otherIds } = await readDisplayedIds(device);
  if (previousId === id) return;

  if (notification.isWithdrawn) return device.notifications.cancelNotifications([displayId]);
  await device.notifications.displayNotification({
    id: displayId,
    channelId: channel,
    title,
    body,
    data: { groupId, target, ...(planId && { planId }) },
  });
  const entries = Object.entries({ ...otherIds, [displayId]: id });
  const updatedIds = Object.fromEntries(entries.slice(-MAX_DISPLAYED_ID_COUNT));
  await device.storage.setItem(DISPLAYED_IDS_KEY, JSON.stringify(updatedIds));
}

/** If the request fails, the next fetch returns the notifications and acknowledges them again. */
export async function acknowledgeNotifications(
  context: RequestContext,
  notifications: NotificationResponse[],
): Promise<void> {
  if (notifications.length === 0) return;
  const body: AcknowledgeNotificationsRequest = {
    notificationIds: notifications.map(({ id }) => id),
  };
  await sendRequest({ url: '/notifications/acknowledgements', method: 'POST', body }, context);
}

export async function displayNotification(
  context: InboxContext,
  notification: NotificationResponse,
): Promise<void> {
  await enqueueTask(() => displayOnce(context.device, notification));
  await acknowledgeNotifications(context, [notification]);
}

/** Displays the unacknowledged notifications. After a failed request they stay on the server. */
export async function fetchNotifications(context: InboxContext): Promise<void> {
  const displayed = await enqueueTask(async () => {
    const result = await sendRequest({ url: '/notifications' }, context);
    const notifications = result.error ? [] : (result.data as NotificationResponse[]);
    for (const notification of notifications) await displayOnce(context.device, notification);
    return notifications;
  });
  await acknowledgeNotifications(context, displayed);
}

export function cancelNotifications(
  device: Device,
  groupId: string,
  channels: NotificationChannelId[],
): Promise<void> {
  const displayIds = channels.map((channel) => getDisplayId(groupId, channel));
  return enqueueTask(() => device.notifications.cancelNotifications(displayIds));
}

export function cancelPlanNotifications(device: Device, groupId: string): Promise<void> {
  return enqueueTask(async () => {
    const prefix = getDisplayId(groupId, 'plans');
    const displayIds = Object.keys(await readDisplayedIds(device));
    const planDisplayIds = displayIds.filter((displayId) => displayId.startsWith(prefix));
    if (planDisplayIds.length > 0) await device.notifications.cancelNotifications(planDisplayIds);
  });
}

export function clearNotifications(device: Device): Promise<void> {
  return enqueueTask(async () => {
    await device.notifications.cancelAllNotifications();
    await device.storage.removeItem(DISPLAYED_IDS_KEY);
  });
}
