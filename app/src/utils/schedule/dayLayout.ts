import {
  DAY_MINUTES,
  dayNumberOf,
  minutesAt,
  SLOT_BLOCKING_STATUSES,
  SLOT_STEP_MIN,
  spanOfDays,
  subtractIntervals,
  workingRanges,
  type Appointment,
  type Interval,
  type LocalDate,
  type WorkingHours,
} from '@wellness/core';

/** Intervals here are minutes on the wall clock since the day's midnight. */
export interface Block extends Interval {
  appointment: Appointment;
  /** Blocks that share time, such as a cancelled visit and its replacement, sit side by side. */
  lane: number;
  lanes: number;
}

export interface DayLayout {
  date: LocalDate;
  open: Interval[];
  /** Open time that no visit or buffer holds, where it is tall enough to tap. */
  free: Interval[];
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

/** `appointments` are in order of start, and may include the previous day's. */
export function layOutDay(
  date: LocalDate,
  hours: WorkingHours,
  appointments: readonly Appointment[],
): DayLayout {
  const day = spanOfDays(date, 1, hours.timeZone);
  const minuteOf = (instant: number): number =>
    instant <= day.start ? 0 : instant >= day.end ? DAY_MINUTES : minutesAt(instant, hours.timeZone);

  const open = workingRanges(hours, dayNumberOf(date), 1)
    .flatMap((range) => subtractIntervals(range, hours.timeOff))
    .map(({ start, end }) => ({ start: minuteOf(start), end: minuteOf(end) }));

  const blocks = appointments
    .filter(({ endsAt }) => Date.parse(endsAt) > day.start)
    .map((appointment) => {
      const start = minuteOf(Date.parse(appointment.startsAt));
      const wallEnd = minuteOf(Date.parse(appointment.endsAt));
      // When clocks go back, a visit can end at the reading that it started at.
      return {
        appointment,
        start,
        end: wallEnd > start ? wallEnd : start + appointment.durationMin,
        lane: 0,
        lanes: 1,
      };
    });
  assignLanes(blocks);
  const held = blocks
    .filter(({ appointment }) => SLOT_BLOCKING_STATUSES.includes(appointment.status))
    .map(({ start, end, appointment }) => ({ start, end: end + appointment.bufferMin }));
  return {
    date,
    open,
    free: open
      .flatMap((range) => subtractIntervals(range, held))
      .filter(({ start, end }) => end - start > SLOT_STEP_MIN),
    blocks,
  };
}

/** The whole hours to draw: the usual working day, stretched to hold everything on these days. */
export function visibleMinutes(days: readonly DayLayout[]): Interval {
  const used = days.flatMap(({ open, blocks }) => [...open, ...blocks]);
  const first = Math.min(9 * 60, ...used.map(({ start }) => start));
  const last = Math.max(17 * 60, ...used.map(({ end }) => end));
  return {
    start: Math.max(0, Math.ceil(first / 60 - 1) * 60),
    end: Math.min(DAY_MINUTES, Math.floor(last / 60 + 1) * 60),
  };
}
