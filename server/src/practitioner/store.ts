import { isoOf, type Practitioner } from '@wellness/core';
import { precompiled } from '../database/precompiled';
import type { Database, PractitionerRow, Scope } from '../database/tables';
import { notFound } from '../http/refusal';
import type { Write } from '../sync/writePractice';

export function isNew(row: Pick<PractitionerRow, 'displayName'>): boolean {
  return row.displayName === '';
}

export function practitionerOf(row: PractitionerRow): Practitioner {
  const { id, stamp, email, displayName, practiceType, timeZone, currency } = row;
  return {
    id,
    stamp,
    email,
    displayName,
    practiceType,
    timeZone,
    currency,
    autoConfirm: !!row.autoConfirm,
    bookingSlug: row.bookingSlug,
    isNew: isNew(row),
    createdAt: isoOf(row.createdAt),
  };
}

const selectById = precompiled((db, args: { practitionerId: string }) =>
  db.selectFrom('practitioners').selectAll().where('id', '=', args.practitionerId),
);

export async function getPractitioner(scope: Scope): Promise<PractitionerRow> {
  const [row] = await selectById(scope.db, scope);
  if (!row) throw notFound('account');
  return row;
}

export function findPractitionerByEmail(db: Database, email: string): Promise<PractitionerRow | undefined> {
  return db
    .selectFrom('practitioners')
    .selectAll()
    .where('email', '=', email)
    .where('deletionRequestedAt', 'is', null)
    .executeTakeFirst();
}

/** Gives nothing if the email already has an account. */
export function insertPractitioner(
  db: Database,
  account: Pick<PractitionerRow, 'email' | 'passwordHash' | 'createdAt'>,
): Promise<PractitionerRow | undefined> {
  return db
    .insertInto('practitioners')
    .values({
      ...account,
      id: crypto.randomUUID(),
      displayName: '',
      practiceType: 'other',
      timeZone: 'UTC',
      currency: 'USD',
      weeklyHours: '[]',
      hoursStamp: 0,
      autoConfirm: 0,
      newBooking: 1,
      change: 1,
      cancellation: 1,
      reminderMinutes: 0,
      prefsStamp: 0,
      stamp: 0,
      changeCounter: 0,
      epoch: crypto.randomUUID(),
    })
    .onConflict((conflict) => conflict.column('email').doNothing())
    .returningAll()
    .executeTakeFirst();
}

export function updatePractitioner(
  write: Write,
  changes: Partial<PractitionerRow>,
): Promise<PractitionerRow> {
  return write.db
    .updateTable('practitioners')
    .set(changes)
    .where('id', '=', write.practitionerId)
    .returningAll()
    .executeTakeFirstOrThrow();
}

const selectBySlug = precompiled((db, args: { slug: string }) =>
  db
    .selectFrom('practitioners')
    .selectAll()
    .where('bookingSlug', '=', args.slug)
    .where('deletionRequestedAt', 'is', null),
);

export async function getPractitionerBySlug(db: Database, slug: string): Promise<PractitionerRow> {
  const [row] = await selectBySlug(db, { slug });
  if (!row) throw notFound('booking page');
  return row;
}
