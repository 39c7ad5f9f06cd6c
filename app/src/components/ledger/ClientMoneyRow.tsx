import { useNavigation } from '@react-navigation/native';
import type { Client } from '@wellness/core';
import type { ReactNode } from 'react';
import { useAppSelector } from '../../redux/hooks';
import { selectPacksOfClient } from '../../redux/ledger/selectors';
import { describeBalances } from '../../utils/format/balances';
import { isUsable } from '../../utils/format/packs';
import { nameOfPack } from '../../utils/format/payments';
import { usePracticeClock } from '../calendar/usePracticeClock';
import { IconDisc } from '../ui/Badges';
import { RowGroup } from '../ui/Card';
import { ListRow } from '../ui/ListRow';

export function ClientMoneyRow({ client: { id, balances } }: { client: Client }): ReactNode {
  const navigation = useNavigation();
  const { today } = usePracticeClock();
  const packs = useAppSelector((state) => selectPacksOfClient(state, id));
  const details = [
    describeBalances(balances),
    ...packs
      .filter((pack) => isUsable(pack, today))
      .map((pack) => `${nameOfPack(pack)}: ${pack.visitsLeft} left`),
  ];
  return (
    <RowGroup>
      <ListRow
        leading={
          <IconDisc
            icon="credit-card"
            tone={balances.some(({ owedMinor }) => owedMinor > 0) ? 'warning' : 'accent'}
          />
        }
        title="Payments and packs"
        detail={details.filter(Boolean).join(' · ')}
        onPress={() => navigation.navigate('ClientMoney', { id })}
      />
    </RowGroup>
  );
}
