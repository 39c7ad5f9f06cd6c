import { MINUTE_MS } from '../time/calendar';
import type { Interval } from './intervals';

export const MAX_DURATION_MIN = 480;
export const MAX_BUFFER_MIN = 120;

/** No booking holds time for longer, so a search for clashes need look no further back. */
export const LONGEST_HOLD_MS = (MAX_DURATION_MIN + MAX_BUFFER_MIN) * MINUTE_MS;

export interface VisitLength {
  durationMin: number;
  bufferMin: number;
}

export function visitInterval(start: number, { durationMin }: Pick<VisitLength, 'durationMin'>): Interval {
  return { start, end: start + durationMin * MINUTE_MS };
}

/** The visit and its own buffer. Two bookings clash exactly when these intersect. */
export function heldInterval(start: number, { durationMin, bufferMin }: VisitLength): Interval {
  return { start, end: start + (durationMin + bufferMin) * MINUTE_MS };
}

/** All the time that an appointment keeps from others. While a client's move waits, that includes their old time. */
export function heldIntervalsOf(
  appointment: VisitLength & { startsAt: string; movedFrom: string | null },
): Interval[] {
  const { startsAt, movedFrom } = appointment;
  return (movedFrom ? [startsAt, movedFrom] : [startsAt]).map((start) =>
    heldInterval(Date.parse(start), appointment),
  );
}
