import type { Kysely } from 'kysely';
import { indexWhereSet, runStatements } from './statements';

export async function up(db: Kysely<unknown>): Promise<void> {
  await runStatements(db, [
    `create table "lastingFacts" (
      "practitionerId" text not null references practitioners (id) on delete cascade,
      kind text not null, subject text not null, value text not null, "clientId" text, stamp bigint not null,
      primary key ("practitionerId", kind, subject))`,
    indexWhereSet('lastingFacts', 'clientId'),
    `insert into "lastingFacts" ("practitionerId", kind, subject, value, stamp)
      select id, 'count', 'receipts', cast("lastReceiptNumber" as text), "changeCounter"
      from practitioners where "lastReceiptNumber" > 0`,
    `insert into "lastingFacts" ("practitionerId", kind, subject, value, stamp)
      select "practitionerId", 'count', 'entryVersion', cast(max(version) as text), 0
      from (select "practitionerId", version from appointments
        union all select "practitionerId", version from classes) entries
      group by "practitionerId"`,
  ]);
}
