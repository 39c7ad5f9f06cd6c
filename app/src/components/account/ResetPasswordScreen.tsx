import { resetInput } from '@wellness/core';
import { useEffect, useState, type ReactNode } from 'react';
import { callApi } from '../../redux/api';
import { useApi, useAppDispatch, useAppSelector } from '../../redux/hooks';
import type { ApiFailure } from '../../types/api';
import type { ScreenProps } from '../../types/navigation';
import { SubmitButton } from '../editing/SubmitButton';
import { useForm } from '../editing/useForm';
import { Button } from '../ui/Button';
import { NewPasswordField } from './NewPasswordField';
import { WelcomeScreen } from './WelcomeScreen';

/** The page that a mailed link opens, whether or not someone is signed in there. */
export function ResetPasswordScreen({ navigation, route }: ScreenProps<'ResetPassword'>): ReactNode {
  const api = useApi();
  const signedOut = useAppSelector((state) => state.session.status === 'signedOut');
  const [done, setDone] = useState(false);
  const dispatch = useAppDispatch();
  const token = route.params?.token ?? '';
  const [dead, setDead] = useState(false);
  useEffect(() => {
    // Any other failure is left for the form to meet.
    dispatch(callApi('checkResetLink', { token })).catch(({ fields }: ApiFailure) =>
      setDead(!!fields?.token),
    );
  }, [dispatch, token]);
  const form = useForm({
    initial: { password: '' },
    schema: resetInput,
    toRequest: (values) => ({ ...values, token }),
    submit: (request) => api('resetPassword', request).then(() => setDone(true)),
  });
  const leave = (
    <Button
      label={signedOut ? 'Go to sign in' : 'Go to the app'}
      variant={done || dead ? 'primary' : 'plain'}
      onPress={() =>
        navigation.reset({ routes: [{ name: navigation.getState().routeNames[0] ?? 'SignIn' }] })
      }
    />
  );
  if (dead || (form.unanswered && form.errorOf('token')))
    return (
      <WelcomeScreen
        title="This link no longer works"
        message="It has expired or was already used. If you have just set a password with it, sign in with that. Otherwise ask for a new link, with “Forgot password”."
      >
        {leave}
      </WelcomeScreen>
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
