import {
  addMonths,
  dateAt,
  DAY_MS,
  dayNumberOf,
  daysFrom,
  isoOf,
  localDate,
  onlineBookingWindow,
  startOfMonth,
  startOfWeek,
  wallClockAt,
  wordWallClock,
  wordZone,
  type BookingRules,
  type LocalDate,
} from '@wellness/core';
import type { VNode } from 'preact';
import type { Days } from '../offers';

export type ListSlots = (days: Days) => Promise<number[]>;

export interface MonthOfSlots {
  month: LocalDate;
  date: LocalDate | undefined;
  slotsByDay: Map<LocalDate, number[]>;
  earlier: LocalDate | undefined;
  later: LocalDate | undefined;
  timeZone: string;
}

const daysIn = (month: LocalDate): number => dayNumberOf(addMonths(month, 1)) - dayNumberOf(month);

/** The month of the date asked for, or else the first month that has a free time. */
export async function loadMonth(
  listSlots: ListSlots,
  asked: string | undefined,
  practice: BookingRules & { timeZone: string },
  now: number,
): Promise<MonthOfSlots> {
  const { timeZone } = practice;
  const { notBefore, notAfter } = onlineBookingWindow(now, practice);
  const [first, last] = [startOfMonth(dateAt(notBefore, timeZone)), startOfMonth(dateAt(notAfter, timeZone))];
  const wanted = localDate.safeParse(asked).data;
  let month = startOfMonth(wanted ?? first);
  let items = await listSlots({ date: month, days: daysIn(month) });
  for (
    let next = addMonths(month, 1);
    !wanted && items.length === 0 && next <= last;
    next = addMonths(next, 1)
  ) {
    items = await listSlots({ date: next, days: daysIn(next) });
    if (items.length > 0) month = next;
  }
  const slotsByDay = new Map<LocalDate, number[]>();
  for (const startsAt of items) {
    const day = dateAt(startsAt, timeZone);
    if (!slotsByDay.get(day)?.push(startsAt)) slotsByDay.set(day, [startsAt]);
  }
  const date = wanted && slotsByDay.has(wanted) ? wanted : [...slotsByDay.keys()][0];
  return {
    month,
    date,
    slotsByDay,
    timeZone,
    earlier: month > first ? addMonths(month, -1) : undefined,
    later: month < last ? addMonths(month, 1) : undefined,
  };
}

interface Props extends MonthOfSlots {
  locale: string;
  /** The page itself, to which a day's link leads. */
  path: string;
  /** Where a chosen time is sent, as `startsAt`. */
  form: { method: 'get' | 'post'; action: string };
}

export function TimeChooser({
  month,
  date,
  slotsByDay,
  earlier,
  later,
  timeZone,
  locale,
  path,
  form,
}: Props): VNode {
  const word = (day: LocalDate, style: 'day' | 'month' | 'weekday'): string =>
    wordWallClock(dayNumberOf(day) * DAY_MS, style, locale);
  const lead = dayNumberOf(month) - dayNumberOf(startOfWeek(month));
  const arrow = (to: LocalDate | undefined, label: string, glyph: string): VNode =>
    to ? (
      <a className="link" href={`${path}?date=${to}`} aria-label={label}>
        {glyph}
      </a>
    ) : (
      <span className="link" />
    );
  return (
    <>
      <section className="card" aria-label="Choose a day">
        <div className="spread">
          {arrow(earlier, 'Previous month', '←')}
          <h2>{word(month, 'month')}</h2>
          {arrow(later, 'Next month', '→')}
        </div>
        <div className="month">
          {daysFrom(startOfWeek(month), 7).map((day) => (
            <abbr key={day} aria-hidden="true">
              {word(day, 'weekday')}
            </abbr>
          ))}
          {daysFrom(startOfWeek(month), lead + daysIn(month)).map((day) =>
            slotsByDay.has(day) ? (
              <a
                key={day}
                className="day"
                href={`${path}?date=${day}#times`}
                aria-label={word(day, 'day')}
                aria-current={day === date ? 'date' : undefined}
              >
                {Number(day.slice(8))}
              </a>
            ) : (
              <span key={day} className="day" aria-hidden="true">
                {day >= month && Number(day.slice(8))}
              </span>
            ),
          )}
        </div>
      </section>
      {date ? (
        <form id="times" {...form}>
          <div>
            <h2>{word(date, 'day')}</h2>
            <p className="hint">Times are in {wordZone(timeZone)}.</p>
          </div>
          <div className="times">
            {slotsByDay.get(date)?.map((startsAt) => (
              <button key={startsAt} className="choice" name="startsAt" value={isoOf(startsAt)}>
                {wordWallClock(wallClockAt(startsAt, timeZone), 'time', locale)}
              </button>
            ))}
          </div>
        </form>
      ) : (
        <p className="muted">There are no free times in this month.</p>
      )}
    </>
  );
}
