import { fieldErrorsOf, type FieldErrors } from '@wellness/core';
import { useFormik } from 'formik';
import type * as z from 'zod';
import type { ApiFailure } from '../../types/api';

export interface FormOptions<Values, Schema extends z.ZodType> {
  initial: Values;
  /** The schema that the server checks the same request with. */
  schema: Schema;
  /** Turns what was typed into the request, where the two differ. */
  toRequest?: (values: Values) => unknown;
  /** Complaints about typed text that never reaches the schema. */
  check?: (values: Values) => FieldErrors;
  submit: (
    request: z.output<Schema>,
    values: Values,
    set: (changes: Partial<Values>) => void,
  ) => Promise<unknown>;
}

export interface FormStatus {
  submit: () => void;
  submitting: boolean;
  dirty: boolean;
  /** Why the last save failed. */
  failure: string | undefined;
}

export interface Form<Values> extends FormStatus {
  values: Values;
  set: (changes: Partial<Values>) => void;
  reset: (values?: Values) => void;
  errorOf: (field: string) => string | undefined;
  /** The props that bind a `TextField`. */
  text: (field: keyof Values & string) => {
    value: string;
    onChangeText: (text: string) => void;
    error?: string;
    hint?: string;
  };
}

export function useForm<Values extends object, Schema extends z.ZodType>(
  options: FormOptions<Values, Schema>,
): Form<Values> {
  const parse = (values: Values) => options.schema.safeParse(options.toRequest?.(values) ?? values);
  const formik = useFormik<Values>({
    initialValues: options.initial,
    validate(values) {
      const { error } = parse(values);
      return { ...(error && fieldErrorsOf(error)), ...options.check?.(values) };
    },
    async onSubmit(values, { setErrors, setStatus, setValues }) {
      setStatus(undefined);
      try {
        await options.submit(
          parse(values).data as z.output<Schema>,
          values,
          (changes) => void setValues((typed) => ({ ...typed, ...changes }), false),
        );
      } catch (thrown) {
        const { fields, message } = thrown as ApiFailure;
        if (fields) setErrors(fields as never);
        // A refusal of something that the form has no field for must still be seen.
        if (!Object.keys(fields ?? {}).some((field) => field in values)) setStatus(message);
      }
    },
  });

  // Errors wait for the first try at saving: shown on blur, they would move the next control from under a finger.
  const errors = formik.submitCount > 0 ? (formik.errors as FieldErrors) : {};
  const set = (changes: Partial<Values>): void => {
    formik.setStatus(undefined);
    void formik.setValues((values) => ({ ...values, ...changes }), formik.submitCount > 0);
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
    submit: () => void (formik.isSubmitting || formik.submitForm()),
    submitting: formik.isSubmitting,
    dirty: formik.dirty,
    failure: formik.status ?? (Object.keys(errors).length > 0 ? 'Check the marked fields.' : undefined),
  };
}
