import { PAYMENT_METHODS, type PaymentMethod } from '@wellness/core';
import type { ReactNode } from 'react';
import { METHOD_NAMES } from '../../../utils/format/payments';
import { Chips } from '../../ui/Chips';
import { Field } from '../../ui/Field';

const METHODS = PAYMENT_METHODS.map((value) => ({ value, label: METHOD_NAMES[value] }));

interface Props {
  label: string;
  value: PaymentMethod | undefined;
  onChange: (method: PaymentMethod) => void;
  error?: string;
}

export function MethodChooser({ error, ...choice }: Props): ReactNode {
  return (
    <Field label={choice.label} error={error}>
      <Chips {...choice} options={METHODS} perRow={4} />
    </Field>
  );
}
