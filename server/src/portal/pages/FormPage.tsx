import { dateAt, wordDate, wordMoment, type Clock, type FieldErrors, type PublicForm } from '@wellness/core';
import type { Words } from '@wellness/core/words';
import type { VNode } from 'preact';
import type { Refusal } from '../../base/refusal';
import type { OpenedForm } from '../answerForm';
import { Field } from './DetailsForm';
import { FormQuestion } from './FormQuestion';
import { HiddenFields, Page } from './Page';
import { textFields, type SentFields } from './pageRequests';
import { Contact } from './practiceParts';

export interface ShownForm extends OpenedForm {
  /** Where its answers go. A preview has none. */
  path?: string;
  clock: Clock;
  say: Words;
  now: number;
}

interface Attempt {
  /** Only what this very request sent. Stored answers never reach the page. */
  typed?: SentFields;
  refusal?: Refusal;
}

export const fieldOf = ({ id }: { id: string }): string => `answers.${id}`;

function Faults({ say, form, errors }: { say: Words; form: PublicForm; errors: FieldErrors }): VNode | null {
  const faults = [
    ...form.questions.map((question) => ({ name: fieldOf(question), label: question.label })),
    { name: 'signature.name', label: say('form.signedName') },
    { name: 'signature.date', label: say('form.signedOn') },
  ].filter(({ name }) => errors[name]);
  if (faults.length === 0) return null;
  return (
    <nav className="faults" aria-label={say('form.faults')}>
      {faults.map(({ name, label }) => (
        <a key={name} href={`#${name}`}>
          {label}
        </a>
      ))}
    </nav>
  );
}

function SignatureFields({ form, clock, say, now, typed, refusal }: ShownForm & Attempt): VNode {
  const errors = refusal?.details.fields ?? {};
  const sent = textFields(typed);
  const today = wordDate(dateAt(now, clock.timeZone), clock.locale);
  return (
    <section className="question signature">
      <h2>{say('form.signature')}</h2>
      <p className="hint">{say('form.typingSigns')}</p>
      <Field
        name="signature.name"
        label={say('form.signedName')}
        errors={errors}
        control={(field) => <input {...field} autoCapitalize="words" value={sent['signature.name']} />}
      />
      <label className="option">
        <input type="checkbox" name="signature.guardian" value="yes" checked={!!sent['signature.guardian']} />
        <span>{say('form.asGuardian', { client: form.fullName })}</span>
      </label>
      <Field
        name="signature.date"
        label={say('form.signedOn')}
        errors={errors}
        control={(field) => <input {...field} value={sent['signature.date'] ?? today} />}
      />
    </section>
  );
}

function alertOf(say: Words, { code, message, details: { fields } }: Refusal): string {
  if (code === 'version_conflict') return say('form.readAgain', { reason: message });
  return say('form.notSent', { reason: fields ? (fields.answers ?? say('form.checkAnswers')) : message });
}

export function FormPage(props: ShownForm & Attempt): VNode {
  const { form, path, say, typed = {}, refusal } = props;
  const { name, intro, questions, version, displayName, fullName } = form;
  const errors = refusal?.details.fields ?? {};
  return (
    <Page
      above={displayName}
      site={displayName}
      title={name}
      below={<p>{say('form.for', { client: fullName })}</p>}
      alert={refusal && alertOf(say, refusal)}
    >
      <Faults say={say} form={form} errors={errors} />
      {!path && <p className="notice">{say('form.preview')}</p>}
      {form.answeredAt && <p className="notice">{say('form.answerAgain')}</p>}
      {intro && <p className="text">{intro}</p>}
      {/* The browser must not remember answers, since the next person may use the same device. */}
      <form method="post" action={path} autoComplete="off" noValidate>
        <HiddenFields fields={{ version: String(version) }} />
        {questions.map((question) => {
          const field = fieldOf(question);
          const answer = [typed[field] ?? []].flat().filter((each) => typeof each === 'string');
          return (
            <FormQuestion
              key={field}
              say={say}
              question={question}
              name={field}
              typed={answer}
              error={errors[field]}
            />
          );
        })}
        {questions.some(({ kind }) => kind === 'consent') && <SignatureFields {...props} />}
        <button className="button" disabled={!path}>
          {say('form.send')}
        </button>
        <p className="hint">{say('form.privacy', { practice: displayName })}</p>
      </form>
    </Page>
  );
}

export function FormSentPage({
  form,
  practitioner,
  path,
  clock,
  say,
  sentAt,
}: ShownForm & { sentAt: string }): VNode {
  const { name, displayName, fullName } = form;
  return (
    <Page above={displayName} site={displayName} title={say('form.thanks')}>
      <section className="card">
        <h2>{name}</h2>
        <p>{say('form.sent', { client: fullName, moment: wordMoment(Date.parse(sentAt), clock) })}</p>
        <p className="muted">{say('form.notShown')}</p>
      </section>
      <a className="button soft" href={`${path}?again=1`}>
        {say('form.fillInAgain')}
      </a>
      <Contact say={say} practice={practitioner} />
    </Page>
  );
}
