import { CALENDAR_PROBLEMS, MAX_CALENDARS, type OutsideCalendar, type Parsed } from '@wellness/core';
import type { Scope } from '../base/database/tables';
import { invalid, Refusal } from '../base/refusal';
import type { Write } from '../base/runtime/write';
import { writePractice, type Writer } from '../base/runtime/writePractice';
import { replaceTimes } from './busyTimes';
import { calendars, type CalendarRow } from './calendars';
import { overWeb } from './download';
import { readCalendar, type Reader } from './reading';
import { applyReading } from './storeReading';

const PROVIDERS: [RegExp, string][] = [
  [/(^|\.)google\.com$/, 'Google Calendar'],
  [/(^|\.)icloud\.com$/, 'iCloud calendar'],
  [/^outlook\./, 'Outlook calendar'],
];

async function requireRoomFor(scope: Scope, url: string): Promise<void> {
  const others = await calendars.select(scope).execute();
  const same = others.find((other) => other.url && overWeb(other.url) === overWeb(url));
  if (same) throw invalid({ url: `You have already added this calendar, as “${same.name}”.` });
  if (others.length >= MAX_CALENDARS)
    throw new Refusal('too_large', `You can add up to ${MAX_CALENDARS} calendars. Remove one first.`);
}

export async function addCalendar(
  caller: Reader & Writer,
  { id, url, name }: Parsed<'createCalendar', 'body'>,
  stopping: AbortSignal,
): Promise<OutsideCalendar> {
  const stored = id && (await calendars.find(caller, id));
  if (stored) return calendars.recordOf(stored);
  if (!URL.canParse(overWeb(url))) throw invalid({ url: 'This is not a web address. Copy it again.' });
  await requireRoomFor(caller, url);
  const reading = await readCalendar(caller, { url }, stopping);
  const { outcome, startedAt } = reading;
  if ('problem' in outcome)
    throw invalid({ url: `This calendar cannot be read. ${CALENDAR_PROBLEMS[outcome.problem]}` });

  const host = new URL(overWeb(url)).hostname;
  return writePractice(caller, (write) =>
    calendars.createOnce(write, id, async () => {
      await requireRoomFor(write, url);
      const fields = {
        url,
        host,
        name: name ?? PROVIDERS.find(([pattern]) => pattern.test(host))?.[1] ?? host,
        // No earlier busy time can belong to an event that was never readable. One that lacks only its zone looks
        // right in its own calendar, so its owner must be told that it blocks nothing.
        acceptedBroken: 'brokenEvents' in outcome ? outcome.brokenEvents - outcome.inUnknownZones : 0,
        readAt: startedAt,
        createdAt: write.now,
      };
      return applyReading(write, await calendars.insert(write, fields, id), reading);
    }),
  );
}

export async function dismissWarnings(
  write: Write,
  id: string,
  { bookings = [], brokenEvents }: Parsed<'dismissCalendarWarnings', 'body'>,
): Promise<CalendarRow> {
  const calendar = await calendars.get(write, id);
  const covered = calendars.recordOf(calendar).covered.filter((booking) => !bookings.includes(booking.id));
  const accepts = brokenEvents && calendar.problem === 'broken_events';
  return calendars.update(write, calendar, {
    covered: JSON.stringify(covered),
    // The next reading drops the times that were kept for them.
    ...(accepts && {
      acceptedBroken: calendar.brokenEvents,
      problem: null,
      problemSince: null,
      digest: null,
      dueAt: write.now,
    }),
  });
}

export async function removeCalendar(write: Write, id: string): Promise<void> {
  await replaceTimes(write, id, []);
  await calendars.remove(write, id);
}
