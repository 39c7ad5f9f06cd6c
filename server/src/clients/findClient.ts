import { foldText } from '@wellness/core';
import { precompiled } from '../base/database/precompiled';
import type { Scope } from '../base/database/tables';
import { clients, type ClientRow } from './clients';
import { findMerge, mergesInto } from './merges';

const selectByEmail = precompiled((db, args: { practitionerId: string; email: string }) =>
  clients.select({ db, practitionerId: args.practitionerId }).where('email', '=', args.email),
);

async function holdersOf({ db, practitionerId }: Scope, email: string): Promise<ClientRow[]> {
  const holders = await selectByEmail(db, { practitionerId, email });
  // Sorted here: an ORDER BY would lead SQLite to walk every client by age.
  return holders.sort((a, b) => a.createdAt - b.createdAt);
}

async function formerHoldersOf(scope: Scope, email: string): Promise<ClientRow[]> {
  const merges = await scope.db
    .selectFrom('clientMerges')
    .select('clientId')
    .where('practitionerId', '=', scope.practitionerId)
    .where('email', '=', email)
    .execute();
  return Promise.all(merges.map(({ clientId }) => clients.get(scope, clientId)));
}

/** Families share an email, so the name must match too. A client also goes by those of anyone merged into them. */
export async function findClient(
  scope: Scope,
  fullName: string,
  email: string,
): Promise<ClientRow | undefined> {
  const name = foldText(fullName);
  const hasName = (row: { fullName: string }): boolean => foldText(row.fullName) === name;
  const holders = await holdersOf(scope, email);
  const named = holders.find(hasName);
  if (named) {
    const unfinished = await findMerge(scope, named.id);
    return unfinished ? clients.get(scope, unfinished.clientId) : named;
  }
  for (const client of [...holders, ...(await formerHoldersOf(scope, email))])
    if (hasName(client) || (client.mergedIds && (await mergesInto(scope, client.id)).some(hasName)))
      return client;
  return undefined;
}
