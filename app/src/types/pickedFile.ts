export interface PickedFile {
  name: string;
  /** Null if it is too large. */
  bytes: Uint8Array | null;
}
