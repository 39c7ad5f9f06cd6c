import { foldText, idInCalendarNotes, intersects, mergeIntervals, type Interval } from '@wellness/core';
import { calendarsIn, type Component } from './components';
import { occurrencesOf } from './occurrences';
import { intervalFrom, timesOf, type Zones } from './times';
import { ianaZone, zonesOf, type Zone } from './zones';

/** Far more than a person has, and few enough to expand in about a second. */
const MAX_OCCURRENCES = 50_000;

export interface CalendarToRead {
  bytes: Uint8Array;
  span: Interval;
  /** The practice's. Whole days are in it, and so are times for which the file names no zone. */
  timeZone: string;
}

/** All intervals are cut to the span. */
interface Times {
  titled: Interval[];
  /** One for each event of which the feed shows only that it is busy time. */
  untitled: Interval[];
}

export interface BusyTimesRead extends Times {
  /** Events that carry an id like ours. They are busy time too, unless the id is one of this practice's. */
  withIds: (Times & { id: string })[];
  brokenEvents: number;
  /** How many of the broken events fail only because their zone is not known. */
  inUnknownZones: number;
}

export type FileProblem = 'not_a_calendar' | 'cut_short' | 'too_many_events';

const LEADING_UUID = /^[\da-f]{8}(?:-[\da-f]{4}){3}-[\da-f]{12}/;
// Outlook wraps the UID of an event that it did not make: "vCal-Uid", a version, and the UID, in hexadecimal.
const WRAPPED_UID = /7643616c2d55696401000000([\da-f]{72})/;

function idCarriedBy(event: Component): string | undefined {
  const uid = event.text('UID').toLowerCase();
  const wrapped = WRAPPED_UID.exec(uid)?.[1];
  const unwrapped = wrapped ? Buffer.from(wrapped, 'hex').toString() : uid;
  return idInCalendarNotes(event.text('DESCRIPTION')) ?? LEADING_UUID.exec(unwrapped)?.[0];
}

/** What a feed that hides its events' details calls them, in its owner's language. */
const STAND_IN_TITLE =
  /^(?:busy|tentative|away|out of office|working elsewhere|private(?: appointment| event)?|gebucht|beschaftigt|mit vorbehalt|occupe ?e?|provisoire|ocupado ?a?|provisional|provisorio|occupato ?a?|provvisorio|bezet|voorlopig|upptagen|optaget|opptatt|varattu|zajety ?a?|занята?|予定あり)$/;

function isUntitled(event: Component): boolean {
  if (event.kind === 'VFREEBUSY') return true;
  const title = foldText(event.text('SUMMARY'));
  return title ? STAND_IN_TITLE.test(title) : !!event.text('X-MICROSOFT-CDO-BUSYSTATUS');
}

/** An invitation that the calendar's owner has declined is as if cancelled. Another guest's answer changes nothing. */
function asAnsweredBy(owner: string, event: Component): Component {
  const isOwnRefusal = (line: string): boolean =>
    /;PARTSTAT="?DECLINED/i.test(line) && line.trim().toLowerCase().endsWith(`:mailto:${owner}`);
  if (!event.linesOf('ATTENDEE').some(isOwnRefusal)) return event;
  const declined = event.without((line) => /^STATUS/i.test(line));
  declined.add('STATUS', 'STATUS:CANCELLED');
  return declined;
}

/** The events that share a UID are one series. An event without one, or a list of busy periods, is on its own. */
function seriesIn(calendar: Component): Component[][] {
  // Services that keep declined invitations in a person's calendar name it by that person's address.
  const owner = calendar.text('X-WR-CALNAME').toLowerCase();
  const byUid = new Map<unknown, Component[]>();
  for (const child of calendar.children.map((each) => (owner ? asAnsweredBy(owner, each) : each))) {
    if (child.kind !== 'VEVENT' && child.kind !== 'VFREEBUSY') continue;
    const uid = (child.kind === 'VEVENT' && child.text('UID')) || child;
    if (!byUid.get(uid)?.push(child)) byUid.set(uid, [child]);
  }
  return [...byUid.values()];
}

function busyPeriodsOf(list: Component, zones: Zones): Interval[] {
  const busy = list.without((line) => /FBTYPE=FREE/i.test(line));
  return timesOf(busy, 'FREEBUSY', zones).map((start) => {
    if (!start.length) throw new RangeError('This period has no end.');
    return intervalFrom(start, start.length);
  });
}

/** When an iCalendar file says that its owner is busy. Some rules never end, so run this in a worker. */
export function readBusyTimes({
  bytes,
  span,
  timeZone,
}: CalendarToRead): BusyTimesRead | { problem: FileProblem } {
  const { calendars, isWhole } = calendarsIn(new TextDecoder().decode(bytes).trimStart());
  if (calendars.length === 0) return { problem: 'not_a_calendar' };
  if (!isWhole) return { problem: 'cut_short' };

  const read: BusyTimesRead = { titled: [], untitled: [], withIds: [], brokenEvents: 0, inUnknownZones: 0 };
  const ofDates = ianaZone(timeZone);
  let occurrences = 0;
  for (const calendar of calendars) {
    let usedUnknownZone: boolean;
    // It is enough to tell whether an event is near the span. One that is not needs no zone.
    const unknown: Zone = (wallClock) => {
      usedUnknownZone = true;
      return ofDates(wallClock);
    };
    const zones = { ofDates, named: zonesOf(calendar, { floating: ofDates, unknown }) };
    for (const series of seriesIn(calendar)) {
      const first = series[0] as Component;
      const times: Interval[] = [];
      usedUnknownZone = false;
      try {
        for (const time of first.kind === 'VEVENT'
          ? occurrencesOf(series, span, zones)
          : busyPeriodsOf(first, zones)) {
          if (!intersects(time, span)) continue;
          if (++occurrences > MAX_OCCURRENCES) return { problem: 'too_many_events' };
          times.push({ start: Math.max(time.start, span.start), end: Math.min(time.end, span.end) });
        }
        if (usedUnknownZone && times.length > 0) {
          read.brokenEvents++;
          read.inUnknownZones++;
          continue;
        }
      } catch {
        read.brokenEvents++;
      }
      if (times.length === 0) continue;
      const [id, kind] = [idCarriedBy(first), isUntitled(first) ? 'untitled' : 'titled'] as const;
      if (id) read.withIds.push({ id, titled: [], untitled: [], [kind]: times });
      else for (const time of times) read[kind].push(time);
    }
  }
  return { ...read, titled: mergeIntervals(read.titled) };
}
