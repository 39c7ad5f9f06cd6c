import type { Kysely } from 'kysely';
import { runStatements } from './statements';

const OWNER = `"practitionerId" text not null references practitioners (id) on delete cascade`;

export async function up(db: Kysely<unknown>): Promise<void> {
  await runStatements(db, [
    `alter table practitioners add column "deletionRequestedAt" bigint`,
    `alter table services add column category text`,
    `alter table services add column instructions text`,
    `alter table services add column "bookableOnline" integer not null default 0`,
    `alter table services add column archived integer not null default 0`,
    `alter table clients add column "birthDate" text`,
    `alter table clients add column preferences text`,
    `alter table clients add column "lastVisitAt" bigint`,
    `alter table clients add column "noteCount" integer not null default 0`,
    `create index clients_by_age on clients ("practitionerId", "createdAt", id)`,
    `alter table appointments add column source text not null default 'practitioner'`,
    `alter table appointments add column "clientNote" text`,
    `alter table activity add column detail text`,
    `create index activity_by_client on activity ("clientId")`,
    `create table "timeOff" (
      id text not null primary key, ${OWNER}, stamp bigint not null,
      "startsAt" bigint not null,
      "endsAt" bigint not null,
      reason text)`,
    `create index time_off_by_end on "timeOff" ("practitionerId", "endsAt")`,
    `create index time_off_by_stamp on "timeOff" ("practitionerId", stamp)`,
    `create table "progressNotes" (
      id text not null primary key, ${OWNER}, stamp bigint not null,
      "clientId" text not null references clients (id) on delete cascade,
      "appointmentId" text,
      body text not null,
      version integer not null,
      "createdAt" bigint not null)`,
    `create index notes_by_client on "progressNotes" ("clientId", "createdAt", id)`,
    `create index notes_by_time on "progressNotes" ("practitionerId", "createdAt")`,
    `create index notes_by_stamp on "progressNotes" ("practitionerId", stamp)`,
    `create table deletions (
      id text not null, ${OWNER}, stamp bigint not null,
      resource text not null,
      primary key (resource, id))`,
    `create index deletions_by_stamp on deletions ("practitionerId", stamp)`,
    `create table "passwordResets" ("tokenHash" text not null primary key, ${OWNER}, "expiresAt" bigint not null)`,
    `create table outbox (
      id text not null primary key,
      "practitionerId" text references practitioners (id) on delete cascade,
      channel text not null,
      message text not null,
      attempts integer not null,
      "dueAt" bigint not null,
      "expiresAt" bigint not null)`,
    `create index outbox_by_due on outbox (channel, "dueAt")`,
  ]);
}
