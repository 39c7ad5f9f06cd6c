import type { ComponentProps, ReactNode } from 'react';
import { TextField } from '../../ui/TextField';

export function AmountField({
  label,
  currency,
  ...field
}: ComponentProps<typeof TextField> & { currency: string }): ReactNode {
  return <TextField label={`${label} (${currency})`} inputMode="decimal" selectTextOnFocus {...field} />;
}
