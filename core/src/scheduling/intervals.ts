/** Half-open: it holds `start` and not `end`. */
export interface Interval {
  start: number;
  end: number;
}

export function intersects(a: Interval, b: Interval): boolean {
  return a.start < b.end && b.start < a.end;
}

/** Sorted and disjoint: touching intervals are joined and empty ones dropped. */
export function mergeIntervals(intervals: readonly Interval[]): Interval[] {
  const merged: Interval[] = [];
  let last: Interval | undefined;
  for (const { start, end } of [...intervals].sort((a, b) => a.start - b.start)) {
    if (start >= end) continue;
    if (last && start <= last.end) last.end = Math.max(last.end, end);
    else merged.push((last = { start, end }));
  }
  return merged;
}

/** The time that lies in both. */
export function commonIntervals(some: readonly Interval[], others: readonly Interval[]): Interval[] {
  return mergeIntervals(
    some.flatMap((a) =>
      others.map((b) => ({ start: Math.max(a.start, b.start), end: Math.min(a.end, b.end) })),
    ),
  );
}

export function subtractIntervals(whole: Interval, holes: readonly Interval[]): Interval[] {
  const rest: Interval[] = [];
  let start = whole.start;
  for (const hole of mergeIntervals(holes)) {
    if (!intersects(hole, whole)) continue;
    if (hole.start > start) rest.push({ start, end: hole.start });
    start = hole.end;
  }
  return start < whole.end ? [...rest, { start, end: whole.end }] : rest;
}

/** Tells whether an interval touches any of `merged`, which are sorted and disjoint. */
export function touchesAny(merged: readonly Interval[], { start, end }: Interval): boolean {
  let [low, high] = [0, merged.length];
  while (low < high) {
    const middle = (low + high) >> 1;
    if ((merged[middle] as Interval).end <= start) low = middle + 1;
    else high = middle;
  }
  return (merged[low]?.start ?? Infinity) < end;
}

export function intervalOf({ startsAt, endsAt }: { startsAt: string; endsAt: string }): Interval {
  return { start: Date.parse(startsAt), end: Date.parse(endsAt) };
}
