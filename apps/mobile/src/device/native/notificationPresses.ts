import notifee, { type Event, EventType, type Notification } from '@notifee/react-native';
import { v4 as createUuid } from 'uuid';

import type { NotificationData, NotificationsAdapter } from '../types';

type PressListener = (data: NotificationData) => void;

/** Notification ids are reused for replacement, so `displayId` identifies one display of one. */
export function addDisplayId(data: NotificationData): NotificationData {
  return { ...data, displayId: createUuid() };
}

/**
 * Notifee reports a press as a foreground event, a background event or the initial notification,
 * and the press that launches the app can arrive as two of them, before any listener exists.
 */
export function createPressSubscriber(): NotificationsAdapter['subscribeToPresses'] {
  const listeners = new Set<PressListener>();
  const reportedDisplayIds = new Set<string>();
  let pendingData: NotificationData | undefined;

  function flushPendingPress(): void {
    const data = pendingData;
    if (data && listeners.size > 0) {
      pendingData = undefined;
      listeners.forEach((listener) => listener(data));
    }
  }

  function reportPress(notification: Notification | undefined): void {
    const { displayId, ...data } = (notification?.data ?? {}) as NotificationData;
    if (displayId && !reportedDisplayIds.has(displayId)) {
      reportedDisplayIds.add(displayId);
      pendingData = data;
      flushPendingPress();
    }
  }

  async function handleEvent({ type, detail }: Event): Promise<void> {
    if (type === EventType.PRESS) {
      reportPress(detail.notification);
    }
  }

  notifee.onForegroundEvent(handleEvent);
  notifee.onBackgroundEvent(handleEvent);

  return (listener) => {
    listeners.add(listener);
    flushPendingPress();
    // Read here and not at startup, because a background launch has no Android activity to ask.
    void notifee.getInitialNotification().then((initial) => reportPress(initial?.notification));
    return () => {
      listeners.delete(listener);
    };
  };
}
