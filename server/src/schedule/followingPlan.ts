import {
  dateAt,
  DAY_MS,
  isoOf,
  MAX_UPCOMING_IN_SERIES,
  movedRule,
  planFollowing,
  type FollowingChoices,
  type ListedDate,
  type LocalDate,
  type PlannedChange,
  type SeriesMember,
  type SeriesMove,
  type WorkingHours,
} from '@wellness/core';
import type { PractitionerRow } from '../base/database/practitioners';
import type { Scope } from '../base/database/tables';
import { invalid, Refusal } from '../base/refusal';
import { workingHoursOf } from '../practice/weeklyHours';
import { appointments, upcomingAppointments, type AppointmentRow } from './appointments';
import { classes, upcomingClasses, type ClassRow } from './classes';
import { ruleOf, series, type Membership, type SeriesRow } from './series';

type Reading = Scope & { now: number; practitioner: PractitionerRow };
type Request = FollowingChoices & { startsAt?: string };

export interface Target<Row> extends Omit<PlannedChange, 'member' | 'usual'> {
  row: Row;
  /** The day of `to`, which a refusal names. */
  date: LocalDate;
  /** Where its series puts it afterwards. */
  place: Pick<Membership, 'seriesDate' | 'seriesStartsAt'>;
}

export interface StoredPlan<Row> {
  /** The chosen one first. */
  targets: Target<Row>[];
  stored?: SeriesRow;
  move?: SeriesMove;
}

function requireAsListed(changes: PlannedChange[], { listed, include, skip, moves }: Request): void {
  const isListed = ({ member, to }: PlannedChange): boolean =>
    !!listed?.some(({ id, startsAt }) => id === member.id && Date.parse(startsAt) === to);
  if (listed && (listed.length !== changes.length || !changes.every(isListed)))
    throw new Refusal('version_conflict', 'This series changed elsewhere');
  const laterIds = changes.slice(1).map(({ member }) => member.id);
  for (const [field, ids] of Object.entries({ include, skip, moves: moves?.map(({ id }) => id) }))
    if (ids?.some((id) => !laterIds.includes(id)))
      throw invalid({ [field]: 'This names a date that is not among the following ones.' });
}

/** The plan for a change of one visit or class, which leaves its series as it is. */
export function planAlone<Row extends Membership & { startsAt: number }>(
  { practitioner }: Reading,
  row: Row,
  { startsAt }: Request,
): StoredPlan<Row> {
  const to = startsAt ? Date.parse(startsAt) : row.startsAt;
  const place = { seriesDate: row.seriesDate, seriesStartsAt: row.seriesStartsAt };
  const date = dateAt(to, practitioner.timeZone);
  return { targets: [{ row, from: row.startsAt, to, date, place, movedAlone: false, skipped: false }] };
}

/** Runs core's plan on what is stored. */
function plannerOf<Row extends Membership & { id: string; startsAt: number }>(
  { recordOf }: { recordOf: (row: Row) => SeriesMember },
  upcoming: (reading: Reading, owner: 'seriesId', id: string, limit: number) => Promise<Row[]>,
) {
  return async (reading: Reading, chosen: Row, request: Request): Promise<StoredPlan<Row>> => {
    if (!chosen.seriesId) return planAlone(reading, chosen, request);
    const { timeZone } = reading.practitioner;
    const stored = await series.get(reading, chosen.seriesId);
    const rows = await upcoming(reading, 'seriesId', stored.id, MAX_UPCOMING_IN_SERIES);
    const members = rows.map(recordOf);
    const { changes, move } = planFollowing(
      { rule: ruleOf(stored), members, chosen: recordOf(chosen), now: reading.now, timeZone },
      request,
    );
    requireAsListed(changes, request);
    const targets = changes.map(({ member, usual, ...change }) => ({
      ...change,
      row: rows.find(({ id }) => id === member.id) ?? chosen,
      date: dateAt(change.to, timeZone),
      place: { seriesDate: dateAt(usual, timeZone), seriesStartsAt: usual },
    }));
    return { targets, stored, move };
  };
}

export const planVisits = plannerOf<AppointmentRow>(appointments, upcomingAppointments);
export const planClasses = plannerOf<ClassRow>(classes, upcomingClasses);

/** The working hours for all of a plan's dates, so that they are read once. */
export function hoursFor({ db, practitioner }: Reading, targets: Target<unknown>[]): Promise<WorkingHours> {
  const starts = targets.map(({ to }) => to);
  return workingHoursOf(db, practitioner, { start: Math.min(...starts), end: Math.max(...starts) + DAY_MS });
}

/** The columns by which a series goes on from where its dates have moved to. */
export function ruleAfter(
  stored: SeriesRow,
  move: SeriesMove | undefined,
  starts: number[] = [stored.lastStartsAt],
): Partial<Pick<SeriesRow, 'rule' | 'lastDate' | 'lastStartsAt'>> {
  const lastStartsAt = Math.max(...starts);
  if (!move) return { lastStartsAt: Math.max(lastStartsAt, stored.lastStartsAt) };
  const { rule, lastDate } = movedRule({ rule: ruleOf(stored), lastDate: stored.lastDate }, move);
  return { rule: JSON.stringify(rule), lastDate, lastStartsAt };
}

export const listedOf = ({ row, from, to, movedAlone, skipped }: Target<{ id: string }>): ListedDate => ({
  id: row.id,
  from: isoOf(from),
  startsAt: isoOf(to),
  movedAlone,
  skipped,
});
