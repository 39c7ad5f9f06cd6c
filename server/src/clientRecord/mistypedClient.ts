import { untyped, type Table } from '../base/database/tables';
import type { Write } from '../base/runtime/write';
import { links } from '../bookingLinks/links';
import { clients } from '../clients/clients';
import { formLinks } from '../forms/formLinks';
import { activity } from '../messages/activity';
import { clientMails } from '../messages/clientMails';
import { ALL_TABLES } from '../sync/allTables';
import { eraseSome } from './eraseClient';

/** What any booking leaves behind by itself. A row in any other table is somebody's work. */
const TRACES: Table[] = [activity, clientMails, links, formLinks];

async function isReferredTo({ db }: Write, clientId: string): Promise<boolean> {
  for (const table of ALL_TABLES.filter((each) => 'clientId' in each.columns && !TRACES.includes(each))) {
    const row = untyped(db)
      .selectFrom(table.name)
      .select('clientId')
      .where('clientId', '=', clientId)
      .limit(1);
    if (await row.executeTakeFirst()) return true;
  }
  return false;
}

/** For the client whom a visitor has corrected out of a booking: they go if that booking is all they ever were. */
export async function forgetIfMistyped(write: Write, clientId: string): Promise<void> {
  const client = await clients.find(write, clientId);
  if (!client?.platformClientId || client.version > 1 || (await isReferredTo(write, clientId))) return;
  const items = await write.db.selectFrom('activity').select('id').where('clientId', '=', clientId).execute();
  if (items.length > 0)
    await activity.removeAll(
      write,
      items.map(({ id }) => id),
    );
  while (await eraseSome(write, clientId));
}
