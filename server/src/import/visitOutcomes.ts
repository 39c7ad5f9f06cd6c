import {
  dateAt,
  isoOf,
  MINUTE_MS,
  minutesAt,
  timeOfMinutes,
  type FieldChange,
  type RowRemark,
} from '@wellness/core';
import type { Times } from '../schedule/visitTimes';
import type { Catalogue } from './catalogue';
import { describePerson } from './clientWriter';
import type { VisitEntry } from './entries';
import type { ImportRun, Outcome } from './importRun';
import { excerptOf, remarkOn } from './remarks';

/** Records what becomes of each row of a diary. */
export class VisitOutcomes {
  /** The rows that turned out to be visits which are here already. */
  readonly existing = new Set<number>();

  constructor(
    private readonly run: ImportRun,
    private readonly catalogue: Catalogue,
  ) {}

  when(start: number): string {
    const { timeZone } = this.run.practitioner;
    return `${dateAt(start, timeZone)} ${timeOfMinutes(minutesAt(start, timeZone))}`;
  }

  remark({ row, person, start }: VisitEntry, reason: string, more?: string): RowRemark {
    return remarkOn(row, reason, person?.fullName, this.when(start), more);
  }

  /** `times` are the stored ones, where they may differ from the row's. */
  settle(entry: VisitEntry, outcome: Outcome, times?: Times, changes?: FieldChange[]): void {
    if (outcome === 'existing') this.existing.add(entry.row);
    const describe = () => {
      const service = this.catalogue.serviceOf(entry);
      const visit = {
        serviceName: this.catalogue.nameOf(entry, service),
        startsAt: isoOf(times?.startsAt ?? entry.start),
        durationMin: times
          ? (times.endsAt - times.startsAt) / MINUTE_MS
          : (entry.durationMin ?? service.durationMin),
        priceMinor: entry.priceMinor ?? service.priceMinor,
        currency: entry.currency,
        status: entry.status,
      };
      return { ...describePerson(entry.person), note: entry.note && excerptOf(entry.note), visit };
    };
    this.run.settle(entry, outcome, describe, changes);
  }
}
