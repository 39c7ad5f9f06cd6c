import { registerInput } from '@wellness/core';
import type { ReactNode } from 'react';
import { useAppDispatch } from '../../redux/hooks';
import { signIn } from '../../redux/signIn/thunks';
import type { ScreenProps } from '../../types/navigation';
import { SubmitButton } from '../editing/SubmitButton';
import { useForm } from '../editing/useForm';
import { Button } from '../ui/Button';
import { EMAIL_INPUT, TextField } from '../ui/TextField';
import { NewPasswordField } from './NewPasswordField';
import { WelcomeScreen } from './WelcomeScreen';

export function CreateAccountScreen({ navigation }: ScreenProps<'CreateAccount'>): ReactNode {
  const dispatch = useAppDispatch();
  const form = useForm({
    initial: { email: '', password: '' },
    schema: registerInput,
    submit: (credentials) => dispatch(signIn('register', credentials)),
  });
  return (
    <WelcomeScreen title="Start your practice" message="You can book your first client in a few minutes.">
      <TextField label="Email" required {...EMAIL_INPUT} autoComplete="email" {...form.text('email')} />
      <NewPasswordField label="Password" onSubmitEditing={form.submit} {...form.text('password')} />
      <SubmitButton form={form} label="Create account" />
      <Button label="I already have an account" variant="plain" onPress={() => navigation.popTo('SignIn')} />
    </WelcomeScreen>
  );
}
