import {
  DAY_MS,
  dayNumberOf,
  daysFrom,
  isoOf,
  minutesAt,
  startOfWeek,
  wordTime,
  wordWallClock,
  type LocalDate,
} from '@wellness/core';
import { wordsIn } from '@wellness/core/words';
import type { VNode } from 'preact';
import { daysIn, type MonthOfSlots } from './monthOfSlots';
import { HiddenFields } from './Page';
import { withQuery, type Fields } from './pageRequests';
import type { VisitorClock } from './visitorClock';
import { ZoneNote } from './zoneChoice';

interface Props extends MonthOfSlots {
  /** The day whose times are listed. */
  date: LocalDate | undefined;
  clock: VisitorClock;
  /** The page itself, to which a day's link leads. */
  path: string;
  /** The page that a chosen time leads to, as `startsAt` beside these fields. */
  next: { path: string; fields?: Fields };
  /** The visitor's own time, which cannot be chosen again. */
  current?: number;
}

const PARTS_OF_DAY = [
  { name: 'times.morning', untilHour: 12 },
  { name: 'times.afternoon', untilHour: 17 },
  { name: 'times.evening', untilHour: 24 },
] as const;

const wordDate = (day: LocalDate, style: 'day' | 'month' | 'weekday', { locale }: VisitorClock): string =>
  wordWallClock(dayNumberOf(day) * DAY_MS, style, locale);

function Calendar({ month, date, slotsByDay, earlier, later, weekStart, clock, path }: Props): VNode {
  const say = wordsIn(clock.locale);
  const linkTo = (day: LocalDate): string => withQuery(path, { date: day, timeZone: clock.chosenZone });
  const firstCell = startOfWeek(month, weekStart);
  const arrow = (to: LocalDate | undefined, label: string, glyph: string): VNode =>
    to ? (
      <a className="link" href={linkTo(to)} aria-label={label}>
        {glyph}
      </a>
    ) : (
      <span className="link" />
    );
  return (
    <section className="card calendar" aria-label={say('times.chooseDay')}>
      <div className="spread">
        {arrow(earlier, say('times.previousMonth'), '←')}
        <h2>{wordDate(month, 'month', clock)}</h2>
        {arrow(later, say('times.nextMonth'), '→')}
      </div>
      <div className="month">
        {daysFrom(firstCell, 7).map((day) => (
          <abbr key={day} aria-hidden="true">
            {wordDate(day, 'weekday', clock)}
          </abbr>
        ))}
        {daysFrom(firstCell, dayNumberOf(month) - dayNumberOf(firstCell) + daysIn(month)).map((day) =>
          slotsByDay.has(day) ? (
            <a
              key={day}
              href={`${linkTo(day)}#times`}
              aria-label={wordDate(day, 'day', clock)}
              aria-current={day === date ? 'date' : undefined}
            >
              {Number(day.slice(8))}
            </a>
          ) : (
            <span key={day} aria-hidden="true">
              {day >= month && Number(day.slice(8))}
            </span>
          ),
        )}
      </div>
    </section>
  );
}

function TimesOfDay({ date, slotsByDay, clock, path, next, current }: Props & { date: LocalDate }): VNode {
  const say = wordsIn(clock.locale);
  const times = slotsByDay.get(date) ?? [];
  const partOf = times.map((start) => {
    const hour = minutesAt(start, clock.timeZone) / 60;
    return PARTS_OF_DAY.find(({ untilHour }) => hour < untilHour);
  });
  return (
    <form id="times" action={next.path}>
      <div className="lines">
        <h2>{wordDate(date, 'day', clock)}</h2>
        {times.length > 0 ? (
          <ZoneNote path={path} date={date} clock={clock} times={times} />
        ) : (
          <p className="muted">{say('times.noneThatDay')}</p>
        )}
      </div>
      <HiddenFields fields={{ ...next.fields, timeZone: clock.chosenZone }} />
      {PARTS_OF_DAY.filter((part) => partOf.includes(part)).map((part) => (
        <fieldset key={part.name}>
          <legend>{say(part.name)}</legend>
          <div className="times">
            {times
              .filter((_, index) => partOf[index] === part)
              .map((start) => (
                <button key={start} name="startsAt" value={isoOf(start)} disabled={start === current}>
                  {wordTime(start, clock)}
                  {start === current && <small> {say('times.yours')}</small>}
                </button>
              ))}
          </div>
        </fieldset>
      ))}
    </form>
  );
}

export function TimeChooser(props: Props): VNode {
  return (
    <div className="chooser">
      <Calendar {...props} />
      {props.date ? (
        <TimesOfDay {...props} date={props.date} />
      ) : (
        <p className="muted">{wordsIn(props.clock.locale)('times.noneThatMonth')}</p>
      )}
    </div>
  );
}
