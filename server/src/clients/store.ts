import { isoOf, type Client } from '@wellness/core';
import { OwnedTable } from '../database/ownedTable';
import { pageAfter, type Position } from '../database/paging';
import { precompiled } from '../database/precompiled';
import type { ClientRow } from '../database/tables';

export const clients = new OwnedTable('clients', 'client');

export function clientOf(row: ClientRow): Client {
  const { id, stamp, fullName, phone, email, birthDate, preferences, noteCount, version } = row;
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
