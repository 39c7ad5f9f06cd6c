import { useNavigation } from '@react-navigation/native';
import type { Client } from '@wellness/core';
import type { ReactNode } from 'react';
import { IconDisc } from '../../ui/Badges';
import { RowGroup } from '../../ui/Card';
import { ListRow } from '../../ui/ListRow';

interface Props {
  client: Client;
  title: string;
  detail: string;
}

/** Opens a client's payments and packs. */
export function BalanceRow({ client: { id, balances }, ...words }: Props): ReactNode {
  const navigation = useNavigation();
  const owes = balances.some(({ owedMinor }) => owedMinor > 0);
  return (
    <RowGroup>
      <ListRow
        {...words}
        leading={<IconDisc icon="credit-card" tone={owes ? 'warning' : 'accent'} />}
        onPress={() => navigation.navigate('ClientMoney', { id })}
      />
    </RowGroup>
  );
}
