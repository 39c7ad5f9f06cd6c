import type { Kysely } from 'kysely';
import { indexWhereSet, runsOnPostgres, runStatements, SYNCED } from './statements';

const SERIES_MEMBER = [
  `"seriesId" text references series (id)`,
  `"seriesPosition" integer`,
  `"seriesDate" text`,
];

// Seats of one class may overlap each other and nothing else. The prefix keeps a chosen id from posing as a class.
const holderOf = (row = ''): string => `coalesce('c:' || ${row}"classId", ${row}id)`;
const OPEN = `in ('requested', 'confirmed')`;

const refuseOverlap = (table: string, event: string, holding: string, isAnother: string): string => `
  create trigger ${table}_overlap_on_${event} before ${event} on ${table}
  when new.status ${holding}
  begin
    select raise(abort, '${table} overlap') from ${table}
    where "practitionerId" = new."practitionerId" and id <> new.id and status ${holding} and ${isAnother}
      and "startsAt" > new."startsAt" - 36000000 and "startsAt" < new."heldUntil" and "heldUntil" > new."startsAt";
  end`;

const OVERLAP_TRIGGERS = ['insert', 'update'].flatMap((event) => [
  `drop trigger no_overlap_on_${event}`,
  refuseOverlap('appointments', event, OPEN, `${holderOf()} <> ${holderOf('new.')}`),
  refuseOverlap('classes', event, `= 'scheduled'`, 'true'),
]);

const SAME_TIME = `"practitionerId" with =, int8range("startsAt", "heldUntil") with &&`;

const OVERLAP_CONSTRAINTS = [
  `alter table appointments drop constraint no_overlap`,
  `alter table appointments add constraint no_overlap
    exclude using gist (${SAME_TIME}, (${holderOf()}) with <>) where (status ${OPEN})`,
  `alter table classes add constraint no_class_overlap exclude using gist (${SAME_TIME}) where (status = 'scheduled')`,
];

export async function up(db: Kysely<unknown>): Promise<void> {
  await runStatements(db, [
    `alter table services add column capacity integer`,
    `alter table services add column hours text`,

    `create table "dateHours" (${SYNCED}, day bigint not null, ranges text not null, version integer not null)`,
    `create unique index date_hours_by_day on "dateHours" ("practitionerId", day)`,
    `create index date_hours_by_stamp on "dateHours" ("practitionerId", stamp, id)`,

    `create table series (${SYNCED},
      "of" text not null,
      "clientId" text references clients (id),
      "serviceId" text not null references services (id),
      "placeId" text references places (id),
      "durationMin" integer, "priceMinor" bigint, currency text, capacity integer, rule text not null,
      "lastDate" text not null, "lastStartsAt" bigint not null,
      length integer not null, ended integer not null, version integer not null)`,
    `create index series_by_time on series ("practitionerId", "lastStartsAt", id)`,
    ...['clientId', 'serviceId', 'placeId'].map((column) => indexWhereSet('series', column)),

    `create table classes (${SYNCED},
      "serviceId" text not null references services (id), "serviceName" text not null,
      "startsAt" bigint not null, "endsAt" bigint not null, "heldUntil" bigint not null,
      capacity integer not null, "placeId" text references places (id), status text not null,
      ${SERIES_MEMBER.join(', ')}, version integer not null)`,
    `create index classes_by_time on classes ("practitionerId", "startsAt", "heldUntil", status)`,
    `create index classes_by_service on classes ("serviceId", "startsAt")`,
    ...['placeId', 'seriesId'].map((column) => indexWhereSet('classes', column)),
    ...['series', 'classes'].flatMap((table) => [
      `create index ${table}_by_stamp on ${table} ("practitionerId", stamp, id)`,
      `create index ${table}_by_id on ${table} ("practitionerId", id)`,
    ]),

    ...[
      `"classId" text references classes (id)`,
      `"movedFromClassId" text references classes (id)`,
      ...SERIES_MEMBER,
    ].map((column) => `alter table appointments add column ${column}`),
    ...['classId', 'movedFromClassId', 'seriesId'].map((column) => indexWhereSet('appointments', column)),
    `drop index appointments_by_time`,
    `create index appointments_by_time on appointments ("practitionerId", "startsAt", "heldUntil", status, "classId")`,
    ...(runsOnPostgres(db) ? OVERLAP_CONSTRAINTS : OVERLAP_TRIGGERS),
  ]);
}
