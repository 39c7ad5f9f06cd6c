import { DAY_MS } from '../time/calendar';

const YEAR_MS = 365 * DAY_MS;
const RENEWED_AHEAD_MS = 30 * DAY_MS;

/**
 * Whether a visit still needs its service's form. A yearly one must be under a year old at the visit, but is not
 * asked for more than a month early: an answer given today would otherwise never do for a visit 13 months off.
 */
export function isFormDue(
  answeredAt: number | undefined,
  { yearly, startsAt }: { yearly: boolean; startsAt: number },
  now: number,
): boolean {
  if (answeredAt === undefined) return true;
  return yearly && answeredAt + YEAR_MS <= Math.min(startsAt, now + RENEWED_AHEAD_MS);
}
