import { emailInput } from '@wellness/core';
import { useState, type ReactNode } from 'react';
import { useApi } from '../../redux/hooks';
import type { ScreenProps } from '../../types/navigation';
import { SubmitButton } from '../forms/SubmitButton';
import { useForm } from '../forms/useForm';
import { Button } from '../ui/Button';
import { EMAIL_INPUT, TextField } from '../ui/TextField';
import { WelcomeScreen } from './WelcomeScreen';

export function ForgotPasswordScreen({ navigation }: ScreenProps<'ForgotPassword'>): ReactNode {
  const api = useApi();
  const [sent, setSent] = useState(false);
  const form = useForm({
    initial: { email: '' },
    schema: emailInput,
    submit: (request) => api('requestPasswordReset', request).then(() => setSent(true)),
  });
  const back = (
    <Button
      label="Back to sign in"
      variant={sent ? 'primary' : 'plain'}
      onPress={() => navigation.popTo('SignIn')}
    />
  );
  return sent ? (
    <WelcomeScreen
      title="Check your email"
      message="If that email has an account, a link is on its way. It works for an hour."
    >
      {back}
    </WelcomeScreen>
  ) : (
    <WelcomeScreen title="Forgot your password?" message="We will email you a link to choose a new one.">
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
