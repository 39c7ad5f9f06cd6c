import {
  freeSlots,
  heldInterval,
  intersects,
  isoOf,
  isOpen,
  isWithinHours,
  LONGEST_HOLD_MS,
  visitInterval,
  type Appointment,
  type Interval,
  type LocalDate,
  type VisitLength,
} from '@wellness/core';
import { selectTimeHolders } from '../../redux/appointments/selectors';
import { useAppSelector } from '../../redux/hooks';
import { selectWorkingHours } from '../../redux/practice/selectors';
import { useNow } from '../ui/useNow';

export interface FreeTimes {
  findSlots: (date: LocalDate, days: number) => number[];
  /** What speaks against a start time, if anything. */
  warningFor: (start: number) => string | undefined;
}

const heldBy = (appointment: Appointment): Interval =>
  heldInterval(Date.parse(appointment.startsAt), appointment);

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
    return holders.filter(({ id, startsAt }) => startsAt > earliest && id !== ownId);
  };
  const held = othersFrom(now).map(heldBy);
  return {
    // The current minute has already begun.
    findSlots: (date, days) => freeSlots({ ...hours, date, days, service: length, held, notBefore: now + 1 }),
    warningFor(start) {
      const wanted = heldInterval(start, length);
      if (othersFrom(start).some((other) => isOpen(other.status) && intersects(heldBy(other), wanted)))
        return 'This time is taken.';
      if (!isWithinHours(visitInterval(start, length), hours))
        return 'Outside your working hours, or in time off.';
      return start < now ? 'This time is in the past.' : undefined;
    },
  };
}
