import { MINUTE_MS } from '@wellness/core';
import { sql, type RawBuilder } from 'kysely';
import { createHash } from 'node:crypto';
import { timeOrderedId } from '../base/synced/syncedTable';
import type { Person } from './entries';

const PREFIX_LENGTH = 24;

const hex = (number: number, digits: number): string => number.toString(16).padStart(digits, '0');

/** An id of a change ends in one of these. A row of a diary can change both its visit and its client. */
const CHANGE_PARTS = { client: 0, visit: 1, move: 2 };
export type ChangeKind = keyof typeof CHANGE_PARTS;

export const NO_MARK = '000';

/** Three digits, which are enough among namesakes and say nothing of a person. */
export function markOf(ref: string | null): string {
  return ref ? hex(1 + (createHash('sha256').update(ref).digest().readUInt16BE() % 0xfff), 3) : NO_MARK;
}

/**
 * All that an import adds has ids with one beginning, which end in the file's row. So it needs no list of its rows:
 * undoing reads a range of ids, and the same file finds its records again though they were renamed or moved.
 */
export class ImportedIds {
  constructor(readonly prefix: string) {}

  static startingAt(now: number): ImportedIds {
    return new ImportedIds(timeOrderedId(now).slice(0, PREFIX_LENGTH));
  }

  static prefixOf(id: string): string {
    return id.slice(0, PREFIX_LENGTH);
  }

  static rowOfVisit(id: string): number {
    return parseInt(id.slice(-5), 16);
  }

  /** The start at which a visit was imported. */
  static startOf(id: string): number {
    return parseInt(id.slice(PREFIX_LENGTH, -5), 16) * MINUTE_MS;
  }

  /** `part` tells apart the records that one row adds to one table. */
  ofRow(row: number, part = 0): string {
    return this.prefix + hex(row, 9) + hex(part, 3);
  }

  ofChange(row: number, kind: ChangeKind): string {
    return this.ofRow(row, CHANGE_PARTS[kind]);
  }

  /** A condition on the `id` of a query's nearest table, which is that of changes. */
  ownsChanges(kind: ChangeKind, after = ''): RawBuilder<boolean> {
    return sql`(${this.owns(after)} and id like ${`%${hex(CHANGE_PARTS[kind], 3)}`})`;
  }

  /** It ends in a mark of their number in the old product, by which its diary tells two namesakes apart. */
  ofClient({ row, ref }: Pick<Person, 'row' | 'ref'>): string {
    return this.ofRow(row).slice(0, -NO_MARK.length) + markOf(ref);
  }

  /** A visit's id. These ids sort by the visit's start. */
  ofVisit(start: number, row: number): string {
    return this.prefix + hex(Math.max(0, start) / MINUTE_MS, 7) + hex(row % 0x100000, 5);
  }

  /** A condition on the `id` of a query's nearest table. */
  owns(after = ''): RawBuilder<boolean> {
    const from = after ? sql`id > ${after}` : sql`id >= ${this.ofRow(0)}`;
    return sql`(${from} and id <= ${this.prefix + 'f'.repeat(12)})`;
  }
}
