import {
  awayDuring,
  dateAt,
  freeSlots,
  heldInterval,
  intersects,
  isBusyDuring,
  isWithinHours,
  LONGEST_HOLD_MS,
  spanOfDays,
  visitInterval,
  type VisitLength,
} from '@wellness/core';
import {
  selectHolds,
  selectHoursOfService,
  selectScheduledClasses,
  selectSeatIds,
} from '../../redux/freeTimes/selectors';
import { useAppSelector } from '../../redux/hooks';
import type { FreeTimes, TimeProblem } from '../../types/freeTimes';
import { usePracticeClock } from '../timePickers/usePracticeClock';

/** The records that are being moved, and so never stand in their own way. */
type Own = string | string[];

export const NO_LENGTH = { durationMin: 0, bufferMin: 0 };

/**
 * Runs the server's own rules on the synced records, so that offers need no request and follow other devices.
 * The server still has the last word.
 */
export function useFreeTimes(length: VisitLength, own: Own, serviceId?: string): FreeTimes {
  const hours = useAppSelector((state) => selectHoursOfService(state, serviceId));
  const ownIds = new Set([own].flat());
  const held = useAppSelector(selectHolds).filter(({ id }) => !ownIds.has(id));
  const { now } = usePracticeClock();
  const problemAt = (start: number): TimeProblem | undefined => {
    const [wanted, visit] = [heldInterval(start, length), visitInterval(start, length)];
    const clashes = held.filter((taken) => intersects(taken, wanted));
    if (clashes.length > 0) return clashes.every(({ completed }) => completed) ? 'completed' : 'taken';
    if (isBusyDuring(hours, visit)) return 'busy';
    if (hours.timeOff.some((off) => intersects(off, visit))) return 'timeOff';
    if (!isWithinHours(visit, hours)) return 'outsideHours';
    return start < now ? 'past' : undefined;
  };
  return {
    length,
    serviceId,
    problemAt,
    findSlots: (date, days) =>
      // The current minute has already begun.
      freeSlots({
        ...hours,
        date,
        days,
        service: length,
        held: held.filter(({ end }) => end > now),
        notBefore: now + 1,
      }),
    fitAround(tapped) {
      const date = dateAt(tapped, hours.timeZone);
      const steps = freeSlots({ ...hours, date, days: 1, service: length, held: [], notBefore: 0 });
      // A gap that is just long enough may start between two steps.
      const away = awayDuring(hours, { start: tapped - LONGEST_HOLD_MS, end: tapped });
      const gapStarts = [...held, ...away].map(({ end }) => end);
      return [tapped, ...steps, ...gapStarts]
        .filter((start) => start <= tapped && tapped < heldInterval(start, length).end)
        .sort((a, b) => b - a)
        .find((start) => [undefined, 'past'].includes(problemAt(start)));
    },
  };
}

/** The times at which a client can be booked: for a class service, its classes with places left. */
export function useBookableTimes(length: VisitLength, own: Own, serviceId?: string): FreeTimes {
  const freeTimes = useFreeTimes(length, own, serviceId);
  const isClass = useAppSelector((state) => !!state.records.services[serviceId ?? '']?.capacity);
  const scheduled = useAppSelector(selectScheduledClasses);
  const seatIds = useAppSelector(selectSeatIds);
  const { now, timeZone } = usePracticeClock();
  if (!isClass) return freeTimes;

  const ownIds = new Set([own].flat());
  const classes = scheduled
    .filter((each) => each.serviceId === serviceId)
    .map((each) => ({
      ...each,
      start: Date.parse(each.startsAt),
      placesLeft: each.capacity - (seatIds.get(each.id) ?? []).filter((id) => !ownIds.has(id)).length,
    }));
  const open = classes.filter(({ placesLeft }) => placesLeft > 0);
  const classAt = (start: number) => classes.find((each) => each.start === start);
  return {
    length,
    serviceId,
    classAt,
    findSlots(date, days) {
      const span = spanOfDays(date, days, timeZone);
      return open.map(({ start }) => start).filter((start) => span.start <= start && start < span.end);
    },
    fitAround: (tapped) =>
      open.find(({ start, endsAt }) => start <= tapped && tapped < Date.parse(endsAt))?.start,
    problemAt(start) {
      const found = classAt(start);
      if (!found) return 'noClass';
      if (found.placesLeft <= 0) return 'full';
      return start < now ? 'past' : undefined;
    },
  };
}
