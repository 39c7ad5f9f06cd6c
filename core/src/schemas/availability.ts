import * as z from 'zod';
import type { HoursRange } from '../scheduling/hours';
import { localDate, stamped, version } from './fields';

export const MAX_RANGES_PER_DAY = 3;

const localTime = z
  .string('Choose a time.')
  .trim()
  .regex(/^(([01]\d|2[0-3]):[0-5]\d|24:00)$/, 'Give a time from 00:00 to 24:00.');

const range = z.object({ startLocal: localTime, endLocal: localTime });

export const hoursRule = z.object({
  weekday: z.int().min(1).max(7).describe('1 is Monday.'),
  ...range.shape,
});

type Range = HoursRange & { weekday?: number };

function faultOf(range: Range, earlierRules: Range[]): string | null {
  if (range.endLocal <= range.startLocal) return 'End after the start, at midnight at the latest.';
  const sameDay = earlierRules.filter((other) => other.weekday === range.weekday);
  if (sameDay.length >= MAX_RANGES_PER_DAY) return `A day can have at most ${MAX_RANGES_PER_DAY} ranges.`;
  const overlaps = sameDay.some(
    (other) => other.startLocal < range.endLocal && range.startLocal < other.endLocal,
  );
  return overlaps ? 'These hours overlap another range of the same day.' : null;
}

const inWeekOrder = (a: Range, b: Range): number =>
  (a.weekday ?? 0) - (b.weekday ?? 0) || a.startLocal.localeCompare(b.startLocal);

function rangesOf<Each extends z.ZodType<Range>>(each: Each, days: number): z.ZodArray<Each> {
  return z
    .array(each, 'List the hours.')
    .max(days * MAX_RANGES_PER_DAY, {
      error: `A day can have at most ${MAX_RANGES_PER_DAY} ranges.`,
      abort: true,
    })
    .superRefine((ranges, context) => {
      ranges.forEach((range, index) => {
        const message = faultOf(range, ranges.slice(0, index));
        if (message) context.addIssue({ code: 'custom', path: [index, 'endLocal'], message });
      });
    })
    .overwrite((ranges) => [...ranges].sort(inWeekOrder));
}

export const weeklyRules = rangesOf(hoursRule, 7);

export const availabilityInput = z.object({ rules: weeklyRules });

export const availabilityChange = availabilityInput.extend({ version: version.optional() });

/** One per practitioner, under the practitioner's id. */
export const availabilityRecord = stamped.extend({ rules: z.array(hoursRule), version: z.int() });
export type Availability = z.infer<typeof availabilityRecord>;

export const dateParams = z.object({ date: localDate });

export const dateHoursInput = z.object({
  ranges: rangesOf(range, 1).describe('They replace the weekly hours. None closes the day.'),
  version: z.int().min(0).optional().describe('0 if the date is thought to have no hours of its own.'),
});

export const dateHoursRecord = stamped.extend({
  date: z.iso.date(),
  ranges: z.array(range),
  version: z.int(),
});
export type DateHours = z.infer<typeof dateHoursRecord>;
