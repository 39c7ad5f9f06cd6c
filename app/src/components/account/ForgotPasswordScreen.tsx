import { emailInput } from '@wellness/core';
import noop from 'lodash/noop';
import { useEffect, useState, type ReactNode } from 'react';
import { useApi, useAppDispatch, useAppSelector } from '../../redux/hooks';
import { askServer } from '../../redux/server/askServer';
import type { ScreenProps } from '../../types/navigation';
import { SubmitButton } from '../editing/SubmitButton';
import { useForm } from '../editing/useForm';
import { Button } from '../ui/Button';
import { EMAIL_INPUT, TextField } from '../ui/TextField';
import { WelcomeScreen } from './WelcomeScreen';

const MAILED = {
  title: 'Check your email',
  message: 'If that email has an account and is confirmed, a link is on its way. It works for an hour.',
};
const NOT_MAILED = {
  title: 'Ask your host',
  message:
    'No email was sent. If that email has an account, whoever runs this server finds a link in its mail folder. It works for an hour.',
};

export function ForgotPasswordScreen({ navigation }: ScreenProps<'ForgotPassword'>): ReactNode {
  const api = useApi();
  const dispatch = useAppDispatch();
  const sendsMail = useAppSelector((state) => state.server.sendsMail);
  const [sent, setSent] = useState(false);
  const form = useForm({
    initial: { email: '' },
    schema: emailInput,
    submit: (request) =>
      Promise.all([api('requestPasswordReset', request), dispatch(askServer())]).then(() => setSent(true)),
  });
  useEffect(() => void dispatch(askServer()).catch(noop), [dispatch]);
  const back = (
    <Button
      label="Back to sign in"
      variant={sent ? 'primary' : 'plain'}
      onPress={() => navigation.popTo('SignIn')}
    />
  );
  return sent ? (
    <WelcomeScreen {...(sendsMail ? MAILED : NOT_MAILED)}>{back}</WelcomeScreen>
  ) : (
    <WelcomeScreen
      title="Forgot your password?"
      message={
        sendsMail === false
          ? 'This server sends no email. Whoever runs it can pass you the link.'
          : 'Ask for a link to choose a new one.'
      }
    >
      <TextField
        label="Email"
        required
        {...EMAIL_INPUT}
        autoComplete="email"
        onSubmitEditing={form.submit}
        {...form.text('email')}
      />
      <SubmitButton form={form} label="Send link" />
      {back}
    </WelcomeScreen>
  );
}
