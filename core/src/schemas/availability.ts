import * as z from 'zod';
import type { HoursRule } from '../scheduling/hours';
import { stamped, version } from './fields';

export const MAX_RANGES_PER_DAY = 3;

const localTime = z
  .string('Choose a time.')
  .trim()
  .regex(/^(([01]\d|2[0-3]):[0-5]\d|24:00)$/, 'Give a time from 00:00 to 24:00.');

const rule = z.object({
  weekday: z.int().min(1).max(7).describe('1 is Monday.'),
  startLocal: localTime,
  endLocal: localTime,
});

function faultOf(range: HoursRule, earlierRules: HoursRule[]): string | null {
  if (range.endLocal <= range.startLocal) return 'End after the start, at midnight at the latest.';
  const sameDay = earlierRules.filter((other) => other.weekday === range.weekday);
  if (sameDay.length >= MAX_RANGES_PER_DAY) return `A day can have at most ${MAX_RANGES_PER_DAY} ranges.`;
  const overlaps = sameDay.some(
    (other) => other.startLocal < range.endLocal && range.startLocal < other.endLocal,
  );
  return overlaps ? 'These hours overlap another range of the same day.' : null;
}

const inWeekOrder = (a: HoursRule, b: HoursRule): number =>
  a.weekday - b.weekday || a.startLocal.localeCompare(b.startLocal);

export const availabilityInput = z.object({
  rules: z
    .array(rule)
    .max(7 * MAX_RANGES_PER_DAY, {
      error: `A day can have at most ${MAX_RANGES_PER_DAY} ranges.`,
      abort: true,
    })
    .superRefine((rules, context) => {
      rules.forEach((range, index) => {
        const message = faultOf(range, rules.slice(0, index));
        if (message) context.addIssue({ code: 'custom', path: [index, 'endLocal'], message });
      });
    })
    .overwrite((rules) => [...rules].sort(inWeekOrder)),
});

export const availabilityChange = availabilityInput.extend({ version: version.optional() });

/** One per practitioner, under the practitioner's id. */
export const availabilityRecord = stamped.extend({ rules: z.array(rule), version: z.int() });
export type Availability = z.infer<typeof availabilityRecord>;
