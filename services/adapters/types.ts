import type { ComponentType } from 'react';

import type { CardPaymentProvider } from './cardPayments';

export interface SecureStorageAdapter {
  getItem: (key: string) => Promise<string | null>;
  setItem: (key: string, value: string) => Promise<void>;
  deleteItem: (key: string) => Promise<void>;
}

/** AES-256-GCM. Keys and ciphertexts are base64. */
export interface CipherAdapter {
  generateKey: () => Promise<string>;
  encrypt: (plaintext: string, key: string) => Promise<string>;
  /** Rejects when `key` is wrong or `ciphertext` was altered. */
  decrypt: (ciphertext: string, key: string) => Promise<string>;
}

export interface BiometricsAdapter {
  /** True when the device has enrolled biometrics or a passcode. */
  isAvailable: () => Promise<boolean>;
  /** Resolves with false when the user fails or dismisses the system prompt. */
  authenticate: (promptMessage: string) => Promise<boolean>;
}

/** `requestable` can still show the system prompt; `blocked` changes only in the system settings. */
export type PermissionState = 'granted' | 'requestable' | 'blocked';

export interface PermissionAdapter {
  getPermission: () => Promise<PermissionState>;
  requestPermission: () => Promise<PermissionState>;
}

export interface PushRegistration {
  token: string;
  platform: 'ios' | 'android';
}

export type NotificationData = Record<string, unknown>;

export interface NotificationsAdapter extends PermissionAdapter {
  /** Creates or renames the Android channel, which must exist before `requestPermission`. */
  configureChannel: (channelName: string) => Promise<void>;
  getPushRegistration: () => Promise<PushRegistration>;
  /** Also reports, once, a tap that preceded the call. Returns the unsubscribe function. */
  subscribeToTaps: (listener: (data: NotificationData) => void) => () => void;
}

/**
 * A picker is open while it is mounted. Values are wall-clock strings without a timezone:
 * `YYYY-MM-DD` in `date` mode and `HH:MM` in `time` mode.
 */
export interface DateTimePickerProps {
  mode: 'date' | 'time';
  value: string;
  /** Inclusive bounds, in `date` mode only. */
  minimum?: string;
  maximum?: string;
  /** The step of `time` mode. Defaults to 5. */
  minuteInterval?: 1 | 5 | 15;
  /** Translated texts, for the platforms whose picker has no frame of its own. */
  title: string;
  confirmLabel: string;
  /** A BCP 47 tag. Android's dialogs follow the device's locale instead. */
  locale: string;
  onConfirm: (value: string) => void;
  onCancel: () => void;
}

export interface PrintAdapter {
  /** Resolves also when the user dismisses the print dialog. */
  printHtml: (html: string) => Promise<void>;
}

export interface SharedFile {
  name: string;
  mimeType: string;
  bytes: Uint8Array<ArrayBuffer>;
}

/** Each method opens the share sheet and resolves when it closes. Its file is then deleted. */
export interface ShareAdapter {
  shareText: (text: string) => Promise<void>;
  shareFile: (file: SharedFile) => Promise<void>;
  sharePdf: (document: { name: string; html: string }) => Promise<void>;
}

export type FilePickResult =
  | { status: 'picked'; name: string; bytes: Uint8Array<ArrayBuffer> }
  | { status: 'tooLarge'; name: string }
  | { status: 'cancelled' };

export interface FilesAdapter {
  /** A file above `maxByteCount` is not read into memory. */
  pickFile: (options: { maxByteCount: number }) => Promise<FilePickResult>;
}

/** The device capabilities that an entry point hands to the app. */
export interface Adapters {
  secureStorage: SecureStorageAdapter;
  cipher: CipherAdapter;
  biometrics: BiometricsAdapter;
  notifications: NotificationsAdapter;
  location: PermissionAdapter;
  DateTimePicker: ComponentType<DateTimePickerProps>;
  print: PrintAdapter;
  share: ShareAdapter;
  files: FilesAdapter;
  openSystemSettings: () => Promise<void>;
  /** Absent in a build without contactless payments. */
  cardPayments?: CardPaymentProvider;
}
