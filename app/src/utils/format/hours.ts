import { minutesOfTime, type HoursRange } from '@wellness/core';
import { formatMinutes } from './dates';

export const formatLocalTime = (local: string): string => formatMinutes(minutesOfTime(local));

/** Blank if there are none. */
export function formatRanges(ranges: readonly HoursRange[]): string {
  return ranges
    .map(({ startLocal, endLocal }) => `${formatLocalTime(startLocal)} – ${formatLocalTime(endLocal)}`)
    .join(' and ');
}
