import { sql, type Kysely } from 'kysely';
import { runsOnPostgres, runStatements } from './statements';

const OWNER = `"practitionerId" text not null references practitioners (id) on delete cascade`;
const CLIENT = `"clientId" text not null references clients (id) on delete cascade`;

const TABLES = [
  `alter table imports add column changed integer not null default 0`,
  `alter table imports add column "notApplied" integer not null default 0`,
  `alter table imports add column "startStamp" bigint not null default 0`,
  `alter table imports add column "timeZone" text not null default 'UTC'`,
  `alter table imports add column "keptSources" integer not null default 0`,
  `update imports set "timeZone" = coalesce(
    (select "timeZone" from practitioners where id = imports."practitionerId"), 'UTC')`,

  `create table "clientSources" (
    id text not null primary key, ${OWNER}, ${CLIENT}, "firstClientId" text not null,
    kind text not null, ref text, "isImported" integer not null, "firstCalled" text, said text not null,
    "fileStamp" bigint not null)`,
  `create index client_sources_in_order on "clientSources" ("practitionerId", id)`,
  `create index client_sources_by_client on "clientSources" ("clientId")`,

  `create table "visitSources" (
    "appointmentId" text not null primary key references appointments (id) on delete cascade, ${OWNER},
    ref text, "namedClientId" text not null, "writtenStart" bigint not null, "startsAt" bigint not null,
    "durationMin" integer, "serviceName" text, status text, "priceMinor" bigint, note text, "clientNote" text,
    version integer not null, "fileStamp" bigint not null)`,
  `create index visit_sources_by_start on "visitSources" ("practitionerId", "writtenStart")`,
  `create index visit_sources_by_ref on "visitSources" ("practitionerId", ref) where ref is not null`,

  `create table "importChanges" (
    id text not null primary key, ${OWNER}, ${CLIENT}, "appointmentId" text,
    "sourceId" text, "before" text not null, "after" text not null, "sourceBefore" text)`,
  `create index import_changes_in_order on "importChanges" ("practitionerId", id)`,
  `create index import_changes_by_client on "importChanges" ("clientId")`,
];

const CONTACT = ['fullName', 'phone', 'email', 'birthDate'];
const DETAILS = [...CONTACT, 'address', 'emergencyContact', 'alert', 'preferences'];

/** Every id that an import made begins with its prefix. */
const wasImported = (table: string, id: string): string =>
  `exists (select 1 from imports
    where "practitionerId" = ${table}."practitionerId" and "idPrefix" = substr(${table}."${id}", 1, 24))`;

/** A client whom nobody has edited is still as their file had them. Of any other, that is no longer known. */
function sourcesOfImported(db: Kysely<unknown>): string[] {
  const json = (columns: string[]): string =>
    `cast(${runsOnPostgres(db) ? 'json_build_object' : 'json_object'}(
      ${columns.map((column) => `'${column}', "${column}"`).join()}) as text)`;
  return [
    `insert into "clientSources"
      select id, "practitionerId", id, id, 'clients', null, case when version = 1 then 1 else 0 end,
        case when version = 1 then ${json(CONTACT)} end, case when version = 1 then ${json(DETAILS)} else '{}' end, 0
      from clients where ${wasImported('clients', 'id')}`,
    `insert into "clientSources"
      select "formerId", "practitionerId", "clientId", "formerId", 'clients', null, 0,
        ${json(['fullName', 'email'])}, '{}', 0
      from "clientMerges" where ${wasImported('"clientMerges"', 'formerId')}
        and not exists (select 1 from clients where id = "formerId")`,
  ];
}

/** The blanks that an import filled become changes from nothing, so that it can still be undone. */
async function carryFilledDetails(db: Kysely<unknown>): Promise<void> {
  const { rows } = await sql<Record<string, string>>`
    select clients.*, filled.id as "changeId", filled.fields
    from "filledDetails" as filled join clients on clients.id = filled."clientId" where version = 1`.execute(
    db,
  );
  for (const row of rows) {
    const filled = row.fields!.split(',').filter((field) => DETAILS.includes(field));
    const json = (valueOf: (field: string) => unknown): string =>
      JSON.stringify(Object.fromEntries(filled.map((field) => [field, valueOf(field)])));
    await sql`insert into "importChanges" values (${row.changeId}, ${row.practitionerId}, ${row.id}, null,
      ${row.id}, ${json(() => null)}, ${json((field) => row[field])}, null)`.execute(db);
  }
}

export async function up(db: Kysely<unknown>): Promise<void> {
  await runStatements(db, [...TABLES, ...sourcesOfImported(db)]);
  await carryFilledDetails(db);
  await runStatements(db, [`drop table "filledDetails"`]);
}
