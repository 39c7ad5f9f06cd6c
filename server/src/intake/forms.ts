import type { FormWording, Parsed, Question } from '@wellness/core';
import { initially, integer, nullable, text, type RowOf } from '../base/database/columns';
import { declareTable, type Database } from '../base/database/tables';
import type { Write } from '../base/runtime/writePractice';
import { SyncedTable, type SyncedRow } from '../base/synced/syncedTable';
import { services } from '../practice/services';

const FORMER_WORDINGS_KEPT = 20;

const columns = {
  name: text(),
  intro: nullable(text()),
  /** JSON. */
  questions: text(),
  version: initially(1, integer()),
};
export type FormRow = SyncedRow<typeof columns>;

const formerColumns = { practitionerId: text(), formId: text(), ...columns, replacedAt: integer() };

declare module '../base/database/tables' {
  interface Tables {
    forms: FormRow;
    formerWordings: RowOf<typeof formerColumns>;
  }
}

export type VersionedWording = FormWording & { version: number };

export function wordingOf({ name, intro, questions, version }: RowOf<typeof columns>): VersionedWording {
  return { name, intro, questions: JSON.parse(questions) as Question[], version };
}

export const forms = new SyncedTable({
  name: 'forms',
  noun: 'form',
  columns,
  limit: { rows: 50 },
  whenClientIsErased: 'holds nothing of a client',
  recordOf: (row) => ({ id: row.id, stamp: row.stamp, ...wordingOf(row) }),
});

/** A form's last few versions, since a client may have one open while it is edited. */
export const formerWordings = declareTable({
  name: 'formerWordings',
  columns: formerColumns,
  whenClientIsErased: 'holds nothing of a client',
});

export async function changeForm(
  write: Write,
  form: FormRow,
  request: Parsed<'updateForm', 'body'>,
): Promise<FormRow> {
  const { id: formId, practitionerId, name, intro, questions, version } = form;
  await write.db
    .insertInto('formerWordings')
    .values({ practitionerId, formId, name, intro, questions, version, replacedAt: write.now })
    .execute();
  await write.db
    .deleteFrom('formerWordings')
    .where('formId', '=', formId)
    .where('version', '<=', version - FORMER_WORDINGS_KEPT)
    .execute();
  const changes = { ...request, questions: request.questions && JSON.stringify(request.questions) };
  return forms.revise(write, form, changes);
}

/** A version of a form, if it is kept and was still current at `since`. */
export async function findWording(
  db: Database,
  form: FormRow,
  version: number,
  since: number,
): Promise<VersionedWording | undefined> {
  if (version === form.version) return wordingOf(form);
  const former = await db
    .selectFrom('formerWordings')
    .selectAll()
    .where('formId', '=', form.id)
    .where('version', '=', version)
    .where('replacedAt', '>=', since)
    .executeTakeFirst();
  return former && wordingOf(former);
}

/** Its responses stay, since they hold their own wording. Its links lead nowhere, and go when they expire. */
export async function deleteForm(write: Write, id: string): Promise<void> {
  for (const service of await services.select(write).where('formId', '=', id).execute())
    await services.revise(write, service, { formId: null });
  await forms.remove(write, id);
}
