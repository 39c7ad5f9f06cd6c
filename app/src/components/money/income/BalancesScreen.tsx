import type { ReactNode } from 'react';
import { useAppSelector } from '../../../redux/hooks';
import { selectBalances, type ClientBalance } from '../../../redux/money/income/selectors';
import { describeBalance } from '../../../utils/format/balances';
import { formatTotals } from '../../../utils/money/totals';
import { ClientRow } from '../../clients/ClientRow';
import { StackScreen } from '../../frame/screens';
import { useLinkTo } from '../../frame/useLinkTo';
import { RowGroup } from '../../ui/Card';
import { EmptyState } from '../../ui/EmptyState';
import { ListRow } from '../../ui/ListRow';
import { LongList } from '../../ui/LongList';
import { Text } from '../../ui/Text';
import { CsvButton } from './CsvButton';

/** What is owed and what is in credit, of which either may be missing. */
function summaryOf(balances: ClientBalance[]): string[] {
  const totalOf = (sign: number): string =>
    formatTotals(
      balances.filter(({ owedMinor }) => sign * owedMinor > 0),
      ({ owedMinor }) => sign * owedMinor,
    );
  const [owed, credit] = [totalOf(1), totalOf(-1)];
  return [owed && `${owed} owed to you`, credit && `${credit} in credit`].filter(Boolean);
}

/** Today's debts and credit, which do not depend on the period shown. */
export function BalancesRow(): ReactNode {
  const linkTo = useLinkTo();
  const [title, credit] = summaryOf(useAppSelector(selectBalances));
  if (!title) return null;
  return (
    <RowGroup>
      <ListRow
        title={title}
        detail={['As of now', credit].filter(Boolean).join(' · ')}
        {...linkTo('MoneyBalances')}
      />
    </RowGroup>
  );
}

export function BalancesScreen(): ReactNode {
  const linkTo = useLinkTo();
  const balances = useAppSelector(selectBalances);
  const hasAny = balances.length > 0;
  return (
    <StackScreen
      title="Who owes what"
      ownScroll
      toolbar={hasAny && <Text variant="strong">{summaryOf(balances).join(' · ')}</Text>}
      footer={hasAny && <CsvButton route="exportBalances" query={{}} />}
    >
      <LongList
        items={balances}
        keyOf={({ client, currency }) => client.id + currency}
        renderItem={(balance) => (
          <ClientRow
            client={balance.client}
            detail={describeBalance(balance)}
            {...linkTo('ClientMoney', { id: balance.client.id })}
          />
        )}
        empty={
          <EmptyState icon="check" title="All settled" message="Nobody owes you anything, or is in credit." />
        }
      />
    </StackScreen>
  );
}
