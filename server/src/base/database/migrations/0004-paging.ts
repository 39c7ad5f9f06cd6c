import type { Kysely } from 'kysely';
import { runStatements } from './statements';

// Each ends in the id, so that a page can continue among any number of rows that share a stamp or a time.
const WIDENED = [
  ['services_by_stamp', 'services', 'stamp, id'],
  ['time_off_by_stamp', 'timeOff', 'stamp, id'],
  ['clients_by_stamp', 'clients', 'stamp, id'],
  ['notes_by_stamp', 'progressNotes', 'stamp, id'],
  ['appointments_by_stamp', 'appointments', 'stamp, id'],
  ['activity_by_stamp', 'activity', 'stamp, id'],
  ['deletions_by_stamp', 'deletions', 'stamp, id, resource'],
  ['notes_by_time', 'progressNotes', '"createdAt", id'],
  ['activity_by_time', 'activity', 'at, id'],
];

export async function up(db: Kysely<unknown>): Promise<void> {
  await runStatements(db, [
    ...WIDENED.flatMap(([index, table, columns]) => [
      `drop index ${index}`,
      `create index ${index} on "${table}" ("practitionerId", ${columns})`,
    ]),
    `create index appointments_by_id on appointments ("practitionerId", id)`,
    `create index time_off_by_id on "timeOff" ("practitionerId", id)`,
    `create index tokens_by_age on tokens ("createdAt")`,
    `create index outbox_by_practitioner on outbox ("practitionerId")`,
    `create table "recordCounts" (
      "practitionerId" text not null references practitioners (id) on delete cascade,
      resource text not null,
      count integer not null,
      primary key ("practitionerId", resource))`,
  ]);
}
