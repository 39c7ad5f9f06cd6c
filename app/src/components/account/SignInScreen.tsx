import { loginInput } from '@wellness/core';
import type { ReactNode } from 'react';
import { useAppDispatch, useAppSelector } from '../../redux/hooks';
import { signIn } from '../../redux/signIn/thunks';
import type { ScreenProps } from '../../types/navigation';
import { SubmitButton } from '../editing/SubmitButton';
import { useForm } from '../editing/useForm';
import { Button } from '../ui/Button';
import { Notice } from '../ui/Notice';
import { CURRENT_PASSWORD_INPUT, EMAIL_INPUT, TextField } from '../ui/TextField';
import { WelcomeScreen } from './WelcomeScreen';

export function SignInScreen({ navigation }: ScreenProps<'SignIn'>): ReactNode {
  const dispatch = useAppDispatch();
  const notice = useAppSelector((state) => state.session.notice);
  const form = useForm({
    initial: { email: '', password: '' },
    schema: loginInput,
    submit: (credentials) => dispatch(signIn('login', credentials)),
  });
  return (
    <WelcomeScreen title="Welcome back" message="Your schedule, clients and notes, in one calm place.">
      <Notice tone="info" icon="info" message={notice} />
      <TextField label="Email" required {...EMAIL_INPUT} autoComplete="email" {...form.text('email')} />
      <TextField
        label="Password"
        required
        {...CURRENT_PASSWORD_INPUT}
        onSubmitEditing={form.submit}
        {...form.text('password')}
      />
      <SubmitButton form={form} label="Sign in" />
      <Button label="Create account" variant="soft" onPress={() => navigation.navigate('CreateAccount')} />
      <Button label="Forgot password" variant="plain" onPress={() => navigation.navigate('ForgotPassword')} />
    </WelcomeScreen>
  );
}
