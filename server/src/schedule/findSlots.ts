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
import { workingHoursOf } from '../practice/weeklyHours';
import type { AppointmentRow } from './appointments';
import { takenTimes } from './heldTimes';

export interface SlotSearch {
  service: VisitLength;
  date: LocalDate;
  days: number;
  notBefore: number;
  stepMin?: number;
  moving?: AppointmentRow;
}

export type SlotFinder = (service: VisitLength) => number[];

/** Reads the days' busy time once, to answer for any service whose buffer is at most `longestBufferMin`. */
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
  return (service) => freeSlots({ ...search, ...hours, held, service });
}

export async function findSlots(
  db: Database,
  practitioner: PractitionerRow,
  search: SlotSearch,
): Promise<number[]> {
  return (await loadSlotFinder(db, practitioner, search, search.service.bufferMin))(search.service);
}

export function slotListOf(starts: number[], length: VisitLength): RouteReply<'listSlots'> {
  return {
    items: starts.map((start) => ({
      startsAt: isoOf(start),
      endsAt: isoOf(visitInterval(start, length).end),
    })),
  };
}
