import type { ReactNode } from 'react';
import { selectForms } from '../../redux/forms/selectors';
import { useAppSelector } from '../../redux/hooks';
import type { Form } from '../editing/useForm';
import { Chips } from '../ui/Chips';
import { Field } from '../ui/Field';
import { Toggle } from '../ui/Toggle';

interface Props {
  /** `formId` is blank for none. */
  form: Pick<Form<{ formId: string; formYearly: boolean }>, 'values' | 'set' | 'errorOf'>;
}

/** Which form a service asks for. Nothing is shown in a practice that has none. */
export function ServiceFormFields({ form }: Props): ReactNode {
  const options = useAppSelector(selectForms).map(({ id, name }) => ({ value: id, label: name }));
  const { formId, formYearly } = form.values;
  const error = form.errorOf('formId');
  if (options.length === 0 && !error) return null;
  return (
    <>
      <Field label="Form" hint="Clients get its link with their confirmation." error={error}>
        <Chips
          label="Form"
          options={[...options, { value: '', label: 'No form' }]}
          value={formId}
          onChange={(chosen) => form.set({ formId: chosen })}
        />
      </Field>
      {!!formId && (
        <Toggle
          label="Ask every year"
          hint={formYearly ? 'Again once their answers are a year old.' : 'Off, each client is asked once.'}
          value={formYearly}
          onChange={(on) => form.set({ formYearly: on })}
        />
      )}
    </>
  );
}
