import { fieldErrorsOf, type FieldErrors } from '@wellness/core';
import { useFormik } from 'formik';
import { useRef, useState } from 'react';
import type * as z from 'zod';
import type { ApiFailure } from '../../types/api';
import { inOwnFormat } from '../../utils/format/refusals';
import { mayHaveHappened } from '../../utils/http/failures';
import { useLeaveGuard } from '../frame/LeaveGuard';

export interface FormOptions<Values, Schema extends z.ZodType> {
  initial: Values;
  /** The schema that the server checks the same request with. */
  schema: Schema;
  /** Turns what was typed into the request, where the two differ. */
  toRequest?: (values: Values) => unknown;
  /** Complaints about typed text that never reaches the schema. */
  check?: (values: Values) => FieldErrors;
  /** `revise` changes the values as they are by then, since the user can type on while a save is under way. */
  submit: (
    request: z.output<Schema>,
    revise: (change: (typed: Values) => Values) => void,
  ) => Promise<unknown>;
  /** For a form in a sheet, which must be open again to show why. */
  onFailure?: () => void;
}

export interface FormStatus {
  submit: () => void;
  submitting: boolean;
  dirty: boolean;
  /** A save got no answer, so the server may have it. */
  unanswered: boolean;
  /** Why the last save failed. */
  failure: string | undefined;
}

export interface Form<Values> extends FormStatus {
  values: Values;
  set: (changes: Partial<Values>) => void;
  reset(values?: Values): void;
  /** Saves with some of the request's fields changed for this try only. */
  submitWith: (fields: object) => void;
  errorOf: (field: string) => string | undefined;
  /** The props that bind a `TextField`. */
  text: (field: keyof Values & string) => {
    value: string;
    onChangeText: (text: string) => void;
    error?: string;
    hint?: string;
  };
}

export function parseValues<Values, Schema extends z.ZodType>(
  { schema, toRequest }: Pick<FormOptions<Values, Schema>, 'schema' | 'toRequest'>,
  values: Values,
): z.ZodSafeParseResult<z.output<Schema>> {
  return schema.safeParse(toRequest?.(values) ?? values);
}

export function useForm<Values extends object, Schema extends z.ZodType<object>>(
  options: FormOptions<Values, Schema>,
): Form<Values> {
  const { whileSaving } = useLeaveGuard();
  const [unanswered, setUnanswered] = useState(false);
  const extraFields = useRef({});
  const formik = useFormik<Values>({
    initialValues: options.initial,
    validate(values) {
      const { error } = parseValues(options, values);
      return { ...(error && fieldErrorsOf(error)), ...options.check?.(values) };
    },
    async onSubmit(values, { setErrors, setStatus, setValues }) {
      setStatus(undefined);
      const request = { ...parseValues(options, values).data, ...extraFields.current } as z.output<Schema>;
      await whileSaving(options.submit(request, (change) => void setValues(change, false))).then(
        () => setUnanswered(false),
        (failure: ApiFailure) => {
          const { fields, message } = inOwnFormat(failure);
          if (mayHaveHappened(failure)) setUnanswered(true);
          if (fields) setErrors(fields as never);
          // A refusal of something that the form has no field for must still be seen.
          if (!Object.keys(fields ?? {}).some((field) => field in values)) setStatus(message);
          options.onFailure?.();
        },
      );
    },
  });

  // Errors wait for the first try at saving: shown on blur, they would move the next control from under a finger.
  const errors = formik.submitCount > 0 ? (formik.errors as FieldErrors) : {};
  const set = (changes: Partial<Values>): void => {
    formik.setStatus(undefined);
    void formik.setValues((values) => ({ ...values, ...changes }), formik.submitCount > 0);
  };
  const submitWith = (fields: object): void => {
    if (formik.isSubmitting) return;
    extraFields.current = fields;
    void formik.submitForm();
  };
  return {
    values: formik.values,
    set,
    reset: (values) => formik.resetForm({ values }),
    errorOf: (field) => errors[field],
    text: (field) => ({
      value: formik.values[field] as string,
      onChangeText: (text) => set({ [field]: text } as Partial<Values>),
      error: errors[field],
    }),
    submit: () => submitWith({}),
    submitWith,
    submitting: formik.isSubmitting,
    dirty: formik.dirty || unanswered,
    unanswered,
    failure: formik.status ?? (Object.keys(errors).length > 0 ? 'Check the marked fields.' : undefined),
  };
}
