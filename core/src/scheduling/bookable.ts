import { isBusyDuring, isWithinHours, type WorkingHours } from './hours';
import { intersects, type Interval } from './intervals';
import { heldInterval, visitInterval, type VisitLength } from './overlap';

export type BookingProblem =
  'taken' | 'full' | 'noClass' | 'completed' | 'busy' | 'timeOff' | 'outsideServiceHours' | 'outsideHours';

/** Time that a visit or a class keeps from others, with its buffer. */
export interface HeldTime extends Interval {
  completed?: boolean;
}

/** What a visit or a class that needs time of its own is checked against. */
export interface Diary {
  held: readonly HeldTime[];
  /** Left out where any hour will do, so that only what is held counts. */
  hours?: WorkingHours;
}

/** What a seat is checked against: the scheduled classes of its service. */
export interface Timetable {
  classes: readonly { start: number; placesLeft: number }[];
}

/** The gravest reason why a time cannot be booked, or nothing if it can. Every way of booking asks here. */
export function whyNotBookable(
  start: number,
  length: VisitLength,
  against: Diary | Timetable,
): BookingProblem | undefined {
  if ('classes' in against) {
    const found = against.classes.find((each) => each.start === start);
    if (!found) return 'noClass';
    return found.placesLeft > 0 ? undefined : 'full';
  }
  const { held, hours } = against;
  const wanted = heldInterval(start, length);
  const clashes = held.filter((taken) => intersects(taken, wanted));
  if (clashes.length > 0) return clashes.every(({ completed }) => completed) ? 'completed' : 'taken';
  const visit = visitInterval(start, length);
  if (!hours || isWithinHours(visit, hours)) return undefined;
  if (isBusyDuring(hours, visit)) return 'busy';
  if (hours.timeOff.some((off) => intersects(off, visit))) return 'timeOff';
  return isWithinHours(visit, { ...hours, serviceHours: null }) ? 'outsideServiceHours' : 'outsideHours';
}

/** Whether the practitioner may book all the same, once she has been warned. */
export function canOverride(problem: BookingProblem): boolean {
  return problem !== 'taken' && problem !== 'full' && problem !== 'noClass';
}
