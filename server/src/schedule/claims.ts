import {
  heldInterval,
  isBusyDuring,
  isWithinHours,
  visitInterval,
  type LocalDate,
  type VisitLength,
  type WorkingHours,
} from '@wellness/core';
import { untyped } from '../base/database/tables';
import { invalid, Refusal } from '../base/refusal';
import type { Write } from '../base/runtime/write';
import { isClass, serviceHoursOf, type ServiceRow } from '../practice/services';
import { workingHoursOf } from '../practice/weeklyHours';
import type { AppointmentRow } from './appointments';
import { classesOfService, type ClassRow } from './classes';
import { clashesWith, takenTimes } from './heldTimes';
import { lengthOf, timesAt, type Times } from './visitTimes';

export interface Claim {
  start: number;
  service: ServiceRow;
  length: VisitLength;
  overrideAvailability?: boolean;
  moving?: AppointmentRow;
  /** Given if they have been read already, for many claims at once. */
  hours?: WorkingHours;
}

/** Time for an appointment or a class, which nothing else may overlap. */
export async function claimTime(write: Write, claim: Claim): Promise<Times> {
  const { start, service, length, overrideAvailability, moving } = claim;
  const visit = visitInterval(start, length);
  const held = heldInterval(start, length);
  const isTaken = (await takenTimes(write, held, moving)).length > 0;
  if (isTaken && (await clashesWith(write, held, moving)).length > 0)
    throw new Refusal('overlap', 'This time overlaps another appointment. Choose another time.');
  if (overrideAvailability) return timesAt(start, length);
  if (isTaken) throw new Refusal('outside_availability', 'This time overlaps a completed visit.');
  const hours = claim.hours ?? (await workingHoursOf(write.db, write.practitioner, visit));
  if (isWithinHours(visit, { ...hours, serviceHours: serviceHoursOf(service) }))
    return timesAt(start, length);
  if (isBusyDuring(hours, visit))
    throw new Refusal('outside_availability', 'You are busy at this time in another calendar.');
  throw new Refusal(
    'outside_availability',
    isWithinHours(visit, hours)
      ? 'This time is outside this service’s hours.'
      : 'This time is outside your working hours, or in your time off.',
  );
}

export type Seat = Times & { classId: string; placeId: string | null };

export function seatIn({ id, startsAt, endsAt, heldUntil, placeId }: ClassRow): Seat {
  return { classId: id, startsAt, endsAt, heldUntil, placeId };
}

async function claimSeat({ db }: Write, { start, service, moving }: Claim): Promise<Seat> {
  const span = { start, end: start + 1 };
  const [found] = await classesOfService(db, { ...span, serviceId: service.id, movingId: moving?.id ?? '' });
  if (!found) throw new Refusal('outside_availability', 'There is no such class at this time.');
  if (found.taken >= found.capacity) throw new Refusal('overlap', 'This class is full.');
  return seatIn(found);
}

/** A seat if the service is a class, and otherwise time of its own. */
export async function claimVisit(write: Write, claim: Claim): Promise<Seat | (Times & { classId: null })> {
  return isClass(claim.service)
    ? claimSeat(write, claim)
    : { ...(await claimTime(write, claim)), classId: null };
}

export function requireTermsOfClass(
  seat: Times & { placeId: string | null },
  { durationMin, placeId }: { durationMin?: number; placeId?: string | null },
): void {
  if (durationMin && durationMin !== lengthOf(seat).durationMin)
    throw invalid({ durationMin: 'A seat is as long as its class.' });
  if (placeId && placeId !== seat.placeId) throw invalid({ placeId: 'A seat is at its class’s place.' });
}

/**
 * Frees the time of rows that are about to move together, so that each can take another's old time. The caller
 * must write each one's status back in the same transaction.
 */
export async function release(
  { db }: Write,
  table: 'appointments' | 'classes',
  rows: { id: string }[],
): Promise<void> {
  if (rows.length === 0) return;
  await untyped(db)
    .updateTable<string>(table)
    .set({
      status: 'cancelled',
      ...(table === 'appointments' && { movedFrom: null, movedFromClassId: null }),
    })
    .where(
      'id',
      'in',
      rows.map(({ id }) => id),
    )
    .execute();
}

const DATES_NAMED = 6;

/** Goes on after a clash, so that its refusal, which undoes the whole write, can name every date that has one. */
export async function onEveryDate<Item extends { date: LocalDate }, Result>(
  items: Item[],
  work: (item: Item, index: number) => Promise<Result>,
): Promise<Result[]> {
  const results: Result[] = [];
  const refused: { date: LocalDate; refusal: Refusal }[] = [];
  for (const [index, item] of items.entries()) {
    try {
      results.push(await work(item, index));
    } catch (error) {
      if (!(error instanceof Refusal) || (error.code !== 'overlap' && error.code !== 'outside_availability'))
        throw error;
      refused.push({ date: item.date, refusal: error });
    }
  }
  const worst = refused.find(({ refusal }) => refusal.code === 'overlap') ?? refused[0];
  if (!worst) return results;
  const { code, message } = worst.refusal;
  const dates = refused.map(({ date }) => date);
  const named = dates.slice(0, DATES_NAMED).join(', ') + (dates.length > DATES_NAMED ? ' and more' : '');
  // What lies outside the hours can be saved all the same, so it is put as a finding and not as a failure.
  const summary =
    code === 'overlap'
      ? `Nothing was saved, because of ${named}. ${message}`
      : `${message} That applies to ${named}.`;
  throw new Refusal(code, items.length === 1 ? message : summary, { dates });
}
