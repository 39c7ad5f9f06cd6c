import { File, Paths } from 'expo-file-system';
import { safeFileName } from '../format/fileNames';

let shared: File | undefined;

/** The place for a file that goes to the share sheet, under the name that its receiver sees. */
export function fileToShare(name: string): File {
  forgetSharedFile();
  return (shared = new File(Paths.cache, safeFileName(name)));
}

/** Android's receiving app reads the file after the sheet has closed, so it cannot be deleted any sooner. */
export function forgetSharedFile(): void {
  if (shared?.exists) shared.delete();
}
