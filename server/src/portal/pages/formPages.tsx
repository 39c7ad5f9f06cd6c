import { answersInput, formLinkParams, idParams, type AnswersInput, type PublicForm } from '@wellness/core';
import { wordsIn } from '@wellness/core/words';
import type { FastifyInstance, FastifyRequest } from 'fastify';
import { visitorOf } from '../../base/limits/visitorOf';
import type { Context } from '../../base/runtime/context';
import { formPathOf } from '../../forms/formLinks';
import { forms } from '../../forms/forms';
import { answerForm, openForm } from '../answerForm';
import { fieldOf, FormPage, FormSentPage, type ShownForm } from './FormPage';
import { refusalIn } from './pageRefusals';
import { paramsOf, sendPage, textFields, type SentFields } from './pageRequests';
import { openSite } from './site';
import { visitorClockOf } from './visitorClock';

// A browser sends up to nine bytes a character, and answers that are too long must come back to be shortened.
const ROOMY = { bodyLimit: 1024 * 1024 };

const tokenOf = (request: FastifyRequest): string => paramsOf(formLinkParams, request).formToken;

function answersIn(typed: SentFields, { questions }: PublicForm): Omit<AnswersInput, 'version'> {
  const text = textFields(typed);
  return {
    answers: Object.fromEntries(questions.map((question) => [question.id, typed[fieldOf(question)]])),
    signature: {
      name: text['signature.name'],
      date: text['signature.date'],
      guardian: !!text['signature.guardian'],
    },
  };
}

/** A tick given to other words is no consent to these. */
function withoutConsents(typed: SentFields, { questions }: PublicForm): SentFields {
  const consents = questions.filter(({ kind }) => kind === 'consent').map(fieldOf);
  return Object.fromEntries(Object.entries(typed).filter(([name]) => !consents.includes(name)));
}

export function addFormPages(pages: FastifyInstance, context: Context): void {
  async function show(request: FastifyRequest, version?: number): Promise<Required<ShownForm>> {
    const opened = await openForm(context, tokenOf(request), version);
    const clock = visitorClockOf(request, opened.practitioner.timeZone);
    return {
      ...opened,
      clock,
      say: wordsIn(clock.locale),
      path: formPathOf(tokenOf(request)),
      now: context.now(),
    };
  }

  // It holds the questions alone, and no public page gives away a form's id.
  pages.get('/:slug/forms/:id', async (request, reply) => {
    const site = await openSite(context, request);
    const form = {
      ...forms.recordOf(await forms.get(site, paramsOf(idParams, request).id)),
      displayName: site.practitioner.displayName,
      fullName: site.say('form.sampleClient'),
      answeredAt: null,
    };
    return sendPage(reply, <FormPage {...site} path={undefined} form={form} />);
  });

  pages.get('/f/:formToken', async (request, reply) => {
    const shown = await show(request);
    const sentAt = !textFields(request.query).again && shown.form.answeredAt;
    return sendPage(reply, sentAt ? <FormSentPage {...shown} sentAt={sentAt} /> : <FormPage {...shown} />);
  });

  pages.post('/f/:formToken', ROOMY, async (request, reply) => {
    const typed: SentFields = { ...(request.body as object) };
    const version = answersInput.shape.version.safeParse(Number(textFields(typed).version)).data ?? 0;
    const shown = await show(request, version);
    try {
      const sent = { version, ...answersIn(typed, shown.form) };
      await answerForm(context, tokenOf(request), sent, visitorOf(request.ip));
      return reply.redirect(shown.path, 303);
    } catch (error) {
      const kept = shown.form.version === version ? typed : withoutConsents(typed, shown.form);
      const refusal = refusalIn(shown.say, error, request);
      return sendPage(reply, <FormPage {...shown} typed={kept} refusal={refusal} />, refusal);
    }
  });
}
