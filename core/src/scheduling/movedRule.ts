import { addDays, dayNumberOf, startOfWeek, timeOfMinutes, type LocalDate } from '../time/calendar';
import { dateAt, instantOf, minutesAt } from '../time/wallClock';
import {
  datesOfPeriod,
  minutesOn,
  monthsBetween,
  sameWeekdayMonthsOn,
  weekdayOf,
  type RepeatRule,
} from './repeats';

export interface WallTime {
  date: LocalDate;
  minutes: number;
}

export const wallTimeAt = (instant: number, timeZone: string): WallTime => ({
  date: dateAt(instant, timeZone),
  minutes: minutesAt(instant, timeZone),
});

/** Where each of a series' usual times goes. */
export interface SeriesMove {
  apply: (usual: WallTime) => WallTime;
  /** The date that was chosen. It tells a month's last weekday from its fourth, which a later date may not. */
  chosenDate?: LocalDate;
}

/** A series' rule, and the last date that has been made by it. */
export interface RuleSoFar {
  rule: RepeatRule;
  lastDate: LocalDate;
}

const weeksBetween = (from: LocalDate, to: LocalDate, { weekStart }: RepeatRule): number =>
  (dayNumberOf(startOfWeek(to, weekStart)) - dayNumberOf(startOfWeek(from, weekStart))) / 7;

/** The latest date of each of the rule's weekdays. */
function lastDatesOf({ rule, lastDate }: RuleSoFar): LocalDate[] {
  if (rule.unit === 'month') return [lastDate];
  const period = Math.floor(weeksBetween(rule.anchorDate, lastDate, rule) / rule.every);
  return [...datesOfPeriod(rule, period - 1), ...datesOfPeriod(rule, period)]
    .filter((date) => date <= lastDate)
    .slice(-rule.weekdays.length);
}

function monthlyAnchorOf({ rule, lastDate }: RuleSoFar, moved: LocalDate, chosen = moved): LocalDate {
  if (moved === lastDate) return rule.anchorDate;
  const months = monthsBetween(chosen, moved);
  const leadsThere =
    months >= 0 && months % rule.every === 0 && sameWeekdayMonthsOn(chosen, months) === moved;
  return leadsThere ? chosen : moved;
}

/** The rule that goes on from a series' last dates, once those have moved. */
export function movedRule(soFar: RuleSoFar, move: SeriesMove): RuleSoFar {
  const { rule } = soFar;
  const moved = lastDatesOf(soFar)
    .map((date) => move.apply({ date, minutes: minutesOn(date, rule) }))
    .sort((a, b) => dayNumberOf(a.date) - dayNumberOf(b.date) || a.minutes - b.minutes);
  // A rule meets once a day, so of two that have come to share a weekday the later goes on.
  const days = [...new Map(moved.map((each) => [weekdayOf(each.date), each]))];
  const [[, first]] = days as [[number, WallTime]];
  const lastDate = (moved.at(-1) as WallTime).date;
  const variations = days
    .filter(([, { date }]) => date !== first.date)
    .map(([weekday, { date, minutes }]) => ({
      weekday,
      startLocal: timeOfMinutes(minutes),
      weeksLater: ((weeksBetween(first.date, date, rule) % rule.every) + rule.every) % rule.every,
    }))
    .filter(({ startLocal, weeksLater }) => weeksLater > 0 || startLocal !== timeOfMinutes(first.minutes));
  return {
    lastDate,
    rule: {
      ...rule,
      anchorDate: rule.unit === 'month' ? monthlyAnchorOf(soFar, lastDate, move.chosenDate) : first.date,
      startLocal: timeOfMinutes(first.minutes),
      weekdays: days.map(([weekday]) => weekday).sort(),
      variations,
    },
  };
}

/** Visits keep their instants when the practice changes its zone, so their rule has to name them anew. */
export function moveToZone(from: string, to: string): SeriesMove {
  return { apply: ({ date, minutes }) => wallTimeAt(instantOf(date, minutes, from), to) };
}

const nearestToZero = (a: number, b: number): number => (Math.abs(a) <= Math.abs(b) ? a : b);

interface ChosenMove {
  /** Where its series puts it, which differs from `from` if it was moved alone. */
  usual: WallTime;
  from: WallTime;
  to: WallTime;
}

/** The weeks or months by which the chosen one was put off alone are not passed on to the others. */
function dateMoveOf(rule: RepeatRule, { usual, from, to }: ChosenMove): (date: LocalDate) => LocalDate {
  if (to.date === from.date || to.date === usual.date) return (date) => date;
  if (rule.unit === 'month') {
    const months = nearestToZero(monthsBetween(usual.date, to.date), monthsBetween(from.date, to.date));
    return (date) => sameWeekdayMonthsOn(to.date, monthsBetween(to.date, date) + months);
  }
  const days = dayNumberOf(to.date) - dayNumberOf(usual.date);
  const passedOn = nearestToZero(days, days - 7 * weeksBetween(usual.date, from.date, rule));
  return (date) => addDays(date, passedOn);
}

/**
 * What moving one date "and following" does to the others. A new time changes no date, a new weekday moves only
 * those on the old one, and a move by whole weeks takes all along. A weekday with a time of its own keeps that.
 */
export function moveWithFollowing(rule: RepeatRule, chosen: ChosenMove): SeriesMove {
  const { usual, from, to } = chosen;
  const moveDate = dateMoveOf(rule, chosen);
  const changesDay =
    to.date !== from.date && (rule.unit === 'month' || weekdayOf(to.date) !== weekdayOf(usual.date));
  const changesTime = to.minutes !== from.minutes || to.minutes !== usual.minutes;
  return {
    chosenDate: to.date,
    apply({ date, minutes }) {
      if (changesDay && weekdayOf(date) !== weekdayOf(usual.date)) return { date, minutes };
      const sharesTime = minutesOn(date, rule) === minutesOn(usual.date, rule);
      return { date: moveDate(date), minutes: changesTime && sharesTime ? to.minutes : minutes };
    },
  };
}
