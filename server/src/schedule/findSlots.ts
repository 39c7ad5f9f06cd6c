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

export async function findSlots(
  db: Database,
  practitioner: PractitionerRow,
  search: SlotSearch,
): Promise<number[]> {
  const span = spanOfDays(search.date, search.days, practitioner.timeZone);
  // The last slot's buffer can run past midnight.
  const reach = { start: span.start, end: span.end + search.service.bufferMin * MINUTE_MS };
  const held = await takenTimes({ db, practitionerId: practitioner.id }, reach, search.moving);
  return freeSlots({ ...search, ...(await workingHoursOf(db, practitioner, span)), held });
}

export function slotListOf(starts: number[], length: VisitLength): RouteReply<'listSlots'> {
  return {
    items: starts.map((start) => ({
      startsAt: isoOf(start),
      endsAt: isoOf(visitInterval(start, length).end),
    })),
  };
}
