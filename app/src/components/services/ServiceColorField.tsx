import { SERVICE_COLORS } from '@wellness/core';
import upperFirst from 'lodash/upperFirst';
import type { ReactNode } from 'react';
import type { Form } from '../editing/useForm';
import { Chips } from '../ui/Chips';
import { Field } from '../ui/Field';
import { ServiceMark } from './ServiceMark';

const OPTIONS = [...SERVICE_COLORS, ''].map((value) => ({ value, label: upperFirst(value) || 'No colour' }));

interface Props {
  /** `color` is blank for none. */
  form: Pick<Form<{ color: string }>, 'values' | 'set' | 'errorOf'>;
}

export function ServiceColorField({ form }: Props): ReactNode {
  return (
    <Field label="Colour" hint="Marks it in your Schedule." error={form.errorOf('color')}>
      <Chips
        label="Colour"
        options={OPTIONS}
        markOf={(color) => <ServiceMark color={color} />}
        value={form.values.color}
        onChange={(color) => form.set({ color })}
      />
    </Field>
  );
}
