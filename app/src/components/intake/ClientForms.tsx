import type { Client } from '@wellness/core';
import type { ReactNode } from 'react';

export function ClientForms(_props: { client: Client }): ReactNode {
  return null;
}
