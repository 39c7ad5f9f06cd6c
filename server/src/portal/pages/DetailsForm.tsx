import type { FieldErrors } from '@wellness/core';
import type { Words } from '@wellness/core/words';
import type { ComponentChildren, VNode } from 'preact';
import type { Fields } from './pageRequests';

interface FieldProps {
  name: string;
  label: string;
  errors: FieldErrors;
  control: (attributes: { id: string; name: string }) => VNode;
}

export function Field({ name, label, errors, control }: FieldProps): VNode {
  const error = errors[name];
  return (
    <div className="field">
      <label htmlFor={name}>{label}</label>
      {control({
        id: name,
        name,
        ...(error && { 'aria-invalid': true, 'aria-describedby': `${name}-error` }),
      })}
      {error && (
        <p id={`${name}-error`} className="error">
          {error}
        </p>
      )}
    </div>
  );
}

interface Props {
  say: Words;
  action: string;
  typed: Fields;
  errors: FieldErrors;
  submitLabel: string;
  /** What to know before sending. */
  terms: ComponentChildren;
  /** The hidden fields, and the control that holds `startsAt`. */
  children: ComponentChildren;
}

export function DetailsForm({ say, action, typed, errors, submitLabel, terms, children }: Props): VNode {
  return (
    <form method="post" action={action}>
      {children}
      <Field
        name="fullName"
        label={say('details.name')}
        errors={errors}
        control={(field) => <input {...field} required autoComplete="name" value={typed.fullName} />}
      />
      <Field
        name="email"
        label={say('details.email')}
        errors={errors}
        control={(field) => (
          <input
            {...field}
            required
            inputMode="email"
            autoComplete="email"
            autoCapitalize="none"
            value={typed.email}
          />
        )}
      />
      <Field
        name="phone"
        label={say('details.phone')}
        errors={errors}
        control={(field) => <input {...field} type="tel" autoComplete="tel" value={typed.phone} />}
      />
      <Field
        name="clientNote"
        label={say('details.note')}
        errors={errors}
        control={(field) => <textarea {...field} rows={3} value={typed.clientNote} />}
      />
      {terms}
      <button className="button">{submitLabel}</button>
      <p className="hint">{say('details.privacy')}</p>
    </form>
  );
}
