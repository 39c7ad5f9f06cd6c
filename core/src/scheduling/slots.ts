import { MINUTE_MS, dayNumberOf, type LocalDate } from '../time/calendar';
import { awayDuring, workingRanges, type WorkingHours } from './hours';
import { mergeIntervals, type Interval } from './intervals';
import type { VisitLength } from './overlap';

export const SLOT_STEP_MIN = 15;
export const MAX_SLOT_DAYS = 62;

export interface SlotQuery extends WorkingHours {
  date: LocalDate;
  days: number;
  service: VisitLength;
  /** The held interval of each booking that takes up time. */
  held: readonly Interval[];
  notBefore: number;
  /** The practice's own step, for the times that clients are offered. */
  stepMin?: number;
}

/** The start times ruled out by `obstacles` for something that lasts `length`. */
function startsRunningInto(obstacles: readonly Interval[], length: number): Interval[] {
  return obstacles.map(({ start, end }) => ({ start: start - length + 1, end }));
}

/** The instants at which the service can start, in order. */
export function freeSlots(query: SlotQuery): number[] {
  const duration = query.service.durationMin * MINUTE_MS;
  const step = (query.stepMin ?? SLOT_STEP_MIN) * MINUTE_MS;
  const ranges = workingRanges(query, dayNumberOf(query.date), query.days);
  const away = awayDuring(query, { start: ranges[0]?.start ?? 0, end: ranges.at(-1)?.end ?? 0 });
  const blocked = mergeIntervals([
    { start: -Infinity, end: query.notBefore },
    ...startsRunningInto(query.held, duration + query.service.bufferMin * MINUTE_MS),
    ...startsRunningInto(away, duration),
  ]);

  const slots: number[] = [];
  let next = 0;
  let block = blocked[next];
  for (const range of ranges) {
    for (let start = range.start; start + duration <= range.end; start += step) {
      while (block && block.end <= start) block = blocked[++next];
      if (!block || start < block.start) slots.push(start);
    }
  }
  return slots;
}
