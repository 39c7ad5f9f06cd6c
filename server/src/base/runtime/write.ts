import type { Party, Resource } from '@wellness/core';
import type { LastingFact } from '../database/lastingFacts';
import type { PractitionerRow } from '../database/practitioners';
import type { Scope } from '../database/tables';
import type { Settings } from '../settings';

/** What can happen in a practice, by name. A feature adds its own, and `followUp` acts on them. */
// eslint-disable-next-line @typescript-eslint/no-empty-object-type -- filled by module augmentation
export interface PracticeEvents {}

export type PracticeEvent = {
  [Type in keyof PracticeEvents]: { type: Type } & PracticeEvents[Type];
}[keyof PracticeEvents];

/** The records that a call has written, by resource and id. Null stands for one that was deleted. */
export type Written = Map<Resource, Map<string, object | null>>;

export interface Write extends Scope {
  practitioner: PractitionerRow;
  stamp: number;
  now: number;
  /** Who is making the change. */
  actor: Party;
  settings: Settings;
  events: PracticeEvent[];
  /** What it has stored that must outlast the database. */
  facts: LastingFact[];
  /** Stored when the write ends. */
  recordCounts: Partial<Record<Resource, number>>;
  /** Set if the reply is to tell of the records written. */
  written?: Written;
  /** Takes effect once the write is committed. */
  wakeOutbox: () => void;
}

export function noteWritten({ written }: Write, resource: Resource, id: string, record: object | null): void {
  written?.set(resource, (written.get(resource) ?? new Map()).set(id, record));
}
