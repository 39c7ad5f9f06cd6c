import { loginInput } from '@wellness/core';
import type { ReactNode } from 'react';
import { useApi, useAppSelector } from '../../redux/hooks';
import { selectPractitioner } from '../../redux/practice/selectors';
import { FormScreen } from '../editing/FormScreen';
import { useForm } from '../editing/useForm';
import { useLeaveGuard } from '../frame/LeaveGuard';
import { CURRENT_PASSWORD_INPUT, EMAIL_INPUT, TextField } from '../ui/TextField';

const HINTS = {
  withoutMail: 'You sign in with it from now on.',
  unconfirmed: 'You sign in with it from now on. A code is mailed to it, for you to confirm it.',
  confirmed: 'A code is mailed to it. Until you type that in, your present email stays.',
};

export function ChangeEmailScreen(): ReactNode {
  const api = useApi();
  const { leave } = useLeaveGuard();
  const sendsMail = useAppSelector((state) => state.server.sendsMail);
  const standing = useAppSelector((state) =>
    selectPractitioner(state)?.emailConfirmed ? 'confirmed' : 'unconfirmed',
  );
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
        hint={HINTS[sendsMail ? standing : 'withoutMail']}
        {...EMAIL_INPUT}
        autoComplete="email"
        {...form.text('email')}
      />
      <TextField label="Password" required {...CURRENT_PASSWORD_INPUT} {...form.text('password')} />
    </FormScreen>
  );
}
