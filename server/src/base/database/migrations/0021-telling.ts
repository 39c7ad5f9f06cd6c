import { sql, type Kysely } from 'kysely';
import { hash } from 'node:crypto';
import { runsOnPostgres, runStatements } from './statements';

/**
 * 0.3.0 did not store who had turned a client's mail off. It becomes the address's opt-out if a mail gave them the link
 * to do so, and nobody else at that address still gets mail. So the upgrade starts and stops nobody's mail.
 */
async function giveOptOutsToAddresses(db: Kysely<unknown>): Promise<void> {
  const { rows } = await sql<{ id: string; practitionerId: string; email: string }>`
    select id, "practitionerId", email from clients own
    where messages = 0 and email is not null
      and (exists (select 1 from "manageTokens" where "clientId" = own.id and channel = 'mail')
        or exists (select 1 from "clientMails" where "clientId" = own.id and status = 'sent'))
      and not exists (select 1 from clients other
        where other."practitionerId" = own."practitionerId" and other.email = own.email and other.messages = 1)`.execute(
    db,
  );
  for (const { id, practitionerId, email } of rows) {
    const addressHash = hash('sha256', `${practitionerId} ${email}`, 'base64url');
    await sql`insert into "optOuts" values (${practitionerId}, ${addressHash}, 1, 0) on conflict do nothing`.execute(
      db,
    );
    await sql`update clients set "optedOut" = 1 where "practitionerId" = ${practitionerId} and email = ${email}`.execute(
      db,
    );
    await sql`update clients set messages = 1 where id = ${id}`.execute(db);
  }
}

// SQLite cannot make a column optional in place.
const OPTIONAL_CLIENT_ON_SQLITE = [
  `alter table "clientMails" add column recipient text references clients (id) on delete cascade`,
  `update "clientMails" set recipient = "clientId"`,
  `drop index client_mails_by_client`,
  `alter table "clientMails" drop column "clientId"`,
  `alter table "clientMails" rename column recipient to "clientId"`,
  `create index client_mails_by_client on "clientMails" ("clientId")`,
];

const REMINDER = '"clientReminderHours"';
const CUTOFF = '"cancelCutoffHours"';
const NOTICE = `(case when ${REMINDER} < 24 then ${REMINDER} else 24 end)`;

export async function up(db: Kysely<unknown>): Promise<void> {
  await runStatements(db, [
    `create table "optOuts" (
      "practitionerId" text not null references practitioners (id) on delete cascade,
      "addressHash" text not null, stopped integer not null, "changedAt" bigint not null,
      primary key ("practitionerId", "addressHash"))`,
    `alter table clients add column "optedOut" integer not null default 0`,
    `alter table practitioners add column "calendarSequence" bigint not null default 0`,
    `alter table practitioners add column "calendarRevisedAt" bigint not null default 0`,
    `alter table practitioners add column "clientLeadHours" integer not null default 24`,
    `update practitioners set "clientLeadHours" = case
      when ${REMINDER} = 0 or (${REMINDER} < 24 and ${REMINDER} < ${CUTOFF}) or 2 * ${REMINDER} >= 2 * ${CUTOFF} + ${NOTICE}
      then ${REMINDER} else ${CUTOFF} + ${NOTICE} end`,

    ...(runsOnPostgres(db)
      ? [`alter table "clientMails" alter column "clientId" drop not null`]
      : OPTIONAL_CLIENT_ON_SQLITE),
    `alter table "clientMails" add column "mustBeTold" integer not null default 0`,
    `update "clientMails" set "mustBeTold" = 1
      where status in ('waiting', 'failed') and actor = 'practitioner' and known is not null`,
  ]);
  await giveOptOutsToAddresses(db);
}
