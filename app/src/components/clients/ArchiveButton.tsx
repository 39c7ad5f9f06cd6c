import type { Client } from '@wellness/core';
import type { ReactNode } from 'react';
import { useApi } from '../../redux/hooks';
import { ActionButton } from '../editing/ActionButton';

interface Props {
  client: Client;
  label: string;
  onDone?: () => void;
}

/** Archives a client, or brings an archived one back. */
export function ArchiveButton({ client: { id, archived }, label, onDone }: Props): ReactNode {
  const api = useApi();
  return (
    <ActionButton
      label={label}
      icon={archived ? 'rotate-ccw' : 'archive'}
      variant="soft"
      action={() => api('updateClient', { id, archived: !archived }).then(onDone)}
    />
  );
}
