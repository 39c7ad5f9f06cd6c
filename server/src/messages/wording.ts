import { wallClockAt } from '@wellness/core';

// Mail and pushes have no reader's locale to go by. Spelt-out months and a 24-hour clock read the same to all.
export const PLAIN_LOCALE = 'en-GB';

const STYLES = {
  day: { weekday: 'long', day: 'numeric', month: 'long', year: 'numeric' },
  shortDay: { weekday: 'short', day: 'numeric', month: 'short' },
  month: { month: 'long', year: 'numeric' },
  weekday: { weekday: 'short' },
  time: { timeStyle: 'short' },
} satisfies Record<string, Intl.DateTimeFormatOptions>;

const formats = new Map<string, Intl.DateTimeFormat>();

/** Words a wall-clock reading. Intl is never asked for a zone's offset, since its data can be stale. */
export function wordWallClock(wallClock: number, style: keyof typeof STYLES, locale = PLAIN_LOCALE): string {
  let format = formats.get(style + locale);
  if (!format)
    formats.set(
      style + locale,
      (format = new Intl.DateTimeFormat(locale, { ...STYLES[style], timeZone: 'UTC' })),
    );
  return format.format(wallClock);
}

export function describeMoment(instant: number, timeZone: string, locale = PLAIN_LOCALE): string {
  const wallClock = wallClockAt(instant, timeZone);
  return `${wordWallClock(wallClock, 'day', locale)} at ${wordWallClock(wallClock, 'time', locale)}`;
}

export const describeZone = (timeZone: string): string => `${timeZone.replace(/_/g, ' ')} time`;

export const HEADLINES = {
  requested: 'Your request has been sent',
  confirmed: 'Your booking is confirmed',
  cancelled: 'Your booking is cancelled',
  // The practitioner's verdict on a visit is not for the client.
  completed: 'This booking is in the past',
  no_show: 'This booking is in the past',
};
