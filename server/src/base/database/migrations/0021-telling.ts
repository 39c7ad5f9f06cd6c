import { sql, type Kysely } from 'kysely';
import { hash } from 'node:crypto';
import { runStatements } from './statements';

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

export async function up(db: Kysely<unknown>): Promise<void> {
  await runStatements(db, [
    `create table "optOuts" (
      "practitionerId" text not null references practitioners (id) on delete cascade,
      "addressHash" text not null, stopped integer not null, "changedAt" bigint not null,
      primary key ("practitionerId", "addressHash"))`,
    `alter table clients add column "optedOut" integer not null default 0`,
    `alter table practitioners add column "calendarSequence" bigint not null default 0`,
    `alter table practitioners add column "calendarRevisedAt" bigint not null default 0`,
  ]);
  await giveOptOutsToAddresses(db);
}
