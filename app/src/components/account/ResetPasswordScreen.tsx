import { resetInput } from '@wellness/core';
import { useState, type ReactNode } from 'react';
import { useApi, useAppSelector } from '../../redux/hooks';
import type { ScreenProps } from '../../types/navigation';
import { SubmitButton } from '../forms/SubmitButton';
import { useForm } from '../forms/useForm';
import { Button } from '../ui/Button';
import { NewPasswordField } from './NewPasswordField';
import { WelcomeScreen } from './WelcomeScreen';

/** The page that a mailed link opens, whether or not someone is signed in there. */
export function ResetPasswordScreen({ navigation, route }: ScreenProps<'ResetPassword'>): ReactNode {
  const api = useApi();
  const signedOut = useAppSelector((state) => state.session.status === 'signedOut');
  const [done, setDone] = useState(false);
  const form = useForm({
    initial: { password: '' },
    schema: resetInput,
    toRequest: (values) => ({ ...values, token: route.params?.token ?? '' }),
    submit: (request) => api('resetPassword', request).then(() => setDone(true)),
  });
  const leave = (
    <Button
      label={signedOut ? 'Go to sign in' : 'Go to the app'}
      variant={done ? 'primary' : 'plain'}
      onPress={() =>
        navigation.reset({ routes: [{ name: navigation.getState().routeNames[0] ?? 'SignIn' }] })
      }
    />
  );
  return done ? (
    <WelcomeScreen
      title="Password changed"
      message="Every device is signed out. Sign in with your new password."
    >
      {leave}
    </WelcomeScreen>
  ) : (
    <WelcomeScreen title="Choose a new password" message="This signs you out on every device.">
      <NewPasswordField label="New password" onSubmitEditing={form.submit} {...form.text('password')} />
      <SubmitButton form={form} label="Set password" />
      {leave}
    </WelcomeScreen>
  );
}
