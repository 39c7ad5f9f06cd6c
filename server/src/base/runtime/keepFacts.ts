import { sql } from 'kysely';
import type { CountName, FactKind, LastingFact } from '../database/lastingFacts';
import { precompiledChange } from '../database/precompiled';
import type { Write } from './write';

const ROWS_PER_INSERT = 500;
const KEY = ['practitionerId', 'kind', 'subject'] as const;

type NewFact = Pick<LastingFact, 'subject'> & Partial<Pick<LastingFact, 'value' | 'clientId'>>;

/** Stores facts that a restore must respect. Those that are news are written beside the backups before the reply. */
export async function keepFacts(write: Write, kind: FactKind, facts: NewFact[]): Promise<void> {
  const { db, practitionerId, stamp } = write;
  const rows = facts.map((fact) => ({ value: '', clientId: null, ...fact, practitionerId, kind, stamp }));
  for (let start = 0; start < rows.length; start += ROWS_PER_INSERT) {
    const changed = await db
      .insertInto('lastingFacts')
      .values(rows.slice(start, start + ROWS_PER_INSERT))
      .onConflict((conflict) =>
        conflict
          .columns(KEY)
          .doUpdateSet({ value: sql`excluded.value`, clientId: sql`excluded."clientId"`, stamp })
          .where(sql<boolean>`"lastingFacts".value <> excluded.value`),
      )
      .returningAll()
      .execute();
    write.facts.push(...changed);
  }
}

const raise = precompiledChange((db, { practitionerId, kind, subject, value, stamp }: LastingFact) =>
  db
    .insertInto('lastingFacts')
    .values({ practitionerId, kind, subject, value, stamp })
    .onConflict((conflict) =>
      conflict
        .columns(KEY)
        .doUpdateSet({ value, stamp })
        .where(sql<boolean>`cast("lastingFacts".value as bigint) < cast(excluded.value as bigint)`),
    ),
);

/** Notes that a number has been given, so that counting goes on above it after any restore. */
export async function keepCount(write: Write, subject: CountName, given: number): Promise<void> {
  const { db, practitionerId, stamp } = write;
  const fact = {
    practitionerId,
    kind: 'count',
    subject,
    value: String(given),
    clientId: null,
    stamp,
  } as const;
  if (await raise(db, fact)) write.facts.push(fact);
}
