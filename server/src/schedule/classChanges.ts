import { dateAt, isOpen, type FollowingChoices, type Parsed } from '@wellness/core';
import { invalid, Refusal } from '../base/refusal';
import type { Write } from '../base/runtime/write';
import { checkPlace, placeAfter } from '../practice/places';
import { services } from '../practice/services';
import { appointments, type AppointmentRow } from './appointments';
import { changeStatus } from './changeStatus';
import { claimTime, onEveryDate, release, seatIn } from './claims';
import { classes, classesOfService, type ClassRow } from './classes';
import { endSeries } from './following';
import { hoursFor, planAlone, planClasses, ruleAfter, type StoredPlan } from './followingPlan';
import { moveRegulars } from './followingRules';
import { series } from './series';
import { lengthOf } from './visitTimes';
import { keepOldTime } from './waitingMoves';

// They change in one transaction, which every other practice on SQLite waits for.
const MAX_SEATS_AT_ONCE = 1000;

function seatsOf(
  { db }: Write,
  of: ClassRow[],
  by: 'classId' | 'movedFromClassId' = 'classId',
): Promise<AppointmentRow[]> {
  return db
    .selectFrom('appointments')
    .selectAll()
    .where(
      by,
      'in',
      of.map(({ id }) => id),
    )
    .where('status', '<>', 'cancelled')
    .orderBy('startsAt')
    .limit(MAX_SEATS_AT_ONCE + 1)
    .execute();
}

/** The seats that move or are cancelled with their classes. A waiting move ends first: its old time stands. */
async function seatsGoingAlong(
  write: Write,
  changing: ClassRow[],
  notifyClient?: boolean,
): Promise<AppointmentRow[]> {
  write.events.push({ type: 'changedForAll' });
  // Someone whose old class is changing hears of that instead.
  for (const seat of await seatsOf(write, changing, 'movedFromClassId'))
    await keepOldTime(write, seat, false);
  const seats = await seatsOf(write, changing);
  if (seats.length > MAX_SEATS_AT_ONCE)
    throw new Refusal(
      'too_large',
      `At most ${MAX_SEATS_AT_ONCE} seats can change at once. Start from a later class.`,
    );
  if (seats.some(({ status }) => !isOpen(status)))
    throw new Refusal('invalid_transition', 'This class has taken place: its register has been marked.');
  for (const seat of seats) if (seat.movedFromClassId) await keepOldTime(write, seat, notifyClient);
  return seats.filter(({ movedFromClassId }) => !movedFromClassId);
}

async function planInScope(
  write: Write,
  chosen: ClassRow,
  request: FollowingChoices & { scope?: 'this' | 'following'; startsAt?: string },
): Promise<StoredPlan<ClassRow>> {
  if (chosen.status === 'cancelled')
    throw new Refusal('invalid_transition', 'This class has been cancelled.');
  return (request.scope === 'following' ? planClasses : planAlone)(write, chosen, request);
}

/** Tells for each seat whether its client has had an earlier one, so that a term makes one line of Activity each. */
function seenBefore(): (seat: AppointmentRow) => boolean {
  const seen = new Set<string | null>();
  return ({ clientId }) => seen.size === seen.add(clientId).size;
}

export async function requireRoom(
  write: Write,
  { serviceId, startsAt }: ClassRow,
  capacity: number,
): Promise<void> {
  const [counted] = await classesOfService(write.db, {
    serviceId,
    start: startsAt,
    end: startsAt + 1,
    movingId: '',
  });
  if (counted && counted.taken > capacity)
    throw invalid({
      capacity: `The class on ${dateAt(startsAt, write.practitioner.timeZone)} already has ${counted.taken} booked.`,
    });
}

export async function editClass(
  write: Write,
  chosen: ClassRow,
  request: Parsed<'updateClass', 'body'>,
): Promise<ClassRow> {
  const { capacity, placeId, overrideAvailability, notifyClient } = request;
  const { targets, stored, move } = await planInScope(write, chosen, request);
  await checkPlace(write, placeId);
  const service = await services.get(write, chosen.serviceId);
  const editing = targets.filter(({ skipped }) => !skipped);
  if (capacity) for (const { row } of editing) await requireRoom(write, row, capacity);
  for (const { row, place, skipped } of targets) if (skipped) await classes.update(write, row, place);
  const changing = editing
    .filter(({ row, from, to }) => to !== from || placeAfter(row, placeId, service) !== row.placeId)
    .map(({ row }) => row);
  const seats = changing.length > 0 ? await seatsGoingAlong(write, changing, notifyClient) : [];
  await release(write, 'appointments', seats);
  await release(write, 'classes', changing);

  const hours = await hoursFor(write, editing);
  const isLaterInBatch = seenBefore();
  const [edited] = await onEveryDate(editing, async ({ row, to: start, place }) => {
    const moved = start !== row.startsAt;
    const claim = {
      start,
      service,
      length: lengthOf(row),
      hours,
      overrideAvailability: overrideAvailability || !moved,
    };
    const times = changing.includes(row) && (await claimTime(write, claim));
    const revised = await classes.revise(write, row, {
      ...times,
      status: row.status,
      capacity,
      placeId: placeAfter(row, placeId, service),
      ...place,
    });
    for (const before of seats.filter(({ classId }) => classId === row.id)) {
      const appointment = await appointments.revise(write, before, {
        ...seatIn(revised),
        status: before.status,
      });
      const change = moved ? 'moved' : 'changed';
      write.events.push({
        type: 'appointment',
        change,
        appointment,
        before,
        notifyClient,
        isLaterInBatch: isLaterInBatch(before),
      });
    }
    return revised;
  });
  if (move) await moveRegulars(write, targets, move);
  if (stored) {
    const starts = targets.map(({ to }) => to);
    await series.revise(write, stored, {
      ...ruleAfter(stored, move, starts),
      capacity,
      placeId: placeId === undefined ? undefined : edited?.placeId,
    });
  }
  return edited as ClassRow;
}

export async function cancelClasses(
  write: Write,
  cancelling: ClassRow[],
  { message, notifyClient }: Pick<Parsed<'cancelClass', 'body'>, 'message' | 'notifyClient'>,
): Promise<ClassRow[]> {
  const isLaterInBatch = seenBefore();
  for (const seat of await seatsGoingAlong(write, cancelling, notifyClient))
    await changeStatus(write, seat, {
      status: 'cancelled',
      message,
      notifyClient,
      isLaterInBatch: isLaterInBatch(seat),
    });
  const cancelled: ClassRow[] = [];
  for (const row of cancelling) cancelled.push(await classes.revise(write, row, { status: 'cancelled' }));
  return cancelled;
}

export async function cancelClass(
  write: Write,
  chosen: ClassRow,
  request: Parsed<'cancelClass', 'body'>,
): Promise<ClassRow> {
  const { targets } = await planInScope(write, chosen, request);
  const cancelling = targets.filter(({ skipped }) => !skipped).map(({ row }) => row);
  const [cancelled] = await cancelClasses(write, cancelling, request);
  if (request.scope === 'following') await endSeries(write, chosen);
  return cancelled as ClassRow;
}

export async function markAttendance(
  write: Write,
  { id }: ClassRow,
  { attended, absent = [] }: Parsed<'markAttendance', 'body'>,
): Promise<void> {
  for (const [field, ids, status] of [
    ['attended', attended, 'completed'],
    ['absent', absent, 'no_show'],
  ] as const) {
    for (const seatId of ids) {
      const seat = await appointments.referencedBy(field, write, seatId);
      if (seat.classId !== id)
        throw new Refusal('invalid_transition', 'Someone on this register is no longer in the class.');
      if (seat.status !== status) await changeStatus(write, seat, { status });
    }
  }
}
