import type { Client } from '@wellness/core';
import type { ReactNode } from 'react';
import { Notice } from '../ui/Notice';

export function ClientAlert({ client }: { client?: Pick<Client, 'alert'> }): ReactNode {
  return <Notice message={client?.alert} tone="danger" icon="alert-triangle" />;
}
