import { shareAsync } from 'expo-sharing';
import { fileToShare } from './sharedFile';

export { forgetSharedFile as forgetSavedFile } from './sharedFile';

/** Hands a file to the share sheet, from which it can be saved or sent. */
export async function saveFile(
  name: string,
  mimeType: string,
  content: string | Uint8Array<ArrayBuffer>,
): Promise<void> {
  const file = fileToShare(name);
  file.write(content);
  await shareAsync(file.uri, { mimeType });
}
