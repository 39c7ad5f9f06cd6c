import type { Kysely } from 'kysely';
import { indexWhereSet, runStatements, SYNCED } from './statements';

const KEPT = `id, "practitionerId", stamp, "appointmentId", "clientId", about, status, reason, actor, sequence,
  known, message, "startsAt", "createdAt", "sentAt", counted, dismissed`;

export async function up(db: Kysely<unknown>): Promise<void> {
  // A mail need no longer be about an appointment, and SQLite cannot make a column optional in place.
  await runStatements(db, [
    `create table mails (${SYNCED},
      "appointmentId" text references appointments (id) on delete cascade,
      "paymentId" text references payments (id) on delete cascade, "periodFrom" text, "periodTo" text,
      "clientId" text not null references clients (id) on delete cascade,
      about text not null, status text not null, reason text, actor text not null, sequence bigint not null,
      known text, message text, "startsAt" bigint not null, "createdAt" bigint not null, "sentAt" bigint,
      counted integer not null, dismissed integer not null, "despiteOptOut" integer not null default 0)`,
    `insert into mails (${KEPT}) select ${KEPT} from "clientMails"`,
    `drop table "clientMails"`,
    `alter table mails rename to "clientMails"`,
    `create index client_mails_by_stamp on "clientMails" ("practitionerId", stamp, id)`,
    `create index client_mails_by_time on "clientMails" ("practitionerId", "startsAt", id)`,
    `create index client_mails_by_client on "clientMails" ("clientId")`,
    ...['appointmentId', 'paymentId'].map((column) => indexWhereSet('clientMails', column)),
  ]);
}
