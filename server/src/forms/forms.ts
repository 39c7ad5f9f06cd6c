import type { IntakeForm, Question } from '@wellness/core';
import { initially, integer, nullable, text } from '../base/database/columns';
import { SyncedTable, type SyncedRow } from '../base/synced/syncedTable';

const columns = {
  name: text(),
  intro: nullable(text()),
  /** JSON. */
  questions: text(),
  version: initially(1, integer()),
};
export type FormRow = SyncedRow<typeof columns>;

const wordingColumns = { ...columns, formId: text() };
export type WordingRow = SyncedRow<typeof wordingColumns>;

declare module '../base/database/tables' {
  interface Tables {
    forms: FormRow;
    formWordings: WordingRow;
  }
}

function formOf({ id, stamp, name, intro, questions, version }: FormRow): IntakeForm {
  return { id, stamp, name, intro, questions: JSON.parse(questions) as Question[], version };
}

export const forms = new SyncedTable({
  name: 'forms',
  noun: 'form',
  columns,
  limit: { rows: 50 },
  whenClientIsErased: 'holds nothing of a client',
  recordOf: formOf,
});

/** Each version of a form. Responses share it, since a copy in each would be most of what a device holds. */
export const formWordings = new SyncedTable({
  name: 'formWordings',
  noun: 'wording',
  columns: wordingColumns,
  limit: { rows: 5000 },
  whenClientIsErased: 'holds nothing of a client',
  recordOf: (row) => ({ ...formOf(row), formId: row.formId }),
});
