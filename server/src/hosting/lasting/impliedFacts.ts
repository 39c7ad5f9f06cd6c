import type { LastingFact } from '../../base/database/lastingFacts';
import type { Scope } from '../../base/database/tables';
import { clients, type ClientRow } from '../../clients/clients';
import { ADDRESS_FIELDS, addressFactOf } from '../../clients/contactFacts';
import type { MergeRow } from '../../clients/merges';
import { appointments } from '../../schedule/appointments';
import type { Hindsight } from '../backups/hindsight';

/** A practice's clients as the replaced file has them. Both lists are empty if it cannot be read. */
export interface LatestClients {
  clients: ClientRow[];
  merges: MergeRow[];
}

export async function latestClientsOf(hindsight: Hindsight, practitionerId: string): Promise<LatestClients> {
  return {
    clients: await hindsight.readReplaced('clients’ new addresses', 'clients', (db) =>
      clients.select({ db, practitionerId }).execute(),
    ),
    merges: await hindsight.readReplaced('merges', 'clientMerges', (db) =>
      db.selectFrom('clientMerges').selectAll().where('practitionerId', '=', practitionerId).execute(),
    ),
  };
}

type Implied = Pick<LastingFact, 'kind' | 'subject'> & Partial<LastingFact>;

async function ofClients(restored: Scope, latest: LatestClients): Promise<Implied[]> {
  const { practitionerId } = restored;
  const facts: Implied[] = [];
  for (const client of latest.clients.filter(({ version }) => version > 1)) {
    const older = await clients.find(restored, client.id);
    if (older && older.version >= client.version) continue;
    const about = { subject: client.id, clientId: client.id, stamp: client.stamp };
    for (const kind of ADDRESS_FIELDS.filter((field) => client[field] !== older?.[field]))
      facts.push({ ...about, kind, value: addressFactOf(practitionerId, kind, client[kind]) });
    if (client.messages !== (older?.messages ?? 1))
      facts.push({ ...about, kind: 'messages', value: String(client.messages) });
  }
  for (const { formerId: subject, clientId, email } of latest.merges)
    if (await clients.find(restored, subject))
      facts.push(
        { kind: 'merged', subject, clientId, value: clientId },
        { kind: 'email', subject, clientId, value: addressFactOf(practitionerId, 'email', email) },
      );
  return facts;
}

/** The links of a visit that has gone to another client. A merge, which does that too, leaves them in the file. */
async function ofLinks({ db, practitionerId }: Scope, hindsight: Hindsight): Promise<Implied[]> {
  const links = await db
    .selectFrom('manageTokens')
    .innerJoin('appointments', 'appointments.id', 'appointmentId')
    .select(['tokenHash', 'appointmentId', 'manageTokens.clientId', 'version'])
    .where('manageTokens.practitionerId', '=', practitionerId)
    .execute();
  return hindsight.readReplaced('revoked links', 'manageTokens', async (replaced) => {
    const facts: Implied[] = [];
    for (const { tokenHash, appointmentId, clientId, version } of links) {
      const visit = replaced.selectFrom('appointments').select(['clientId', 'version']);
      const latest = await visit.where('id', '=', appointmentId).executeTakeFirst();
      if (!latest || latest.version <= version || latest.clientId === clientId) continue;
      const link = replaced.selectFrom('manageTokens').select('tokenHash').where('tokenHash', '=', tokenHash);
      if (!(await link.executeTakeFirst())) facts.push({ kind: 'revokedLink', subject: tokenHash });
    }
    return facts;
  });
}

async function ofCounts({ practitionerId }: Scope, hindsight: Hindsight): Promise<Implied[]> {
  const [account] = await hindsight.readReplaced('receipt numbers', 'practitioners', (db) =>
    db.selectFrom('practitioners').selectAll().where('id', '=', practitionerId).execute(),
  );
  const [visit] = await hindsight.readReplaced('calendar entries', 'appointments', (db) =>
    appointments.select({ db, practitionerId }).orderBy('version', 'desc').limit(1).execute(),
  );
  return Object.entries({ receipts: account?.lastReceiptNumber, entryVersion: visit?.version })
    .filter(([, count]) => count)
    .map(([subject, count]) => ({ kind: 'count', subject, value: String(count) }));
}

async function ofOptOuts({ practitionerId }: Scope, hindsight: Hindsight): Promise<Implied[]> {
  const wishes = await hindsight.readReplaced('opt-outs', 'optOuts', (db) =>
    db.selectFrom('optOuts').selectAll().where('practitionerId', '=', practitionerId).execute(),
  );
  return wishes.map(({ addressHash, stopped }) => ({
    kind: 'optOut',
    subject: addressHash,
    value: String(stopped),
  }));
}

/** What a release that kept no facts has changed since the backup shows only by comparing the two files. */
export async function impliedFacts(
  restored: Scope,
  hindsight: Hindsight,
  latest: LatestClients,
): Promise<LastingFact[]> {
  const { practitionerId } = restored;
  return [
    ...(await ofClients(restored, latest)),
    ...(await ofLinks(restored, hindsight)),
    ...(await ofCounts(restored, hindsight)),
    ...(await ofOptOuts(restored, hindsight)),
  ].map((fact) => ({ practitionerId, value: '', clientId: null, stamp: 0, ...fact }));
}
