import type { Device, LocalPhoto } from '../../src/device/types';
import { createEmitter } from './createEmitter';
import { createFakeCamera } from './createFakeCamera';
import { createFakeMap } from './createFakeMap';
import { createFakeNetwork } from './createFakeNetwork';
import { createFakeNotifications } from './createFakeNotifications';
import { createFakePermission } from './createFakePermission';
import { createFakePhotos } from './createFakePhotos';
import { SYSTEM_SETTINGS_URL, type FakeDeviceState } from './fakeDeviceState';
import { createFakeDeviceStore, type FakeDeviceStore } from './fakeDeviceStore';
import { createMemoryPlatform, type FakePlatform } from './fakePlatform';

export interface FakeDeviceControls extends FakeDeviceStore {
  openDeepLink(url: string): void;
  /** Shares `text` with the app, as another app's share sheet does. */
  shareIntoApp(text: string): void;
  pressNotification(id: string): void;
}

export interface FakeDevice {
  device: Device;
  controls: FakeDeviceControls;
}

type CallLogKey = 'openedUrls' | 'sharedTexts' | 'reportedErrors';

export function createFakeDevice(
  initialState: Partial<FakeDeviceState> = {},
  platformOverrides: Partial<FakePlatform> = {},
): FakeDevice {
  const platform = { ...createMemoryPlatform(), ...platformOverrides };
  const store = createFakeDeviceStore(initialState);
  const deepLinks = createEmitter<string>();
  const { notifications, pressNotification } = createFakeNotifications(store);
  const { launchUrl } = store.getState();
  store.setState({ launchUrl: null, launchNotificationData: null });

  function recordCall(key: CallLogKey, value: string): void {
    store.setState({ [key]: [...store.getState()[key], value] });
  }

  function getPhoto(): LocalPhoto {
    return store.getState().chosenPhoto ?? platform.getSamplePhoto();
  }

  const device: Device = {
    storage: platform.storage,
    network: createFakeNetwork(store, platform.createSocket),
    linking: {
      getInitialUrl: async () => launchUrl,
      subscribe: deepLinks.subscribe,
      openUrl: async (url) => {
        const { supportedUrlSchemes } = store.getState();
        const isSupported = supportedUrlSchemes.some((scheme) => url.startsWith(`${scheme}:`));
        if (isSupported) recordCall('openedUrls', url);
        return isSupported;
      },
      openSettings: async () => recordCall('openedUrls', SYSTEM_SETTINGS_URL),
    },
    location: {
      ...createFakePermission(store, 'locationPermission'),
      getCoordinate: async () => {
        const { locationPermission, coordinate } = store.getState();
        if (locationPermission !== 'granted') {
          throw new Error(`locationPermission is "${locationPermission}".`);
        }
        if (!coordinate) throw new Error('The position is unavailable: coordinate is null.');
        return coordinate;
      },
    },
    camera: createFakeCamera(store, getPhoto),
    photos: createFakePhotos(store, getPhoto, platform.resizePhoto),
    map: createFakeMap(store),
    share: {
      shareText: async (text) => recordCall('sharedTexts', text),
      subscribeToIncomingText: (listener) => {
        function reportIncomingText(): void {
          const { incomingText } = store.getState();
          if (incomingText === null) return;
          store.setState({ incomingText: null });
          listener(incomingText);
        }
        reportIncomingText();
        return store.subscribe(reportIncomingText);
      },
    },
    files: {
      pickFile: async () => store.getState().chosenFile,
      writeTextFile: async ({ text, ...file }) => ({
        ...file,
        uri: `data:${file.mimeType},${encodeURIComponent(text)}`,
      }),
      shareTextFile: async (file) =>
        store.setState({ sharedFiles: [...store.getState().sharedFiles, file] }),
      createFormData: platform.createFormData,
      // The fake's files are data URIs.
      deleteTemporaryFiles: () => undefined,
    },
    notifications,
    reminders: {
      ...createFakePermission(store, 'exactAlarmPermission'),
      setChannelName: async () => undefined,
      setReminders: async (reminders) =>
        store.setState({ reminders: reminders.filter(({ timestamp }) => timestamp > Date.now()) }),
    },
    foregroundService: {
      isAvailable: store.getState().isForegroundServiceAvailable,
      startService: async () => store.setState({ isForegroundServiceRunning: true }),
      stopService: async () => store.setState({ isForegroundServiceRunning: false }),
    },
    appearance: { setAppearance: (appearance) => store.setState({ appearance }) },
    glyphs: {
      applyLanguageSetting: (languageSetting) => store.setState({ languageSetting }),
      getFontFamily: () => store.getState().fontFamily,
    },
    crashReporter: { reportError: (error) => recordCall('reportedErrors', String(error)) },
  };
  return {
    device,
    controls: {
      ...store,
      openDeepLink: deepLinks.emit,
      shareIntoApp: (incomingText) => store.setState({ incomingText }),
      pressNotification,
    },
  };
}
