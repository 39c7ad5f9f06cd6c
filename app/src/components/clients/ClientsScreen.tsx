import { useNavigation } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';
import { selectClientsByLastVisit, selectClientsByName } from '../../redux/clients/selectors';
import { useAppSelector } from '../../redux/hooks';
import { AddButton } from '../frame/AddButton';
import { TabScreen } from '../frame/screens';
import { EmptyState } from '../ui/EmptyState';
import { LongList } from '../ui/LongList';
import { SearchBox } from '../ui/SearchBox';
import { Segments } from '../ui/Segments';
import { ClientRow, LastVisitRow } from './ClientRow';
import { useClientSearch } from './useClientSearch';

const ORDERS = [
  { value: 'name', label: 'By name' },
  { value: 'lastVisit', label: 'By last visit' },
] as const;

export function ClientsScreen(): ReactNode {
  const navigation = useNavigation();
  const [order, setOrder] = useState<'name' | 'lastVisit'>('name');
  const clients = useAppSelector(order === 'name' ? selectClientsByName : selectClientsByLastVisit);
  const { found, box } = useClientSearch(clients);
  const Row = order === 'name' ? ClientRow : LastVisitRow;
  return (
    <TabScreen
      title="Clients"
      ownScroll
      actions={<AddButton label="New client" onPress={() => navigation.navigate('NewClient')} />}
      toolbar={
        clients.length > 0 && (
          <>
            <SearchBox {...box} />
            <Segments label="Order" options={ORDERS} value={order} onChange={setOrder} />
          </>
        )
      }
    >
      <LongList
        items={found}
        keyOf={({ id }) => id}
        view={`${order} ${box.value}`}
        renderItem={(client) => (
          <Row client={client} onPress={() => navigation.navigate('Client', { id: client.id })} />
        )}
        empty={
          clients.length > 0 ? (
            <EmptyState
              icon="search"
              title="Nobody matches"
              message="Try part of the name, the last digits of the phone, or the start of the email."
            />
          ) : (
            <EmptyState
              icon="users"
              title="No clients yet"
              message="Add them with the + button, or as you book their first visit."
            />
          )
        }
      />
    </TabScreen>
  );
}
