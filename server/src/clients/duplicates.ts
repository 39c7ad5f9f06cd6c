import { countryOfTimeZone, mayBeSamePerson, MIN_PHONE_DIGITS, phonePartsOf } from '@wellness/core';
import { sql } from 'kysely';
import type { Write } from '../base/runtime/write';
import { clients, type ClientRow } from './clients';

// More than any family. A number that everyone was given, such as the clinic's own, tells nothing.
const MOST_COMPARED = 50;

const DIGITS = [...' -./()'].reduce((text, mark) => `replace(${text}, '${mark}', '')`, 'phone');
/** Word for word the expression of the index, or neither engine would use it. */
const PHONE_ENDING = sql.raw(`substr(${DIGITS}, length(${DIGITS}) - 6)`);

/** A client on file who may be the person who is booking online under other details. */
export async function findLikelyDuplicate(
  write: Write,
  typed: Pick<ClientRow, 'fullName' | 'email' | 'phone'>,
): Promise<ClientRow | undefined> {
  const ending = typed.phone && phonePartsOf(typed.phone)?.number.slice(-MIN_PHONE_DIGITS);
  const country = countryOfTimeZone(write.practitioner.timeZone);
  for (const shared of [
    sql<boolean>`email = ${typed.email}`,
    ...(ending ? [sql<boolean>`${PHONE_ENDING} = ${ending}`] : []),
    sql<boolean>`lower("fullName") = lower(${typed.fullName})`,
  ]) {
    const sharing = await clients.select(write).where(shared).limit(MOST_COMPARED).execute();
    const likely = sharing
      .sort((a, b) => a.createdAt - b.createdAt)
      .find((client) => mayBeSamePerson(client, typed, country));
    if (likely) return likely;
  }
  return undefined;
}

/** For a client who is about to go: whoever was taken for them is now taken for `remainingId`, or for nobody. */
export async function redirectDuplicates(write: Write, goneId: string, remainingId?: string): Promise<void> {
  const marked = await write.db
    .selectFrom('clients')
    .select('id')
    .where('duplicateOfId', '=', goneId)
    .execute();
  for (const client of marked)
    await clients.update(write, client, {
      duplicateOfId: (client.id !== remainingId && remainingId) || null,
    });
}
