import { type ReactNode } from 'react';
import { selectClientsByLastVisit } from '../../redux/clients/selectors';
import { useAppSelector } from '../../redux/hooks';
import { ClientRow } from '../clients/ClientRow';
import { NewClientButton } from '../clients/NewClientButton';
import { useClientSearch } from '../clients/useClientSearch';
import { Button } from '../ui/Button';
import { RowGroup, Section } from '../ui/Card';
import { FieldError } from '../ui/Field';
import { SearchBox } from '../ui/SearchBox';
import { Text } from '../ui/Text';

const MAX_SHOWN = 4;

interface Props {
  clientId: string;
  error?: string;
  onChange: (clientId: string) => void;
}

function ClientSearch({ error, onChange }: Props): ReactNode {
  const clients = useAppSelector(selectClientsByLastVisit);
  const { found, box } = useClientSearch(clients);
  const query = box.value;
  return (
    <Section title="Client" required action={<NewClientButton query={query} onCreated={onChange} />}>
      {clients.length > 0 && <SearchBox {...box} />}
      {found.length > 0 ? (
        <RowGroup>
          {found.slice(0, MAX_SHOWN).map((client) => (
            <ClientRow key={client.id} client={client} onPress={() => onChange(client.id)} />
          ))}
        </RowGroup>
      ) : (
        <Text color="muted">
          {clients.length > 0 ? 'Nobody matches.' : 'No clients yet.'} Add them with “New client”.
        </Text>
      )}
      {query !== '' && found.length > MAX_SHOWN && (
        <Text variant="small" color="muted">
          {found.length - MAX_SHOWN} more match. Keep typing to narrow them down.
        </Text>
      )}
      <FieldError error={error} />
    </Section>
  );
}

export function ClientChooser(props: Props): ReactNode {
  const client = useAppSelector((state) => state.records.clients[props.clientId]);
  if (!client) return <ClientSearch {...props} />;
  return (
    <Section title="Client" required>
      <RowGroup>
        <ClientRow
          client={client}
          trailing={<Button label="Change" variant="plain" onPress={() => props.onChange('')} />}
        />
      </RowGroup>
      <FieldError error={props.error} />
    </Section>
  );
}
