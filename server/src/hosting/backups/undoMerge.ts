import type { ClientDetail } from '@wellness/core';
import type { LastingFact } from '../../base/database/lastingFacts';
import { untyped } from '../../base/database/tables';
import type { Write } from '../../base/runtime/write';
import { moveSomeRows } from '../../clientRecord/merge/moveRows';
import { DETAILS } from '../../clientRecord/erasedFacts';
import { clients, type ClientRow } from '../../clients/clients';
import type { MergeRow } from '../../clients/merges';
import { recountClients } from '../../clients/totals';
import { refreshBalance } from '../../money/balances';
import { ALL_TABLES } from '../../sync/allTables';

// A merge dates its notes a millisecond apart, back from its own time.
const MERGE_NOTES_MS = 100;

/** Two who are merged in the restored data, and of whom one was deleted while an earlier restore had them apart. */
export interface Parting {
  merge: MergeRow;
  erasedId: string;
  /** What was noted at that deletion. */
  facts: LastingFact[];
  /** The other client of the merge as they last were, if the replaced file has them. */
  latest?: ClientRow;
}

/** A merge joins these texts of both clients. Either part may be an allergy of the one who stays. */
const JOINED: ClientDetail[] = ['alert', 'preferences'];

/** The merged record's details, less those that are the deleted client's. */
function detailsToKeep(merged: ClientRow, parting: Parting, keptId: string): Partial<ClientRow> {
  const { merge, erasedId, facts, latest } = parting;
  const had = (id: string, field: ClientDetail): boolean | undefined =>
    facts
      .find(({ kind, subject }) => kind === 'heldDetails' && subject === id)
      ?.value.split(',')
      .includes(field);
  const valueOf = (field: ClientDetail): string | null => {
    if (had(erasedId, field) === false) return merged[field];
    if (latest) return latest[field];
    if (had(keptId, field) === false) return null;
    // Where both had a detail, the merge kept that of the client who remained, and put the other in a note.
    if (keptId === merge.clientId || JOINED.includes(field)) return merged[field];
    return field === 'email' ? merge.email : null;
  };
  return Object.fromEntries(DETAILS.map((field) => [field, valueOf(field)]));
}

/** The notes in which the merge kept the former client's details that had no room. */
async function moveLeftOverDetails(
  { db }: Write,
  { formerId, clientId, createdAt }: MergeRow,
): Promise<void> {
  await db
    .updateTable('progressNotes')
    .set({ clientId: formerId })
    .where('clientId', '=', clientId)
    .where('kind', '=', 'details')
    .where(({ eb }) => eb.between('createdAt', createdAt - MERGE_NOTES_MS, createdAt))
    .execute();
}

async function moveErasedRows(write: Write, { erasedId, facts }: Parting, keptId: string): Promise<void> {
  const theirs = facts.filter(({ kind, value }) => kind === 'erasedRow' && value === erasedId);
  for (const { name, columns } of ALL_TABLES.filter((table) => 'clientId' in table.columns))
    for (const key of ['id', 'appointmentId'].filter((column) => column in columns))
      for (const { subject } of theirs)
        await untyped(write.db)
          .updateTable(name)
          .set({ clientId: erasedId })
          .where('clientId', '=', keptId)
          .where(key, '=', subject)
          .execute();
}

/**
 * Makes two clients of them again, so that one can be erased. That one gets the rows that were erased with them, and
 * the other gets all the rest: what was added while they were merged may be either's, and is kept.
 */
export async function undoMerge(write: Write, parting: Parting): Promise<void> {
  const { db } = write;
  const { merge, erasedId, latest } = parting;
  const { formerId, clientId } = merge;
  const keptId = erasedId === formerId ? clientId : formerId;
  const merged = await clients.get(write, clientId);
  const { fullName } = keptId === formerId ? (latest ?? merge) : merge;

  await db.deleteFrom('clientMerges').where('formerId', '=', formerId).execute();
  await db.deleteFrom('deletions').where('resource', '=', 'clients').where('id', '=', formerId).execute();
  // The backup may have caught the merge halfway, with the former client still there.
  if (!(await clients.find(write, formerId)))
    await clients.insert(
      write,
      { fullName, messages: !!merged.messages, createdAt: merge.createdAt },
      formerId,
    );
  const mergedIds = JSON.stringify(clients.recordOf(merged).mergedIds.filter((id) => id !== formerId));
  await db
    .updateTable('clients')
    .set({ ...detailsToKeep(merged, parting, keptId), mergedIds })
    .where('id', '=', keptId)
    .execute();

  if (keptId === formerId) while (await moveSomeRows(write, { fromId: clientId, intoId: formerId }));
  else await moveLeftOverDetails(write, merge);
  await moveErasedRows(write, parting, keptId);
  await refreshBalance(write, keptId);
  await recountClients(write, [keptId]);
}
