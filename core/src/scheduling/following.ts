import type { Appointment, FollowingChoices } from '../schemas/appointment';
import type { GroupClass } from '../schemas/groupClass';
import { instantOf } from '../time/wallClock';
import { moveWithFollowing, wallTimeAt, type SeriesMove, type WallTime } from './movedRule';
import type { RepeatRule } from './repeats';
import { isOpen } from './status';

export type SeriesMember = Appointment | GroupClass;

const clientOf = (member: SeriesMember): string | null => ('clientId' in member ? member.clientId : null);

/** While a client's move waits, a visit still stands at its old time. */
const standingStartOf = (member: SeriesMember): string =>
  ('movedFrom' in member && member.movedFrom) || member.startsAt;

export const usualStartOf = ({ seriesStartsAt, startsAt }: SeriesMember): number =>
  Date.parse(seriesStartsAt ?? startsAt);

export const wasMovedAlone = (member: SeriesMember): boolean =>
  usualStartOf(member) !== Date.parse(member.startsAt);

/** The members of a series that come later in time than the chosen one, are not over, and have not gone to another client. */
export function laterMembers<Member extends SeriesMember>(
  members: readonly Member[],
  chosen: SeriesMember,
  now: number,
): Member[] {
  return members
    .filter(
      (each: SeriesMember) =>
        each.id !== chosen.id &&
        // Two at one time are seats in one class.
        standingStartOf(each) >= standingStartOf(chosen) &&
        (each.status === 'scheduled' || isOpen(each.status)) &&
        Date.parse(each.endsAt) > now &&
        clientOf(each) === clientOf(chosen),
    )
    .sort((a, b) => Date.parse(standingStartOf(a)) - Date.parse(standingStartOf(b)));
}

export interface PlannedChange<Member = SeriesMember> {
  member: Member;
  from: number;
  to: number;
  /** Where its series puts it afterwards. If that is not `to`, it counts as moved alone from then on. */
  usual: number;
  movedAlone: boolean;
  /** True if the plan leaves this member wholly as it is. */
  skipped: boolean;
}

export interface FollowingPlan<Member = SeriesMember> {
  /** The chosen one first, and then the later ones in order. */
  changes: [PlannedChange<Member>, ...PlannedChange<Member>[]];
  /** Left out if the chosen one keeps its time. */
  move?: SeriesMove;
}

export interface Following<Member> {
  rule: RepeatRule;
  members: readonly Member[];
  chosen: Member;
  now: number;
  timeZone: string;
}

/** What an edit or a cancellation of "this and following" does to each date, for the preview and the act alike. */
export function planFollowing<Member extends SeriesMember>(
  { rule, members, chosen, now, timeZone }: Following<Member>,
  {
    startsAt = chosen.startsAt,
    include = [],
    skip = [],
    moves = [],
  }: FollowingChoices & { startsAt?: string },
): FollowingPlan<Member> {
  const wall = (instant: number): WallTime => wallTimeAt(instant, timeZone);
  const [from, to, usual] = [Date.parse(chosen.startsAt), Date.parse(startsAt), usualStartOf(chosen)];
  const move =
    to === from ? undefined : moveWithFollowing(rule, { usual: wall(usual), from: wall(from), to: wall(to) });
  const keepsDates = wall(to).date === wall(from).date;

  function moved(instant: number, onDate?: string): number {
    const before = wall(instant);
    const { date, minutes } = { ...(move?.apply(before) ?? before), ...(onDate && { date: onDate }) };
    // The wall clock cannot name the second of a repeated hour, so what stays keeps its instant.
    return date === before.date && minutes === before.minutes ? instant : instantOf(date, minutes, timeZone);
  }

  function changeOf(member: Member): PlannedChange<Member> {
    const [start, wasUsual] = [Date.parse(member.startsAt), usualStartOf(member)];
    const [movedAlone, skipped] = [wasMovedAlone(member), skip.includes(member.id)];
    // One that was put off past the chosen one has no later date in the series to return to.
    const isPutOff = movedAlone && wasUsual < usual;
    const chosenStart = moves.find(({ id }) => id === member.id)?.startsAt;
    const planned = {
      member,
      from: start,
      usual: isPutOff ? wasUsual : moved(wasUsual),
      movedAlone,
      skipped,
    };
    if (skipped) return { ...planned, to: start };
    if (chosenStart) return { ...planned, to: Date.parse(chosenStart) };
    if (!movedAlone) return { ...planned, to: planned.usual };
    if (!move || !include.includes(member.id)) return { ...planned, to: start };
    return { ...planned, to: keepsDates || isPutOff ? moved(wasUsual, wall(start).date) : planned.usual };
  }

  const movedAlone = wasMovedAlone(chosen);
  const first = {
    member: chosen,
    from,
    to,
    usual: movedAlone ? moved(usual) : to,
    movedAlone,
    skipped: false,
  };
  return { changes: [first, ...laterMembers(members, chosen, now).map(changeOf)], move };
}
