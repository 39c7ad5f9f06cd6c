import { checkAnswers, dateAt, isoOrNull, type AnswersInput, type PublicForm } from '@wellness/core';
import { getPractitioner } from '../accounts/practitioners';
import type { PractitionerRow } from '../base/database/practitioners';
import { countAttempt } from '../base/limits/rateLimits';
import { ClientRefusal, faulty } from '../base/refusal';
import type { Context } from '../base/runtime/context';
import type { Write } from '../base/runtime/write';
import { writePractice } from '../base/runtime/writePractice';
import { hashToken } from '../base/secrets';
import { followFormLink, linkHasEnded, wordingShownBy, type FollowedLink } from '../forms/formLinks';
import { formResponses, lastAnsweredAt } from '../forms/formResponses';
import { forms, formWordings } from '../forms/forms';

const MAX_RESPONSES_PER_LINK = 5;

async function follow(
  { db, now }: Context,
  formToken: string,
): Promise<FollowedLink & { practitioner: PractitionerRow }> {
  const followed = await followFormLink(db, formToken, now());
  const practitioner = await getPractitioner({ db, practitionerId: followed.link.practitionerId });
  if (practitioner.deletionRequestedAt !== null) throw linkHasEnded();
  return { ...followed, practitioner };
}

export interface OpenedForm {
  form: PublicForm;
  practitioner: PractitionerRow;
}

/** The form in the version that was shown, if that can still be answered, and else as it is now. */
export async function openForm(context: Context, formToken: string, shown?: number): Promise<OpenedForm> {
  const { link, client, form, practitioner } = await follow(context, formToken);
  const asShown = shown ? await wordingShownBy(context.db, link, shown) : undefined;
  const last = await lastAnsweredAt(context.db, link);
  return {
    practitioner,
    form: {
      ...forms.recordOf(asShown ?? form),
      displayName: practitioner.displayName,
      fullName: client.fullName,
      answeredAt: isoOrNull(last !== undefined && last >= link.createdAt ? last : null),
    },
  };
}

async function addResponse(write: Write, formToken: string, sent: AnswersInput): Promise<void> {
  const { db, now, practitioner } = write;
  const { link } = await followFormLink(db, formToken, now);
  const wording = await wordingShownBy(db, link, sent.version);
  if (!wording) throw new ClientRefusal('version_conflict', (say) => say('refusal.formChanged'));
  const { questions } = formWordings.recordOf(wording);
  const checked = checkAnswers(questions, sent, dateAt(now, practitioner.timeZone));
  if ('errors' in checked) throw faulty(checked.errors);

  // A repeat is dropped only while what it repeats is still the client's latest response.
  const hashAt = (time: number): string => hashToken(JSON.stringify([formToken, time, wording.id, checked]));
  const last = (await lastAnsweredAt(db, link)) ?? 0;
  if (hashAt(last) === link.lastSentHash) return;
  if (link.responses >= MAX_RESPONSES_PER_LINK)
    throw new ClientRefusal('invalid_transition', (say) =>
      say('refusal.formLinkUsedUp', { count: MAX_RESPONSES_PER_LINK }),
    );
  // The latest response is found by its time, so no two share one.
  const createdAt = Math.max(now, last + 1);
  await formResponses.insert(write, {
    clientId: link.clientId,
    formId: link.formId,
    wordingId: wording.id,
    answers: JSON.stringify(checked.answers),
    signature: checked.signature && JSON.stringify(checked.signature),
    createdAt,
  });
  await db
    .updateTable('formLinks')
    .set({ responses: link.responses + 1, lastSentHash: hashAt(createdAt) })
    .where('tokenHash', '=', link.tokenHash)
    .execute();
}

/** It raises no event, so nothing of it reaches Activity, mail or a push. `ip` is what the limits count by. */
export async function answerForm(
  context: Context,
  formToken: string,
  sent: AnswersInput,
  ip: string,
): Promise<void> {
  await countAttempt(context, 'answersByAddress', ip);
  const { practitionerId } = (await follow(context, formToken)).link;
  await writePractice({ context, practitionerId, actor: 'client' }, (write) =>
    addResponse(write, formToken, sent),
  );
}
