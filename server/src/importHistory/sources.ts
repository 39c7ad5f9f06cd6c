import type { AppointmentStatus, ImportKind } from '@wellness/core';
import { flagColumn, integer, nullable, text, type RowOf } from '../base/database/columns';
import { declareTable } from '../base/database/tables';

// A source is what a file last said of a record. Held against a newer file it shows what the old product has
// changed, and held against the record it shows what the practitioner has.

const clientColumns = {
  /** The client's own id, if this is the row that added them. */
  id: text(),
  practitionerId: text(),
  clientId: text(),
  /** The client whom the file meant. Unlike `clientId`, a merge leaves it as it is. */
  firstClientId: text(),
  /** A list and a diary can disagree, so each has a source of its own. */
  kind: text<ImportKind>(),
  /** Their id in the product that wrote the file. */
  ref: nullable(text()),
  /** Whether a file may change the client: not if they were typed in, or if what was imported is not known. */
  isImported: flagColumn(false),
  /** JSON: the name and contact details in the first file. Null if they were edited before sources were kept. */
  firstCalled: nullable(text()),
  /** JSON: each detail as a file last gave it. */
  said: text(),
  /** Higher for a newer file, so that an older one takes nothing back. */
  fileStamp: integer(),
};
export type ClientSource = RowOf<typeof clientColumns>;

const visitColumns = {
  appointmentId: text(),
  practitionerId: text(),
  ref: nullable(text()),
  /** The client whom the file named, who may have been merged or replaced here since. */
  namedClientId: text(),
  /** The clock's reading in the file, which a change of the practice's zone does not alter. */
  writtenStart: integer(),
  // These are null where no file has said.
  startsAt: integer(),
  durationMin: nullable(integer()),
  serviceName: nullable(text()),
  status: nullable(text<AppointmentStatus>()),
  priceMinor: nullable(integer()),
  // Only fingerprints, so that a text which is removed here is gone.
  note: nullable(text()),
  clientNote: nullable(text()),
  /** The visit's version when an import last wrote it, or 0 if it was booked here. */
  version: integer(),
  fileStamp: integer(),
};
export type VisitSource = RowOf<typeof visitColumns>;

const changeColumns = {
  id: text(),
  practitionerId: text(),
  clientId: text(),
  /** Null if the client was changed. */
  appointmentId: nullable(text()),
  /** The source behind a change to a client. */
  sourceId: nullable(text()),
  // JSON: the columns that were changed, and the source as it was, if there was one.
  before: text(),
  after: text(),
  sourceBefore: nullable(text()),
};
export type ImportChange = RowOf<typeof changeColumns>;

declare module '../base/database/tables' {
  interface Tables {
    clientSources: ClientSource;
    visitSources: VisitSource;
    importChanges: ImportChange;
  }
}

export const clientSources = declareTable({
  name: 'clientSources',
  columns: clientColumns,
  whenClientIsErased: { foundBy: 'clientId', erase: 'row' },
});

export const visitSources = declareTable({
  name: 'visitSources',
  columns: visitColumns,
  whenClientIsErased: { foundBy: 'appointmentId', erase: 'row' },
});

/** What an import changed in a record that was there already, so that undoing it can take that back. */
export const importChanges = declareTable({
  name: 'importChanges',
  columns: changeColumns,
  whenClientIsErased: { foundBy: 'clientId', erase: 'row' },
});
