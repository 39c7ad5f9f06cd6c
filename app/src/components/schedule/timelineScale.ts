import type { Interval } from '@wellness/core';

export const POINTS_PER_MINUTE = 1.2;
export const GUTTER_WIDTH = 52;

/** Where a stretch of the day sits in a timeline that starts at `origin`, all in minutes. */
export function placeOnTimeline({ start, end }: Interval, origin: number): { top: number; height: number } {
  return { top: (start - origin) * POINTS_PER_MINUTE, height: (end - start) * POINTS_PER_MINUTE };
}
