import { appointmentInput } from '@wellness/core';
import { useState, type ReactNode } from 'react';
import { selectClientsByLastVisit } from '../../redux/clients/selectors';
import { useApi, useAppSelector } from '../../redux/hooks';
import { selectCurrency } from '../../redux/practice/selectors';
import { newId } from '../../utils/device/newId';
import type { ClassEntry } from '../../utils/schedule/classEntries';
import { ClientRow } from '../clients/ClientRow';
import { ContactFields } from '../clients/ContactFields';
import { useClientForm } from '../clients/useClientForm';
import { useClientSearch } from '../clients/useClientSearch';
import { OnlineButton } from '../editing/OnlineButton';
import { SubmitButton } from '../editing/SubmitButton';
import { useForm } from '../editing/useForm';
import { WhoIsTold } from '../messages/WhoIsTold';
import { Button } from '../ui/Button';
import { RowGroup } from '../ui/Card';
import { Row } from '../ui/Layout';
import { Notice } from '../ui/Notice';
import { SearchBox } from '../ui/SearchBox';
import { Sheet } from '../ui/Sheet';
import { Text } from '../ui/Text';

const MAX_SHOWN = 5;

interface SheetProps {
  entry: ClassEntry;
  /** Every try sends it, so a lost reply cannot double the seat. */
  seatId: string;
  open: boolean;
  setOpen: (open: boolean) => void;
}

const isIn = ({ seats }: ClassEntry, clientId: string): boolean =>
  seats.some((seat) => seat.clientId === clientId);

function ClientSearch({ entry, onChoose }: { entry: ClassEntry; onChoose: (id: string) => void }): ReactNode {
  const { found, box } = useClientSearch(useAppSelector(selectClientsByLastVisit));
  // Unless they are searched for, those in the class would crowd out those who could join it.
  const offered = box.value === '' ? found.filter(({ id }) => !isIn(entry, id)) : found;
  return (
    <>
      <SearchBox {...box} />
      {offered.length > 0 ? (
        <RowGroup>
          {offered.slice(0, MAX_SHOWN).map((client) => (
            <ClientRow
              key={client.id}
              client={client}
              detail={isIn(entry, client.id) ? 'Already in this class' : undefined}
              onPress={() => onChoose(client.id)}
            />
          ))}
        </RowGroup>
      ) : (
        <Text color="muted">Nobody to add. Someone new joins with “Walk-in”.</Text>
      )}
      {offered.length > MAX_SHOWN && (
        <Text variant="small" color="muted">
          {offered.length - MAX_SHOWN} more. Type to narrow them down.
        </Text>
      )}
    </>
  );
}

function ClientSheet({ entry, seatId, open, setOpen }: SheetProps): ReactNode {
  const api = useApi();
  const { serviceId, startsAt } = entry;
  const priceMinor = useAppSelector((state) => state.records.services[serviceId]?.priceMinor ?? 0);
  const currency = useAppSelector(selectCurrency);
  const form = useForm({
    initial: { chosenId: '', notifyClient: true },
    schema: appointmentInput,
    toRequest: ({ chosenId, notifyClient }) => ({
      id: seatId,
      clientId: chosenId,
      serviceId,
      startsAt,
      notifyClient,
    }),
    submit: (seat) => api('createAppointment', seat),
    onFailure: () => setOpen(true),
  });
  const client = useAppSelector((state) => state.records.clients[form.values.chosenId]);
  return (
    <Sheet title="Add a client" open={open} onClose={() => setOpen(false)}>
      {client ? (
        <>
          <RowGroup>
            <ClientRow
              client={client}
              trailing={
                <Button
                  label="Change"
                  variant="plain"
                  disabled={form.submitting || form.unanswered}
                  onPress={() => form.set({ chosenId: '' })}
                />
              }
            />
          </RowGroup>
          <Notice
            tone="warning"
            message={isIn(entry, client.id) && 'They are already in this class. This takes a second place.'}
          />
          <WhoIsTold
            visits={[
              {
                ...entry,
                priceMinor,
                currency,
                cancelledBy: null,
                clientId: client.id,
                status: 'confirmed',
                movedFrom: null,
                source: 'practitioner',
              },
            ]}
            notify={form.values.notifyClient}
            onChange={(notifyClient) => form.set({ notifyClient })}
          />
          <SubmitButton form={form} label="Add to class" />
        </>
      ) : (
        <ClientSearch entry={entry} onChoose={(chosenId) => form.set({ chosenId })} />
      )}
    </Sheet>
  );
}

function WalkInSheet({ entry: { serviceId, startsAt }, seatId, open, setOpen }: SheetProps): ReactNode {
  const api = useApi();
  const form = useClientForm(undefined, {
    async onSaved({ id: clientId, fullName }) {
      await api('createAppointment', { id: seatId, clientId, serviceId, startsAt }).catch(
        ({ message }: Error) => {
          throw new Error(`${fullName} is saved as a client. Booking their place failed: ${message}`);
        },
      );
    },
    onFailure: () => setOpen(true),
  });
  return (
    <Sheet title="Add a walk-in" open={open} onClose={() => setOpen(false)}>
      <Text color="muted">A name is enough. They become a client, with a place in this class.</Text>
      <ContactFields form={form} isNew />
      <SubmitButton form={form} label="Add to class" />
    </Sheet>
  );
}

const SHEETS = { client: ClientSheet, walkIn: WalkInSheet };

export function AddToClass({ entry }: { entry: ClassEntry }): ReactNode {
  const [adding, setAdding] = useState<{ who: keyof typeof SHEETS; seatId: string }>();
  const [open, setOpen] = useState(false);
  // The seat's arrival ends the sheet, whether a reply brings it or, after a lost one, sync.
  const isSeated = useAppSelector((state) => !!adding && adding.seatId in state.records.appointments);
  const start = (who: keyof typeof SHEETS): void => {
    setAdding({ who, seatId: newId() });
    setOpen(true);
  };
  const AddSheet = SHEETS[adding?.who ?? 'client'];
  return (
    <>
      {entry.seats.length < entry.capacity ? (
        <Row wrap gap="sm">
          <OnlineButton grow label="Add client" icon="plus" variant="soft" onPress={() => start('client')} />
          <OnlineButton
            grow
            label="Walk-in"
            icon="user-plus"
            variant="soft"
            onPress={() => start('walkIn')}
          />
        </Row>
      ) : (
        <Text color="muted">This class is full. To add someone, give it more places with Edit.</Text>
      )}
      {adding && !isSeated && (
        <AddSheet key={adding.seatId} entry={entry} seatId={adding.seatId} open={open} setOpen={setOpen} />
      )}
    </>
  );
}
