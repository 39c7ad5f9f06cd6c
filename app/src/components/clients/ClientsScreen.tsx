import { useNavigation } from '@react-navigation/native';
import { dateAt, type Client } from '@wellness/core';
import { useState, type ReactNode } from 'react';
import { selectClientsByLastVisit, selectClientsByName } from '../../redux/clients/selectors';
import { useAppSelector } from '../../redux/hooks';
import { formatRelativeDay } from '../../utils/format/dates';
import { usePracticeClock } from '../calendar/usePracticeClock';
import { AddButton } from '../frame/AddButton';
import { TabScreen } from '../frame/screens';
import { EmptyState } from '../ui/EmptyState';
import { LongList } from '../ui/LongList';
import { SearchBox } from '../ui/SearchBox';
import { Segments } from '../ui/Segments';
import { ClientRow } from './ClientRow';
import { useClientSearch } from './useClientSearch';

const ORDERS = [
  { value: 'name', label: 'By name' },
  { value: 'lastVisit', label: 'By last visit' },
] as const;

export function ClientsScreen(): ReactNode {
  const navigation = useNavigation();
  const { today, timeZone } = usePracticeClock();
  const [order, setOrder] = useState<'name' | 'lastVisit'>('name');
  const clients = useAppSelector(order === 'name' ? selectClientsByName : selectClientsByLastVisit);
  const { found, box } = useClientSearch(clients);
  const lastVisitOf = ({ lastVisitAt }: Client): string =>
    lastVisitAt
      ? `Last visit: ${formatRelativeDay(dateAt(Date.parse(lastVisitAt), timeZone), today)}`
      : 'No visits yet';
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
          <ClientRow
            client={client}
            detail={order === 'name' ? undefined : lastVisitOf(client)}
            onPress={() => navigation.navigate('Client', { id: client.id })}
          />
        )}
        empty={
          clients.length > 0 ? (
            <EmptyState
              icon="search"
              title="Nobody matches"
              message="Try part of the name, or the last digits of the phone."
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
