import { passwordChangeInput } from '@wellness/core';
import { useState, type ReactNode } from 'react';
import { useApi } from '../../redux/hooks';
import type { ScreenProps } from '../../types/navigation';
import { FormScreen } from '../editing/FormScreen';
import { useForm } from '../editing/useForm';
import { StackScreen } from '../frame/screens';
import { Button } from '../ui/Button';
import { EmptyState } from '../ui/EmptyState';
import { CURRENT_PASSWORD_INPUT, TextField } from '../ui/TextField';
import { NewPasswordField } from './NewPasswordField';

export function ChangePasswordScreen({ navigation }: ScreenProps<'ChangePassword'>): ReactNode {
  const api = useApi();
  const [done, setDone] = useState(false);
  const form = useForm({
    initial: { currentPassword: '', password: '' },
    schema: passwordChangeInput,
    submit: (request) => api('changePassword', request).then(() => setDone(true)),
  });
  return done ? (
    <StackScreen title="Change password">
      <EmptyState icon="check" title="Password changed" message="Your other devices are signed out.">
        <Button label="Done" onPress={navigation.goBack} />
      </EmptyState>
    </StackScreen>
  ) : (
    <FormScreen title="Change password" form={form} submitLabel="Save">
      <TextField
        label="Current password"
        required
        {...CURRENT_PASSWORD_INPUT}
        {...form.text('currentPassword')}
      />
      <NewPasswordField label="New password" {...form.text('password')} />
    </FormScreen>
  );
}
