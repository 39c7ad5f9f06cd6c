import {
  moveToZone,
  syncWindowStart,
  wallTimeAt,
  weekdayOf,
  type SeriesMove,
  type WallTime,
} from '@wellness/core';
import type { Write } from '../base/runtime/write';
import { appointments } from './appointments';
import type { ClassRow } from './classes';
import { ruleAfter, type Target } from './followingPlan';
import { series } from './series';

// A series' rule describes it and extends it, so it follows its visits also when they move for another reason.

/** A series that ended before the sync window is on no device, and is left as it was. */
export async function moveSeriesToZone(write: Write, from: string, to: string): Promise<void> {
  const current = series.select(write).where('lastStartsAt', '>=', syncWindowStart(write.now));
  for (const stored of await current.execute())
    await series.revise(write, stored, ruleAfter(stored, moveToZone(from, to)));
}

/** When classes move "and following", the series of their regulars' seats go along. */
export async function moveRegulars(
  write: Write,
  targets: Target<ClassRow>[],
  move: SeriesMove,
): Promise<void> {
  const moved = targets.filter(({ row, place }) => place.seriesStartsAt !== row.seriesStartsAt);
  const startsBySeries = new Map<string, number[]>();
  for (const { row, place, to } of moved) {
    const seats = await appointments
      .select(write)
      .where('classId', '=', row.id)
      .where('seriesStartsAt', '=', row.seriesStartsAt)
      .where('status', '<>', 'cancelled')
      .execute();
    if (seats.length > 0)
      await appointments.updateAll(
        write,
        seats.map(({ id }) => id),
        place,
      );
    for (const { seriesId } of seats)
      if (seriesId) startsBySeries.set(seriesId, [...(startsBySeries.get(seriesId) ?? []), to]);
  }

  // A regular may also come to a class on another weekday, which has not moved.
  const slotOf = ({ date, minutes }: WallTime): string => `${weekdayOf(date)} ${minutes}`;
  const { timeZone } = write.practitioner;
  const slots = new Set(
    moved.map(({ row }) => slotOf(wallTimeAt(row.seriesStartsAt ?? row.startsAt, timeZone))),
  );
  const apply = (usual: WallTime): WallTime => (slots.has(slotOf(usual)) ? move.apply(usual) : usual);
  for (const [seriesId, starts] of startsBySeries) {
    const stored = await series.get(write, seriesId);
    await series.revise(
      write,
      stored,
      ruleAfter(stored, { ...move, apply }, [...starts, stored.lastStartsAt]),
    );
  }
}
