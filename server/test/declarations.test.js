import { RECORDS, RESOURCES, routes } from '@wellness/core';
import { sql } from 'kysely';
import { expect, test } from 'vitest';
import { getPractitioner } from '../src/accounts/practitioners';
import { LIST_START } from '../src/base/database/paging';
import { writePractice } from '../src/base/runtime/writePractice';
import { clients } from '../src/clients/clients';
import { activity } from '../src/messages/activity';
import { ALL_TABLES } from '../src/sync/allTables';
import { SYNCED, SYNCED_TABLES } from '../src/sync/syncedRecords';
import { recordCountsIn, setRecordCount } from './support/recordCounts';
import { furnishPractice } from './support/routeExamples';
import { sharedServer } from './support/sharedServer';
import { everyRow, monday, startPractice, startServer } from './support/testServer';

const furnished = sharedServer(({ anonymous }) => furnishPractice(anonymous, 'Mine'));

/** Each foreign key, as `{ table, parent }`. */
async function referencesIn(db, { databaseUrl }) {
  const query = databaseUrl
    ? sql`select child.relname as "table", parent.relname as parent from pg_constraint
          join pg_class child on child.oid = conrelid join pg_class parent on parent.oid = confrelid`
    : sql`select name as "table", key."table" as parent from sqlite_schema, pragma_foreign_key_list(name) key`;
  return (await query.execute(db)).rows;
}

test('the declared tables and columns are those that the migrations made', async () => {
  const { db } = await startServer();
  const migrated = (await db.introspection.getTables()).map(({ name, columns }) => [
    name,
    Object.fromEntries(
      columns.map((column) => [
        column.name,
        [/int/i.test(column.dataType) ? 'integer' : column.dataType.toLowerCase(), column.isNullable],
      ]),
    ),
  ]);
  const declared = ALL_TABLES.map(({ name, columns }) => [
    name,
    Object.fromEntries(
      Object.entries(columns).map(([column, { type, nullable }]) => [column, [type, nullable]]),
    ),
  ]);
  expect(Object.fromEntries(declared)).toEqual(Object.fromEntries(migrated));
});

test('each table comes after those that it refers to, and says what a client’s deletion does to it', async () => {
  const { db, settings } = await startServer();
  const references = await referencesIn(db, settings);
  const names = ALL_TABLES.map(({ name }) => name);
  expect(references.length).toBeGreaterThan(15);
  expect(references.filter(({ table, parent }) => names.indexOf(table) < names.indexOf(parent))).toEqual([]);

  for (const { name, columns, whenClientIsErased: erasure } of ALL_TABLES) {
    if ('clientId' in columns || 'appointmentId' in columns)
      expect(erasure, name).not.toBe('holds nothing of a client');
    if (Array.isArray(erasure.erase)) expect(erasure.erase, name).toContain(erasure.foundBy);
  }
});

test.each(RESOURCES)('a stored row of %s maps to exactly the fields that core declares', async (resource) => {
  const { db, practitioner } = await furnished();
  const scope = { db, practitionerId: practitioner.id };
  const { items } = await SYNCED[resource].readAll(
    { ...scope, practitioner: await getPractitioner(scope) },
    LIST_START,
  );
  expect(items.length, 'the furnished practice needs one of each record').toBeGreaterThan(0);
  expect(items.map((item) => RECORDS[resource].schema.parse(item))).toEqual(items);
});

test('deleting a client leaves no trace of them in any table, and touches nobody else', async () => {
  const { anonymous, db, api, former } = await furnished();
  const isTheirs = (row) =>
    former.traces.test(JSON.stringify(row)) || JSON.stringify(row).includes(former.appointmentId);
  const before = await everyRow(db);
  const erasing = ALL_TABLES.filter(
    ({ whenClientIsErased }) => whenClientIsErased !== 'holds nothing of a client',
  );
  for (const { name } of erasing)
    expect(before[name].some(isTheirs), `the former client needs a row in ${name}`).toBe(true);

  expect(await api.deleteClient({ id: former.clientId })).toEqual({ status: 204 });
  const { deletions, ...after } = await everyRow(db);
  expect(deletions.map(({ id }) => id)).toContain(former.clientId);
  expect(JSON.stringify(Object.values(after))).not.toMatch(former.traces);
  expect((await anonymous.getBooking(former)).status).toBe(404);
  // Their visits get a new version, which the practice's counts follow.
  const isAnothers = (row) => !isTheirs(row) && row.kind !== 'count';
  for (const { name } of erasing)
    expect(after[name]).toEqual(expect.arrayContaining(before[name].filter(isAnothers)));
});

test('an insert stores a field that earlier inserts left out', async () => {
  const { server, practitioner, api } = await startPractice();
  const add = (fields) =>
    writePractice({ context: server.context, practitionerId: practitioner.id }, (write) =>
      clients.insert(write, { fullName: 'Ada', createdAt: write.now, ...fields }),
    );
  const [plain, fuller] = [await add({}), await add({ preferences: 'Quiet' })];
  expect([(await api.getClient(plain)).preferences, (await api.getClient(fuller)).preferences]).toEqual([
    null,
    'Quiet',
  ]);
});

/** Where the route that adds one does not answer with it. */
const CREATED_BY = {
  noteRevisions: 'updateNote',
  formWordings: 'updateForm',
  formResponses: 'answerForm',
  busyTimes: 'createCalendar',
};

test.each(
  SYNCED_TABLES.filter(({ limit }) => !limit.dropsOldest).map(({ name, limit }) => [name, limit.rows]),
)('a practice holds at most its limit of %s, %i', async (resource, limit) => {
  const { db, api, examples } = await furnished();
  const create =
    CREATED_BY[resource] ??
    Object.keys(routes).find((name) => routes[name].method !== 'GET' && routes[name].stores === resource);
  expect((await recordCountsIn(db))[resource]).toBe((await everyRow(db))[resource].length);

  await setRecordCount(db, resource, limit);
  const before = await everyRow(db);
  expect(await api[create](examples[create])).toMatchObject({
    code: 'too_large',
    message: expect.stringContaining(limit.toLocaleString('en')),
  });
  expect(await everyRow(db)).toEqual(before);
});

test('a full Activity list drops its oldest item, and refuses no booking', async () => {
  const { api, db, book, clock } = await startPractice();
  await setRecordCount(db, 'activity', activity.limit.rows);
  clock.now += 1000;
  await book(monday('10:00'));
  expect((await api.listActivity()).items).toMatchObject([{ kind: 'booked' }]);
});
