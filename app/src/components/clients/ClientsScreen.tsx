import { useNavigation } from '@react-navigation/native';
import { FlashList } from '@shopify/flash-list';
import type { ReactNode } from 'react';
import { selectClientsByName } from '../../redux/clients/selectors';
import { useAppSelector } from '../../redux/hooks';
import { TabScreen } from '../navigation/screens';
import { Button, IconButton } from '../ui/Button';
import { Divider } from '../ui/Card';
import { EmptyState } from '../ui/EmptyState';
import { ClientRow } from './ClientRow';

export function ClientsScreen(): ReactNode {
  const navigation = useNavigation();
  const clients = useAppSelector(selectClientsByName);
  const addClient = (): void => navigation.navigate('NewClient');
  return (
    <TabScreen
      title="Clients"
      ownScroll
      actions={<IconButton label="New client" icon="plus" variant="primary" onPress={addClient} />}
    >
      <FlashList
        data={clients}
        keyExtractor={({ id }) => id}
        maintainVisibleContentPosition={{ disabled: true }}
        ItemSeparatorComponent={Divider}
        renderItem={({ item }) => <ClientRow client={item} />}
        ListEmptyComponent={
          <EmptyState
            icon="users"
            title="No clients yet"
            message="Add them here, or as you book their first visit."
          >
            <Button label="Add client" icon="plus" onPress={addClient} />
          </EmptyState>
        }
      />
    </TabScreen>
  );
}
