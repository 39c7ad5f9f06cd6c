import type { Kysely } from 'kysely';
import { indexWhereSet, runStatements } from './statements';

const DIGITS = [...' -./()'].reduce((text, mark) => `replace(${text}, '${mark}', '')`, 'phone');

const countOf = (condition: string): string =>
  `(select count(*) from appointments where "clientId" = clients.id and ${condition})`;

export async function up(db: Kysely<unknown>): Promise<void> {
  await runStatements(db, [
    ...['alert', 'address', 'emergencyContact', 'duplicateOfId', 'mergedIds'].map(
      (column) => `alter table clients add column "${column}" text`,
    ),
    ...['archived', 'visitCount', 'noShowCount', 'lateCancellationCount'].map(
      (column) => `alter table clients add column "${column}" integer not null default 0`,
    ),
    `update clients set "visitCount" = ${countOf(`status = 'completed'`)},
      "noShowCount" = ${countOf(`status = 'no_show'`)},
      "lateCancellationCount" = ${countOf(`"lateCancellation" = 1`)}`,
    indexWhereSet('clients', 'duplicateOfId'),
    `create index clients_by_name on clients ("practitionerId", lower("fullName"))`,
    `create index clients_by_phone on clients ("practitionerId", substr(${DIGITS}, length(${DIGITS}) - 6))`,

    `create table "clientMerges" (
      "formerId" text not null primary key,
      "practitionerId" text not null references practitioners (id) on delete cascade,
      "clientId" text not null references clients (id),
      "fullName" text not null, email text, "takenVersion" integer, "createdAt" bigint not null)`,
    `create index merges_by_client on "clientMerges" ("clientId", "createdAt")`,
    `create index merges_by_email on "clientMerges" ("practitionerId", email)`,
    indexWhereSet('clientMerges', 'takenVersion'),
  ]);
}
