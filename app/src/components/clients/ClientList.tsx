import { useNavigation } from '@react-navigation/native';
import { useState, type ComponentType, type PropsWithChildren, type ReactNode } from 'react';
import {
  selectArchivedClients,
  selectClientsByLastVisit,
  selectClientsByName,
} from '../../redux/clients/selectors';
import { useAppSelector } from '../../redux/hooks';
import { OnlineButton } from '../editing/OnlineButton';
import { AddButton } from '../frame/AddButton';
import { useLinkTo } from '../frame/useLinkTo';
import { EmptyState } from '../ui/EmptyState';
import { LongList } from '../ui/LongList';
import type { ScreenLayout } from '../ui/Screen';
import { SearchBox } from '../ui/SearchBox';
import { Segments } from '../ui/Segments';
import { ClientRow, LastVisitRow } from './ClientRow';
import { useClientSearch } from './useClientSearch';

const ORDERS = [
  { value: 'name', label: 'By name' },
  { value: 'lastVisit', label: 'By last visit' },
] as const;
const WITH_ARCHIVE = [...ORDERS, { value: 'archived', label: 'Archived' }] as const;

const LISTS = {
  name: selectClientsByName,
  lastVisit: selectClientsByLastVisit,
  archived: selectArchivedClients,
};

export function NobodyMatches(): ReactNode {
  return (
    <EmptyState
      icon="search"
      title="Nobody matches"
      message="Try part of the name or email, or the last digits of the phone."
    />
  );
}

function NoClients({ hasArchived }: { hasArchived: boolean }): ReactNode {
  const navigation = useNavigation();
  if (hasArchived)
    return (
      <EmptyState
        icon="archive"
        title="Everyone is archived"
        message="They return when they are booked again."
      />
    );
  return (
    <EmptyState
      icon="users"
      title="No clients yet"
      message="Add them with the + button, or as you book their first visit."
    >
      <OnlineButton
        label="Import from a file"
        icon="upload"
        variant="soft"
        onPress={() => navigation.navigate('Import')}
      />
    </EmptyState>
  );
}

interface Props {
  Frame: ComponentType<PropsWithChildren<ScreenLayout>>;
  openId?: string;
  onOpen: (id: string) => void;
  onAdd: () => void;
}

/** A tab of its own on a phone, and a pane beside the open client in a wide window. */
export function ClientList({ Frame, openId, onOpen, onAdd }: Props): ReactNode {
  const [chosen, setChosen] = useState<keyof typeof LISTS>('name');
  const hasArchived = useAppSelector((state) => selectArchivedClients(state).length > 0);
  const order = chosen === 'archived' && !hasArchived ? 'name' : chosen;
  const clients = useAppSelector(LISTS[order]);
  const { found, box } = useClientSearch(clients);
  const linkTo = useLinkTo();
  const hasAny = clients.length > 0 || hasArchived;
  const Row = order === 'name' ? ClientRow : LastVisitRow;
  return (
    <Frame
      title="Clients"
      ownScroll
      actions={<AddButton label="New client" onPress={onAdd} />}
      toolbar={
        hasAny && (
          <>
            <SearchBox {...box} />
            <Segments
              label="Order"
              options={hasArchived ? WITH_ARCHIVE : ORDERS}
              value={order}
              onChange={setChosen}
            />
          </>
        )
      }
    >
      <LongList
        items={found}
        keyOf={({ id }) => id}
        view={`${order} ${box.value}`}
        renderItem={(client) => (
          <Row
            client={client}
            isOpen={client.id === openId}
            href={linkTo('Client', { id: client.id }).href}
            onPress={() => onOpen(client.id)}
          />
        )}
        empty={hasAny && box.value !== '' ? <NobodyMatches /> : <NoClients hasArchived={hasArchived} />}
      />
    </Frame>
  );
}
