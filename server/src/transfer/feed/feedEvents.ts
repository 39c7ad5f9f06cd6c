import { isoOf, syncWindowStart, type CalendarEvent } from '@wellness/core';
import { rowsAfter, type Position } from '../../base/database/paging';
import type { Scope } from '../../base/database/tables';
import type { Context } from '../../base/runtime/context';
import { batchOf, READ_BATCH, type Batch } from '../../base/synced/syncedRecord';
import type { FeedRow } from '../../calendars/feeds';
import { places } from '../../practice/places';
import { appointments } from '../../schedule/appointments';
import { classes } from '../../schedule/classes';

type ReadEvents = (after: Position) => Promise<Batch<CalendarEvent & { placeId: string | null }>>;

const byStart = ({ startsAt, id }: { startsAt: number; id: string }): Position => ({ time: startsAt, id });

async function namesOf({ db }: Scope, ids: (string | null)[]): Promise<Map<string | null, string>> {
  const known = ids.filter((id) => id !== null);
  if (known.length === 0) return new Map();
  const rows = await db.selectFrom('clients').select(['id', 'fullName']).where('id', 'in', known).execute();
  return new Map(rows.map(({ id, fullName }) => [id, fullName]));
}

/** A class stands for its seats. While a client's move waits for an answer, both its times are shown. */
function visitsOf(scope: Scope, { namesClients }: FeedRow): ReadEvents {
  return async (after) => {
    const rows = await rowsAfter(appointments.select(scope), 'startsAt', after, READ_BATCH).execute();
    const shown = rows.filter(({ status, classId }) => status !== 'cancelled' && !classId);
    const names = await namesOf(scope, namesClients ? shown.map(({ clientId }) => clientId) : []);
    const items = shown.flatMap(({ id, status, startsAt, endsAt, movedFrom, ...visit }) => {
      const title = [names.get(visit.clientId), visit.serviceName].filter(Boolean).join(' · ');
      const at = (start: number) => ({
        startsAt: isoOf(start),
        endsAt: isoOf(start + endsAt - startsAt),
        placeId: visit.placeId,
        version: visit.version,
        updatedAt: isoOf(visit.updatedAt),
      });
      const own = {
        ...at(startsAt),
        id,
        status,
        title: status === 'requested' ? `Request: ${title}` : title,
      };
      if (movedFrom === null) return [own];
      return [own, { ...at(movedFrom), id: `${id}-kept`, status: 'confirmed' as const, title }];
    });
    return { ...batchOf(rows, byStart), items };
  };
}

function classesOf(scope: Scope, now: number): ReadEvents {
  return async (after) => {
    const rows = await rowsAfter(classes.select(scope), 'startsAt', after, READ_BATCH).execute();
    const items = rows
      .filter(({ status }) => status !== 'cancelled')
      .map(({ id, serviceName, startsAt, endsAt, placeId, version }) => ({
        id,
        title: serviceName,
        startsAt: isoOf(startsAt),
        endsAt: isoOf(endsAt),
        status: 'confirmed' as const,
        placeId,
        version,
        updatedAt: isoOf(now),
      }));
    return { ...batchOf(rows, byStart), items };
  };
}

/** A batch at a time, each read only when the one before has been sent. A place is only named: its link and address are private. */
export async function* feedEvents(
  { db, now, heavyWork }: Context,
  feed: FeedRow,
): AsyncGenerator<CalendarEvent[]> {
  const scope = { db, practitionerId: feed.practitionerId };
  const placeNames = new Map((await places.select(scope).execute()).map(({ id, name }) => [id, name]));
  // One that is moved during the reading can come up twice.
  const sent = new Set<string>();
  for (const read of [visitsOf(scope, feed), classesOf(scope, now())])
    for (let after: Position | undefined = { time: syncWindowStart(now()), id: '' }; after;) {
      const position: Position = after;
      const { items, next } = await heavyWork.step(feed.practitionerId, () => read(position));
      after = next;
      const unsent = items.filter(({ id }) => !sent.has(id));
      for (const { id } of unsent) sent.add(id);
      yield unsent.map((event) => ({ ...event, location: placeNames.get(event.placeId ?? '') }));
    }
}
