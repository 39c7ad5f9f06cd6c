import { responsesWithLatestAnswers, type FormResponse, type KeptOfClient } from '@wellness/core';
import { sql, type RawBuilder } from 'kysely';
import type { Columns } from '../base/database/columns';
import { rowsAfter, type Position } from '../base/database/paging';
import { untyped } from '../base/database/tables';
import { READ_BATCH, type Batch, type Reading } from '../base/synced/syncedRecord';
import type { SyncedRow } from '../base/synced/syncedTable';
import { lastNoteIdOf } from '../notes/lastNote';
import type { AnySyncedTable } from './syncedRecords';

type Reader = (reading: Reading, table: AnySyncedTable, after: Position) => Promise<Batch<object>>;

const CLIENT_ID = sql.ref('client.id');

/** The next batch of clients, in order, each with the value of a subquery about `CLIENT_ID`. */
function clientsWith<Value>(
  { db, practitionerId }: Reading,
  value: RawBuilder<Value>,
  after: Position,
): Promise<(Position & { value: Value })[]> {
  const ofPractice = db
    .selectFrom('clients')
    .select(['id', 'createdAt'])
    .where('practitionerId', '=', practitionerId);
  return db
    .selectFrom(rowsAfter(ofPractice, 'createdAt', after, READ_BATCH).as('client'))
    .select(['client.id', 'client.createdAt as time', value.as('value')])
    .orderBy('time')
    .orderBy('client.id')
    .$castTo<Position & { value: Value }>()
    .execute();
}

async function recordsWith(
  { db }: Reading,
  { name, recordOf }: AnySyncedTable,
  column: 'id' | 'clientId',
  values: string[],
): Promise<object[]> {
  if (values.length === 0) return [];
  const rows = await untyped(db).selectFrom<string>(name).selectAll().where(column, 'in', values).execute();
  return (rows as SyncedRow<Columns>[]).map(recordOf);
}

const positionOf = (client?: Position): Position | undefined =>
  client && { time: Number(client.time), id: client.id };

function oneOfEach(idIn: (table: string) => RawBuilder<string | null>): Reader {
  return async (reading, table, after) => {
    const found = await clientsWith(reading, idIn(table.name), after);
    const ids = found.flatMap(({ value }) => value ?? []);
    return { items: await recordsWith(reading, table, 'id', ids), next: positionOf(found[READ_BATCH - 1]) };
  };
}

/** Only the answers tell which responses are needed, so it reads all those of as many clients as fill a batch. */
const readLatestAnswers: Reader = async (reading, table, after) => {
  const count = sql<number>`(select count(*) from "formResponses" where "clientId" = ${CLIENT_ID})`;
  const found = await clientsWith(reading, count, after);
  let total = 0;
  const filledAt = found.findIndex(({ value }) => (total += Number(value)) >= READ_BATCH);
  const lastIndex = filledAt < 0 ? READ_BATCH - 1 : filledAt;
  const clientIds = found.slice(0, lastIndex + 1).flatMap(({ id, value }) => (Number(value) > 0 ? id : []));
  const responses = (await recordsWith(reading, table, 'clientId', clientIds)) as FormResponse[];
  const items = clientIds.flatMap((id) =>
    responsesWithLatestAnswers(responses.filter(({ clientId }) => clientId === id)),
  );
  return { items, next: positionOf(found[lastIndex]) };
};

/** Each reads what is kept of every client, however old. It walks the clients, so a batch is bounded. */
export const READ_KEPT_OF_CLIENTS: Record<KeptOfClient, Reader> = {
  newest: oneOfEach(
    (table) => sql`(select id from ${sql.table(table)} where "clientId" = ${CLIENT_ID}
      order by "createdAt" desc, id desc limit 1)`,
  ),
  lastNote: oneOfEach(() => lastNoteIdOf(CLIENT_ID)),
  latestAnswers: readLatestAnswers,
};
