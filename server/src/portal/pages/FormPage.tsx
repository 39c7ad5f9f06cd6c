import { dateAt, wordDate, wordMoment, type Clock, type FieldErrors, type PublicForm } from '@wellness/core';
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
  now: number;
}

interface Attempt {
  /** Only what this very request sent. Stored answers never reach the page. */
  typed?: SentFields;
  refusal?: Refusal;
}

export const fieldOf = ({ id }: { id: string }): string => `answers.${id}`;

function Faults({ form, errors }: { form: PublicForm; errors: FieldErrors }): VNode | null {
  const faults = [
    ...form.questions.map((question) => ({ name: fieldOf(question), label: question.label })),
    { name: 'signature.name', label: 'Your full name' },
    { name: 'signature.date', label: 'Today’s date' },
  ].filter(({ name }) => errors[name]);
  if (faults.length === 0) return null;
  return (
    <nav className="faults" aria-label="Answers to check">
      {faults.map(({ name, label }) => (
        <a key={name} href={`#${name}`}>
          {label}
        </a>
      ))}
    </nav>
  );
}

function SignatureFields({ form, clock, now, typed, refusal }: ShownForm & Attempt): VNode {
  const errors = refusal?.details.fields ?? {};
  const sent = textFields(typed);
  const today = wordDate(dateAt(now, clock.timeZone), clock.locale);
  return (
    <section className="question signature">
      <h2>Signature</h2>
      <p className="hint">Typing your name signs what you have agreed to above.</p>
      <Field
        name="signature.name"
        label="Your full name"
        errors={errors}
        control={(field) => <input {...field} autoCapitalize="words" value={sent['signature.name']} />}
      />
      <label className="option">
        <input type="checkbox" name="signature.guardian" value="yes" checked={!!sent['signature.guardian']} />
        <span>I am signing as the parent or guardian of {form.fullName}</span>
      </label>
      <Field
        name="signature.date"
        label="Today’s date"
        errors={errors}
        control={(field) => <input {...field} value={sent['signature.date'] ?? today} />}
      />
    </section>
  );
}

function alertOf({ code, message, details: { fields } }: Refusal): string {
  if (code === 'version_conflict') return `Not sent yet. ${message} Read it through, and send it again.`;
  return `Not sent yet. ${fields ? (fields.answers ?? 'Check these answers, and send it again.') : message}`;
}

export function FormPage(props: ShownForm & Attempt): VNode {
  const { form, path, typed = {}, refusal } = props;
  const { name, intro, questions, version, displayName, fullName } = form;
  const errors = refusal?.details.fields ?? {};
  return (
    <Page
      above={displayName}
      site={displayName}
      title={name}
      below={<p>For {fullName}</p>}
      alert={refusal && alertOf(refusal)}
    >
      <Faults form={form} errors={errors} />
      {!path && <p className="notice">This is a preview. Nothing that you fill in here is sent or kept.</p>}
      {form.answeredAt && (
        <p className="notice">Answer every question again. Nothing is carried over from last time.</p>
      )}
      {intro && <p className="text">{intro}</p>}
      {/* The browser must not remember answers, since the next person may use the same device. */}
      <form method="post" action={path} autoComplete="off" noValidate>
        <HiddenFields fields={{ version: String(version) }} />
        {questions.map((question) => {
          const field = fieldOf(question);
          const answer = [typed[field] ?? []].flat().filter((each) => typeof each === 'string');
          return (
            <FormQuestion key={field} question={question} name={field} typed={answer} error={errors[field]} />
          );
        })}
        {questions.some(({ kind }) => kind === 'consent') && <SignatureFields {...props} />}
        <button className="button" disabled={!path}>
          Send
        </button>
        <p className="hint">Your answers go to {displayName}. They are never emailed or shown here again.</p>
      </form>
    </Page>
  );
}

export function FormSentPage({
  form,
  practitioner,
  path,
  clock,
  sentAt,
}: ShownForm & { sentAt: string }): VNode {
  const { name, displayName, fullName } = form;
  return (
    <Page above={displayName} site={displayName} title="Thank you">
      <section className="card">
        <h2>{name}</h2>
        <p>
          The answers for {fullName} were sent on {wordMoment(Date.parse(sentAt), clock)}.
        </p>
        <p className="muted">To keep them private, they are not shown here. You can close this page.</p>
      </section>
      <a className="button soft" href={`${path}?again=1`}>
        Something changed? Fill it in again
      </a>
      <Contact practice={practitioner} />
    </Page>
  );
}
