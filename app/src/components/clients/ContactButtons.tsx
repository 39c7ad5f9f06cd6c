import type { Client } from '@wellness/core';
import type { ReactNode } from 'react';
import { contact } from '../../utils/device/contact';
import { ActionButton } from '../forms/ActionButton';
import { Row } from '../ui/Layout';

export function ContactButtons({ client: { phone, email } }: { client: Client }): ReactNode {
  if (!phone && !email) return null;
  return (
    <Row wrap gap="sm">
      {phone && (
        <ActionButton
          worksOffline
          grow
          label="Call"
          icon="phone"
          variant="soft"
          action={() => contact('call', phone)}
        />
      )}
      {phone && (
        <ActionButton
          worksOffline
          grow
          label="Text"
          icon="message-circle"
          variant="soft"
          action={() => contact('text', phone)}
        />
      )}
      {email && (
        <ActionButton
          worksOffline
          grow
          label="Email"
          icon="mail"
          variant="soft"
          action={() => contact('email', email)}
        />
      )}
    </Row>
  );
}
