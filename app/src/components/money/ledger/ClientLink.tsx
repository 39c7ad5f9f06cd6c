import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useAppSelector } from '../../../redux/hooks';
import { Avatar } from '../../ui/Badges';
import { ListRow } from '../../ui/ListRow';

export function ClientLink({ clientId }: { clientId: string | null }): ReactNode {
  const navigation = useNavigation();
  const client = useAppSelector((state) => state.records.clients[clientId ?? '']);
  if (!client) return <ListRow title="Deleted client" />;
  return (
    <ListRow
      leading={<Avatar name={client.fullName} />}
      title={client.fullName}
      onPress={() => navigation.navigate('Client', { id: client.id })}
    />
  );
}
