import type { ReactNode } from 'react';
import type { Form } from '../forms/useForm';
import { Column } from '../ui/Layout';
import { EMAIL_INPUT, TextField } from '../ui/TextField';

export const BLANK_CLIENT = { fullName: '', phone: '', email: '' };

export function ClientFields({ form }: { form: Form<typeof BLANK_CLIENT> }): ReactNode {
  return (
    <Column gap="lg">
      <TextField
        label="Full name"
        required
        autoCapitalize="words"
        autoComplete="off"
        {...form.text('fullName')}
      />
      <TextField label="Phone" inputMode="tel" autoComplete="off" {...form.text('phone')} />
      <TextField label="Email" {...EMAIL_INPUT} autoComplete="off" {...form.text('email')} />
    </Column>
  );
}
