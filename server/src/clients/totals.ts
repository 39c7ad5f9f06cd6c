import { sql, type RawBuilder } from 'kysely';
import type { Write } from '../base/runtime/write';
import { clients } from './clients';

function ofVisits(total: string, condition: string): RawBuilder<number> {
  return sql.raw(`(select ${total} from appointments where "clientId" = clients.id and ${condition})`);
}

/** The totals that a client's row keeps, as values for an update. What they owe is the ledger's to work out. */
export const CLIENT_TOTALS = {
  lastVisitAt: ofVisits('max("startsAt")', `status = 'completed'`),
  visitCount: ofVisits('count(*)', `status = 'completed'`),
  noShowCount: ofVisits('count(*)', `status = 'no_show'`),
  lateCancellationCount: ofVisits('count(*)', '"lateCancellation" = 1'),
  noteCount: sql<number>`(select count(*) from "progressNotes" where "clientId" = clients.id)`,
};

/** Works out the totals anew, after appointments or notes were added, moved or removed in bulk. */
export async function recountClients(write: Write, clientIds: string[]): Promise<void> {
  if (clientIds.length > 0) await clients.updateAll(write, clientIds, CLIENT_TOTALS);
}
