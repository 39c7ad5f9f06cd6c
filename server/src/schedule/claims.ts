import {
  canOverride,
  heldInterval,
  visitInterval,
  whyNotBookable,
  type BookingProblem,
  type LocalDate,
  type VisitLength,
  type WorkingHours,
} from '@wellness/core';
import { untyped } from '../base/database/tables';
import { ClientRefusal, invalid, Refusal } from '../base/refusal';
import type { Write } from '../base/runtime/write';
import { isClass, serviceHoursOf, type ServiceRow } from '../practice/services';
import { workingHoursOf } from '../practice/weeklyHours';
import type { AppointmentRow } from './appointments';
import { classesOfService, type ClassRow } from './classes';
import { heldDuring } from './heldTimes';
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

const outside = (message: string) => (): Refusal => new Refusal('outside_availability', message);
const outsideHours = outside('This time is outside your working hours, or in your time off.');

const REFUSALS: Record<BookingProblem, () => Refusal> = {
  taken: () => new Refusal('overlap', 'This time overlaps another appointment. Choose another time.'),
  full: () => new ClientRefusal('overlap', (say) => say('refusal.classFull')),
  noClass: outside('There is no such class at this time.'),
  completed: outside('This time overlaps a completed visit.'),
  busy: outside('You are busy at this time in another calendar.'),
  timeOff: outsideHours,
  outsideServiceHours: outside('This time is outside this service’s hours.'),
  outsideHours,
};

function refuse(problem: BookingProblem | undefined, { overrideAvailability }: Claim): void {
  if (problem && !(overrideAvailability && canOverride(problem))) throw REFUSALS[problem]();
}

/** Time for an appointment or a class, which nothing else may overlap. */
export async function claimTime(write: Write, claim: Claim): Promise<Times> {
  const { start, service, length, overrideAvailability, moving } = claim;
  const held = await heldDuring(write, heldInterval(start, length), moving);
  // The hours are read only if they can change the answer.
  const hours =
    overrideAvailability || held.length > 0
      ? undefined
      : {
          ...(claim.hours ??
            (await workingHoursOf(write.db, write.practitioner, visitInterval(start, length)))),
          serviceHours: serviceHoursOf(service),
        };
  refuse(whyNotBookable(start, length, { held, hours }), claim);
  return timesAt(start, length);
}

export type Seat = Times & { classId: string; placeId: string | null };

export function seatIn({ id, startsAt, endsAt, heldUntil, placeId }: ClassRow): Seat {
  return { classId: id, startsAt, endsAt, heldUntil, placeId };
}

async function claimSeat({ db }: Write, claim: Claim): Promise<Seat> {
  const { start, service, length, moving } = claim;
  const span = { start, end: start + 1 };
  const found = await classesOfService(db, { ...span, serviceId: service.id, movingId: moving?.id ?? '' });
  const classes = found.map(({ capacity, taken }) => ({ start, placesLeft: capacity - taken }));
  refuse(whyNotBookable(start, length, { classes }), claim);
  return seatIn(found[0] as ClassRow);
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
  if (items.length === 1) {
    worst.refusal.details.dates = dates;
    throw worst.refusal;
  }
  const named = dates.slice(0, DATES_NAMED).join(', ') + (dates.length > DATES_NAMED ? ' and more' : '');
  // What lies outside the hours can be saved all the same, so it is put as a finding and not as a failure.
  const summary =
    code === 'overlap'
      ? `Nothing was saved, because of ${named}. ${message}`
      : `${message} That applies to ${named}.`;
  throw new Refusal(code, summary, { dates });
}
