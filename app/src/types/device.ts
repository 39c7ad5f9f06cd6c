type StopWatching = () => void;

/** Runs `work` while no other tab of the app runs any. */
export type Exclusively = <Result>(work: () => Promise<Result>) => Promise<Result>;

/** Holds one secret string: the keychain on a phone. */
export interface TokenVault {
  read(): Promise<string | null>;
  write(value: string): Promise<void>;
  exclusively: Exclusively;
  /** Reports writes by other tabs. */
  watch(listener: () => void): StopWatching;
}

/** Text under keys, kept across restarts. Any call can fail, and a write of several keys need not be atomic. */
export interface DeviceStorage {
  keys(): Promise<readonly string[]>;
  read(keys: string[]): Promise<(string | null | undefined)[]>;
  write(entries: [key: string, text: string][]): Promise<void>;
  remove(keys: string[]): Promise<void>;
  /** Has it kept when space runs short. A phone's always is. With `mayAsk`, the user may be asked to allow that. */
  protect?(options: { mayAsk: boolean }): void;
  exclusively: Exclusively;
}

export type PushPermission = 'granted' | 'unasked' | 'refused';

export interface PushListeners {
  onToken(): void;
  /** A push arrived while the app was in front, where the system shows nothing. */
  onMessage(data: unknown): void;
  /** A push was tapped, also if that is what started the app. */
  onOpened(data: unknown): void;
}

export interface Push {
  platform: 'ios' | 'android';
  permission(): Promise<PushPermission>;
  ask(): Promise<void>;
  token(): Promise<string>;
  watch(listeners: PushListeners): StopWatching;
}

/** A newer build of the web app, which is fetched in the background and waits to be started. */
export interface Updates {
  start(): void;
  watch(listener: () => void): StopWatching;
  isReady(): boolean;
  apply(): void;
}

export interface FileRequest {
  method: string;
  url: string;
  headers: Record<string, string>;
  file: Uint8Array;
  signal: AbortSignal;
  /** Told how much of the file has left the device, from 0 to 1. */
  onSent(share: number): void;
}

/** Sends a file as a request's body. Rejects only if no reply came. */
export type UploadFile = (request: FileRequest) => Promise<{ status: number; body: string }>;

/** What the store needs from the device that it runs on. */
export interface Device {
  apiUrl: string;
  tokenVault: TokenVault;
  storage: DeviceStorage;
  newId(): string;
  /** Absent in a browser, and in a build without Firebase. */
  push?: Push;
  /** Absent where a file can be sent like any other body. */
  uploadFile?: UploadFile;
  watchNetwork(listener: () => void): StopWatching;
  watchForeground(listener: (inFront: boolean) => void): StopWatching;
}
