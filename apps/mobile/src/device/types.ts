import type { ComponentType, ReactElement, Ref } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';

import type { Language, LanguageSetting } from '../i18n/language';
import type { Appearance } from '../theme/ThemeProvider';

export type Unsubscribe = () => void;

/** `denied` can be requested again; `blocked` can change only in the system settings. */
export type PermissionStatus = 'undetermined' | 'granted' | 'denied' | 'blocked';

export interface PermissionAdapter {
  /** Reads the status without showing a prompt. */
  getPermission(): Promise<PermissionStatus>;
  requestPermission(): Promise<PermissionStatus>;
}

export interface StorageAdapter {
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
  removeItem(key: string): Promise<void>;
  getAllKeys(): Promise<readonly string[]>;
}

export interface NetworkAdapter {
  /** Calls `listener` with the current state, then after every network change. */
  subscribe(listener: (isOnline: boolean) => void): Unsubscribe;
  /** Opens a WebSocket that carries `accessToken` in its handshake, never in `url`. */
  createSocket(url: string, accessToken: string): WebSocket;
}

export interface LinkingAdapter {
  /** Returns the deep link that launched the app, if any. */
  getInitialUrl(): Promise<string | null>;
  subscribe(listener: (url: string) => void): Unsubscribe;
  /** Resolves to false if no installed app handles `url`. */
  openUrl(url: string): Promise<boolean>;
  openSettings(): Promise<void>;
}

/** WGS-84 degrees. */
export interface Coordinate {
  lat: number;
  lng: number;
}

export interface LocationAdapter extends PermissionAdapter {
  /** Rejects if the position is unavailable or the lookup times out. */
  getCoordinate(): Promise<Coordinate>;
}

export interface LocalPhoto {
  uri: string;
  width: number;
  height: number;
}

export interface CameraViewProps {
  isActive: boolean;
  onError(error: Error): void;
  style?: StyleProp<ViewStyle>;
}

export interface QrScannerProps extends CameraViewProps {
  /** Called repeatedly while a QR code is in view. */
  onScan(text: string): void;
}

export interface PhotoCameraHandle {
  capturePhoto(): Promise<LocalPhoto>;
}

export interface PhotoCameraProps extends CameraViewProps {
  position: 'back' | 'front';
  ref: Ref<PhotoCameraHandle>;
}

/** The components draw only the viewfinder. Screens draw the controls. */
export interface CameraAdapter extends PermissionAdapter {
  QrScanner: ComponentType<QrScannerProps>;
  PhotoCamera: ComponentType<PhotoCameraProps>;
}

export interface ResizeOptions {
  maxSidePixels: number;
  /** From 0 to 1. */
  jpegQuality: number;
}

export interface PhotosAdapter {
  /** Resolves to no photo if the user cancels. An old Android picker can exceed `maxCount`. */
  pickFromGallery(maxCount: number): Promise<LocalPhoto[]>;
  /** Returns an upright JPEG. A smaller photo is not enlarged. */
  resizePhoto(photo: LocalPhoto, options: ResizeOptions): Promise<LocalPhoto>;
  /** Returns where a resized photo is now. iOS can move the app's directory during an update. */
  resolveUri(storedUri: string): string;
  /** Deletes the app's copy of a taken, chosen or resized photo, if it exists. */
  deleteLocalPhoto(uri: string): void;
  /** Deletes every such copy except `keptUris`. */
  deleteLocalPhotosExcept(keptUris: string[]): void;
  /** Stores a local file in the image cache. */
  addToCache(uri: string, cacheKey: string): Promise<void>;
  removeFromCache(cacheKeys: string[]): Promise<void>;
  /** False before Android 11, where saving needs access to the whole shared storage. */
  canSaveToLibrary: boolean;
  /** Downloads a JPEG into the photo library. Resolves to false if the permission is refused. */
  saveToLibrary(url: string): Promise<boolean>;
  /** Downloads a JPEG and opens the share sheet. Resolves also when the user cancels. */
  sharePhoto(url: string): Promise<void>;
}

export interface MapPin {
  id: string;
  coordinate: Coordinate;
  accessibilityLabel: string;
  /** Drawn centered on `coordinate`. */
  marker: ReactElement;
}

/** The spans are in degrees. */
export interface MapRegion extends Coordinate {
  latSpan: number;
  lngSpan: number;
}

export interface MapViewProps {
  pins: MapPin[];
  /** The map shows at least this region at first, and again whenever it gets another object. */
  region: MapRegion;
  colorScheme: 'light' | 'dark';
  isInteractive: boolean;
  showsUserLocation?: boolean;
  onPinPress?(pinId: string): void;
  onMapPress?(coordinate: Coordinate): void;
  /** Reports the visible region after it has changed. */
  onRegionChange?(region: MapRegion): void;
  style?: StyleProp<ViewStyle>;
}

export interface MapAdapter {
  /** False on Android without a Google Maps key or Google Play services, where `MapView` fails. */
  isAvailable: boolean;
  MapView: ComponentType<MapViewProps>;
}

export interface ShareAdapter {
  /** Opens the share sheet. Resolves also when the user cancels. */
  shareText(text: string): Promise<void>;
  /** Reports each text that another app shares with this one once, also one that launched it. */
  subscribeToIncomingText(listener: (text: string) => void): Unsubscribe;
}

export interface LocalFile {
  uri: string;
  name: string;
  mimeType: string;
}

export interface PickedFile extends LocalFile {
  /** Null if the file's provider does not report it. */
  byteCount: number | null;
}

export interface TextFile extends Omit<LocalFile, 'uri'> {
  text: string;
}

export interface FilesAdapter {
  /** Resolves to null if the user cancels. */
  pickFile(): Promise<PickedFile | null>;
  /** Writes a temporary UTF-8 file. */
  writeTextFile(file: TextFile): Promise<LocalFile>;
  /** Opens the share sheet with a UTF-8 file. Resolves also when the user cancels. */
  shareTextFile(file: TextFile): Promise<void>;
  /** Returns a multipart body with `file` in the field `fieldName`. Its name is percent-encoded. */
  createFormData(fieldName: string, file: LocalFile): Promise<FormData>;
  /** Deletes the copies of picked files, and the files written for uploading or sharing. */
  deleteTemporaryFiles(): void;
}

export type NotificationChannelId = 'activity' | 'requests' | 'messages' | 'plans';

export type NotificationData = Record<string, string>;

export interface NotificationContent {
  /** A notification replaces a displayed one with the same id. */
  id: string;
  title: string;
  body: string;
  data: NotificationData;
}

export interface LocalNotification extends NotificationContent {
  channelId: NotificationChannelId;
}

export interface NotificationsAdapter extends PermissionAdapter {
  /** Creates or renames the Android notification channels. */
  setChannelNames(names: Record<NotificationChannelId, string>): Promise<void>;
  /** Displays nothing and resolves if the permission is not granted. */
  displayNotification(notification: LocalNotification): Promise<void>;
  cancelNotifications(ids: string[]): Promise<void>;
  cancelAllNotifications(): Promise<void>;
  /** Reports each press once, including the press that launched the app. */
  subscribeToPresses(listener: (data: NotificationData) => void): Unsubscribe;
  /** Starts or stops the periodic background task that fetches undelivered notifications. */
  setBackgroundFetchEnabled(isEnabled: boolean): Promise<void>;
}

export interface Reminder extends NotificationContent {
  /** Milliseconds since the epoch. A reminder with another time needs another `id`. */
  timestamp: number;
}

/**
 * The system displays reminders while the app is closed, and `subscribeToPresses` reports their
 * presses. The permission is Android's for exact alarms, without which they can be late.
 */
export interface RemindersAdapter extends PermissionAdapter {
  /** Creates or renames the Android channel. Call it before the first reminder is due. */
  setChannelName(name: string): Promise<void>;
  /** Replaces every scheduled reminder. Past ones are ignored, and the earliest 50 are kept. */
  setReminders(reminders: Reminder[]): Promise<void>;
}

/** Keeps the process and its timers running in the background, under an ongoing notification. */
export interface ForegroundServiceAdapter {
  /** True on Android only. */
  isAvailable: boolean;
  /** Requires the app to be in the foreground. A second call updates the text. */
  startService(text: { title: string; body: string }): Promise<void>;
  stopService(): Promise<void>;
}

export interface AppearanceAdapter {
  /** Applies to what the system draws in the app: pickers, spinners and scroll indicators. */
  setAppearance(setting: Appearance): void;
}

/** Selects the Chinese or Japanese forms of Han characters, for which `Text` has no property. */
export interface GlyphsAdapter {
  applyLanguageSetting(setting: LanguageSetting): void;
  /** Returns undefined if the system font has the forms of `language`. */
  getFontFamily(language: Language): string | undefined;
}

export interface CrashReporterAdapter {
  reportError(error: unknown): void;
}

/** Everything that the app needs from the phone. The entry point passes it to `<App>`. */
export interface Device {
  storage: StorageAdapter;
  network: NetworkAdapter;
  linking: LinkingAdapter;
  location: LocationAdapter;
  camera: CameraAdapter;
  photos: PhotosAdapter;
  map: MapAdapter;
  share: ShareAdapter;
  files: FilesAdapter;
  notifications: NotificationsAdapter;
  reminders: RemindersAdapter;
  foregroundService: ForegroundServiceAdapter;
  appearance: AppearanceAdapter;
  glyphs: GlyphsAdapter;
  crashReporter: CrashReporterAdapter;
}
