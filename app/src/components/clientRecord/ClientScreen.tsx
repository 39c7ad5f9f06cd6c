import type { ReactNode } from 'react';
import { useAppSelector } from '../../redux/hooks';
import type { ScreenProps } from '../../types/navigation';
import { formatDate } from '../../utils/format/dates';
import { ContactButtons } from '../clients/ContactButtons';
import { OnlineButton } from '../forms/OnlineButton';
import { MissingScreen, StackScreen } from '../frame/screens';
import { ClientForms } from '../intake/ClientForms';
import { ClientMoneyRow } from '../ledger/ClientMoneyRow';
import { NotesTimeline } from '../notes/NotesTimeline';
import { UnfinishedNotes } from '../notes/UnfinishedNotes';
import { Card } from '../ui/Card';
import { Detail } from '../ui/Detail';
import { Column } from '../ui/Layout';
import { Text } from '../ui/Text';
import { ClientAppointments } from './ClientAppointments';

export function ClientScreen({ navigation, route }: ScreenProps<'Client'>): ReactNode {
  const { id } = route.params;
  const client = useAppSelector((state) => state.records.clients[id]);
  if (!client)
    return (
      <MissingScreen noun="client">
        <UnfinishedNotes />
      </MissingScreen>
    );
  const { fullName, phone, email, birthDate, preferences } = client;
  return (
    <StackScreen
      title="Client"
      actions={
        <OnlineButton
          label="Edit"
          variant="plain"
          onPress={() => navigation.navigate('EditClient', { id })}
        />
      }
    >
      <Column>
        <Text variant="display">{fullName}</Text>
        <OnlineButton
          label="Book"
          icon="calendar"
          onPress={() => navigation.navigate('NewAppointment', { clientId: id })}
        />
        <ContactButtons client={client} />
        {(phone ?? email ?? birthDate ?? preferences) && (
          <Card>
            <Detail label="Preferences" value={preferences} />
            <Detail label="Phone" value={phone} />
            <Detail
              label={client.messages ? 'Email' : 'Email (gets no emails about appointments)'}
              value={email}
            />
            <Detail label="Date of birth" value={birthDate && formatDate(birthDate)} />
          </Card>
        )}
      </Column>
      <ClientMoneyRow client={client} />
      <ClientForms client={client} />
      <NotesTimeline client={client} />
      <ClientAppointments clientId={id} />
    </StackScreen>
  );
}
