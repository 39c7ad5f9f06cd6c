import { useNavigation } from '@react-navigation/native';
import { emailCodeInput } from '@wellness/core';
import { useState, type ReactNode } from 'react';
import { useApi, useAppSelector } from '../../redux/hooks';
import { selectPractitioner } from '../../redux/practice/selectors';
import { selectMustConfirmEmail } from '../../redux/server/selectors';
import type { ScreenProps } from '../../types/navigation';
import { ActionButton } from '../editing/ActionButton';
import { OnlineButton } from '../editing/OnlineButton';
import { SubmitButton } from '../editing/SubmitButton';
import { useForm } from '../editing/useForm';
import { StackScreen } from '../frame/screens';
import { Pill } from '../ui/Badges';
import { Button } from '../ui/Button';
import { Card } from '../ui/Card';
import { Detail } from '../ui/Detail';
import { Column, Row } from '../ui/Layout';
import { Notice } from '../ui/Notice';
import { Text } from '../ui/Text';
import { TextField } from '../ui/TextField';

const UNTIL_CONFIRMED =
  'Until it is confirmed, your clients get no email and you cannot reset your password.';

export function UnconfirmedEmailNotice(): ReactNode {
  const navigation = useNavigation();
  const email = useAppSelector((state) => selectPractitioner(state)?.email);
  if (!useAppSelector(selectMustConfirmEmail)) return null;
  return (
    <Notice tone="warning" icon="mail" message={`Is ${email} your email? ${UNTIL_CONFIRMED}`}>
      <Button label="Confirm email" variant="plain" onPress={() => navigation.navigate('Email')} />
    </Notice>
  );
}

function CodeForm({ prompt }: { prompt: string }): ReactNode {
  const api = useApi();
  const [askedAgain, setAskedAgain] = useState(false);
  const form = useForm({
    initial: { code: '' },
    schema: emailCodeInput,
    submit: (request) => api('confirmEmail', request),
  });
  return (
    <Column gap="lg">
      <Text>{prompt}</Text>
      <TextField
        label="Code"
        required
        inputMode="numeric"
        autoComplete="one-time-code"
        onSubmitEditing={form.submit}
        {...form.text('code')}
      />
      <SubmitButton form={form} label="Confirm" />
      <ActionButton
        label="Send another code"
        variant="plain"
        action={() => api('requestEmailCode', {}).then(() => setAskedAgain(true))}
      />
      <Notice
        tone="info"
        icon="mail"
        message={askedAgain && 'Another code is on its way. Look in your spam folder too.'}
      />
    </Column>
  );
}

export function EmailScreen({ navigation }: ScreenProps<'Email'>): ReactNode {
  const api = useApi();
  const { email, emailConfirmed, pendingEmail } = useAppSelector(selectPractitioner) ?? {};
  const mustConfirm = useAppSelector(selectMustConfirmEmail);
  const sendsMail = useAppSelector((state) => state.server.sendsMail);
  return (
    <StackScreen title="Email">
      <Card>
        <Detail label="You sign in with" value={email} />
        {sendsMail && (
          <Row>
            {emailConfirmed ? (
              <Pill label="Confirmed" icon="check" tone="accent" />
            ) : (
              <Pill label="Not confirmed" icon="alert-circle" tone="warning" />
            )}
          </Row>
        )}
        <OnlineButton
          label="Change email"
          variant="soft"
          onPress={() => navigation.navigate('ChangeEmail')}
        />
      </Card>
      {mustConfirm && (
        <CodeForm prompt={`Type in the code from the email to this address. ${UNTIL_CONFIRMED}`} />
      )}
      {!!pendingEmail && (
        <>
          <CodeForm
            key={pendingEmail}
            prompt={`To change it to ${pendingEmail}, type in the code from the email to that address.`}
          />
          <ActionButton
            label="Keep my present email"
            variant="plain"
            action={() => api('cancelEmailChange', {})}
          />
        </>
      )}
      {sendsMail === false && (
        <Text color="muted">This server is not set up to send email, to you or to your clients.</Text>
      )}
    </StackScreen>
  );
}
