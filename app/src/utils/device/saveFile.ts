import { File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

let shared: File | undefined;

/** Hands a file to the share sheet, from which it can be saved or sent. */
export async function saveFile(
  name: string,
  mimeType: string,
  content: string | Uint8Array<ArrayBuffer>,
): Promise<void> {
  forgetSavedFile();
  shared = new File(Paths.cache, name);
  shared.write(content);
  await shareAsync(shared.uri, { mimeType });
}

/** Android's receiving app reads the file after the sheet has closed, so it cannot be deleted any sooner. */
export function forgetSavedFile(): void {
  if (shared?.exists) shared.delete();
}
