import { findTimeZone, HOUR_MS, instantOfWallClock, MINUTE_MS, offsetAt } from '@wellness/core';
import type { Moment } from './moments';

/** A zone, the words that stand for it, and the offset in hours that they have in winter. */
const NAMED_ZONES: [string, RegExp, number][] = [
  ['America/New_York', /^(e[sd]?t|eastern( time.*| standard time)?)$/, -5],
  ['America/Chicago', /^(c[sd]?t|central( time.*| standard time)?)$/, -6],
  ['America/Denver', /^(m[sd]?t|mountain( time.*| standard time)?)$/, -7],
  ['America/Los_Angeles', /^(p[sd]?t|pacific( time.*| standard time)?)$/, -8],
  ['Europe/Berlin', /^(ces?t|mes?z)$/, 1],
  ['Europe/London', /^bst$/, 0],
  ['Australia/Sydney', /^ae[sd]t$/, 10],
  ['UTC', /^(z|utc|gmt)$/, 0],
];

/** Turns a reading of the clock into an instant. */
type Zone = (wallClock: number) => number;

const fixedZone =
  (offsetMin: number): Zone =>
  (wallClock) =>
    wallClock - offsetMin * MINUTE_MS;

const zoneOf =
  (name: string): Zone =>
  (wallClock) =>
    instantOfWallClock(wallClock, name);

/** Reads the zones that a file names. Without one, a time is the practice's. */
export class Zones {
  readonly home: Zone;
  private readonly byText = new Map<string, Zone | null>();

  constructor(private readonly timeZone: string) {
    this.home = zoneOf(timeZone);
  }

  ofMoment({ offsetMin, zoneWord }: Moment): Zone | null {
    if (offsetMin !== undefined) return fixedZone(offsetMin);
    return zoneWord ? this.byWord(zoneWord) : null;
  }

  /** Null for one that is not known. */
  named(text: string): Zone | null {
    if (!this.byText.has(text)) this.byText.set(text, this.find(text.toLowerCase()));
    return this.byText.get(text) ?? null;
  }

  private find(text: string): Zone | null {
    const [, sign, hours, minutes = '0'] = /^(?:utc|gmt)? ?([+−-])(\d\d?):?(\d\d)?$/.exec(text) ?? [];
    if (sign) return fixedZone((sign === '+' ? 1 : -1) * (Number(hours) * 60 + Number(minutes)));
    // The offset in "(GMT-05:00) Eastern Time" holds in winter only.
    const name = text.replace(/^\(.*?\) ?/, '');
    const listed = name.includes('/') && findTimeZone(name);
    return listed ? zoneOf(listed) : this.byWord(name);
  }

  private byWord(word: string): Zone | null {
    const [name, , winterHours = 0] = NAMED_ZONES.find(([, words]) => words.test(word)) ?? [];
    // China and Cuba have a CST of their own.
    if (!name || (word === 'cst' && /^Asia|Havana/.test(this.timeZone))) return null;
    // People write EST all year, but where clocks never change, as in Phoenix, MST means just that.
    return (wallClock) =>
      /^.{1,2}st$/.test(word) && offsetAt(wallClock, this.timeZone) === winterHours * HOUR_MS
        ? this.home(wallClock)
        : instantOfWallClock(wallClock, name);
  }
}
