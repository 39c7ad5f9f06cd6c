import {
  freeSlots,
  isoOf,
  MINUTE_MS,
  spanOfDays,
  visitInterval,
  type LocalDate,
  type RouteReply,
  type VisitLength,
} from '@wellness/core';
import type { PractitionerRow } from '../base/database/practitioners';
import type { Database } from '../base/database/tables';
import { isClass, serviceHoursOf, type ServiceRow } from '../practice/services';
import { workingHoursOf } from '../practice/weeklyHours';
import type { AppointmentRow } from './appointments';
import { classesOfService, type CountedClass } from './classes';
import { takenTimes } from './heldTimes';

/** A service, with the length of the visit that is being moved in place of its own, if that applies. */
export type SoughtService = VisitLength & Pick<ServiceRow, 'id' | 'capacity' | 'hours'>;

export interface SlotSearch {
  service: SoughtService;
  date: LocalDate;
  days: number;
  notBefore: number;
  notAfter?: number;
  stepMin?: number;
  moving?: AppointmentRow;
}

export type SlotFinder = (service: SoughtService) => number[];

/** Reads the days' busy time once, to answer for any one-to-one service whose buffer is at most `longestBufferMin`. */
export async function loadSlotFinder(
  db: Database,
  practitioner: PractitionerRow,
  search: Omit<SlotSearch, 'service'>,
  longestBufferMin: number,
): Promise<SlotFinder> {
  const span = spanOfDays(search.date, search.days, practitioner.timeZone);
  // The last slot's buffer can run past midnight.
  const reach = { start: span.start, end: span.end + longestBufferMin * MINUTE_MS };
  const held = await takenTimes({ db, practitionerId: practitioner.id }, reach, search.moving);
  const hours = await workingHoursOf(db, practitioner, span);
  const { notAfter = Infinity } = search;
  return (service) =>
    freeSlots({ ...search, ...hours, held, service, serviceHours: serviceHoursOf(service) }).filter(
      (start) => start <= notAfter,
    );
}

/** A class service's timetable, full classes too. */
export function findClasses(
  db: Database,
  { timeZone }: PractitionerRow,
  { service, date, days, notBefore, notAfter = Infinity, moving }: SlotSearch,
): Promise<CountedClass[]> {
  const { start, end } = spanOfDays(date, days, timeZone);
  const span = { start: Math.max(start, notBefore), end: Math.min(end, notAfter + 1) };
  return classesOfService(db, { ...span, serviceId: service.id, movingId: moving?.id ?? '' });
}

export async function findSlots(
  db: Database,
  practitioner: PractitionerRow,
  search: SlotSearch,
): Promise<number[]> {
  return (await loadSlotFinder(db, practitioner, search, search.service.bufferMin))(search.service);
}

export async function listSlots(
  db: Database,
  practitioner: PractitionerRow,
  search: SlotSearch,
): Promise<RouteReply<'listSlots'>> {
  if (!isClass(search.service)) {
    const starts = await findSlots(db, practitioner, search);
    return {
      items: starts.map((start) => ({
        startsAt: isoOf(start),
        endsAt: isoOf(visitInterval(start, search.service).end),
      })),
    };
  }
  const open = (await findClasses(db, practitioner, search)).filter(
    ({ taken, capacity }) => taken < capacity,
  );
  return {
    items: open.map(({ startsAt, endsAt, taken, capacity }) => ({
      startsAt: isoOf(startsAt),
      endsAt: isoOf(endsAt),
      placesLeft: capacity - taken,
    })),
  };
}
