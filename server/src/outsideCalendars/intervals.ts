import type { Interval } from '@wellness/core';

/** The parts of `times` that are not in `holes`. Both are merged, and may hold thousands. */
export function timesWithout(times: Interval[], holes: Interval[]): Interval[] {
  const rest: Interval[] = [];
  let next = 0;
  for (const time of times) {
    let { start } = time;
    for (let hole = holes[next]; hole && hole.start < time.end; hole = holes[++next]) {
      if (hole.start > start) rest.push({ start, end: hole.start });
      start = Math.max(start, hole.end);
      if (hole.end > time.end) break;
    }
    if (start < time.end) rest.push({ start, end: time.end });
  }
  return rest;
}
