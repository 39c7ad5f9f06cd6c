import { sql, type Kysely } from 'kysely';
import { randomBytes } from 'node:crypto';
import { runStatements } from './statements';

const OWNER = `"practitionerId" text not null references practitioners (id) on delete cascade`;

const PLAIN: Record<string, string> = {
  ß: 'ss',
  æ: 'ae',
  œ: 'oe',
  ø: 'o',
  ł: 'l',
  đ: 'd',
  ð: 'd',
  þ: 'th',
  ı: 'i',
};

function firstSlug(displayName: string): string {
  const words = displayName
    .normalize('NFKD')
    .toLowerCase()
    .replace(/[\u0300-\u036f'’.]/g, '')
    .replace(/[ßæœøłđðþı]/g, (letter) => PLAIN[letter] ?? letter)
    .replace(/[\s_-]+/g, ' ')
    .trim()
    .slice(0, 40)
    .match(/[a-z\d]+/g) ?? ['practice'];
  return [...words, randomBytes(5).toString('hex')].join('-');
}

export async function up(db: Kysely<unknown>): Promise<void> {
  await runStatements(db, [
    `alter table practitioners add column "bookingSlug" text`,
    `create unique index practitioners_by_slug on practitioners ("bookingSlug")`,
    `alter table practitioners add column "autoConfirm" integer not null default 0`,
    `alter table practitioners add column "newBooking" integer not null default 1`,
    `alter table practitioners add column change integer not null default 1`,
    `alter table practitioners add column cancellation integer not null default 1`,
    `alter table practitioners add column "reminderMinutes" integer not null default 0`,
    `alter table practitioners add column "prefsStamp" bigint not null default 0`,
    `alter table clients add column "platformClientId" text`,
    `create index clients_by_email on clients ("practitionerId", email)`,
    `alter table appointments add column "remindedFor" bigint`,
    `alter table activity add column actor text not null default 'practitioner'`,
    `alter table activity add column read integer not null default 1`,
    `create index unread_activity on activity ("practitionerId") where read = 0`,
    `create table "onlineBookings" (
      "appointmentId" text not null primary key references appointments (id) on delete cascade, ${OWNER},
      "fullName" text not null,
      email text not null,
      "visitorHash" text not null,
      "requestHash" text unique)`,
    `create index online_bookings_by_visitor on "onlineBookings" ("practitionerId", "visitorHash")`,
    `create table "manageTokens" (
      "tokenHash" text not null primary key,
      "appointmentId" text not null references "onlineBookings" ("appointmentId") on delete cascade)`,
    `create index manage_tokens_by_booking on "manageTokens" ("appointmentId")`,
    `create table "deviceTokens" (
      token text not null primary key, ${OWNER},
      "sessionId" text not null unique references sessions (id) on delete cascade,
      platform text not null,
      "updatedAt" bigint not null)`,
    `create index device_tokens_by_practitioner on "deviceTokens" ("practitionerId")`,
  ]);
  const onboarded = await sql<{
    id: string;
    displayName: string;
  }>`select id, "displayName" from practitioners where "displayName" <> ''`.execute(db);
  for (const { id, displayName } of onboarded.rows) {
    await sql`update practitioners set "bookingSlug" = ${firstSlug(displayName)} where id = ${id}`.execute(
      db,
    );
  }
}
