import type {
  LocalNotification,
  NotificationData,
  NotificationsAdapter,
} from '../../src/device/types';
import { createEmitter } from './createEmitter';
import { createFakePermission } from './createFakePermission';
import type { FakeDeviceStore } from './fakeDeviceStore';

interface FakeNotifications {
  notifications: NotificationsAdapter;
  pressNotification(id: string): void;
}

export function createFakeNotifications(store: FakeDeviceStore): FakeNotifications {
  const presses = createEmitter<NotificationData>();
  let launchData = store.getState().launchNotificationData;

  function getNotificationsExcept(ids: string[]): LocalNotification[] {
    return store.getState().notifications.filter(({ id }) => !ids.includes(id));
  }

  return {
    notifications: {
      ...createFakePermission(store, 'notificationPermission'),
      setChannelNames: async () => undefined,
      displayNotification: async (notification) => {
        if (store.getState().notificationPermission !== 'granted') return;
        store.setState({
          notifications: [...getNotificationsExcept([notification.id]), notification],
        });
      },
      cancelNotifications: async (ids) =>
        store.setState({ notifications: getNotificationsExcept(ids) }),
      cancelAllNotifications: async () => store.setState({ notifications: [] }),
      subscribeToPresses: (listener) => {
        if (launchData) listener(launchData);
        launchData = null;
        return presses.subscribe(listener);
      },
      setBackgroundFetchEnabled: async (isBackgroundFetchEnabled) =>
        store.setState({ isBackgroundFetchEnabled }),
    },
    pressNotification: (id) => {
      const notification = store.getState().notifications.find((item) => item.id === id);
      if (!notification) throw new Error(`No displayed notification has id "${id}".`);
      store.setState({ notifications: getNotificationsExcept([id]) });
      presses.emit(notification.data);
    },
  };
}
