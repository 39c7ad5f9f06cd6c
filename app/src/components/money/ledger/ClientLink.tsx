import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { selectClientName } from '../../../redux/appointments/selectors';
import { useAppSelector } from '../../../redux/hooks';
import { Avatar } from '../../ui/Badges';
import { ListRow } from '../../ui/ListRow';

export function ClientLink({ clientId }: { clientId: string | null }): ReactNode {
  const navigation = useNavigation();
  const client = useAppSelector((state) => state.records.clients[clientId ?? '']);
  const name = useAppSelector((state) => selectClientName(state, clientId));
  if (!client) return <ListRow title={name} />;
  return (
    <ListRow
      leading={<Avatar name={client.fullName} />}
      title={client.fullName}
      onPress={() => navigation.navigate('Client', { id: client.id })}
    />
  );
}
