import { measureKey, type Measure } from './measures';
import { timeOfNote } from './noteContent';
import { orderOfNote } from './noteOrder';

interface MeasuredNote {
  id: string;
  measures: Measure[];
  createdAt: string;
  visitAt?: string | null;
}

export interface MeasurePoint {
  noteId: string;
  value: number;
  at: string;
}

/** One measure in one unit, spelled as it last was. */
export interface MeasureSeries extends Omit<Measure, 'value'> {
  key: string;
  /** Oldest first, and never empty. */
  points: MeasurePoint[];
  first: MeasurePoint;
  last: MeasurePoint;
}

/** The measures in some notes. Those of the latest note come first, in its order. */
export function measureSeriesOf(notes: readonly MeasuredNote[]): MeasureSeries[] {
  const newestFirst = notes
    .filter(({ measures }) => measures.length > 0)
    .map((note) => ({ note, order: orderOfNote(note) }))
    .sort((a, b) => (a.order < b.order ? 1 : -1));
  const byKey = new Map<string, MeasureSeries>();
  // Years of notes repeat a few spellings, and making a key is most of the work.
  const keyOfSpelling = new Map<string, string>();
  for (const { note } of newestFirst)
    for (const { name, unit, value } of note.measures) {
      const spelling = `${name}\n${unit ?? ''}`;
      const key = keyOfSpelling.get(spelling) ?? measureKey({ name, unit });
      keyOfSpelling.set(spelling, key);
      const point = { noteId: note.id, value, at: timeOfNote(note) };
      const series = byKey.get(key) ?? { key, name, unit, points: [], first: point, last: point };
      series.points.push(point);
      series.first = point;
      byKey.set(key, series);
    }
  return [...byKey.values()].map((series) => ({ ...series, points: series.points.reverse() }));
}

/** Rounded, since 72.3 less 72.5 is not −0.2 in binary. */
export function changeSinceFirst({ first, last }: MeasureSeries): number {
  return Number((last.value - first.value).toFixed(6));
}
