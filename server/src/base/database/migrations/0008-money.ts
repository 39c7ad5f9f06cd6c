import type { Kysely } from 'kysely';
import { indexWhereSet, pagingIndexes, runStatements, SYNCED } from './statements';

export async function up(db: Kysely<unknown>): Promise<void> {
  await runStatements(db, [
    `alter table practitioners add column "paymentsStamp" bigint not null default 0`,
    `alter table practitioners add column "paymentSettings" text not null default '{}'`,
    `alter table practitioners add column "lastReceiptNumber" integer not null default 0`,
    `alter table services add column taxed integer not null default 1`,
    `alter table clients add column balances text`,

    `create table packs (${SYNCED},
      "clientId" text references clients (id), name text, visits integer not null, used integer not null,
      "priceMinor" bigint not null, "paidMinor" bigint not null, currency text not null,
      "serviceIds" text, "expiresOn" text, opening integer not null, taxed integer not null,
      version integer not null, "createdAt" bigint not null,
      check (used between 0 and visits and "paidMinor" >= 0))`,
    ...pagingIndexes('packs', 'createdAt'),
    indexWhereSet('packs', 'clientId'),

    `alter table appointments add column "chargeMinor" bigint`,
    `alter table appointments add column "paidMinor" bigint not null default 0`,
    `alter table appointments add column "packId" text references packs (id)`,
    indexWhereSet('appointments', 'packId'),
    `create index appointments_unsettled on appointments ("clientId", "startsAt", id)
      where coalesce("chargeMinor", 0) <> "paidMinor"`,

    `create table payments (${SYNCED},
      "receiptNumber" integer not null, issuer text not null,
      "clientId" text references clients (id), "clientName" text,
      "appointmentId" text references appointments (id), "packId" text references packs (id),
      item text not null, "visitOn" text, "durationMin" integer, "feeFor" text, "packVisits" integer,
      "amountMinor" bigint not null, "tipMinor" bigint not null,
      "taxMinor" bigint not null, "taxName" text, "taxThousandths" integer,
      currency text not null, method text not null, "paidDay" bigint not null,
      "loweredMinor" bigint not null, "visitsReturned" integer not null,
      "voidedAt" bigint, "createdAt" bigint not null)`,
    ...pagingIndexes('payments', 'createdAt'),
    `create unique index payments_by_number on payments ("practitionerId", "receiptNumber")`,
    `create index payments_by_day on payments ("practitionerId", "paidDay", id)`,
    `create index payments_by_client on payments ("clientId", "createdAt", id) where "clientId" is not null`,
    ...['appointmentId', 'packId'].map((column) => indexWhereSet('payments', column)),
  ]);
}
