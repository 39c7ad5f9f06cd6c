import type { ReactNode } from 'react';
import { selectLikelyDuplicate } from '../../redux/clients/selectors';
import { useAppSelector } from '../../redux/hooks';
import { Column } from '../ui/Layout';
import { Notice } from '../ui/Notice';
import { EMAIL_INPUT, TextField } from '../ui/TextField';
import type { ClientForm } from './useClientForm';

export function ContactFields({ form, isNew }: { form: ClientForm; isNew: boolean }): ReactNode {
  const twin = useAppSelector((state) =>
    isNew ? selectLikelyDuplicate(state, { ...form.values, id: form.id }) : undefined,
  );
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
      <Notice
        tone="warning"
        icon="users"
        message={
          twin &&
          `${twin.fullName}${twin.archived ? ' (archived)' : ''} has the same name, phone or email. Saving adds a separate client.`
        }
      />
    </Column>
  );
}
