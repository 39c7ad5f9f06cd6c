type StopWatching = () => void;

/** Holds one secret string: the keychain on a phone. */
export interface TokenVault {
  read(): Promise<string | null>;
  write(value: string): Promise<void>;
  /** Runs `work` while no other tab of the app runs any. */
  exclusively<Result>(work: () => Promise<Result>): Promise<Result>;
  /** Reports writes by other tabs. */
  watch(listener: () => void): StopWatching;
}

/** What the store needs from the device that it runs on. */
export interface Device {
  apiUrl: string;
  tokenVault: TokenVault;
  watchForeground(listener: (inFront: boolean) => void): StopWatching;
}
