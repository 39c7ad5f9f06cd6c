import { storedValues, wholeRow } from '../base/database/columns';
import {
  practitioners,
  type PractitionerChanges,
  type PractitionerRow,
} from '../base/database/practitioners';
import { precompiled } from '../base/database/precompiled';
import type { Database, Scope } from '../base/database/tables';
import { notFound } from '../base/refusal';
import type { Write } from '../base/runtime/write';
import type { Settings } from '../base/settings';

export function isNew(row: Pick<PractitionerRow, 'displayName'>): boolean {
  return row.displayName === '';
}

const selectById = precompiled((db, args: { practitionerId: string }) =>
  db.selectFrom('practitioners').selectAll().where('id', '=', args.practitionerId),
);

export async function getPractitioner(scope: Scope): Promise<PractitionerRow> {
  const [row] = await selectById(scope.db, scope);
  if (!row) throw notFound('account');
  return row;
}

/** Nearly always one at most. Two accounts from before emails were normalised can differ only in how an accent is stored. */
export function practitionersWithEmail(db: Database, email: string): Promise<PractitionerRow[]> {
  return db
    .selectFrom('practitioners')
    .selectAll()
    .where('email', 'in', [email, email.normalize('NFD')])
    .execute();
}

/** Whether mail may go to the account's address, and in its name. Mail that is only written to files needs no proof. */
export function mayUseEmail({ smtpUrl }: Settings, { emailConfirmed }: PractitionerRow): boolean {
  return !!emailConfirmed || !smtpUrl;
}

/** Gives nothing if the email already has an account. */
export function insertPractitioner(
  db: Database,
  account: PractitionerChanges & Pick<PractitionerRow, 'email' | 'passwordHash' | 'createdAt'>,
): Promise<PractitionerRow | undefined> {
  return db
    .insertInto('practitioners')
    .values(
      wholeRow(practitioners.columns, { ...account, id: crypto.randomUUID(), epoch: crypto.randomUUID() }),
    )
    .onConflict((conflict) => conflict.column('email').doNothing())
    .returningAll()
    .executeTakeFirst();
}

export function updatePractitioner(write: Write, changes: PractitionerChanges): Promise<PractitionerRow> {
  return write.db
    .updateTable('practitioners')
    .set(storedValues(practitioners.columns, changes))
    .where('id', '=', write.practitionerId)
    .returningAll()
    .executeTakeFirstOrThrow();
}
