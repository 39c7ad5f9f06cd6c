import { integer, nullable, text, type RowOf } from '../base/database/columns';
import { precompiled } from '../base/database/precompiled';
import { declareTable, type Scope } from '../base/database/tables';

const columns = {
  /** The client who was merged away. */
  formerId: text(),
  practitionerId: text(),
  /** The client who remains. A later merge moves this like any other `clientId`, so no chain forms. */
  clientId: text(),
  // The former client's name and email, under which they may book again.
  fullName: text(),
  email: nullable(text()),
  /** While rows are still being moved: the version of the former client whose details were taken over. */
  takenVersion: nullable(integer()),
  createdAt: integer(),
};
export type MergeRow = RowOf<typeof columns>;

declare module '../base/database/tables' {
  interface Tables {
    clientMerges: MergeRow;
  }
}

export const clientMerges = declareTable({
  name: 'clientMerges',
  columns,
  whenClientIsErased: { foundBy: 'clientId', erase: 'row' },
});

const selectOne = precompiled((db, args: { practitionerId: string; formerId: string }) =>
  db
    .selectFrom('clientMerges')
    .selectAll()
    .where('formerId', '=', args.formerId)
    .where('practitionerId', '=', args.practitionerId),
);

export async function findMerge(
  { db, practitionerId }: Scope,
  formerId: string,
): Promise<MergeRow | undefined> {
  return (await selectOne(db, { practitionerId, formerId }))[0];
}

/** The id under which a client is kept now. It is their own unless they were merged into another. */
export async function mergedInto(scope: Scope, clientId: string): Promise<string> {
  return (await findMerge(scope, clientId))?.clientId ?? clientId;
}

/** Oldest first. The client must be known to be the caller's. */
export function mergesInto({ db }: Scope, clientId: string): Promise<MergeRow[]> {
  return db
    .selectFrom('clientMerges')
    .selectAll()
    .where('clientId', '=', clientId)
    .orderBy('createdAt')
    .execute();
}
