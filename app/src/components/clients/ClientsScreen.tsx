import type { ReactNode } from 'react';
import type { TabProps } from '../../types/navigation';
import { TabScreen } from '../frame/screens';
import { EmptyState } from '../ui/EmptyState';
import { useWindowFits } from '../ui/useWindowFits';
import { ClientList } from './ClientList';

export function ClientsScreen({ navigation }: TabProps<'Clients'>): ReactNode {
  // The list then stands beside this screen.
  if (useWindowFits('twoPanes'))
    return (
      <TabScreen>
        <EmptyState
          icon="user"
          title="No client is open"
          message="Their visits, notes and payments show here."
        />
      </TabScreen>
    );
  return (
    <ClientList
      Frame={TabScreen}
      onOpen={(id) => navigation.navigate('Client', { id })}
      onAdd={() => navigation.navigate('NewClient')}
    />
  );
}
