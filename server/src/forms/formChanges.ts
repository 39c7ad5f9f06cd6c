import type { Parsed } from '@wellness/core';
import type { Write } from '../base/runtime/write';
import { services } from '../practice/services';
import { forms, formWordings, type FormRow } from './forms';

/** A client may have an earlier version open while the form is edited. */
const UNANSWERED_WORDINGS_KEPT = 20;

async function dropUnansweredWordings(write: Write, formId: string, beforeVersion: number): Promise<void> {
  const unanswered = await write.db
    .selectFrom('formWordings')
    .select('id')
    .where('practitionerId', '=', write.practitionerId)
    .where('formId', '=', formId)
    .where('version', '<', beforeVersion)
    .where(({ not, exists, selectFrom }) =>
      not(
        exists(selectFrom('formResponses').select('wordingId').whereRef('wordingId', '=', 'formWordings.id')),
      ),
    )
    .execute();
  const ids = unanswered.map(({ id }) => id);
  if (ids.length > 0) await formWordings.removeAll(write, ids);
}

async function withWordingKept(write: Write, form: FormRow): Promise<FormRow> {
  const { id: formId, name, intro, questions, version } = form;
  await dropUnansweredWordings(write, formId, version - UNANSWERED_WORDINGS_KEPT);
  await formWordings.insert(write, { formId, name, intro, questions, version });
  return form;
}

export async function addForm(write: Write, request: Parsed<'createForm', 'body'>): Promise<FormRow> {
  const fields = { ...request, questions: JSON.stringify(request.questions) };
  return withWordingKept(write, await forms.insert(write, fields, request.id));
}

export async function changeForm(
  write: Write,
  form: FormRow,
  request: Parsed<'updateForm', 'body'>,
): Promise<FormRow> {
  const changes = { ...request, questions: request.questions && JSON.stringify(request.questions) };
  return withWordingKept(write, await forms.revise(write, form, changes));
}

/** A deleted form's responses stay, with their wordings. Its links lead nowhere, and go when they expire. */
export async function deleteForm(write: Write, id: string): Promise<void> {
  const { version } = await forms.get(write, id);
  for (const service of await services.select(write).where('formId', '=', id).execute())
    await services.revise(write, service, { formId: null });
  await dropUnansweredWordings(write, id, version + 1);
  await forms.removeAll(write, [id]);
}
