import type { Kysely } from 'kysely';
import { indexWhereSet, pagingIndexes, runStatements, SYNCED } from './statements';

const OWNED = `"practitionerId" text not null references practitioners (id) on delete cascade`;

export async function up(db: Kysely<unknown>): Promise<void> {
  await runStatements(db, [
    `create table forms (${SYNCED},
      name text not null, intro text, questions text not null, version integer not null)`,
    ...pagingIndexes('forms'),

    `alter table services add column "formId" text references forms (id) on delete set null`,
    `alter table services add column "formYearly" integer not null default 0`,
    indexWhereSet('services', 'formId'),

    `create table "formerWordings" (${OWNED},
      "formId" text not null references forms (id) on delete cascade, version integer not null,
      name text not null, intro text, questions text not null, "replacedAt" bigint not null,
      primary key ("formId", version))`,
    `create index "formerWordings_by_practitioner" on "formerWordings" ("practitionerId")`,

    `create table "formResponses" (${SYNCED},
      "clientId" text not null references clients (id), "formId" text not null, "createdAt" bigint not null,
      read integer not null, "formName" text not null, signature text, intro text, answers text not null)`,
    ...pagingIndexes('formResponses', 'createdAt'),
    `create index "formResponses_by_client" on "formResponses" ("clientId", "formId", "createdAt", id)`,

    `create table "formLinks" ("tokenHash" text not null primary key, ${OWNED},
      "clientId" text not null references clients (id), "formId" text not null,
      channel text not null, "addressHash" text, responses integer not null, "lastSentHash" text,
      sequence bigint not null, "createdAt" bigint not null, "expiresAt" bigint not null)`,
    `create index "formLinks_by_client" on "formLinks" ("clientId", "formId")`,
    `create index "formLinks_by_practitioner" on "formLinks" ("practitionerId")`,
    `create index "formLinks_by_expiry" on "formLinks" ("expiresAt")`,
  ]);
}
