import { isoOf, isoOrNull, type Balance, type Parsed } from '@wellness/core';
import { flagColumn, initially, integer, nullable, text } from '../base/database/columns';
import type { Write } from '../base/runtime/write';
import { SyncedTable, type SyncedRow } from '../base/synced/syncedTable';
import { keepContactFacts } from './contactFacts';
import { hasOptedOut } from './optOuts';

const columns = {
  fullName: text(),
  phone: nullable(text()),
  email: nullable(text()),
  birthDate: nullable(text()),
  preferences: nullable(text()),
  alert: nullable(text()),
  address: nullable(text()),
  emergencyContact: nullable(text()),
  /** The practitioner's switch for this client. */
  messages: flagColumn(true),
  /** Whether `email` is among the opt-outs. Whatever writes an email sets this too. */
  optedOut: flagColumn(false),
  archived: flagColumn(false),
  // These totals are kept here because devices hold only recent history.
  /** JSON, or null if all is settled. */
  balances: nullable(text()),
  lastVisitAt: nullable(integer()),
  visitCount: initially(0, integer()),
  noShowCount: initially(0, integer()),
  lateCancellationCount: initially(0, integer()),
  noteCount: initially(0, integer()),
  duplicateOfId: nullable(text()),
  /** JSON, or null if nobody was merged into them. */
  mergedIds: nullable(text()),
  platformClientId: nullable(text()),
  version: initially(1, integer()),
  createdAt: integer(),
};
export type ClientRow = SyncedRow<typeof columns>;

declare module '../base/database/tables' {
  interface Tables {
    clients: ClientRow;
  }
}

declare module '../base/runtime/write' {
  interface PracticeEvents {
    clientAdded: { clientId: string };
    clientEmailChanged: { clientId: string };
  }
}

export const wantsMail = ({ messages, optedOut }: ClientRow): boolean => !!messages && !optedOut;

export const clients = new SyncedTable({
  name: 'clients',
  noun: 'client',
  columns,
  createdAt: 'createdAt',
  limit: { rows: 100_000 },
  whenClientIsErased: { foundBy: 'id', erase: 'row' },
  afterUpdate: keepContactFacts,
  recordOf: (row) => ({
    id: row.id,
    stamp: row.stamp,
    fullName: row.fullName,
    phone: row.phone,
    email: row.email,
    birthDate: row.birthDate,
    preferences: row.preferences,
    alert: row.alert,
    address: row.address,
    emergencyContact: row.emergencyContact,
    messages: wantsMail(row),
    optedOut: !!row.messages && !!row.optedOut,
    archived: !!row.archived,
    balances: row.balances === null ? [] : (JSON.parse(row.balances) as Balance[]),
    lastVisitAt: isoOrNull(row.lastVisitAt),
    visitCount: row.visitCount,
    noShowCount: row.noShowCount,
    lateCancellationCount: row.lateCancellationCount,
    noteCount: row.noteCount,
    duplicateOfId: row.duplicateOfId,
    mergedIds: row.mergedIds === null ? [] : (JSON.parse(row.mergedIds) as string[]),
    platformClientId: row.platformClientId,
    version: row.version,
    createdAt: isoOf(row.createdAt),
  }),
});

/** The client whom a visit is being given to. An archived one returns to the lists. */
export async function clientToBook(write: Write, id: string): Promise<ClientRow> {
  const client = await clients.referencedBy('clientId', write, id);
  return client.archived ? clients.update(write, client, { archived: false }) : client;
}

export async function addClient(
  write: Write,
  fields: Parsed<'createClient', 'body'> & { duplicateOfId?: string },
): Promise<ClientRow> {
  const platformClientId = write.actor === 'client' ? crypto.randomUUID() : null;
  const client = await clients.insert(
    write,
    { ...fields, optedOut: await hasOptedOut(write, fields.email), platformClientId, createdAt: write.now },
    fields.id,
  );
  write.events.push({ type: 'clientAdded', clientId: client.id });
  return client;
}
