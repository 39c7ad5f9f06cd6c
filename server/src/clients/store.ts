import { foldText, isoOf, type Client } from '@wellness/core';
import { OwnedTable } from '../database/ownedTable';
import { pageAfter, type Position } from '../database/paging';
import { precompiled } from '../database/precompiled';
import type { ClientRow, Scope } from '../database/tables';

export const clients = new OwnedTable('clients', 'client');

export function clientOf(row: ClientRow): Client {
  const { id, stamp, fullName, phone, email, birthDate, preferences, noteCount, platformClientId, version } =
    row;
  const lastVisitAt = row.lastVisitAt === null ? null : isoOf(row.lastVisitAt);
  return {
    id,
    stamp,
    fullName,
    phone,
    email,
    birthDate,
    preferences,
    lastVisitAt,
    noteCount,
    platformClientId,
    version,
    createdAt: isoOf(row.createdAt),
  };
}

export const clientsPage = precompiled((db, args: Position & { practitionerId: string }) =>
  pageAfter(
    db.selectFrom('clients').selectAll().where('practitionerId', '=', args.practitionerId),
    'createdAt',
    'asc',
    args,
  ),
);

/** Families share an email, so the name must match too. */
export async function findClient(
  { db, practitionerId }: Scope,
  fullName: string,
  email: string,
): Promise<ClientRow | undefined> {
  const sharingEmail = await db
    .selectFrom('clients')
    .selectAll()
    .where('practitionerId', '=', practitionerId)
    .where('email', '=', email)
    .execute();
  // Sorted here: an ORDER BY would lead SQLite to walk every client by age.
  return sharingEmail
    .sort((a, b) => a.createdAt - b.createdAt)
    .find((client) => foldText(client.fullName) === foldText(fullName));
}
