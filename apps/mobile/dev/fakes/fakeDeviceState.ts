import type {
  Coordinate,
  LocalNotification,
  LocalPhoto,
  NotificationData,
  PermissionStatus,
  PickedFile,
  Reminder,
  TextFile,
} from '../../src/device/types';
import type { LanguageSetting } from '../../src/i18n/language';
import type { Appearance } from '../../src/theme/ThemeProvider';

/** Inputs that the fake adapters read, followed by the calls that they record. */
export interface FakeDeviceState {
  isOnline: boolean;
  locationPermission: PermissionStatus;
  cameraPermission: PermissionStatus;
  notificationPermission: PermissionStatus;
  exactAlarmPermission: PermissionStatus;
  /** The result of requesting an `undetermined` or `denied` permission. */
  permissionPromptResult: Exclude<PermissionStatus, 'undetermined'>;
  /** Null makes the location lookup fail. */
  coordinate: Coordinate | null;
  isCameraAvailable: boolean;
  /** The text of the QR code in front of the camera. */
  qrText: string | null;
  /** Returned by the camera and the gallery. Null selects the sample photo. */
  chosenPhoto: LocalPhoto | null;
  /** How many times the gallery returns it. */
  chosenPhotoCount: number;
  isGalleryCancelled: boolean;
  /** Returned by the file picker. Null cancels it. */
  chosenFile: PickedFile | null;
  isMapAvailable: boolean;
  /** True on Android. */
  isForegroundServiceAvailable: boolean;
  /** The font for every language. A browser needs none: it selects glyphs by `lang`. */
  fontFamily?: string;
  /** `openUrl` resolves to false for any other scheme, as it does without the matching app. */
  supportedUrlSchemes: string[];
  /** The deep link that starts the next launch. */
  launchUrl: string | null;
  /** Text from another app's share sheet, until the app has taken it. */
  incomingText: string | null;
  /** The data of the notification press that starts the next launch. */
  launchNotificationData: NotificationData | null;
  /** Whether the preview draws notifications, opened URLs and shared texts over the app. */
  areBannersVisible: boolean;

  notifications: LocalNotification[];
  reminders: Reminder[];
  openedUrls: string[];
  sharedTexts: string[];
  sharedFiles: TextFile[];
  sharedPhotoUrls: string[];
  savedPhotoUrls: string[];
  evictedCacheKeys: string[];
  reportedErrors: string[];
  isBackgroundFetchEnabled: boolean;
  isForegroundServiceRunning: boolean;
  appearance: Appearance;
  languageSetting: LanguageSetting;
}

/** The value recorded in `openedUrls` by `openSettings`. */
export const SYSTEM_SETTINGS_URL = 'app-settings:';

export const SAMPLE_COORDINATES = {
  shibuya: { lat: 35.658, lng: 139.7016 },
  shanghai: { lat: 31.2236, lng: 121.4552 },
  brooklyn: { lat: 40.7081, lng: -73.9571 },
} satisfies Record<string, Coordinate>;

export const DEFAULT_FAKE_DEVICE_STATE: FakeDeviceState = {
  isOnline: true,
  locationPermission: 'granted',
  cameraPermission: 'undetermined',
  notificationPermission: 'granted',
  exactAlarmPermission: 'granted',
  permissionPromptResult: 'granted',
  coordinate: SAMPLE_COORDINATES.shibuya,
  isCameraAvailable: true,
  qrText: null,
  chosenPhoto: null,
  chosenPhotoCount: 1,
  isGalleryCancelled: false,
  chosenFile: null,
  isMapAvailable: true,
  isForegroundServiceAvailable: true,
  supportedUrlSchemes: ['http', 'https', 'mailto', 'tel'],
  launchUrl: null,
  incomingText: null,
  launchNotificationData: null,
  areBannersVisible: true,
  notifications: [],
  reminders: [],
  openedUrls: [],
  sharedTexts: [],
  sharedFiles: [],
  sharedPhotoUrls: [],
  savedPhotoUrls: [],
  evictedCacheKeys: [],
  reportedErrors: [],
  isBackgroundFetchEnabled: false,
  isForegroundServiceRunning: false,
  appearance: 'system',
  languageSetting: 'system',
};
