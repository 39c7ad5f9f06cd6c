import { isoOf, type Client } from '@wellness/core';
import { OwnedTable } from '../database/ownedTable';
import type { ClientRow } from '../database/tables';

export const clients = new OwnedTable('clients', 'client');

export function clientOf(row: ClientRow): Client {
  const { id, stamp, fullName, phone, email, version } = row;
  return { id, stamp, fullName, phone, email, version, createdAt: isoOf(row.createdAt) };
}
