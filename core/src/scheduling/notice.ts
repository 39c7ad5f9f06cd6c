import { DAY_MS, HOUR_MS } from '../time/calendar';

/** The starts that a client may choose: from two hours to a year ahead. */
export function onlineBookingWindow(now: number): { notBefore: number; notAfter: number } {
  return { notBefore: now + 2 * HOUR_MS, notAfter: now + 365 * DAY_MS };
}
