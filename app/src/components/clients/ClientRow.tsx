import type { Client } from '@wellness/core';
import type { ReactNode } from 'react';
import { Avatar } from '../ui/Badges';
import { ListRow } from '../ui/ListRow';

interface Props {
  client: Client;
  trailing?: ReactNode;
  onPress?: () => void;
}

export function ClientRow({ client, ...row }: Props): ReactNode {
  return (
    <ListRow
      leading={<Avatar name={client.fullName} />}
      title={client.fullName}
      detail={client.phone ?? client.email}
      {...row}
    />
  );
}
