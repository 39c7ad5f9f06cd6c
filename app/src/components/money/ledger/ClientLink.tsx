import type { ReactNode } from 'react';
import { selectClientName } from '../../../redux/appointments/selectors';
import { useAppSelector } from '../../../redux/hooks';
import { useLinkTo } from '../../frame/useLinkTo';
import { Avatar } from '../../ui/Badges';
import { ListRow } from '../../ui/ListRow';

export function ClientLink({ clientId }: { clientId: string | null }): ReactNode {
  const linkTo = useLinkTo();
  const client = useAppSelector((state) => state.records.clients[clientId ?? '']);
  const name = useAppSelector((state) => selectClientName(state, clientId));
  if (!client) return <ListRow title={name} />;
  return (
    <ListRow
      leading={<Avatar name={client.fullName} />}
      title={client.fullName}
      {...linkTo('Client', { id: client.id })}
    />
  );
}
