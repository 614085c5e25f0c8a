import type { CrashEvent } from '@/domain/crashEvent';
import type { ScheduledNotification, Unsubscribe, ViewfinderProps } from '@/types/Services';
import type { Appearance } from '@/types/Settings';
import type { Database as SqlJsDatabase } from 'sql.js';

export type PermissionName = 'camera' | 'notifications' | 'photos';

/** A request changes `undetermined` to `granted`. */
export type PermissionState = 'undetermined' | 'granted' | 'denied';

export type ExportedFile = {
  readonly destination: 'share-sheet' | 'photos' | 'printer';
  readonly uri: string;
  readonly bytes: Uint8Array;
};

type EventEmitter = {
  subscribe(listener: () => void): Unsubscribe;
  emit(): void;
};

/**
 * The state of a simulated phone. The fake services read and write it, and so do the tests and the
 * dev panel. It outlives the app: new services on the same device are a relaunch.
 */
export type FakeDevice = {
  sqlite: SqlJsDatabase;
  secureItems: Map<string, string>;
  cachedFiles: Map<string, Uint8Array>;
  exportedFiles: ExportedFile[];
  scheduledNotifications: Map<string, ScheduledNotification>;
  queuedCrashEvents: CrashEvent[];
  sentCrashEvents: CrashEvent[];
  composedMessages: { recipient: string; subject: string }[];
  hapticSignals: ('success' | 'selection')[];
  permissions: Record<PermissionName, PermissionState>;
  clockOffsetMs: number;
  clipboardText: string;
  languageCodes: string[];
  regionCode: string | null;
  uses24HourClock: boolean;
  hasMailApp: boolean;
  isOnline: boolean;
  isKeyboardVisible: boolean;
  isPresenting: boolean;
  appearance: Appearance;
  systemSettingsOpenCount: number;
  /** The props of the mounted camera view. */
  viewfinder: ViewfinderProps | null;
  /** The payloads in the image that the user picks next. Null cancels the picker. */
  pickedImagePayloads: string[] | null;
  /** The file that the user picks next. Null cancels the picker. */
  pickedFile: Uint8Array | null;
  /** A tapped notification that the app has not handled yet. */
  tappedNotification: ScheduledNotification | null;
  readonly keyboardChanges: EventEmitter;
  readonly notificationTaps: EventEmitter;
  readonly reconnections: EventEmitter;
};

export function createFakeDevice(sqlite: SqlJsDatabase): FakeDevice {
  return {
    sqlite,
    secureItems: new Map(),
    cachedFiles: new Map(),
    exportedFiles: [],
    scheduledNotifications: new Map(),
    queuedCrashEvents: [],
    sentCrashEvents: [],
    composedMessages: [],
    hapticSignals: [],
    permissions: { camera: 'undetermined', notifications: 'undetermined', photos: 'undetermined' },
    clockOffsetMs: 0,
    clipboardText: '',
    languageCodes: ['en'],
    regionCode: 'US',
    uses24HourClock: false,
    hasMailApp: true,
    isOnline: false,
    isKeyboardVisible: false,
    isPresenting: false,
    appearance: 'system',
    systemSettingsOpenCount: 0,
    viewfinder: null,
    pickedImagePayloads: null,
    pickedFile: null,
    tappedNotification: null,
    keyboardChanges: createEventEmitter(),
    notificationTaps: createEventEmitter(),
    reconnections: createEventEmitter(),
  };
}

export function setKeyboardVisible(device: FakeDevice, isVisible: boolean): void {
  device.isKeyboardVisible = isVisible;
  device.keyboardChanges.emit();
}

export function tapNotification(device: FakeDevice, notification: ScheduledNotification): void {
  device.tappedNotification = notification;
  device.notificationTaps.emit();
}

function createEventEmitter(): EventEmitter {
  const listeners = new Set<() => void>();
  return {
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
    emit: () => listeners.forEach((listener) => listener()),
  };
}
