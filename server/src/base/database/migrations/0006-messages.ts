import { sql, type Kysely } from 'kysely';
import { runStatements } from './statements';

const OWNER = `"practitionerId" text not null references practitioners (id) on delete cascade`;
const SYNCED = `id text not null primary key, ${OWNER}, stamp bigint not null`;

const addColumns = (table: string, columns: string[]): string[] =>
  columns.map((column) => `alter table "${table}" add column ${column}`);

/** Mail that was waiting under 0.2.0 gets the record that each mail to a client now has. */
async function recordWaitingMail(db: Kysely<unknown>): Promise<void> {
  const { rows } = await sql<{ id: string; message: string }>`
    select id, message from outbox where message like '%"bookingMail"%' order by "expiresAt"`.execute(db);
  for (const [position, { id, message }] of rows.entries()) {
    const { appointmentId, about } = JSON.parse(message) as Record<string, string>;
    await sql`
      insert into "clientMails"
        (id, "practitionerId", stamp, "appointmentId", "clientId", about, status, actor, sequence, "startsAt", "createdAt", counted, dismissed)
      select ${id}, "practitionerId", stamp, id, "clientId", ${about === 'cancelled' ? 'cancellation' : 'change'}, 'waiting',
        'practitioner', ${sql.lit(position - rows.length)}, "startsAt", "updatedAt", 1, 0
      from appointments
      where id = ${appointmentId} and "clientId" is not null and id in (select "appointmentId" from "onlineBookings")`.execute(
      db,
    );
    await sql`
      update outbox set message = '{"kind":"clientMail","mailIds":["' || id || '"],"practitionerId":"' || "practitionerId" || '"}'
      where id = ${id}`.execute(db);
  }
}

export async function up(db: Kysely<unknown>): Promise<void> {
  await runStatements(db, [
    ...addColumns('practitioners', [
      `"weekStart" integer`,
      `phone text`,
      `"contactEmail" text`,
      `about text`,
      `"noticeHours" integer not null default 2`,
      `"horizonDays" integer not null default 365`,
      `"slotStepMin" integer not null default 15`,
      `"cancelCutoffHours" integer not null default 0`,
      `policy text`,
      `"messageClients" integer not null default 0`,
      `"askAboutMessages" integer not null default 1`,
      `"clientReminderHours" integer not null default 24`,
    ]),
    `create table "formerSlugs" (
      "slugHash" text not null primary key,
      "ownerId" text references practitioners (id) on delete set null)`,
    `create index former_slugs_by_owner on "formerSlugs" ("ownerId")`,

    `create table places (${SYNCED},
      name text not null, address text, directions text, "videoUrl" text, private integer not null, version integer not null)`,
    `create index places_by_stamp on places ("practitionerId", stamp, id)`,
    ...addColumns('services', [`"placeId" text references places (id)`]),
    `create index services_by_place on services ("placeId") where "placeId" is not null`,
    ...addColumns('clients', [`messages integer not null default 1`]),
    ...addColumns('appointments', [
      `"placeId" text references places (id)`,
      `"movedFrom" bigint`,
      `"bookedPhone" text`,
      `"lateCancellation" integer not null default 0`,
      `"clientRemindedFor" bigint`,
    ]),
    `create index appointments_by_place on appointments ("placeId") where "placeId" is not null`,
    `create index waiting_moves on appointments ("practitionerId", "movedFrom") where "movedFrom" is not null`,

    ...addColumns('onlineBookings', [
      `"timeZone" text`,
      `locale text`,
      `"createdAt" bigint not null default 0`,
    ]),
    `create index online_bookings_by_age on "onlineBookings" ("practitionerId", "createdAt")`,

    // Links now belong to any appointment. Those sent to an address that has since been corrected are left behind.
    `create table links (
      "tokenHash" text not null primary key, ${OWNER},
      "appointmentId" text not null references appointments (id) on delete cascade,
      "clientId" text not null references clients (id) on delete cascade,
      channel text not null,
      "createdAt" bigint not null)`,
    `insert into links
      select "tokenHash", appointments."practitionerId", appointments.id, clients.id, 'unknown', appointments."updatedAt"
      from "manageTokens"
      join "onlineBookings" on "onlineBookings"."appointmentId" = "manageTokens"."appointmentId"
      join appointments on appointments.id = "manageTokens"."appointmentId"
      join clients on clients.id = appointments."clientId" and clients.email = "onlineBookings".email`,
    `drop table "manageTokens"`,
    `alter table links rename to "manageTokens"`,
    ...['appointmentId', 'clientId', 'practitionerId', 'createdAt'].map(
      (column) => `create index "links_by_${column}" on "manageTokens" ("${column}")`,
    ),

    `create table "clientMails" (${SYNCED},
      "appointmentId" text not null references appointments (id) on delete cascade,
      "clientId" text not null references clients (id) on delete cascade,
      about text not null, status text not null, reason text, actor text not null, sequence bigint not null,
      known text, message text, "startsAt" bigint not null, "createdAt" bigint not null, "sentAt" bigint,
      counted integer not null, dismissed integer not null)`,
    `create index client_mails_by_stamp on "clientMails" ("practitionerId", stamp, id)`,
    `create index client_mails_by_time on "clientMails" ("practitionerId", "startsAt", id)`,
    `create index client_mails_by_client on "clientMails" ("clientId")`,
    `create index client_mails_by_appointment on "clientMails" ("appointmentId")`,

    ...addColumns('outbox', [`lane text`, `position integer not null default 0`]),
    `create index outbox_by_lane on outbox (lane, position) where lane is not null`,
  ]);
  await recordWaitingMail(db);
}
