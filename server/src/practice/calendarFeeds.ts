import { isoOrNull, type CalendarFeed } from '@wellness/core';
import { flagColumn, integer, text, type RowOf } from '../base/database/columns';
import { declareTable, type Database, type Scope } from '../base/database/tables';
import { notFound } from '../base/refusal';
import type { Write } from '../base/runtime/write';
import { hashToken, newToken } from '../base/secrets';

const columns = {
  practitionerId: text(),
  tokenHash: text(),
  namesClients: flagColumn(false),
  createdAt: integer(),
};
export type FeedRow = RowOf<typeof columns>;

declare module '../base/database/tables' {
  interface Tables {
    calendarFeeds: FeedRow;
  }
}

/** The one secret address, if any, at which a practice's schedule can be subscribed to. */
export const calendarFeeds = declareTable({
  name: 'calendarFeeds',
  columns,
  whenClientIsErased: 'holds nothing of a client',
});

export function describeFeed(feed?: FeedRow): CalendarFeed {
  return { createdAt: isoOrNull(feed?.createdAt ?? null), namesClients: !!feed?.namesClients };
}

export function feedOf({ db, practitionerId }: Scope): Promise<FeedRow | undefined> {
  return db
    .selectFrom('calendarFeeds')
    .selectAll()
    .where('practitionerId', '=', practitionerId)
    .executeTakeFirst();
}

export async function revokeFeed({ db, practitionerId }: Scope): Promise<void> {
  await db.deleteFrom('calendarFeeds').where('practitionerId', '=', practitionerId).execute();
}

export async function replaceFeed(
  write: Write,
  namesClients: boolean,
): Promise<{ feed: FeedRow; token: string }> {
  const token = newToken();
  const feed: FeedRow = {
    practitionerId: write.practitionerId,
    tokenHash: hashToken(token),
    namesClients: namesClients ? 1 : 0,
    createdAt: write.now,
  };
  await revokeFeed(write);
  await write.db.insertInto('calendarFeeds').values(feed).execute();
  return { feed, token };
}

export async function setNamesClients({ db, practitionerId }: Scope, namesClients: boolean): Promise<void> {
  await db
    .updateTable('calendarFeeds')
    .set({ namesClients: namesClients ? 1 : 0 })
    .where('practitionerId', '=', practitionerId)
    .execute();
}

/** A closed account's address stops working at once, before its rows are erased. */
export async function feedWithToken(db: Database, token: string): Promise<FeedRow & { displayName: string }> {
  const feed = await db
    .selectFrom('calendarFeeds')
    .innerJoin('practitioners', 'practitioners.id', 'practitionerId')
    .selectAll('calendarFeeds')
    .select('displayName')
    .where('tokenHash', '=', hashToken(token))
    .where('deletionRequestedAt', 'is', null)
    .executeTakeFirst();
  if (!feed) throw notFound('calendar');
  return feed;
}
