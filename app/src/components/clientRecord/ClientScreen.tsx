import type { Client } from '@wellness/core';
import type { ReactNode } from 'react';
import { selectRemainingClient } from '../../redux/clients/selectors';
import { useAppSelector } from '../../redux/hooks';
import type { ScreenProps } from '../../types/navigation';
import { ArchiveButton } from '../clients/ArchiveButton';
import { ClientAlert } from '../clients/ClientAlert';
import { ContactButtons } from '../clients/ContactButtons';
import { OnlineButton } from '../editing/OnlineButton';
import { ClientForms } from '../forms/ClientForms';
import { MissingScreen, StackScreen } from '../frame/screens';
import { ClientMoneyRow } from '../money/ledger/ClientMoneyRow';
import { NotesTimeline } from '../notes/NotesTimeline';
import { UnfinishedNotes } from '../notes/UnfinishedNotes';
import { Card } from '../ui/Card';
import { Detail } from '../ui/Detail';
import { Column } from '../ui/Layout';
import { Notice } from '../ui/Notice';
import { Text } from '../ui/Text';
import { ClientAppointments, NextVisit } from './ClientAppointments';
import { ContactDetails } from './ClientDetails';
import { describeAttendance } from './describeAttendance';
import { MoreActions } from './MoreActions';

function Heading({ client }: { client: Client }): ReactNode {
  return (
    <Column gap="xxs">
      <Text variant="display">{client.fullName}</Text>
      <Text variant="small" color="muted">
        {describeAttendance(client)}
      </Text>
    </Column>
  );
}

export function ClientScreen({ navigation, route }: ScreenProps<'Client'>): ReactNode {
  const client = useAppSelector((state) => selectRemainingClient(state, route.params.id));
  if (!client)
    return (
      <MissingScreen noun="client">
        <UnfinishedNotes />
      </MissingScreen>
    );
  const { id, archived, preferences } = client;
  return (
    <StackScreen
      title="Client"
      actions={
        <>
          <OnlineButton
            label="Edit"
            variant="plain"
            onPress={() => navigation.navigate('EditClient', { id })}
          />
          <MoreActions client={client} />
        </>
      }
    >
      <Column>
        <Heading client={client} />
        <Notice
          tone="neutral"
          icon="archive"
          message={archived && 'Archived. They return to your lists when they are booked again.'}
        >
          <ArchiveButton client={client} label="Bring back now" />
        </Notice>
        <ClientAlert client={client} />
        <NextVisit clientId={id} />
        <OnlineButton
          label="Book"
          icon="calendar"
          onPress={() => navigation.navigate('NewAppointment', { clientId: id })}
        />
        <ContactButtons client={client} />
        {!!preferences && (
          <Card>
            <Detail label="Preferences" value={preferences} />
          </Card>
        )}
      </Column>
      <ClientMoneyRow client={client} />
      <ClientForms client={client} />
      <NotesTimeline key={id} client={client} />
      <ContactDetails client={client} />
      <ClientAppointments clientId={id} />
    </StackScreen>
  );
}
