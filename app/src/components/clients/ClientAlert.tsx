import type { Client } from '@wellness/core';
import type { ReactNode } from 'react';
import { Icon } from '../ui/Icon';
import { Row } from '../ui/Layout';
import { Notice } from '../ui/Notice';
import { Text } from '../ui/Text';

interface Props {
  client?: Pick<Client, 'alert'>;
}

export function ClientAlert({ client }: Props): ReactNode {
  return <Notice message={client?.alert} tone="danger" icon="alert-triangle" />;
}

/** For inside a row or a button. A screen reader reads it with that, and is not interrupted by each. */
export function ClientAlertLine({ client, inFull }: Props & { inFull?: boolean }): ReactNode {
  if (!client?.alert) return null;
  return (
    <Row gap="xs">
      <Icon name="alert-triangle" color="danger" size={14} label="Alert" />
      <Text variant="label" color="danger" numberOfLines={inFull ? undefined : 2}>
        {client.alert}
      </Text>
    </Row>
  );
}
