import type { Kysely } from 'kysely';
import { pagingIndexes, runStatements, SYNCED } from './statements';

const OWNER = `"practitionerId" text not null references practitioners (id) on delete cascade`;

export async function up(db: Kysely<unknown>): Promise<void> {
  await runStatements(db, [
    `create table imports (${SYNCED},
      kind text not null, state text not null, percent integer not null,
      "idPrefix" text not null, "fileHash" text not null,
      added integer not null, existing integer not null,
      "skippedCount" integer not null, "warningCount" integer not null,
      "clientsAdded" integer not null, "clientsFilled" integer not null,
      "servicesAdded" integer not null, "classesAdded" integer not null,
      upcoming integer not null, kept integer not null, "lastStartsAt" bigint, reminders integer,
      "createdAt" bigint not null, "finishedAt" bigint)`,
    ...pagingIndexes('imports', 'createdAt'),
    `create index imports_unfinished on imports ("practitionerId") where state in ('running', 'undoing')`,

    `create table "importRemarks" (
      "importId" text not null primary key references imports (id) on delete cascade, ${OWNER},
      remarks text not null)`,
    `create index import_remarks_by_practitioner on "importRemarks" ("practitionerId")`,

    `create table "filledDetails" (
      id text not null primary key, ${OWNER},
      "clientId" text not null references clients (id) on delete cascade, fields text not null)`,
    `create index filled_details_by_id on "filledDetails" ("practitionerId", id)`,
    `create index filled_details_by_client on "filledDetails" ("clientId")`,

    `create table "undoStamps" (${OWNER}, stamp bigint not null, primary key ("practitionerId", stamp))`,
  ]);
}
