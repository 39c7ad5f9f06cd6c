import { getDocumentAsync } from 'expo-document-picker';
import { File } from 'expo-file-system';
import type { PickedFile } from '../../types/pickedFile';

/** Opens the system's picker. Null if nothing was chosen. A file over `maxBytes` is not read. */
export async function pickFile(maxBytes: number): Promise<PickedFile | null> {
  // Phones disagree on the type of a CSV or vCard file, and a filter would grey out the right one.
  const { assets } = await getDocumentAsync({ copyToCacheDirectory: true });
  const [asset] = assets ?? [];
  if (!asset) return null;
  const copy = new File(asset.uri);
  try {
    return { name: asset.name, bytes: copy.size > maxBytes ? null : await copy.bytes() };
  } finally {
    // It holds clients' details, which must not stay in the cache.
    copy.delete();
  }
}
