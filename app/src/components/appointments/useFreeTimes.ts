import {
  awayDuring,
  dateAt,
  freeSlots,
  heldInterval,
  LONGEST_HOLD_MS,
  spanOfDays,
  whyNotBookable,
  type VisitLength,
} from '@wellness/core';
import { selectHolds, selectHoursOfService, selectTimetableOf } from '../../redux/freeTimes/selectors';
import { useAppSelector } from '../../redux/hooks';
import type { FreeTimes, TimeProblem } from '../../types/freeTimes';
import { usePracticeClock } from '../timePickers/usePracticeClock';

/** The records that are being moved, and so never stand in their own way. */
type Own = string | string[];

export const NO_LENGTH = { durationMin: 0, bufferMin: 0 };

const ifPast = (start: number, now: number): TimeProblem | undefined => (start < now ? 'past' : undefined);

/**
 * Runs the server's own rules on the synced records, so that offers need no request and follow other devices.
 * The server still has the last word.
 */
export function useFreeTimes(length: VisitLength, own: Own, serviceId?: string): FreeTimes {
  const hours = useAppSelector((state) => selectHoursOfService(state, serviceId));
  const ownIds = new Set([own].flat());
  const held = useAppSelector(selectHolds).filter(({ id }) => !ownIds.has(id));
  const { now } = usePracticeClock();
  const problemAt = (start: number, lasting = length) =>
    whyNotBookable(start, lasting, { held, hours }) ?? ifPast(start, now);
  return {
    length,
    serviceId,
    problemAt,
    findSlots: (date, days, lasting = length) =>
      // The current minute has already begun.
      freeSlots({
        ...hours,
        date,
        days,
        service: lasting,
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
  const timetableOf = useAppSelector(selectTimetableOf);
  const { now, timeZone } = usePracticeClock();
  if (!isClass) return freeTimes;

  const classes = timetableOf(serviceId, [own].flat());
  const open = classes.filter(({ placesLeft }) => placesLeft > 0);
  return {
    length,
    serviceId,
    classAt: (start) => classes.find((each) => each.start === start),
    findSlots(date, days) {
      const span = spanOfDays(date, days, timeZone);
      return open.map(({ start }) => start).filter((start) => span.start <= start && start < span.end);
    },
    fitAround: (tapped) =>
      open.find(({ start, endsAt }) => start <= tapped && tapped < Date.parse(endsAt))?.start,
    problemAt: (start) => whyNotBookable(start, length, { classes }) ?? ifPast(start, now),
  };
}
