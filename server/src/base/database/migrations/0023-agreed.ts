import { sql, type Kysely } from 'kysely';
import { runStatements } from './statements';

const MINUTE_MS = 60_000;
const DAY_MS = 24 * 60 * MINUTE_MS;
const SERIES_PER_PAGE = 500;

// A visit or class without a place used to be read as being at its service's, so that is the place that it keeps.
const copyPlace = (table: string): string => `
  update ${table} set "placeId" = (select "placeId" from services where services.id = ${table}."serviceId")
  where "placeId" is null and "serviceId" in (select id from services where "placeId" is not null)`;

interface Series {
  id: string;
  of: 'appointments' | 'classes';
  rule: string;
  lastDate: string;
  timeZone: string;
}

interface Rule {
  anchorDate: string;
  startLocal: string;
  weekdays: number[];
  weekStart: number;
}

interface Member {
  id: string;
  start: number;
  seriesDate: string;
  classId: string | null;
}

const clocks = new Map<string, Intl.DateTimeFormat>();

/** What the zone's clocks read at an instant, as if that reading were UTC. */
function wallClockAt(instant: number, timeZone: string): number {
  // Swedish writes dates as ISO 8601 does.
  const clock =
    clocks.get(timeZone) ??
    new Intl.DateTimeFormat('sv', { timeZone, dateStyle: 'short', timeStyle: 'medium' });
  clocks.set(timeZone, clock);
  return Date.parse(`${clock.format(instant).replace(' ', 'T')}Z`);
}

function instantOf(wallClock: number, timeZone: string): number {
  const near = wallClock - (wallClockAt(wallClock, timeZone) - wallClock);
  return wallClock - (wallClockAt(near, timeZone) - near);
}

/** The value that occurs most often, if any occurs twice. */
function commonest(values: number[]): number | undefined {
  const countOf = (value: number): number => values.filter((each) => each === value).length;
  const [most] = values.toSorted((a, b) => countOf(b) - countOf(a));
  return most !== undefined && countOf(most) > 1 ? most : undefined;
}

const dateAt = (wallClock: number): string => new Date(wallClock).toISOString().slice(0, 10);

/** The rule for dates that now start at `time`, which counts from their old midnight and may lie on another day. */
function ruleAt(time: number, rule: Rule, lastDate: string): { rule: string; lastDate: string } {
  const days = Math.floor(time / DAY_MS);
  const moveWeekday = (weekday: number): number => ((((weekday - 1 + days) % 7) + 7) % 7) + 1;
  return {
    lastDate: dateAt(Date.parse(lastDate) + time),
    rule: JSON.stringify({
      ...rule,
      anchorDate: dateAt(Date.parse(rule.anchorDate) + time),
      startLocal: new Date(time).toISOString().slice(11, 16),
      weekdays: rule.weekdays.map(moveWeekday).sort(),
      weekStart: moveWeekday(rule.weekStart),
    }),
  };
}

/**
 * Only the date in the rule was stored, and the rule's latest time. A member was moved alone if it is off that date
 * or time, unless it comes before the series took that time and shares its own with others.
 */
async function findUsualStarts(db: Kysely<unknown>, series: Series): Promise<void> {
  const { id, of, lastDate, timeZone } = series;
  const table = sql.table(of);
  const columns =
    of === 'classes' ? `"startsAt" as start` : `coalesce("movedFrom", "startsAt") as start, "classId"`;
  const { rows } = await sql<Member>`
    select id, "seriesDate", ${sql.raw(columns)} from ${table}
    where "seriesId" = ${id} and "seriesDate" is not null and status <> 'cancelled'
    order by "seriesPosition"`.execute(db);
  const rule = JSON.parse(series.rule) as Rule;
  const times = rows.map(
    ({ start, seriesDate }) => wallClockAt(Number(start), timeZone) - Date.parse(seriesDate),
  );
  const ruled = Date.parse(`1970-01-01T${rule.startLocal}Z`);
  // The rule was left behind by a change of zone, and by a move of the classes that its seats are in.
  const ofMovedClasses = rows.at(-1)?.classId ? commonest(times.slice(-2)) : undefined;
  const latest = ofMovedClasses ?? (times.includes(ruled) ? ruled : (commonest(times) ?? ruled));
  const firstAtLatest = Math.max(0, times.indexOf(latest));
  const earlier = commonest(times.slice(0, firstAtLatest).filter((time) => time >= 0 && time < DAY_MS));

  for (const [index, member] of rows.entries()) {
    const time = index < firstAtLatest ? (earlier ?? ruled) : latest;
    const usual = Date.parse(member.seriesDate) + time;
    const isUsual = times[index] === time;
    if (isUsual && dateAt(usual) === member.seriesDate) continue;
    await sql`
      update ${table} set "seriesDate" = ${dateAt(usual)},
        "seriesStartsAt" = ${isUsual ? member.start : instantOf(usual, timeZone)}
      where id = ${member.id}`.execute(db);
  }
  if (latest === ruled) return;
  const moved = ruleAt(latest, rule, lastDate);
  await sql`update series set rule = ${moved.rule}, "lastDate" = ${moved.lastDate} where id = ${id}`.execute(
    db,
  );
}

export async function up(db: Kysely<unknown>): Promise<void> {
  await runStatements(db, [
    ...['appointments', 'classes'].flatMap((table) => [
      copyPlace(table),
      `alter table ${table} add column "seriesStartsAt" bigint`,
    ]),
    `update appointments set "seriesStartsAt" = coalesce("movedFrom", "startsAt") where "seriesId" is not null`,
    `update classes set "seriesStartsAt" = "startsAt" where "seriesId" is not null`,
    `alter table activity add column visits integer`,
  ]);
  for (let after: string | undefined = ''; after !== undefined;) {
    const { rows }: { rows: Series[] } = await sql<Series>`
      select series.id, "of", rule, "lastDate", "timeZone"
      from series join practitioners on practitioners.id = series."practitionerId"
      where series.id > ${after} order by series.id limit ${SERIES_PER_PAGE}`.execute(db);
    for (const series of rows) await findUsualStarts(db, series);
    after = rows.at(-1)?.id;
  }
}
