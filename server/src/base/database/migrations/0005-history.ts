import { sql, type Kysely } from 'kysely';
import { runStatements } from './statements';

/** Gives each email its one spelling. Of two accounts that then share one, the second keeps its accents decomposed. */
async function normaliseEmails(
  db: Kysely<unknown>,
  table: string,
  key: string,
  unique: boolean,
): Promise<void> {
  const [name, id] = [sql.table(table), sql.ref(key)];
  const { rows } = await sql<{ id: string; email: string }>`
    select ${id} as id, email from ${name} where length(email) <> octet_length(email)`.execute(db);
  for (const row of rows) {
    const composed = row.email
      .replace(/\p{DI}/gu, '')
      .normalize('NFKC')
      .toLowerCase()
      .normalize('NFC');
    for (const email of composed === row.email ? [] : [composed.normalize('NFD'), composed]) {
      const free = unique ? sql`not exists (select 1 from ${name} where email = ${email})` : sql`true`;
      await sql`update ${name} set email = ${email} where ${id} = ${row.id} and ${free}`.execute(db);
    }
  }
}

export async function up(db: Kysely<unknown>): Promise<void> {
  await runStatements(db, [
    `alter table practitioners add column version integer not null default 1`,
    `alter table practitioners add column "hoursVersion" integer not null default 1`,
    `alter table services add column version integer not null default 1`,
    `alter table "timeOff" add column version integer not null default 1`,

    `alter table appointments add column "serviceName" text not null default ''`,
    `update appointments set "serviceName" = (select name from services where id = "serviceId")`,
    `alter table activity add column "startsAt" bigint`,
    `alter table activity add column "previousStartsAt" bigint`,
    // An appointment's present start is known to be the right one only since its last move.
    `update activity set "startsAt" = known."startsAt"
      from (
        select appointments.id, appointments."startsAt", moves.at from appointments
        left join (select "appointmentId", max(at) as at from activity where detail = 'moved' group by "appointmentId") moves
          on moves."appointmentId" = appointments.id) known
      where known.id = activity."appointmentId"
        and (known.at is null or activity.at > known.at or (activity.at = known.at and detail = 'moved'))`,

    `alter table practitioners add column "emailConfirmed" integer not null default 1`,
    `alter table practitioners add column "erasureNoticeTo" text`,
    `update practitioners set "erasureNoticeTo" = email, email = id where "deletionRequestedAt" is not null`,
    `create table "emailCodes" (
      "codeHash" text not null primary key,
      "practitionerId" text not null references practitioners (id) on delete cascade,
      "expiresAt" bigint not null)`,
    `create table "endedSignIns" ("refreshHash" text not null primary key, reason text not null, "createdAt" bigint not null)`,
  ]);
  await normaliseEmails(db, 'practitioners', 'id', true);
  await normaliseEmails(db, 'clients', 'id', false);
  await normaliseEmails(db, 'onlineBookings', 'appointmentId', false);
}
