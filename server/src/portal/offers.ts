import { dateAt, heldInterval, onlineBookingWindow } from '@wellness/core';
import type { PractitionerRow } from '../base/database/practitioners';
import type { Database, Scope } from '../base/database/tables';
import { invalid, Refusal } from '../base/refusal';
import type { Write } from '../base/runtime/writePractice';
import { isOnline, services, type ServiceRow } from '../practice/services';
import { loadSlotFinder, type SlotFinder, type SlotSearch } from '../schedule/findSlots';
import { clashesWith } from '../schedule/heldTimes';

export type Days = Pick<SlotSearch, 'date' | 'days'>;

export async function getOnlineService(scope: Scope, serviceId: string): Promise<ServiceRow> {
  const service = await services.find(scope, serviceId);
  if (!service || !isOnline(service)) throw invalid({ serviceId: 'This service cannot be booked online.' });
  return service;
}

/** Finds only the times that the practice's rules let a client choose. */
export async function loadOfferFinder(
  db: Database,
  practitioner: PractitionerRow,
  search: Days & Pick<SlotSearch, 'moving'>,
  longestBufferMin: number,
  now: number,
): Promise<SlotFinder> {
  const { notBefore, notAfter } = onlineBookingWindow(now, practitioner);
  const rules = { notBefore, stepMin: practitioner.slotStepMin };
  const find = await loadSlotFinder(db, practitioner, { ...search, ...rules }, longestBufferMin);
  return (service) => find(service).filter((start) => start <= notAfter);
}

export async function offeredSlots(
  db: Database,
  practitioner: PractitionerRow,
  search: Omit<SlotSearch, 'notBefore'>,
  now: number,
): Promise<number[]> {
  return (await loadOfferFinder(db, practitioner, search, search.service.bufferMin, now))(search.service);
}

export async function requireOffered(
  write: Write,
  startsAt: string,
  search: Pick<SlotSearch, 'service' | 'moving'>,
): Promise<void> {
  const start = Date.parse(startsAt);
  const day = { date: dateAt(start, write.practitioner.timeZone), days: 1 };
  if ((await offeredSlots(write.db, write.practitioner, { ...search, ...day }, write.now)).includes(start))
    return;
  const clashes = await clashesWith(write, heldInterval(start, search.service), search.moving);
  throw clashes.length > 0
    ? new Refusal('overlap', 'Someone else has just taken this time. Choose another.')
    : new Refusal('outside_availability', 'This time is no longer available. Choose another.');
}
