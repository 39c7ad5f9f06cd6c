import { useNavigation } from '@react-navigation/native';
import type { Client, IntakeForm } from '@wellness/core';
import { useEffect, useState, type ReactNode } from 'react';
import { callApi } from '../../redux/api';
import { selectLatestResponse } from '../../redux/forms/selectors';
import { useAppDispatch, useAppSelector, useOffline } from '../../redux/hooks';
import type { ScreenProps } from '../../types/navigation';
import { shareLink, SHARING } from '../../utils/device/shareLink';
import { ActionButton } from '../editing/ActionButton';
import { OnlineButton } from '../editing/OnlineButton';
import { MissingScreen, StackScreen } from '../frame/screens';
import { Button } from '../ui/Button';
import { EmptyState, Loading } from '../ui/EmptyState';
import { Column } from '../ui/Layout';
import { QrCode } from '../ui/QrCode';
import { Text } from '../ui/Text';

interface Props {
  client: Client;
  form: IntakeForm;
}

/** Asks the server for one link, and again on request or once the device is back online. */
function useFormLink(
  clientId: string,
  formId: string,
): { url?: string; failure?: string; retry: () => void } {
  const dispatch = useAppDispatch();
  const offline = useOffline();
  const [{ url, failure }, setOutcome] = useState<{ url?: string; failure?: string }>({});
  useEffect(() => {
    if (url || failure || offline) return;
    dispatch(callApi('createFormLink', { clientId, formId })).then(
      (link) => setOutcome((outcome) => (outcome.url ? outcome : { url: link.url })),
      ({ code, message }: { code?: string; message: string }) =>
        setOutcome((outcome) => ({
          ...outcome,
          failure: code === 'unreachable' ? 'The server could not be reached.' : message,
        })),
    );
  }, [clientId, formId, url, failure, offline, dispatch]);
  return {
    url,
    failure: offline ? 'A link can be made only while you are online.' : failure,
    retry: () => setOutcome({}),
  };
}

function Code({ client, form }: Props): ReactNode {
  const { url, failure, retry } = useFormLink(client.id, form.id);
  const [shared, setShared] = useState(false);
  if (!url && !failure) return <Loading />;
  if (!url)
    return (
      <EmptyState icon="cloud-off" title="No code yet" message={failure ?? ''}>
        <OnlineButton label="Try again" variant="soft" onPress={retry} />
      </EmptyState>
    );
  return (
    <Column gap="lg">
      <Column gap="xxs">
        <Text variant="title" centered>
          {form.name}
        </Text>
        <Text color="muted" centered>
          For {client.fullName}
        </Text>
      </Column>
      <QrCode text={url} label={`QR code for ${form.name}`} />
      <Text centered>Point your phone’s camera at the code.</Text>
      <Text selectable variant="small" color="muted" centered>
        {url}
      </Text>
      <ActionButton
        worksOffline
        label={shared ? SHARING.done : SHARING.label}
        icon={SHARING.icon}
        variant="soft"
        action={() => shareLink(url).then(() => setShared(true))}
      />
    </Column>
  );
}

function CodeUntilAnswered({ client, form }: Props): ReactNode {
  const navigation = useNavigation<ScreenProps<'FormCode'>['navigation']>();
  const latestId = useAppSelector((state) => selectLatestResponse(state, client.id, form.id)?.id);
  const [earlierId] = useState(latestId);
  if (!latestId || latestId === earlierId) return <Code client={client} form={form} />;
  return (
    <EmptyState icon="check" title="Answers received" message={`${client.fullName} · ${form.name}`}>
      <Button label="Read them" onPress={() => navigation.replace('FormResponse', { id: latestId })} />
    </EmptyState>
  );
}

/** A whole screen, since the client looks at it, and a sheet would leave the notes in view behind. */
export function FormCodeScreen({ route: { params } }: ScreenProps<'FormCode'>): ReactNode {
  const client = useAppSelector((state) => state.records.clients[params.clientId]);
  const form = useAppSelector((state) => state.records.forms[params.formId]);
  if (!client || !form) return <MissingScreen noun={client ? 'form' : 'client'} />;
  return (
    <StackScreen title="Scan to fill in">
      {/* A code is never left standing under another client's name. */}
      <CodeUntilAnswered key={client.id + form.id} client={client} form={form} />
    </StackScreen>
  );
}
