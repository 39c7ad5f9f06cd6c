import type { Client } from '@wellness/core';
import type { ReactNode } from 'react';
import { useAppSelector } from '../../../redux/hooks';
import { selectPacksOfClient } from '../../../redux/money/ledger/selectors';
import { describeBalances } from '../../../utils/format/balances';
import { isUsable } from '../../../utils/format/packs';
import { nameOfPack } from '../../../utils/format/payments';
import { usePracticeClock } from '../../timePickers/usePracticeClock';
import { BalanceRow } from '../payments/BalanceRow';

export function ClientMoneyRow({ client }: { client: Client }): ReactNode {
  const { today } = usePracticeClock();
  const packs = useAppSelector((state) => selectPacksOfClient(state, client.id));
  const details = [
    describeBalances(client.balances),
    ...packs
      .filter((pack) => isUsable(pack, today))
      .map((pack) => `${nameOfPack(pack)}: ${pack.visitsLeft} left`),
  ];
  return (
    <BalanceRow client={client} title="Payments and packs" detail={details.filter(Boolean).join(' · ')} />
  );
}
