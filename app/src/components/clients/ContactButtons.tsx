import type { Client } from '@wellness/core';
import type { ReactNode } from 'react';
import { contact } from '../../utils/device/contact';
import { ActionButton } from '../editing/ActionButton';
import { Row } from '../ui/Layout';

const WAYS = [
  { way: 'call', field: 'phone', label: 'Call', icon: 'phone' },
  { way: 'text', field: 'phone', label: 'Text', icon: 'message-circle' },
  { way: 'email', field: 'email', label: 'Email', icon: 'mail' },
] as const;

export function ContactButtons({ client }: { client: Client }): ReactNode {
  if (!client.phone && !client.email) return null;
  return (
    <Row wrap gap="sm">
      {WAYS.map(({ way, field, ...look }) => {
        const address = client[field];
        return (
          address && (
            <ActionButton
              key={way}
              {...look}
              worksOffline
              grow
              variant="soft"
              action={() => contact(way, address)}
            />
          )
        );
      })}
    </Row>
  );
}
