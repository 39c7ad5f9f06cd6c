import { DAY_MS, HOUR_MS } from '../time/calendar';

export interface BookingRules {
  noticeHours: number;
  horizonDays: number;
  cancelCutoffHours: number;
}

/** The starts that a client may choose. */
export function onlineBookingWindow(
  now: number,
  { noticeHours, horizonDays }: Pick<BookingRules, 'noticeHours' | 'horizonDays'>,
): { notBefore: number; notAfter: number } {
  return { notBefore: now + noticeHours * HOUR_MS, notAfter: now + horizonDays * DAY_MS };
}

/** From this instant on a client can neither cancel nor move by link. `start` is the time that they hold. */
export function cutoffOf(
  start: number,
  { cancelCutoffHours }: Pick<BookingRules, 'cancelCutoffHours'>,
): number {
  return start - cancelCutoffHours * HOUR_MS;
}
