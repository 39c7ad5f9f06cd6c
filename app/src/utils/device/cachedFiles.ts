import { Directory, Paths } from 'expo-file-system';
import attempt from 'lodash/attempt';

// Whatever passes through the cache here holds clients' details, and must not stay.

/** Where expo-print and expo-document-picker put their files. */
const LIBRARY_FOLDERS = ['Print', 'DocumentPicker'];
const OWN_FILE = /\.(pdf|csv|json|upload)$/;

/** Deletes what was left when the app was last killed. What cannot be deleted now is tried again at the next start. */
export function clearCachedFiles(): void {
  attempt(() => {
    for (const entry of Paths.cache.list()) {
      const isLeftOver =
        entry instanceof Directory ? LIBRARY_FOLDERS.includes(entry.name) : OWN_FILE.test(entry.name);
      if (isLeftOver) attempt(() => entry.delete());
    }
  });
}
