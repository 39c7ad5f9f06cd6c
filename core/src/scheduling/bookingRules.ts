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

/**
 * How long before a visit its client is reminded. A reminder is when people find that they cannot come, so one that
 * would arrive at or after the cut-off comes before it instead. One chosen for the last hours stays a last nudge.
 */
export function reminderLeadHours({
  clientReminderHours: chosen,
  cancelCutoffHours: cutoff,
}: Pick<BookingRules, 'cancelCutoffHours'> & { clientReminderHours: number }): number {
  const notice = Math.min(chosen, 24);
  const isLastNudge = chosen < 24 && chosen < cutoff;
  return chosen === 0 || isLastNudge || chosen >= cutoff + notice / 2 ? chosen : cutoff + notice;
}
