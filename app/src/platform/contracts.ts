import type { ComponentType } from 'react';

// What each platform module exports. `x.ts` (phones) and `x.web.ts` both satisfy these.

type Unsubscribe = () => void;

export interface CacheBatch {
  /** Applied in this order: removePrefix, remove, put. */
  removePrefix?: string;
  remove?: readonly string[];
  put?: Readonly<Record<string, string>>;
  /** Write nothing unless this key holds this value (undefined: is absent). */
  onlyIf?: { key: string; value: string | undefined };
}

/** A durable text store. */
export interface Cache {
  /** One consistent read of every key with this prefix, in key order. */
  read(prefix: string): Promise<Map<string, string>>;
  /** All or nothing, and on disk once it resolves. False when `onlyIf` did not hold. */
  write(batch: CacheBatch): Promise<boolean>;
}

/** `cache`: export `openCache`. The name is any text. */
export type OpenCache = (name: string) => Promise<Cache>;

/** `secrets`: export `secrets`. */
export interface Secrets {
  /** In a browser the server keeps the tokens' place: a cookie that scripts cannot read. */
  usesCookie: boolean;
  load(): Promise<{ accessToken: string; refreshToken: string } | null>;
  save(tokens: { accessToken: string; refreshToken: string }): Promise<void>;
  clear(): Promise<void>;
}

/** `host`: export `host`. */
export interface Host {
  /** The page's own origin in a browser. Phones ask for the address. */
  fixedServerUrl: string | null;
  /** Calls back with the present state and with each change. */
  watchOnline(listener: (online: boolean) => void): Unsubscribe;
  onForeground(listener: () => void): Unsubscribe;
  /** Runs the job while no other tab runs one of the same name. */
  exclusive<T>(name: string, job: () => Promise<T>): Promise<T>;
  /** Reaches other tabs only. */
  tellOtherTabs(message: string): void;
  onOtherTabs(listener: (message: string) => void): Unsubscribe;
  copyText(text: string): Promise<void>;
}

export type CameraState =
  'starting' | 'ready' | 'denied' | 'absent' | 'insecure' | 'failed';

/** A part of the camera's view, as fractions of its width and height. */
export interface Region {
  left: number;
  top: number;
  width: number;
  height: number;
}

export interface CodeCameraProps {
  active: boolean;
  torch: boolean;
  /** Only codes whose centre lies in here are reported. */
  region: Region;
  /** Every code of one frame. A label held in view is reported again with each frame. */
  onCodes(codes: string[]): void;
  onState(state: CameraState, hasTorch: boolean): void;
}

/** `CodeCamera`: fills its parent and reads QR, Data Matrix, Code 128 and Code 39. */
export type CodeCameraComponent = ComponentType<CodeCameraProps>;

export interface KeyboardScannerProps {
  active: boolean;
  /** The text as typed and, where it differs, as the same keys read on a US layout. */
  onScan(readings: string[]): void;
}

/** `KeyboardScanner`: draws nothing, and hears USB and Bluetooth scanners that type. */
export type KeyboardScannerComponent = ComponentType<KeyboardScannerProps>;

/** `feedback`: export `signal`. A sound and a haptic; it never throws or waits. */
export type Signal = (kind: 'read' | 'problem' | 'done') => void;

export type PermissionState = 'granted' | 'denied' | 'unasked';

/** `position`: export `position`. */
export interface Position {
  permission(): Promise<PermissionState>;
  ask(): Promise<PermissionState>;
  /** Keeps a fix ready while allowed, also from a later `ask` on. It never prompts. */
  watch(): Unsubscribe;
  /** A fix from the last few minutes, if there is one. */
  recent(): { lat: number; lng: number } | null;
}

export interface DeviceReminder {
  /** Scheduling an id again replaces it, and an id fires once. */
  id: string;
  at: number;
  title: string;
  body: string;
  /** The in-app path that a tap opens, such as `gear/7K3M9Q2XW4AB`. */
  path: string;
}

/** `notifier`: export `notifier`. */
export interface Notifier {
  permission(): Promise<PermissionState>;
  /** Asks for permission and prepares the device. */
  registerDevice(): Promise<PermissionState>;
  /** Hears taps, the one that launched the app included. */
  onReminder(handler: (reminder: DeviceReminder) => void): Unsubscribe;
  /** A time that has passed fires at once. Without permission this does nothing. */
  schedule(reminder: DeviceReminder): Promise<void>;
  cancel(id: string): Promise<void>;
  pendingIds(): Promise<string[]>;
}

/** A file that the user chose. */
export interface PickedFile {
  name: string;
  mimeType: string;
  size: number;
  /** What `FormData.append` takes on this platform. */
  formPart: Blob;
}

/** `files`: export `files`. */
export interface Files {
  /** The share sheet on phones, a download in browsers. Text is written as UTF-8. */
  shareText(file: {
    name: string;
    mimeType: string;
    text: string;
  }): Promise<void>;
  /** Null when the user cancels. */
  pickSpreadsheet(): Promise<PickedFile | null>;
}
