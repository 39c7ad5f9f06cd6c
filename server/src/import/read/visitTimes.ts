import { addDays, DAY_MINUTES, DAY_MS, dayNumberOf, MINUTE_MS, type LocalDate } from '@wellness/core';
import { hasDate, momentIn, type Moment } from './moments';
import type { RowReader } from './rowReader';
import { durationIn, isBlank, remembered } from './values';
import { Zones } from './zones';

const HALF_A_DAY = DAY_MINUTES / 2;
/** Nobody who writes "2:30" in a diary means the night. */
const NIGHT = { from: 60, to: 6 * 60 };
/** No visit is shorter than this, so a smaller number counts hours. */
const SHORTEST_MIN = 5;

export interface VisitTime {
  start: number;
  writtenStart: number;
  /** Undefined if the row does not say. */
  durationMin?: number;
}

/** Reads when a row's visit starts and how long it is, from however many columns that takes. */
export class VisitTimes {
  private readonly zones: Zones;
  private readonly momentIn = remembered(momentIn);
  private readonly durationIn: (cell: string) => number | null;
  private readonly latestDate: LocalDate;

  constructor(private readonly reader: RowReader) {
    const { request, layout, traits } = reader;
    this.zones = new Zones(request.timeZone);
    this.latestDate = addDays(reader.today, 30 * 365);
    const heading = layout.columns[reader.columnsOf('duration')[0] ?? -1]?.heading ?? '';
    const saysHours = /\b(h|hrs?|hours?|std)\b/i.test(heading) && !/min/i.test(heading);
    this.durationIn = remembered((cell) =>
      durationIn(cell, saysHours || (!traits.isOwnExport && parseFloat(cell) < SHORTEST_MIN)),
    );
  }

  /** Gives the reason if the row has no start. */
  read(): VisitTime | string {
    const { reader } = this;
    const { date, time, span } = this.partsOf('start');
    if (date === undefined) return reader.text('start') ? 'Its date cannot be read.' : 'It has no date.';
    if (date === null) return 'Its date does not exist, or has no year.';
    if (date < '1970' || date >= '2200') return 'Its year is not from 1970 to 2199.';
    if (time?.minutes === undefined) return 'It has no time of day that can be read.';

    let { minutes } = time;
    if (time.isBareHour && !reader.traits.has24Hours && minutes >= NIGHT.from && minutes < NIGHT.to) {
      minutes += HALF_A_DAY;
      reader.warn(
        'This time has no am or pm, and was read as in the afternoon.',
        reader.joined('start', ' '),
      );
    }
    const zone = this.zones.ofMoment(time) ?? this.zoneOfRow();
    const instantOf = (day: LocalDate, at: number, of = zone): number =>
      of(dayNumberOf(day) * DAY_MS + at * MINUTE_MS);
    const start = Math.round(instantOf(date, minutes) / MINUTE_MS) * MINUTE_MS;
    const writtenStart = Math.round(dayNumberOf(date) * DAY_MINUTES + minutes) * MINUTE_MS;

    const written = this.durationIn(reader.text('duration'));
    if (written) return { start, writtenStart, durationMin: written };
    const end = this.partsOf('end');
    let endMinutes = end.time?.minutes ?? span?.endMinutes;
    if (endMinutes === undefined) return { start, writtenStart };
    // An end before its start is on a 12-hour clock, or after midnight.
    const endDate = end.date ?? date;
    while (endDate === date && endMinutes < minutes) endMinutes += HALF_A_DAY;
    const endsAt = instantOf(endDate, endMinutes, (end.time && this.zones.ofMoment(end.time)) ?? zone);
    return {
      start,
      writtenStart,
      durationMin: endsAt > start ? Math.round((endsAt - start) / MINUTE_MS) : undefined,
    };
  }

  private partsOf(meaning: 'start' | 'end'): { date?: LocalDate | null; time?: Moment; span?: Moment } {
    const parts: ReturnType<VisitTimes['partsOf']> = {};
    for (const { text } of this.reader.all(meaning)) {
      const moment = this.momentIn(text);
      if (!moment) continue;
      if (moment.day !== undefined) parts.date ??= this.reader.dateOf(moment, this.latestDate, text);
      if (moment.endMinutes !== undefined) parts.span ??= moment;
      // Beside a column of times, a date's midnight means nothing.
      const isFiller = hasDate(parts.time) && parts.time.minutes === 0;
      if (moment.minutes !== undefined && (!parts.time || isFiller)) parts.time = moment;
    }
    return parts;
  }

  private zoneOfRow(): Zones['home'] {
    const text = this.reader.text('timeZone');
    if (isBlank(text)) return this.zones.home;
    const zone = this.zones.named(text);
    if (!zone) this.reader.warn('This time zone is not known, so the practice’s was used.', text);
    return zone ?? this.zones.home;
  }
}
