import type { Client } from '@wellness/core';
import type { ReactNode } from 'react';
import { Avatar } from '../ui/Badges';
import { ListRow } from '../ui/ListRow';

interface Props {
  client: Client;
  detail?: string;
  trailing?: ReactNode;
  onPress?: () => void;
}

export function ClientRow({ client, detail, ...row }: Props): ReactNode {
  return (
    <ListRow
      leading={<Avatar name={client.fullName} />}
      title={client.fullName}
      detail={detail ?? client.phone ?? client.email}
      {...row}
    />
  );
}
