import {
  awayDuring,
  commonIntervals,
  DAY_MINUTES,
  dayNumberOf,
  heldInterval,
  intersects,
  intervalOf,
  minutesAt,
  SLOT_STEP_MIN,
  spanOfDays,
  subtractIntervals,
  workingRanges,
  type Interval,
  type LocalDate,
  type TimeOff,
  type WorkingHours,
} from '@wellness/core';
import type { DayEntry } from './classEntries';

/** A shorter visit is drawn this long, so that its name can be read and tapped. */
const SHORTEST_BLOCK_MIN = 20;

/** Intervals here are minutes on the wall clock since the day's midnight. A block's is what it covers as drawn. */
export interface Block extends Interval {
  entry: DayEntry;
  /** Blocks that would cover each other, such as two short visits in a row, sit side by side. */
  lane: number;
  lanes: number;
}

export interface DayLayout {
  date: LocalDate;
  open: Interval[];
  /** Open time that no visit or buffer holds, where it is tall enough to tap. */
  free: Interval[];
  /** Time off, and without `timeOff` the busy time of outside calendars. */
  away: (Interval & { timeOff?: TimeOff })[];
  blocks: Block[];
}

function assignLanes(blocks: Block[]): void {
  let cluster: Block[] = [];
  let laneEnds: number[] = [];
  for (const block of blocks) {
    if (laneEnds.every((end) => end <= block.start)) [cluster, laneEnds] = [[], []];
    const free = laneEnds.findIndex((end) => end <= block.start);
    block.lane = free === -1 ? laneEnds.length : free;
    laneEnds[block.lane] = block.end;
    cluster.push(block);
    for (const member of cluster) member.lanes = laneEnds.length;
  }
}

/** The busy time within a day's span. */
export function busyOn(day: Interval, busy: readonly Interval[] = []): Interval[] {
  return commonIntervals(
    busy.filter((time) => intersects(time, day)),
    [day],
  );
}

/** `entries` may include the previous day's. Cancelled ones take no room, since their time is free again. */
export function layOutDay(
  date: LocalDate,
  hours: WorkingHours,
  entries: readonly DayEntry[],
  timeOff: readonly TimeOff[],
): DayLayout {
  const day = spanOfDays(date, 1, hours.timeZone);
  const minuteOf = (instant: number): number =>
    instant <= day.start ? 0 : instant >= day.end ? DAY_MINUTES : minutesAt(instant, hours.timeZone);
  const inMinutes = ({ start, end }: Interval): Interval => ({ start: minuteOf(start), end: minuteOf(end) });

  const away = awayDuring(hours, day);
  const open = workingRanges(hours, dayNumberOf(date), 1).flatMap((range) => subtractIntervals(range, away));
  // Time off is drawn whole, so that two labels never lie on each other.
  const busy = busyOn(day, hours.busy).flatMap((time) => subtractIntervals(time, timeOff.map(intervalOf)));
  const visits = entries.filter(({ status }) => status !== 'cancelled');
  const held = visits.map((visit) => heldInterval(Date.parse(visit.startsAt), visit));

  const blocks = visits
    .filter(({ endsAt }) => Date.parse(endsAt) > day.start)
    .map((entry) => {
      const { start, end } = inMinutes(intervalOf(entry));
      // When clocks go back, a visit can end at the reading that it started at, or start before an earlier one.
      const length = end > start ? end - start : entry.durationMin;
      return { entry, start, end: start + Math.max(length, SHORTEST_BLOCK_MIN), lane: 0, lanes: 1 };
    })
    .sort((a, b) => a.start - b.start);
  assignLanes(blocks);
  return {
    date,
    open: open.map(inMinutes),
    free: open
      .flatMap((range) => subtractIntervals(range, held))
      .map(inMinutes)
      .filter(({ start, end }) => end - start > SLOT_STEP_MIN),
    away: [
      ...timeOff.map((each) => ({ ...inMinutes(intervalOf(each)), timeOff: each })),
      ...busy.map(inMinutes),
    ],
    blocks,
  };
}

/** Where time away begins or ends within its day. Drawing it through to midnight would only make the day long. */
function edgesOf({ start, end }: Interval): Interval[] {
  return [
    ...(start > 0 ? [{ start, end: start + SHORTEST_BLOCK_MIN }] : []),
    ...(end < DAY_MINUTES ? [{ start: end - SHORTEST_BLOCK_MIN, end }] : []),
  ];
}

/** The whole hours to draw: the usual working day, stretched to hold everything on these days. */
export function visibleMinutes(days: readonly DayLayout[]): Interval {
  const used = days.flatMap(({ open, blocks, away }) => [...open, ...blocks, ...away.flatMap(edgesOf)]);
  const first = Math.min(9 * 60, ...used.map(({ start }) => start));
  const last = Math.max(17 * 60, ...used.map(({ end }) => end));
  return {
    start: Math.max(0, Math.ceil(first / 60 - 1) * 60),
    end: Math.min(DAY_MINUTES, Math.floor(last / 60 + 1) * 60),
  };
}

/** The minute at the top when these days are opened: an hour before now, unless that would hide a visit to come. */
export function openingMinute(
  days: readonly DayLayout[],
  visible: Interval,
  today: LocalDate,
  nowMinute: number,
): number {
  if (nowMinute > visible.end || !days.some(({ date }) => date === today)) return visible.start;
  const coming = days.filter(({ date }) => date > today).flatMap(({ blocks }) => blocks);
  const first = Math.min(nowMinute, ...coming.map(({ start }) => start));
  return Math.max(visible.start, first - (first % 60) - 60);
}
