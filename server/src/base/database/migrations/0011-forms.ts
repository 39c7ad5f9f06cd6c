import type { Kysely } from 'kysely';
import { indexWhereSet, pagingIndexes, runStatements, SYNCED } from './statements';

const CONTENT = `name text not null, intro text, questions text not null, version integer not null`;

export async function up(db: Kysely<unknown>): Promise<void> {
  await runStatements(db, [
    `create table forms (${SYNCED}, ${CONTENT})`,
    ...pagingIndexes('forms'),

    `alter table services add column "formId" text references forms (id) on delete set null`,
    `alter table services add column "formYearly" integer not null default 0`,
    indexWhereSet('services', 'formId'),

    `create table "formWordings" (${SYNCED}, "formId" text not null, ${CONTENT})`,
    ...pagingIndexes('formWordings'),
    `create unique index "formWordings_by_form" on "formWordings" ("practitionerId", "formId", version)`,

    `create table "formResponses" (${SYNCED},
      "clientId" text not null references clients (id), "formId" text not null,
      "wordingId" text not null references "formWordings" (id),
      "createdAt" bigint not null, read integer not null, signature text, answers text not null)`,
    ...pagingIndexes('formResponses', 'createdAt'),
    `create index "formResponses_by_client" on "formResponses" ("clientId", "formId", "createdAt", id)`,
    `create index "formResponses_by_wording" on "formResponses" ("wordingId")`,

    `create table "formLinks" ("tokenHash" text not null primary key,
      "practitionerId" text not null references practitioners (id) on delete cascade,
      "clientId" text not null references clients (id), "formId" text not null, "formVersion" integer not null,
      channel text not null, "addressHash" text, responses integer not null, "lastSentHash" text,
      sequence bigint not null, "createdAt" bigint not null, "expiresAt" bigint not null)`,
    `create index "formLinks_by_client" on "formLinks" ("clientId", "formId")`,
    `create index "formLinks_by_practitioner" on "formLinks" ("practitionerId")`,
    `create index "formLinks_by_expiry" on "formLinks" ("expiresAt")`,
  ]);
}
