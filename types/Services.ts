import type { ComponentType, ReactNode } from 'react';
import type { View } from 'react-native';

import type { Appearance, Language } from './Settings';

export type Unsubscribe = () => void;

export type Size = { readonly width: number; readonly height: number };

export type Permission = { readonly granted: boolean; readonly canAskAgain: boolean };

export interface PermissionService {
  getPermission(): Promise<Permission>;
  requestPermission(): Promise<Permission>;
}

export type AppInfo = {
  readonly version: string;
  readonly platform: string;
  readonly supportEmail: string;
};

export interface Assets {
  /** Reads a bundled asset, given the value that importing its file returns. */
  readBase64(assetModule: number): Promise<string>;
}

export type ViewfinderProps = {
  isTorchOn: boolean;
  /** Called many times a second while a QR code is in view. */
  onScan: (payload: string) => void;
  /** Called when the camera cannot start. */
  onError: () => void;
};

export interface Camera extends PermissionService {
  /** Fills its parent. The camera runs for as long as this view is mounted. */
  Viewfinder: ComponentType<ViewfinderProps>;
}

export interface Clipboard {
  readText(): Promise<string>;
  writeText(text: string): Promise<void>;
}

export interface Clock {
  getNowMs(): number;
}

export interface Connectivity {
  /** Calls `listener` each time the connection state changes to connected. */
  subscribeToReconnection(listener: () => void): Unsubscribe;
}

export interface CrashReporter {
  /** Queues an event synchronously, without the error's message. Never throws. */
  record(error: unknown): void;
  /** Sends the queue if there is a destination; unsent events stay queued. Never rejects. */
  flush(): Promise<void>;
  clear(): void;
  /** While disabled, the queue is empty and `record` does nothing. Never throws. */
  setEnabled(isEnabled: boolean): void;
}

export interface Cryptography {
  /** Returns a lowercase version 4 UUID. */
  createId(): string;
  getRandomBytes(byteCount: number): Promise<Uint8Array>;
  /** AES-GCM. Returns the 12-byte nonce, the ciphertext and the 16-byte tag, concatenated. */
  encrypt(plaintext: Uint8Array, key: Uint8Array, additionalData: Uint8Array): Promise<Uint8Array>;
  /** Returns exactly the plaintext given to `encrypt`; rejects if authentication fails. */
  decrypt(sealed: Uint8Array, key: Uint8Array, additionalData: Uint8Array): Promise<Uint8Array>;
}

export type SqlValue = string | number | null;

/** One SQLite connection. Callers serialize their access to it. */
export interface Database {
  /** Opens the connection, closing a previous one first. Precedes every other call. */
  open(): Promise<void>;
  /** Runs one or more statements that have no parameters. */
  executeScript(sql: string): Promise<void>;
  runStatement(sql: string, parameters: readonly SqlValue[]): Promise<void>;
  selectRows<Row>(sql: string): Promise<Row[]>;
}

export type DateTimePickerProps = {
  valueMs: number;
  minimumMs: number;
  maximumMs: number;
  language: Language;
  uses24HourClock: boolean;
  colorScheme: 'light' | 'dark';
  accentColor: string;
  accessibilityLabel: string;
  onChange: (valueMs: number) => void;
  /** Renders the control that opens the picker, on a platform where the picker is a dialog. */
  renderTrigger: (openPicker: () => void) => ReactNode;
};

export interface Display {
  /** Applies `appearance` to the system's dialogs and pickers within the app. */
  setAppearance(appearance: Appearance): void;
  /** Sets maximum brightness and keeps the screen awake. */
  startPresentation(): Promise<void>;
  /** Reverts `startPresentation`, also when called before that has settled. */
  stopPresentation(): Promise<void>;
}

export type PickedFile =
  | { readonly kind: 'picked'; readonly bytes: Uint8Array }
  | { readonly kind: 'too-large' }
  | { readonly kind: 'canceled' };

export interface DocumentPicker {
  /** A file of more than `maxByteCount` bytes is not read. Leaves no copy in the cache. */
  pickFile(maxByteCount: number): Promise<PickedFile>;
}

export interface FileCache {
  /** Creates or replaces a temporary file and returns its URI. String `content` is base64. */
  writeFile(fileName: string, content: Uint8Array | string): Promise<string>;
  /** Deletes every exported, printed and imported temporary file. */
  clear(): Promise<void>;
}

export interface Haptics {
  signalSuccess(): void;
  signalSelection(): void;
}

export interface ImageScanner {
  /**
   * Lets the user pick an image and returns the payload of each QR code in it, or null if the user
   * cancels. Rejects if the image cannot be analyzed. Leaves no copy in the cache.
   */
  scanPickedImage(): Promise<string[] | null>;
}

export interface Keyboard {
  isVisible(): boolean;
  /** Calls `listener` when the result of `isVisible` changes. */
  subscribe(listener: () => void): Unsubscribe;
}

export interface Locale {
  /** ISO 639 codes, most preferred first. */
  getLanguageCodes(): string[];
  /** ISO 3166-1 alpha-2 code. */
  getRegionCode(): string | null;
  uses24HourClock(): boolean;
}

export interface Mail {
  /** Returns false if the phone has no mail app. */
  composeMessage(recipient: string, subject: string): Promise<boolean>;
}

export type ScheduledNotification = {
  readonly id: string;
  readonly title: string;
  readonly body: string;
  readonly triggerAtMs: number;
  /** The pass that a tap opens; null for a group of passes. */
  readonly codeId: string | null;
};

export interface Notifications extends PermissionService {
  /** Creates or renames Android's channel. Precedes `requestPermission` and `schedule`. */
  setChannelName(name: string): Promise<void>;
  /** Returns the pending notifications, with the values that `schedule` received. */
  listScheduled(): Promise<ScheduledNotification[]>;
  /** Replaces a pending notification that has the same `id`. */
  schedule(notification: ScheduledNotification): Promise<void>;
  cancel(id: string): Promise<void>;
  /** Removes every pending and every delivered notification. */
  clear(): Promise<void>;
  /** Reports each tap once, including the tap that launched the app. */
  subscribeToTaps(listener: (codeId: string | null) => void): Unsubscribe;
}

export interface PhotoLibrary {
  /** Requests add-only permission where the system needs it. */
  saveImage(uri: string): Promise<'saved' | 'denied'>;
}

export interface Printer {
  /** Renders `html` to a temporary PDF file and returns its URI. `pageSize` is in points. */
  createPdf(html: string, pageSize: Size): Promise<string>;
  /** Opens the print dialog. Resolves if the user cancels. */
  printPdf(uri: string): Promise<void>;
}

export type SharedMimeType = 'image/png' | 'application/pdf' | 'application/octet-stream';

export interface Sharing {
  /** Opens the share sheet. Resolves if the user cancels. */
  shareFile(uri: string, mimeType: SharedMimeType): Promise<void>;
}

export interface SecureStore {
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
  /** Can resolve although the item remains. */
  deleteItem(key: string): Promise<void>;
}

export interface SystemSettings {
  open(): Promise<void>;
}

export interface ViewCapture {
  /** Returns a base64 PNG of `view`, scaled to `pixelSize`. */
  capturePng(view: View, pixelSize: Size): Promise<string>;
}

/** Every device capability that the app uses. An entry point builds one and passes it in. */
export type Services = {
  readonly appInfo: AppInfo;
  readonly assets: Assets;
  readonly camera: Camera;
  readonly clipboard: Clipboard;
  readonly clock: Clock;
  readonly connectivity: Connectivity;
  readonly crashReporter: CrashReporter;
  readonly cryptography: Cryptography;
  readonly database: Database;
  readonly DateTimePicker: ComponentType<DateTimePickerProps>;
  readonly display: Display;
  readonly documentPicker: DocumentPicker;
  readonly fileCache: FileCache;
  readonly haptics: Haptics;
  readonly imageScanner: ImageScanner;
  readonly keyboard: Keyboard;
  readonly locale: Locale;
  readonly mail: Mail;
  readonly notifications: Notifications;
  readonly photoLibrary: PhotoLibrary;
  readonly printer: Printer;
  readonly secureStore: SecureStore;
  readonly sharing: Sharing;
  readonly systemSettings: SystemSettings;
  readonly viewCapture: ViewCapture;
};
