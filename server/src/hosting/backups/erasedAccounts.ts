import { mkdir, readdir, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import type { Context } from '../../base/runtime/context';
import { backupFolder } from './backupFiles';

// An empty file per deleted account, named by its random id. It lives beside the backups, since a restore
// must know of deletions made after the backup even when the database is gone.
const folderIn = (backups: string): string => join(backups, 'erased-accounts');

export async function markClosedAccounts({ db, settings }: Context): Promise<void> {
  const folder = folderIn(await backupFolder(settings));
  await mkdir(folder, { recursive: true, mode: 0o700 });
  for (const { id } of await db
    .selectFrom('practitioners')
    .select('id')
    .where('deletionRequestedAt', 'is not', null)
    .execute()) {
    await writeFile(join(folder, id), '', { flush: true });
  }
}

export function markedAccounts(backups: string): Promise<string[]> {
  return readdir(folderIn(backups)).catch((error: NodeJS.ErrnoException) =>
    error.code === 'ENOENT' ? [] : Promise.reject(error),
  );
}
