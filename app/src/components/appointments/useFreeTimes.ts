import {
  dateAt,
  freeSlots,
  heldInterval,
  heldIntervalsOf,
  intersects,
  isoOf,
  isOpen,
  isWithinHours,
  LONGEST_HOLD_MS,
  visitInterval,
  type Appointment,
  type LocalDate,
  type VisitLength,
} from '@wellness/core';
import { selectTimeHolders } from '../../redux/appointments/selectors';
import { useAppSelector } from '../../redux/hooks';
import { selectWorkingHours } from '../../redux/practice/selectors';
import { useNow } from '../ui/useNow';

export interface FreeTimes {
  length: VisitLength;
  findSlots: (date: LocalDate, days: number) => number[];
  /** The latest start at which the visit is free and covers a tapped time, if there is one. */
  fitAround: (tapped: number) => number | undefined;
  /** What speaks against a start time, if anything. */
  warningFor: (start: number) => string | undefined;
}

/**
 * Runs the server's own rules on the synced records, so that offers need no request and follow other devices.
 * The server still has the last word.
 */
export function useFreeTimes(length: VisitLength, ownId: string): FreeTimes {
  const hours = useAppSelector(selectWorkingHours);
  const holders = useAppSelector(selectTimeHolders);
  const now = useNow();
  const othersFrom = (instant: number): Appointment[] => {
    const earliest = isoOf(instant - LONGEST_HOLD_MS);
    return holders.filter(
      ({ id, startsAt, movedFrom }) => (startsAt > earliest || !!movedFrom) && id !== ownId,
    );
  };
  const held = othersFrom(now).flatMap(heldIntervalsOf);
  const clashesAt = (start: number): Appointment[] =>
    othersFrom(start).filter((other) =>
      heldIntervalsOf(other).some((taken) => intersects(taken, heldInterval(start, length))),
    );
  const isInHours = (start: number): boolean => isWithinHours(visitInterval(start, length), hours);
  return {
    length,
    // The current minute has already begun.
    findSlots: (date, days) => freeSlots({ ...hours, date, days, service: length, held, notBefore: now + 1 }),
    fitAround(tapped) {
      const date = dateAt(tapped, hours.timeZone);
      const steps = freeSlots({ ...hours, date, days: 1, service: length, held: [], notBefore: 0 });
      // A gap that is just long enough may start between two steps.
      const gapStarts = [
        ...othersFrom(tapped - LONGEST_HOLD_MS).flatMap(heldIntervalsOf),
        ...hours.timeOff,
      ].map(({ end }) => end);
      return [tapped, ...[...steps, ...gapStarts].sort((a, b) => b - a)]
        .filter((start) => start <= tapped && tapped < heldInterval(start, length).end)
        .find((start) => isInHours(start) && clashesAt(start).length === 0);
    },
    warningFor(start) {
      const clashes = clashesAt(start);
      if (clashes.some(({ status }) => isOpen(status))) return 'This time is taken.';
      if (clashes.length > 0) return 'This time overlaps a completed visit.';
      if (!isInHours(start)) return 'Outside your working hours, or in time off.';
      return start < now ? 'This time is in the past.' : undefined;
    },
  };
}
