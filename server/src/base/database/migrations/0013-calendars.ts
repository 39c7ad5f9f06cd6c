import type { Kysely } from 'kysely';
import { indexWhereSet, pagingIndexes, runStatements, SYNCED } from './statements';

export async function up(db: Kysely<unknown>): Promise<void> {
  await runStatements(db, [
    `create table calendars (${SYNCED},
      name text not null, host text not null, url text, problem text, "problemSince" bigint,
      "brokenEvents" integer not null, "acceptedBroken" integer not null, covered text not null,
      "dueAt" bigint, "readAt" bigint not null, digest text, "createdAt" bigint not null)`,
    ...pagingIndexes('calendars', 'createdAt'),
    indexWhereSet('calendars', 'dueAt'),

    `create table "busyTimes" (${SYNCED},
      "calendarId" text not null references calendars (id),
      "startsAt" bigint not null, "endsAt" bigint not null, edges text not null)`,
    ...pagingIndexes('busyTimes'),
    `create index "busyTimes_by_end" on "busyTimes" ("practitionerId", "endsAt", "startsAt")`,
    `create index "busyTimes_by_calendar" on "busyTimes" ("calendarId", "startsAt")`,

    `create table "calendarFeeds" (
      "practitionerId" text not null primary key references practitioners (id) on delete cascade,
      "tokenHash" text not null unique, "namesClients" integer not null, "createdAt" bigint not null)`,
  ]);
}
