import { MINUTE_MS, freeSlots, spanOfDays, type LocalDate, type VisitLength } from '@wellness/core';
import { availabilityOf } from '../availability/store';
import type { Database, PractitionerRow } from '../database/tables';
import { takenTimes } from './store';

interface SlotSearch {
  service: VisitLength;
  date: LocalDate;
  days: number;
  notBefore: number;
}

export async function findSlots(
  db: Database,
  practitioner: PractitionerRow,
  search: SlotSearch,
): Promise<number[]> {
  const { id: practitionerId, timeZone } = practitioner;
  const { start, end } = spanOfDays(search.date, search.days, timeZone);
  // The last slot's buffer can run past midnight.
  const held = await takenTimes(
    { db, practitionerId },
    { start, end: end + search.service.bufferMin * MINUTE_MS },
  );
  return freeSlots({ ...search, timeZone, rules: availabilityOf(practitioner).rules, timeOff: [], held });
}
