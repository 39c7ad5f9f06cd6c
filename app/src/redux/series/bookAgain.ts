import {
  addDays,
  classesHeldBy,
  dateAt,
  dayNumberOf,
  freeSlots,
  heldInterval,
  instantOf,
  intersects,
  isOpen,
  isWithinHours,
  minutesAt,
  visitInterval,
  type Appointment,
  type LocalDate,
  type Service,
} from '@wellness/core';
import minBy from 'lodash/minBy';
import { selectAppointmentsOfClient, selectVisitBefore } from '../appointments/selectors';
import { selectHolds, selectHoursOfService } from '../freeTimes/selectors';
import { selectWorkingHours } from '../practice/selectors';
import type { RootState } from '../state';

const WEEKS = [1, 2, 4];
/** How far to either side the nearest free time is sought. Any further would be another offer's week. */
const NEAR_DAYS = 3;

export interface Offer {
  /** The visit's own time, some weeks on. */
  wanted: number;
  /** Left out for a visit so long ago that the weeks are counted from the present one. */
  weeksLater?: number;
  /** The wanted time, or else the nearest free one, if there is any. */
  start?: number;
  /** The client has this service that day already. */
  booked?: Appointment;
}

type FreeAround = (date: LocalDate, wanted: number) => number[];

function freeTimesOf(state: RootState, service: Service, now: number): FreeAround {
  const hours = selectHoursOfService(state, service.id);
  const held = selectHolds(state);
  return (date, wanted) => {
    // The wanted time may lie between the steps at which times are offered.
    const isFree =
      isWithinHours(visitInterval(wanted, service), hours) &&
      !held.some((taken) => intersects(taken, heldInterval(wanted, service)));
    if (isFree) return [wanted];
    return freeSlots({
      ...hours,
      service,
      held,
      date: addDays(date, -NEAR_DAYS),
      days: 2 * NEAR_DAYS + 1,
      notBefore: now + 1,
    });
  };
}

function freeClassesOf(
  { records }: RootState,
  { serviceId, clientId }: Appointment,
  now: number,
): FreeAround {
  const seats = Object.values(records.appointments).filter((each) => each.serviceId === serviceId);
  const starts = Object.values(records.classes)
    .filter(
      (each) =>
        each.serviceId === serviceId && each.status === 'scheduled' && Date.parse(each.startsAt) > now,
    )
    .filter(({ id, capacity }) => {
      const taken = seats.filter((seat) => classesHeldBy(seat).includes(id));
      return taken.length < capacity && !taken.some((seat) => seat.clientId === clientId);
    })
    .map(({ startsAt }) => Date.parse(startsAt));
  return () => starts;
}

/** The same time on the wall clock in 1, 2 and 4 weeks, or the nearest free one. The server still has the last word. */
export function selectBookAgainOffers(state: RootState, visit: Appointment, now: number): Offer[] {
  const service = state.records.services[visit.serviceId];
  if (!service || service.archived) return [];
  const { timeZone } = selectWorkingHours(state);
  const start = Date.parse(visit.startsAt);
  const minutes = minutesAt(start, timeZone);
  const dateAfter = (weeks: number): LocalDate => addDays(dateAt(start, timeZone), 7 * weeks);
  let weeksGone = 0;
  while (instantOf(dateAfter(weeksGone + 1), minutes, timeZone) <= now) weeksGone++;
  const freeAround = service.capacity ? freeClassesOf(state, visit, now) : freeTimesOf(state, service, now);
  const theirs = selectAppointmentsOfClient(state, visit.clientId ?? '').filter(
    ({ serviceId, status }) => serviceId === service.id && isOpen(status),
  );
  return WEEKS.map((weeks) => {
    const date = dateAfter(weeksGone + weeks);
    const wanted = instantOf(date, minutes, timeZone);
    const daysOff = (other: number): number =>
      Math.abs(dayNumberOf(dateAt(other, timeZone)) - dayNumberOf(date));
    const near = freeAround(date, wanted).filter((other) => daysOff(other) <= NEAR_DAYS);
    const fewestDays = Math.min(...near.map(daysOff));
    return {
      wanted,
      weeksLater: weeksGone === 0 ? weeks : undefined,
      start: minBy(
        near.filter((other) => daysOff(other) === fewestDays),
        (other) => Math.abs(minutesAt(other, timeZone) - minutes),
      ),
      booked: theirs.find(({ startsAt }) => daysOff(Date.parse(startsAt)) === 0),
    };
  });
}

export function selectNextVisit(state: RootState, visit: Appointment, now: number): Appointment | undefined {
  return selectAppointmentsOfClient(state, visit.clientId ?? '').find(
    ({ status, startsAt }) => isOpen(status) && Date.parse(startsAt) > now,
  );
}

/**
 * The weeks after which a client is usually booked again: this visit was itself booked that way, once the one before
 * it had begun. Whoever books for themselves, is in a series or has a visit to come is left alone.
 */
export function selectUsualWeeks(state: RootState, visit: Appointment, now: number): number | undefined {
  const before = selectVisitBefore(state, visit);
  if (!before || before.serviceId !== visit.serviceId || visit.updatedAt < before.startsAt) return undefined;
  if (visit.source !== 'practitioner' || visit.seriesId || selectNextVisit(state, visit, now))
    return undefined;
  const { timeZone } = selectWorkingHours(state);
  const [then, start] = [Date.parse(before.startsAt), Date.parse(visit.startsAt)];
  return WEEKS.find(
    (weeks) =>
      instantOf(addDays(dateAt(then, timeZone), 7 * weeks), minutesAt(then, timeZone), timeZone) === start,
  );
}
