import type { Client } from '@wellness/core';
import type { ReactNode } from 'react';
import { useLinkTo } from '../../frame/useLinkTo';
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
  const linkTo = useLinkTo();
  const owes = balances.some(({ owedMinor }) => owedMinor > 0);
  return (
    <RowGroup>
      <ListRow
        {...words}
        leading={<IconDisc icon="credit-card" tone={owes ? 'warning' : 'accent'} />}
        {...linkTo('ClientMoney', { id })}
      />
    </RowGroup>
  );
}
