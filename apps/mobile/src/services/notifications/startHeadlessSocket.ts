import type { Unsubscribe } from '../../device/types';
import { buildSocketUrl, SocketClient } from '../realtime/SocketClient';
import { refreshReminders } from '../reminders/refreshReminders';
import { displayNotification, fetchNotifications, type InboxContext } from './inbox';

/** Displays notifications while the foreground service runs without the app's screens and store. */
export function startHeadlessSocket(context: InboxContext & { accessToken: string }): Unsubscribe {
  const { network, foregroundService, crashReporter } = context.device;

  const client = new SocketClient({
    createSocket: () => network.createSocket(buildSocketUrl(context.apiUrl), context.accessToken),
    onConnectionChange: (isConnected) => {
      if (isConnected) fetchNotifications(context).catch(crashReporter.reportError);
    },
    onEvent: (event) => {
      if (event.type !== 'notification:new') return;
      displayNotification(context, event.notification).catch(crashReporter.reportError);
      if (event.notification.planId) refreshReminders(context).catch(crashReporter.reportError);
    },
    onSessionExpired: () => {
      stopSocket();
      foregroundService.stopService().catch(crashReporter.reportError);
    },
  });
  const unsubscribeFromNetwork = network.subscribe((isOnline) =>
    isOnline ? client.connect() : client.disconnect(),
  );

  function stopSocket(): void {
    unsubscribeFromNetwork();
    client.disconnect();
  }

  return stopSocket;
}
