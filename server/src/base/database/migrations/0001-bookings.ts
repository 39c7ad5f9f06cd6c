import type { Kysely } from 'kysely';
import { runsOnPostgres, runStatements } from './statements';

const OWNED = `
  id text not null primary key,
  "practitionerId" text not null references practitioners (id) on delete cascade,
  stamp bigint not null`;

const refuseOverlap = (name: string, event: string): string => `
  create trigger ${name} before ${event} on appointments
  when new.status in ('requested', 'confirmed')
  begin
    select raise(abort, 'appointments overlap') from appointments
    where "practitionerId" = new."practitionerId" and id <> new.id and status in ('requested', 'confirmed')
      and "startsAt" > new."startsAt" - 36000000 and "startsAt" < new."heldUntil" and "heldUntil" > new."startsAt";
  end`;

const OVERLAP_TRIGGERS = [
  refuseOverlap('no_overlap_on_insert', 'insert'),
  refuseOverlap('no_overlap_on_update', 'update'),
];

const OVERLAP_CONSTRAINT = [
  `create extension if not exists btree_gist`,
  `alter table appointments add constraint no_overlap
    exclude using gist ("practitionerId" with =, int8range("startsAt", "heldUntil") with &&)
    where (status in ('requested', 'confirmed'))`,
];

export async function up(db: Kysely<unknown>): Promise<void> {
  await runStatements(db, [
    `create table practitioners (
      id text not null primary key,
      email text not null unique,
      "passwordHash" text not null,
      "displayName" text not null,
      "practiceType" text not null,
      "timeZone" text not null,
      currency text not null,
      "weeklyHours" text not null,
      "hoursStamp" bigint not null,
      stamp bigint not null,
      "changeCounter" bigint not null,
      epoch text not null,
      "createdAt" bigint not null)`,
    `create table sessions (
      id text not null primary key,
      "practitionerId" text not null references practitioners (id) on delete cascade,
      generation integer not null)`,
    `create index sessions_by_practitioner on sessions ("practitionerId")`,
    `create table tokens (
      "accessHash" text not null primary key,
      "refreshHash" text not null unique,
      "sessionId" text not null references sessions (id) on delete cascade,
      generation integer not null,
      "createdAt" bigint not null)`,
    `create index tokens_by_session on tokens ("sessionId")`,
    `create table "rateLimits" (key text not null primary key, count integer not null, "resetsAt" bigint not null)`,
    `create table services (${OWNED},
      name text not null,
      "durationMin" integer not null,
      "priceMinor" bigint not null,
      "bufferMin" integer not null,
      "updatedAt" bigint not null)`,
    `create table clients (${OWNED},
      "fullName" text not null,
      phone text,
      email text,
      version integer not null,
      "createdAt" bigint not null)`,
    // The check is what lets a search for clashes look back only ten hours.
    `create table appointments (${OWNED},
      "clientId" text references clients (id) on delete set null,
      "serviceId" text not null references services (id),
      "startsAt" bigint not null,
      "endsAt" bigint not null,
      "heldUntil" bigint not null,
      status text not null,
      "priceMinor" bigint not null,
      currency text not null,
      "practitionerNote" text,
      "cancelledBy" text,
      "cancelReason" text,
      version integer not null,
      "updatedAt" bigint not null,
      check ("startsAt" < "endsAt" and "endsAt" <= "heldUntil" and "heldUntil" - "startsAt" <= 36000000))`,
    `create index appointments_by_time on appointments ("practitionerId", "startsAt", "heldUntil", status)`,
    `create index appointments_by_client on appointments ("clientId", "startsAt")`,
    `create index appointments_by_service on appointments ("serviceId")`,
    ...(runsOnPostgres(db) ? OVERLAP_CONSTRAINT : OVERLAP_TRIGGERS),
    `create table activity (${OWNED},
      kind text not null,
      "appointmentId" text,
      "clientId" text,
      at bigint not null)`,
    `create index activity_by_time on activity ("practitionerId", at)`,
    ...['services', 'clients', 'appointments', 'activity'].map(
      (table) => `create index ${table}_by_stamp on ${table} ("practitionerId", stamp)`,
    ),
  ]);
}
