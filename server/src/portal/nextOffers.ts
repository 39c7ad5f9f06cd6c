import { dateOfDayNumber, dayNumberAt, onlineBookingWindow, type VisitLength } from '@wellness/core';
import type { PractitionerRow } from '../base/database/practitioners';
import type { Database } from '../base/database/tables';
import { loadSlotFinder, type SoughtService } from '../schedule/findSlots';
import { offered } from './offers';

// Most searches end within the first week.
const FIRST_SPAN_DAYS = 7;
const SPAN_DAYS = 28;

interface Wanted {
  count: number;
  /** Given a time that is taken up, the earliest that may follow it. */
  nextFrom?: (start: number) => number;
  from?: number;
}

const holdOf = ({ durationMin, bufferMin }: VisitLength): number => durationMin + bufferMin;
const keyOf = ({ durationMin, bufferMin, hours }: SoughtService): string =>
  `${durationMin}+${bufferMin} ${hours}`;

/**
 * The next times on offer for each of some services, up to the horizon. Busy time is read once a span, services
 * of one length share a search, and none is searched for in a span where a shorter one found no room.
 */
export async function nextOffers(
  db: Database,
  practitioner: PractitionerRow,
  services: readonly SoughtService[],
  { count, nextFrom = (start) => start, from = 0 }: Wanted,
  now: number,
): Promise<(service: SoughtService) => number[]> {
  const { notBefore, notAfter } = onlineBookingWindow(now, practitioner);
  const searches = new Map(
    services.map((length) => [keyOf(length), { length, from, found: [] as number[] }]),
  );
  let open = [...searches.values()].sort(
    (a, b) => a.length.durationMin - b.length.durationMin || holdOf(a.length) - holdOf(b.length),
  );
  const longestBufferMin = Math.max(0, ...services.map(({ bufferMin }) => bufferMin));
  const lastDay = dayNumberAt(notAfter, practitioner.timeZone);
  let day = dayNumberAt(Math.max(from, notBefore), practitioner.timeZone);
  for (let days = FIRST_SPAN_DAYS; open.length > 0 && day <= lastDay; day += days, days = SPAN_DAYS) {
    const span = { date: dateOfDayNumber(day), days };
    const find = await loadSlotFinder(db, practitioner, offered(span, practitioner, now), longestBufferMin);
    let holdWithoutRoom = Infinity;
    for (const search of open) {
      if (holdOf(search.length) >= holdWithoutRoom) continue;
      const starts = find(search.length);
      if (starts.length === 0 && search.length.hours === null) holdWithoutRoom = holdOf(search.length);
      for (const start of starts) {
        if (start < search.from) continue;
        if (search.found.push(start) === count) break;
        search.from = nextFrom(start);
      }
    }
    open = open.filter(({ found }) => found.length < count);
  }
  return (service) => searches.get(keyOf(service))?.found ?? [];
}
