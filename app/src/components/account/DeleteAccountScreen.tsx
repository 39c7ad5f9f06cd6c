import { emailInput } from '@wellness/core';
import type { ReactNode } from 'react';
import { useApi, useAppDispatch, useAppSelector } from '../../redux/hooks';
import { countUnsentNotes } from '../../redux/notes/selectors';
import { selectPractitioner } from '../../redux/practice/selectors';
import { ACCOUNT_DELETED, signOut } from '../../redux/signIn/thunks';
import { formatCount } from '../../utils/format/amounts';
import { SubmitButton } from '../editing/SubmitButton';
import { useForm } from '../editing/useForm';
import { StackScreen } from '../frame/screens';
import { Card } from '../ui/Card';
import { Notice } from '../ui/Notice';
import { Text } from '../ui/Text';
import { EMAIL_INPUT, TextField } from '../ui/TextField';
import { DownloadDataButton } from './DownloadDataButton';

export function DeleteAccountScreen(): ReactNode {
  const api = useApi();
  const dispatch = useAppDispatch();
  const email = useAppSelector((state) => selectPractitioner(state)?.email);
  const unsent = useAppSelector(countUnsentNotes);
  const form = useForm({
    initial: { email: '' },
    schema: emailInput,
    submit: (request) => api('deleteAccount', request).then(() => dispatch(signOut(ACCOUNT_DELETED))),
  });
  return (
    <StackScreen
      title="Delete my account"
      footer={<SubmitButton form={form} label="Delete my account for good" destructive />}
    >
      <Text>
        You are signed out everywhere and your upcoming appointments are cancelled. Your clients, appointments
        and notes are erased within a day, and so are notes that any device has not sent yet. This cannot be
        undone.
      </Text>
      <Notice
        tone="warning"
        message={
          unsent > 0 &&
          `${formatCount(unsent, 'note')} on this device ${unsent > 1 ? 'are' : 'is'} not sent yet. The download below includes unsent notes.`
        }
      />
      <Card>
        <Text variant="title">Keep a copy first</Text>
        <Text color="muted">You may be required to keep your clients’ records for some years.</Text>
        <DownloadDataButton />
      </Card>
      <TextField
        label="Your email"
        required
        hint={`Type ${email} to confirm.`}
        {...EMAIL_INPUT}
        autoComplete="off"
        {...form.text('email')}
      />
    </StackScreen>
  );
}
