import type {MaterialDesignIconsIconName} from '@react-native-vector-icons/material-design-icons/static';
import type {ComponentType, ReactNode} from 'react';
import type {StyleProp, ViewStyle} from 'react-native';

export type Unsubscribe = () => void;

/** Keychain on iOS, Keystore on Android. */
export interface SecureStorage {
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
  removeItem(key: string): Promise<void>;
}

export interface KeyValueStorage {
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
  removeItem(key: string): Promise<void>;
  /** Returns the values of the keys that start with `prefix`, in key order. */
  listValues(prefix: string): Promise<string[]>;
}

export interface StoredFile {
  name: string;
  sizeBytes: number;
  modifiedAtMs: number;
}

/** Paths are relative to the app's document directory. Writes create parent directories and replace `path`. */
export interface FileStorage {
  /** Returns null if `path` does not exist. */
  readText(path: string): Promise<string | null>;
  /** Returns null if `path` does not exist. */
  readBase64(path: string): Promise<string | null>;
  /** Writes a temporary file and renames it, so a reader never sees partial content. */
  writeText(path: string, content: string): Promise<void>;
  copyFromUri(uri: string, path: string): Promise<void>;
  /** Rejects unless the response has status 200 and an image media type. */
  downloadImage(url: string, path: string): Promise<void>;
  /** Removes a file or a directory tree. A missing `path` is not an error. */
  remove(path: string): Promise<void>;
  /** Lists the files directly in `directory`; a missing directory is empty. */
  listFiles(directory: string): Promise<StoredFile[]>;
  /** Returns a URI for `<Image>` or `shareFile`. It is valid until the app exits: store the path instead. */
  getUri(path: string): Promise<string>;
  /** Returns a value for `FormData.append`. */
  getUploadPart(path: string, mediaType: string): Promise<Blob>;
}

export interface Connectivity {
  /** Calls `listener` with the current state and on every change. */
  subscribe(serverUrl: string, listener: (isConnected: boolean) => void): Unsubscribe;
}

export type PermissionName = 'camera' | 'calendar' | 'notifications';
export type PermissionResult = 'granted' | 'denied';

export interface Permissions {
  /** Prompts only if the user has not answered yet. */
  requestPermission(name: PermissionName): Promise<PermissionResult>;
}

export type ImageSource = 'camera' | 'library';
export type PickImagesResult = {status: 'picked'; uris: string[]} | {status: 'cancelled' | 'denied' | 'unavailable'};

export interface ImagePicker {
  /** The URIs name temporary files: copy them with `FileStorage.copyFromUri` before queueing an upload. */
  pickImages(source: ImageSource): Promise<PickImagesResult>;
}

export type PickDocumentResult =
  {status: 'picked'; uri: string; name: string; sizeBytes: number | null} | {status: 'cancelled'};

export interface DocumentPicker {
  /** Picks one CSV, TSV or Excel file. `uri` names a temporary copy that `FileStorage.copyFromUri` can read. */
  pickSpreadsheet(): Promise<PickDocumentResult>;
}

export interface PdfRenderer {
  /** Renders `html` on US Letter pages and returns the URI of a temporary file, for `PdfView` or `shareFile`. */
  createPdf(html: string): Promise<string>;
}

export type ShareResult = 'shared' | 'cancelled';

export interface SharedFile {
  uri: string;
  /** The name that the recipient sees, with its extension. */
  fileName: string;
  mediaType: string;
  subject?: string;
  message?: string;
}

export interface SharedText {
  message: string;
  subject?: string;
}

export interface ShareSheet {
  shareFile(file: SharedFile): Promise<ShareResult>;
  shareText(text: SharedText): Promise<ShareResult>;
}

export interface CalendarEvent {
  title: string;
  /** ISO 8601 timestamp. */
  startsAt: string;
  /** ISO 8601 timestamp. */
  endsAt: string;
  location: string;
  notes: string;
}

/** Both methods reject without the `calendar` permission. */
export interface DeviceCalendar {
  /** Updates the event `eventId`, or creates one if `eventId` is null or was deleted. Returns the event's id. */
  saveEvent(event: CalendarEvent, eventId: string | null): Promise<string>;
  /** A missing event is not an error. */
  removeEvent(eventId: string): Promise<void>;
}

export interface PushMessage {
  /** A notification replaces an earlier one with the same id. */
  id: string;
  title: string;
  body: string;
  /** The deep link to open on a tap, such as `floorwright://orders/<id>`. */
  link?: string;
}

export interface Reminder extends PushMessage {
  showAtMs: number;
}

export interface PushService {
  /** Asks for the notification permission. */
  register(): Promise<PermissionResult>;
  /** Reports messages from a remote push transport. */
  onMessage(listener: (message: PushMessage) => void): Unsubscribe;
  /** Reports the `link` of a tapped notification, including the one that launched the app. */
  onOpen(listener: (link: string) => void): Unsubscribe;
  showLocal(message: PushMessage): Promise<void>;
  /** Replaces all scheduled reminders. Those in the past are skipped; an empty array cancels all. */
  setReminders(reminders: Reminder[]): Promise<void>;
}

export interface CrashReporter {
  recordError(error: unknown): void;
  setUserId(userId: string | null): void;
}

export interface SplashScreen {
  hide(): Promise<void>;
}

export type IconName = MaterialDesignIconsIconName;

export interface GlyphProps {
  name: IconName;
  size: number;
  color: string;
}

export interface GradientProps {
  colors: (string | number)[];
  start?: {x: number; y: number};
  end?: {x: number; y: number};
  locations?: number[];
  style?: StyleProp<ViewStyle>;
  children?: ReactNode;
}

/** The scanner fills its parent. Render it only after the `camera` permission was granted. */
export interface ScannerProps {
  onScan(code: string): void;
}

/** The view fills its parent. */
export interface PdfViewProps {
  uri: string;
  accessibilityLabel: string;
  onError?(error: unknown): void;
}

/** The picker draws only the value; the form field around it draws the label and the border. */
export interface DateTimePickerProps {
  mode: 'date' | 'time';
  /** Wall-clock value without a time zone: `yyyy-MM-dd` or `HH:mm`, or empty if unset. */
  value: string;
  onChange(value: string): void;
  accessibilityLabel: string;
  /** Shown while `value` is empty. */
  placeholder?: string;
  textColor: string;
  colorScheme: 'light' | 'dark';
}

/** Every device capability that the app uses. The entry point passes an implementation to `<App>`. */
export interface DeviceServices {
  defaultServerUrl: string;
  deviceName: string;
  secureStorage: SecureStorage;
  keyValueStorage: KeyValueStorage;
  fileStorage: FileStorage;
  connectivity: Connectivity;
  permissions: Permissions;
  imagePicker: ImagePicker;
  documentPicker: DocumentPicker;
  pdfRenderer: PdfRenderer;
  shareSheet: ShareSheet;
  calendar: DeviceCalendar;
  pushService: PushService;
  crashReporter: CrashReporter;
  splashScreen: SplashScreen;
  Glyph: ComponentType<GlyphProps>;
  Gradient: ComponentType<GradientProps>;
  Scanner: ComponentType<ScannerProps>;
  PdfView: ComponentType<PdfViewProps>;
  DateTimePicker: ComponentType<DateTimePickerProps>;
}
