import { dateAt, heldInterval, onlineBookingWindow } from '@wellness/core';
import type { PractitionerRow } from '../base/database/practitioners';
import type { Scope } from '../base/database/tables';
import { ClientRefusal, faulty } from '../base/refusal';
import type { Write } from '../base/runtime/write';
import { isClass, isOnline, services, type ServiceRow } from '../practice/services';
import { findClasses, findSlots, type SlotSearch } from '../schedule/findSlots';
import { clashesWith } from '../schedule/heldTimes';

export type Days = Pick<SlotSearch, 'date' | 'days'>;

export async function getOnlineService(scope: Scope, serviceId: string): Promise<ServiceRow> {
  const service = await services.find(scope, serviceId);
  if (!service || !isOnline(service)) throw faulty({ serviceId: (say) => say('refusal.notOnline') });
  return service;
}

/** Narrows a search to the times that the practice's rules let a client choose. */
export function offered<Search>(
  search: Search,
  practitioner: PractitionerRow,
  now: number,
): Search & Pick<SlotSearch, 'notBefore' | 'notAfter' | 'stepMin'> {
  return { ...search, ...onlineBookingWindow(now, practitioner), stepMin: practitioner.slotStepMin };
}

/** Whether a class has room is found out as its seat is claimed. */
export async function requireOffered(
  write: Write,
  startsAt: string,
  search: Pick<SlotSearch, 'service' | 'moving'>,
): Promise<void> {
  const { db, practitioner, now } = write;
  const start = Date.parse(startsAt);
  const day = offered({ ...search, date: dateAt(start, practitioner.timeZone), days: 1 }, practitioner, now);
  if (isClass(search.service)) {
    if ((await findClasses(db, practitioner, day)).some((each) => each.startsAt === start)) return;
    throw new ClientRefusal('outside_availability', (say) => say('refusal.classGone'));
  }
  if ((await findSlots(db, practitioner, day)).includes(start)) return;
  const clashes = await clashesWith(write, heldInterval(start, search.service), search.moving);
  throw clashes.length > 0
    ? new ClientRefusal('overlap', (say) => say('refusal.timeTaken'))
    : new ClientRefusal('outside_availability', (say) => say('refusal.timeGone'));
}
