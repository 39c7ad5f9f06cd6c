import {
  dateAt,
  isoOf,
  wallClockAt,
  wordTime,
  wordWallClock,
  type Clock,
  type LocalDate,
} from '@wellness/core';
import { wordsIn, type Words } from '@wellness/core/words';
import type { VNode } from 'preact';
import { hasRoom, type ListedClass } from '../timetable';
import { withQuery } from './pageRequests';
import type { VisitorClock } from './visitorClock';

// Keeps a page light, however far ahead a daily class is scheduled.
const DAYS_LISTED = 30;

/** Why none of a service's classes can be booked. */
export const wordNoRoom = (say: Words, classes: unknown[]): string =>
  classes.length > 0 ? say('classes.allFull') : say('classes.noneOpen');

export interface TimetablePart {
  listed: ListedClass[];
  earlier: LocalDate | undefined;
  later: LocalDate | undefined;
}

/** The page of a timetable that has the date wanted. Classes that are ticked are on every page, so none is dropped. */
export function partOf(
  timetable: ListedClass[],
  { timeZone }: Clock,
  wanted: LocalDate = '',
  ticked: number[] = [],
): TimetablePart {
  const dayOf = timetable.map(({ start }) => dateAt(start, timeZone));
  const days = [...new Set(dayOf)];
  const before = Math.min(days.filter((day) => day < wanted).length, days.length - 1);
  const first = Math.max(0, before - (before % DAYS_LISTED));
  const shown = new Set<string | undefined>(days.slice(first, first + DAYS_LISTED));
  return {
    listed: timetable.filter(({ start }, index) => shown.has(dayOf[index]) || ticked.includes(start)),
    earlier: days[first - 1],
    later: days[first + DAYS_LISTED],
  };
}

interface Props {
  listed: ListedClass[];
  clock: Clock;
  /** With these, any number of classes can be ticked. Without, each class is a button. */
  ticked?: number[];
  /** The visitor's own class, which cannot be chosen again. */
  current?: number;
}

function Row({ each, clock, ticked, current }: Omit<Props, 'listed'> & { each: ListedClass }): VNode {
  const { start, end, place, isElsewhere, placesLeft } = each;
  const say = wordsIn(clock.locale);
  const room = placesLeft === 0 ? say('classes.full') : say('classes.placesLeft', { count: placesLeft });
  const choice = { name: 'startsAt', value: isoOf(start), disabled: !hasRoom(each) || start === current };
  const words = (
    <>
      <span>
        {wordWallClock(wallClockAt(start, clock.timeZone), 'shortDay', clock.locale)}{' '}
        <small>
          {wordTime(start, clock)} – {wordTime(end, clock)}
          {isElsewhere && place && ` · ${place.name}`}
        </small>
      </span>{' '}
      <span className="left">{start === current ? say('times.yours') : room}</span>
    </>
  );
  return ticked ? (
    <label className="class">
      <input type="checkbox" {...choice} checked={hasRoom(each) && ticked.includes(start)} />
      {words}
    </label>
  ) : (
    <button className="class" {...choice}>
      {words}
    </button>
  );
}

/** Controls for a form, which send the classes chosen as `startsAt`. */
export function Timetable({ listed, ...row }: Props): VNode {
  const { timeZone, locale } = row.clock;
  const monthOf = listed.map(({ start }) => wordWallClock(wallClockAt(start, timeZone), 'month', locale));
  return (
    <>
      {[...new Set(monthOf)].map((month) => (
        <fieldset key={month}>
          <legend>{month}</legend>
          <div className="classes">
            {listed
              .filter((_, index) => monthOf[index] === month)
              .map((each) => (
                <Row key={each.start} each={each} {...row} />
              ))}
          </div>
        </fieldset>
      ))}
    </>
  );
}

export function OtherDates(props: TimetablePart & { path: string; clock: VisitorClock }): VNode | null {
  const { earlier, later, path, clock } = props;
  const say = wordsIn(clock.locale);
  const link = (date: LocalDate | undefined, label: string): VNode | null =>
    date ? (
      <a className="link" href={withQuery(path, { date, timeZone: clock.chosenZone })}>
        {label}
      </a>
    ) : null;
  return earlier || later ? (
    <div className="spread">
      {link(earlier, say('classes.earlier'))}
      {link(later, say('classes.later'))}
    </div>
  ) : null;
}
