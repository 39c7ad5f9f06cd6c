import { DATA_MODEL } from '@wellness/core';
import { hash } from 'node:crypto';
import { parsePosition, positionText, type Position } from '../base/database/paging';
import type { PractitionerRow } from '../base/database/practitioners';

/** A snapshot or a delta that is being read in pages. */
export interface Progress {
  kind: 'snapshot' | 'delta';
  /** For a snapshot the start of its window, and for a delta the first stamp that it holds. */
  from: number;
  /** The change counter when it began. What is written later may be missed, and follows as a delta from here. */
  upTo: number;
  /** Which of the kind's sources is being read, and how far. */
  source: number;
  after?: Position;
}

// A cursor from before a change of the data model cannot be continued, so its holder gets a snapshot.
const MODEL = hash('sha256', DATA_MODEL, 'hex').slice(0, 8);

/** The cursor of someone who has everything up to a stamp. */
export function cursorAt({ epoch }: PractitionerRow, stamp: number): string {
  return `${epoch}.${MODEL}.${stamp}`;
}

export function cursorWithin(
  practitioner: PractitionerRow,
  { kind, from, upTo, source, after }: Progress,
): string {
  return [cursorAt(practitioner, upTo), kind, from, source, after ? positionText(after) : ''].join('.');
}

const CURSOR = /^([^.]+)\.(\w+)\.(\d{1,15})(?:\.(snapshot|delta)\.(\d{1,15})\.(\d{1,2})\.(.*))?$/;

/** Where a cursor continues. Gives nothing if this database cannot continue it. */
export function progressOf(
  cursor: string | undefined,
  { epoch, changeCounter }: PractitionerRow,
): Progress | undefined {
  const [, itsEpoch, model, stamp, kind, from, source, position] = CURSOR.exec(cursor ?? '') ?? [];
  if (itsEpoch !== epoch || model !== MODEL || Number(stamp) > changeCounter) return undefined;
  if (!kind) return { kind: 'delta', from: Number(stamp) + 1, upTo: changeCounter, source: 0 };
  const after = parsePosition(position ?? '');
  return {
    kind: kind as Progress['kind'],
    from: Number(from),
    upTo: Number(stamp),
    source: Number(source),
    after,
  };
}
