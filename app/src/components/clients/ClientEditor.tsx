import type { Client } from '@wellness/core';
import type { ReactNode } from 'react';
import { useAppDispatch, useAppSelector } from '../../redux/hooks';
import { countUnsentNotes } from '../../redux/notes/selectors';
import { deleteClient } from '../../redux/notes/thunks';
import type { ScreenProps } from '../../types/navigation';
import { formatCount } from '../../utils/format/amounts';
import { FormScreen } from '../forms/FormScreen';
import { RemoveButton } from '../forms/RemoveButton';
import { useLeaveGuard } from '../frame/LeaveGuard';
import { MissingScreen } from '../frame/screens';
import { Button } from '../ui/Button';
import { Column, Row } from '../ui/Layout';
import { Notice } from '../ui/Notice';
import { PickerField } from '../ui/PickerField';
import { TextField } from '../ui/TextField';
import { Toggle } from '../ui/Toggle';
import { ContactFields } from './ContactFields';
import { useClientForm } from './useClientForm';

interface Props {
  client?: Client;
  onSaved?: (client: Client) => void;
  children?: ReactNode;
}

function ClientEditor({ client, onSaved, children }: Props): ReactNode {
  const form = useClientForm(client, { onSaved });
  const { birthDate } = form.values;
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
              client?.messages === false
                ? 'You or the client turned this off. Ask them before turning it on.'
                : 'Confirmations, changes and reminders.'
            }
            value={form.values.messages}
            onChange={(messages) => form.set({ messages })}
          />
        )}
        <Row style={{ alignItems: 'flex-end' }}>
          <PickerField
            grow
            mode="date"
            label="Date of birth"
            error={form.errorOf('birthDate')}
            value={birthDate}
            onChange={(date) => form.set({ birthDate: date })}
          />
          {birthDate !== '' && (
            <Button
              label="Clear"
              fullLabel="Clear date of birth"
              variant="plain"
              onPress={() => form.set({ birthDate: '' })}
            />
          )}
        </Row>
        <TextField
          label="Preferences"
          multiline
          hint="Pressure, allergies, things to avoid. Only you see this."
          {...form.text('preferences')}
        />
      </Column>
      {children}
    </FormScreen>
  );
}

export function NewClientScreen({ navigation }: ScreenProps<'NewClient'>): ReactNode {
  const { leave } = useLeaveGuard();
  return <ClientEditor onSaved={({ id }) => leave(() => navigation.replace('Client', { id }))} />;
}

export function EditClientScreen({ navigation, route }: ScreenProps<'EditClient'>): ReactNode {
  const dispatch = useAppDispatch();
  const unsent = useAppSelector((state) => countUnsentNotes(state, route.params.id));
  const client = useAppSelector((state) => state.records.clients[route.params.id]);
  if (!client) return <MissingScreen noun="client" />;
  const message = [
    `This erases their details and ${formatCount(client.noteCount + unsent, 'note')}, and cannot be undone.`,
    'Their past appointments stay, as “Deleted client”, without your notes on them, their own notes or reasons for cancelling.',
    'Their links to bookings stop working.',
  ].join(' ');
  return (
    <ClientEditor client={client}>
      <RemoveButton
        label="Delete client"
        question={{ title: `Delete ${client.fullName}?`, message }}
        remove={() => dispatch(deleteClient(client.id))}
        onRemoved={() => navigation.popToTop()}
      />
    </ClientEditor>
  );
}
