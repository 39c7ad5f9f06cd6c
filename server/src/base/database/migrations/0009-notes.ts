import type { Kysely } from 'kysely';
import { indexWhereSet, pagingIndexes, runStatements, SYNCED } from './statements';

export async function up(db: Kysely<unknown>): Promise<void> {
  await runStatements(db, [
    `alter table "progressNotes" add column measures text`,
    `alter table "progressNotes" add column "editedAt" bigint`,
    `alter table "progressNotes" add column "visitAt" bigint`,
    `update "progressNotes"
      set "visitAt" = (select "startsAt" from appointments where appointments.id = "appointmentId")
      where "appointmentId" is not null`,
    indexWhereSet('progressNotes', 'appointmentId'),
    `create index notes_with_measures on "progressNotes" ("clientId", "createdAt", id)
      where measures is not null`,

    `create table "noteRevisions" (${SYNCED},
      "noteId" text not null references "progressNotes" (id), "clientId" text not null references clients (id),
      "noteVersion" integer not null, body text not null, measures text,
      "writtenAt" bigint not null, "replacedAt" bigint not null)`,
    ...pagingIndexes('noteRevisions'),
    `create unique index revisions_by_note on "noteRevisions" ("noteId", "noteVersion")`,
    `create index revisions_by_client on "noteRevisions" ("clientId")`,

    `create table "deletedNotes" (${SYNCED},
      "clientId" text not null references clients (id), "deletedAt" bigint not null)`,
    ...pagingIndexes('deletedNotes', 'deletedAt'),
    `create index deleted_notes_by_client on "deletedNotes" ("clientId", "deletedAt", id)`,

    `create table "noteTemplates" (${SYNCED},
      name text not null, body text not null, hidden integer not null, version integer not null)`,
    ...pagingIndexes('noteTemplates'),
  ]);
}
