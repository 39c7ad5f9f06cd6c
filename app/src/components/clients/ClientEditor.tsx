import type { Client } from '@wellness/core';
import { useState, type ReactNode } from 'react';
import { selectRemainingClient } from '../../redux/clients/selectors';
import { useAppSelector } from '../../redux/hooks';
import type { ScreenProps } from '../../types/navigation';
import { FormScreen } from '../editing/FormScreen';
import { useLeaveGuard } from '../frame/LeaveGuard';
import { MissingScreen, StackScreen } from '../frame/screens';
import { Button } from '../ui/Button';
import { ClearableDateField } from '../ui/ClearableDateField';
import { EmptyState } from '../ui/EmptyState';
import { Column } from '../ui/Layout';
import { Notice } from '../ui/Notice';
import { TextField } from '../ui/TextField';
import { Toggle } from '../ui/Toggle';
import { ContactFields } from './ContactFields';
import { DeleteClientButton } from './DeleteClientButton';
import { useClientForm, type ClientForm } from './useClientForm';

interface Props {
  client?: Client;
  onSaved?: (client: Client) => void;
  children?: ReactNode;
}

/** Folded away for a new client, who needs only a name. */
function FurtherFields({ form, shown }: { form: ClientForm; shown: boolean }): ReactNode {
  const [wanted, setWanted] = useState(shown);
  if (!wanted)
    return (
      <Button
        label="Alert, address, emergency contact"
        icon="plus"
        variant="plain"
        onPress={() => setWanted(true)}
      />
    );
  return (
    <>
      <TextField
        label="Alert"
        hint="An allergy, a pregnancy. It stands out on each of their appointments."
        {...form.text('alert')}
      />
      <TextField label="Address" multiline autoComplete="off" {...form.text('address')} />
      <TextField
        label="Emergency contact"
        hint="A name and a phone number."
        autoComplete="off"
        {...form.text('emergencyContact')}
      />
    </>
  );
}

function ClientEditor({ client, onSaved, children }: Props): ReactNode {
  const form = useClientForm(client, { onSaved });
  return (
    <FormScreen title={client ? 'Edit client' : 'New client'} form={form} submitLabel="Save">
      <Column gap="lg">
        <ContactFields form={form} isNew={!client} />
        {client?.email && form.values.email.trim().toLowerCase() !== client.email ? (
          <Notice
            tone="info"
            icon="info"
            message={`Booking links that were emailed to ${client.email} will stop working.`}
          />
        ) : null}
        {form.values.email !== '' && (
          <Toggle
            label="Email about appointments"
            hint={
              client?.optedOut
                ? `${client.email} asked for no more emails, so ask before turning this on. Another address gets emails again.`
                : 'Confirmations, changes and reminders.'
            }
            value={form.values.messages}
            onChange={(messages) => form.set({ messages })}
          />
        )}
        <ClearableDateField
          label="Date of birth"
          error={form.errorOf('birthDate')}
          value={form.values.birthDate}
          onChange={(birthDate) => form.set({ birthDate })}
        />
        <TextField
          label="Preferences"
          multiline
          hint="Pressure, music, things to avoid. Never in an email or on a booking page."
          {...form.text('preferences')}
        />
        <FurtherFields form={form} shown={!!client} />
      </Column>
      {children}
    </FormScreen>
  );
}

export function NewClientScreen({ navigation }: ScreenProps<'NewClient'>): ReactNode {
  const { leave } = useLeaveGuard();
  return <ClientEditor onSaved={({ id }) => leave(() => navigation.replace('Client', { id }))} />;
}

function MergedAway({ client }: { client: Client }): ReactNode {
  return (
    <StackScreen title="Edit client">
      <EmptyState
        icon="git-merge"
        title="Merged"
        message={`This client has been merged into ${client.fullName}. Go back, and make your changes there.`}
      />
    </StackScreen>
  );
}

export function EditClientScreen({ route }: ScreenProps<'EditClient'>): ReactNode {
  const client = useAppSelector((state) => selectRemainingClient(state, route.params.id));
  if (!client) return <MissingScreen noun="client" />;
  // What was typed is about the record as it was, so it is not saved over the one that took it in.
  if (client.id !== route.params.id) return <MergedAway client={client} />;
  return (
    <ClientEditor client={client}>
      <DeleteClientButton client={client} />
    </ClientEditor>
  );
}
