import {
  addDays,
  classesHeldBy,
  dateAt,
  dayNumberOf,
  freeSlots,
  instantOf,
  isOpen,
  minutesAt,
  sameFaceValue,
  whyNotBookable,
  type Appointment,
  type LocalDate,
  type VisitLength,
} from '@wellness/core';
import minBy from 'lodash/minBy';
import { selectAppointmentsOfClient, selectVisitBefore } from '../appointments/selectors';
import { selectHolds, selectHoursOfService, selectTimetableOf } from '../freeTimes/selectors';
import { selectCurrency, selectWorkingHours } from '../practice/selectors';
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

export type Terms = Pick<Appointment, 'durationMin' | 'priceMinor' | 'placeId'>;

/**
 * What a visit has otherwise than its service, and so hands on to the next. A seat takes its length and place from
 * its class, and a price from before a change of currency keeps its face value, as the service's has.
 */
export function selectOwnTerms(state: RootState, visit: Appointment): Partial<Terms> {
  const service = state.records.services[visit.serviceId];
  if (!service) return {};
  const { durationMin, placeId } = visit;
  const priceMinor = sameFaceValue(visit.priceMinor, visit.currency, selectCurrency(state));
  const hasOwnTime = !visit.classId && !service.capacity;
  return {
    ...(priceMinor !== service.priceMinor && { priceMinor }),
    ...(hasOwnTime && durationMin !== service.durationMin && { durationMin }),
    ...(hasOwnTime && placeId !== service.placeId && state.records.places[placeId ?? ''] && { placeId }),
  };
}

type FreeAround = (date: LocalDate, wanted: number) => number[];

function freeTimesOf(state: RootState, serviceId: string, length: VisitLength, now: number): FreeAround {
  const hours = selectHoursOfService(state, serviceId);
  const held = selectHolds(state);
  return (date, wanted) => {
    // The wanted time may lie between the steps at which times are offered.
    if (!whyNotBookable(wanted, length, { held, hours })) return [wanted];
    return freeSlots({
      ...hours,
      service: length,
      held,
      date: addDays(date, -NEAR_DAYS),
      days: 2 * NEAR_DAYS + 1,
      notBefore: now + 1,
    });
  };
}

function freeClassesOf(state: RootState, seat: Appointment, now: number): FreeAround {
  const theirs = selectAppointmentsOfClient(state, seat.clientId ?? '').flatMap(classesHeldBy);
  const classes = selectTimetableOf(state)(seat.serviceId).filter(
    ({ id, start }) => start > now && !theirs.includes(id),
  );
  const starts = classes
    .map(({ start }) => start)
    .filter((start) => !whyNotBookable(start, seat, { classes }));
  return () => starts;
}

/** The same time on the wall clock in 1, 2 and 4 weeks, or the nearest free one. The server still has the last word. */
export function selectBookAgainOffers(
  state: RootState,
  visit: Appointment,
  now: number,
  terms = selectOwnTerms(state, visit),
): Offer[] {
  const service = state.records.services[visit.serviceId];
  if (!service || service.archived) return [];
  const { timeZone } = selectWorkingHours(state);
  const start = Date.parse(visit.startsAt);
  const minutes = minutesAt(start, timeZone);
  const dateAfter = (weeks: number): LocalDate => addDays(dateAt(start, timeZone), 7 * weeks);
  let weeksGone = 0;
  while (instantOf(dateAfter(weeksGone + 1), minutes, timeZone) <= now) weeksGone++;
  const freeAround = service.capacity
    ? freeClassesOf(state, visit, now)
    : freeTimesOf(state, service.id, { ...service, ...terms }, now);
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
