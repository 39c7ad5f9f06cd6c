import { loginInput } from '@wellness/core';
import type { ReactNode } from 'react';
import { useApi, useAppSelector } from '../../redux/hooks';
import { FormScreen } from '../editing/FormScreen';
import { useForm } from '../editing/useForm';
import { useLeaveGuard } from '../frame/LeaveGuard';
import { CURRENT_PASSWORD_INPUT, EMAIL_INPUT, TextField } from '../ui/TextField';

export function ChangeEmailScreen(): ReactNode {
  const api = useApi();
  const { leave } = useLeaveGuard();
  const sendsMail = useAppSelector((state) => state.server.sendsMail);
  const form = useForm({
    initial: { email: '', password: '' },
    schema: loginInput,
    submit: (request) => api('changeEmail', request).then(() => leave()),
  });
  return (
    <FormScreen title="Change email" form={form} submitLabel="Save">
      <TextField
        label="New email"
        required
        hint={`You sign in with it from now on.${sendsMail ? ' A code is mailed to it, for you to confirm it.' : ''}`}
        {...EMAIL_INPUT}
        autoComplete="email"
        {...form.text('email')}
      />
      <TextField label="Password" required {...CURRENT_PASSWORD_INPUT} {...form.text('password')} />
    </FormScreen>
  );
}
