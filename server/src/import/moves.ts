import { isOpen, whyNotBookable, type Interval } from '@wellness/core';
import type { Scope } from '../base/database/tables';
import type { Write } from '../base/runtime/write';
import type { AppointmentRow } from '../schedule/appointments';
import { release } from '../schedule/claims';
import { classes } from '../schedule/classes';
import { lengthOf, type Times } from '../schedule/visitTimes';
import { groupBy } from './groupBy';
import { heldBy, type HeldTime, type StoredClass } from './heldTime';

/** A visit that is to hold another time. */
export interface Move {
  visit: AppointmentRow;
  to: Times;
}

/** A visit of its own, or a class with all its seats. */
export interface Moving<Each extends Move> {
  moves: Each[];
  whole?: StoredClass;
  to: Times;
}

async function groupsOf<Each extends Move>(
  scope: Scope,
  held: HeldTime,
  moves: Each[],
): Promise<Moving<Each>[]> {
  const byClass = groupBy(moves, ({ visit }) => visit.classId);
  const groups: Moving<Each>[] = (byClass.get(null) ?? []).map((move) => ({ moves: [move], to: move.to }));
  for (const whole of await held.classes(
    scope,
    [...byClass.keys()].filter((id) => id !== null),
  )) {
    const seats = byClass.get(whole.id)!;
    const { to } = seats[0]!;
    const staysTogether = seats.every((seat) => seat.to.startsAt === to.startsAt);
    if (staysTogether && seats.length === whole.taken && whole.version === 1)
      groups.push({ moves: seats, whole, to });
  }
  return groups.sort((a, b) => a.to.startsAt - b.to.startsAt);
}

/**
 * The moves that can be made together, so that one may take another's old time. A seat moves here only with its
 * whole class. A buffer gives way to whatever comes next.
 */
export async function fitMoves<Each extends Move>(
  scope: Scope,
  held: HeldTime,
  moves: Each[],
): Promise<Moving<Each>[]> {
  let left: (Moving<Each> & { inTheWay: Interval[] })[] = [];
  for (const group of await groupsOf(scope, held, moves))
    left.push({ ...group, inTheWay: await held.during(scope, heldBy(group.to)) });
  // One that cannot move keeps its old time, which may stop another in turn.
  for (;;) {
    const visits = left.map((group) => group.moves[0]!.visit);
    const vacated = new Set(visits.filter(({ status }) => isOpen(status)).map(({ startsAt }) => startsAt));
    const stillHeld = ({ inTheWay }: (typeof left)[number]): Interval[] =>
      inTheWay.filter(({ start }) => !vacated.has(start));
    let lastTaken: Interval[] = [];
    const fitting = left.filter((group) => {
      const { startsAt, endsAt } = group.to;
      const held = [...stillHeld(group), ...lastTaken];
      if (whyNotBookable(startsAt, { ...lengthOf(group.to), bufferMin: 0 }, { held })) return false;
      lastTaken = [{ start: startsAt, end: endsAt }];
      return true;
    });
    if (fitting.length === left.length)
      return left.map((group, index) => {
        const nextStarts = [stillHeld(group)[0]?.start ?? Infinity, left[index + 1]?.to.startsAt ?? Infinity];
        return { ...group, to: { ...group.to, heldUntil: Math.min(group.to.heldUntil, ...nextStarts) } };
      });
    left = fitting;
  }
}

/** Moves the classes, and frees every visit's old time. The caller then writes each visit, with its status. */
export async function beginMoves(write: Write, groups: Moving<Move>[]): Promise<void> {
  for (const { moves, whole } of groups) {
    await release(
      write,
      'appointments',
      moves.map(({ visit }) => visit),
    );
    if (whole) await release(write, 'classes', [whole]);
  }
  for (const { whole, to } of groups)
    if (whole) await classes.update(write, whole, { ...to, status: 'scheduled' });
}
