import { accountExport, RESOURCES, type Resource } from '@wellness/core';
import { getPractitioner } from '../accounts/practitioners';
import { LIST_START, type Position } from '../base/database/paging';
import type { Handlers, SignedInCall } from '../base/http/handler';
import { serializerOf } from '../base/http/serializer';
import { countAttempt } from '../base/limits/rateLimits';
import type { Batch } from '../base/synced/syncedRecord';
import { readReceiptIssuers } from '../money/receiptIssuers';
import { SYNCED, SYNCED_TABLES } from '../sync/syncedRecords';

const tables: Resource[] = SYNCED_TABLES.map(({ name }) => name);

// A table is read before those that it refers to, so a record added meanwhile cannot name one that the file lacks.
const EXPORT_ORDER = [
  ...RESOURCES.filter((resource) => !tables.includes(resource)),
  ...tables.toReversed(),
  'receiptIssuers',
] as const;

/** One JSON object, a record to a line. It holds a batch in memory at a time, and no lock between batches. */
async function* everyRecord(call: SignedInCall): AsyncGenerator<string> {
  const reading = { ...call, practitioner: await getPractitioner(call) };
  let opening = '{';
  for (const list of EXPORT_ORDER) {
    const serialize = serializerOf(accountExport.shape[list].element);
    const read = list === 'receiptIssuers' ? readReceiptIssuers : SYNCED[list].readAll;
    opening += `\n"${list}": [`;
    let separator = '\n';
    for (let after: Position | undefined = LIST_START; after;) {
      const position: Position = after;
      const { items, next }: Batch<object> = await call.heavy<Batch<object>>(() => read(reading, position));
      after = next;
      if (items.length === 0) continue;
      yield opening + separator + items.map(serialize).join(',\n');
      [opening, separator] = ['', ',\n'];
    }
    opening += list === EXPORT_ORDER.at(-1) ? '\n]' : '\n],';
  }
  yield `${opening}\n}\n`;
}

export const exportHandlers = {
  async exportAccount(call) {
    await countAttempt(call.context, 'exportByAccount', call.practitionerId);
    return everyRecord(call);
  },
} satisfies Partial<Handlers>;
