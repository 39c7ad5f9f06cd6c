import { flagColumn, integer, text, type RowOf } from '../base/database/columns';
import { precompiled } from '../base/database/precompiled';
import { declareTable, type Scope } from '../base/database/tables';
import { hashToken } from '../base/secrets';

const columns = {
  practitionerId: text(),
  addressHash: text(),
  /** Taking an opt-out back keeps its row, so that a restore can tell which wish is the later. */
  stopped: flagColumn(true),
  changedAt: integer(),
};
export type OptOutRow = RowOf<typeof columns>;

declare module '../base/database/tables' {
  interface Tables {
    optOuts: OptOutRow;
  }
}

/**
 * The addresses that have asked a practice to stop writing. An opt-out belongs to the address, which may be a
 * stranger's or a whole family's. It outlives a deleted client, so that an import cannot start their mail again.
 */
export const optOuts = declareTable({
  name: 'optOuts',
  columns,
  whenClientIsErased: 'holds nothing of a client',
});

export const optOutHashOf = (practitionerId: string, address: string): string =>
  hashToken(`${practitionerId} ${address}`);

const selectStopped = precompiled((db, args: { practitionerId: string; addressHash: string }) =>
  db
    .selectFrom('optOuts')
    .select('stopped')
    .where('practitionerId', '=', args.practitionerId)
    .where('addressHash', '=', args.addressHash),
);

export async function hasOptedOut({ db, practitionerId }: Scope, address?: string | null): Promise<boolean> {
  if (!address) return false;
  const [row] = await selectStopped(db, {
    practitionerId,
    addressHash: optOutHashOf(practitionerId, address),
  });
  return !!row?.stopped;
}

export async function storeOptOut(db: Scope['db'], row: OptOutRow): Promise<void> {
  const { stopped, changedAt } = row;
  await db
    .insertInto('optOuts')
    .values(row)
    .onConflict((conflict) =>
      conflict.columns(['practitionerId', 'addressHash']).doUpdateSet({ stopped, changedAt }),
    )
    .execute();
}
