import type { DayRange, IncomeReport } from '@wellness/core';
import { useState, type ReactNode } from 'react';
import { useAppSelector } from '../../../redux/hooks';
import { useIncomeReport, type ReportState } from '../../../redux/money/income/report';
import { selectRecordsMoney } from '../../../redux/money/income/selectors';
import type { ScreenProps } from '../../../types/navigation';
import { formatMoney } from '../../../utils/format/amounts';
import { formatMoment } from '../../../utils/format/dates';
import { StackScreen } from '../../frame/screens';
import { useLinkTo } from '../../frame/useLinkTo';
import { faultOfRange, RangeFields } from '../../timePickers/RangeFields';
import { usePracticeClock } from '../../timePickers/usePracticeClock';
import { Button } from '../../ui/Button';
import { Card, RowGroup } from '../../ui/Card';
import { Chips } from '../../ui/Chips';
import { EmptyState, Loading } from '../../ui/EmptyState';
import { ListRow } from '../../ui/ListRow';
import { Notice } from '../../ui/Notice';
import { useNow } from '../../ui/useNow';
import { BalancesRow } from './BalancesScreen';
import { IncomeSections } from './IncomeSections';
import { PeriodChooser } from './PeriodChooser';
import { usePeriod } from './usePeriod';
import { VisitSection } from './VisitSection';

function NothingReceived(): ReactNode {
  const recordsMoney = useAppSelector(selectRecordsMoney);
  return (
    <Card>
      <EmptyState
        icon="bar-chart-2"
        title="Nothing received"
        message={
          recordsMoney
            ? 'No payment counts on these days.'
            : 'When you mark a visit completed, say how it was paid. It is then counted here.'
        }
      />
    </Card>
  );
}

interface FiguresProps {
  report: IncomeReport;
  range: DayRange;
  currency?: string;
  setCurrency: (currency: string) => void;
}

function Figures({ report: { items, visits }, range, currency, setCurrency }: FiguresProps): ReactNode {
  const linkTo = useLinkTo();
  const recordsMoney = useAppSelector(selectRecordsMoney);

  const income = items.find((each) => each.currency === currency) ?? items[0];
  const options = items.map((each) => ({
    value: each.currency,
    label: each.currency,
    detail: formatMoney(each.receivedMinor, each.currency),
  }));
  return (
    <>
      {items.length > 1 && (
        <Chips label="Currency" options={options} value={income?.currency} onChange={setCurrency} />
      )}
      {income ? <IncomeSections income={income} range={range} /> : <NothingReceived />}
      <VisitSection visits={visits} range={range} />
      {(recordsMoney || !!income) && (
        <RowGroup>
          <ListRow
            title="All receipts"
            detail="With refunds and voids, to read or download"
            {...linkTo('MoneyPayments', range)}
          />
        </RowGroup>
      )}
    </>
  );
}

function Trouble({ totalled, trouble }: ReportState): ReactNode {
  const { timeZone, today } = usePracticeClock();
  if (!trouble) return totalled ? null : <Loading />;
  const next = trouble === 'offline' ? 'They load once you are online.' : 'Trying again…';
  const message = totalled
    ? `These totals may be out of date. Last updated: ${formatMoment(totalled.at, timeZone, today)}.`
    : `The totals could not be loaded. ${next}`;
  return <Notice tone="neutral" icon="cloud-off" message={message} />;
}

export function MoneyScreen(props: ScreenProps<'Money'>): ReactNode {
  const period = usePeriod(props);
  const [currency, setCurrency] = useState<string>();
  const range = faultOfRange(period.range) ? undefined : period.range;
  const state = useIncomeReport(range, useNow());
  return (
    <StackScreen title="Money" toolbar={<PeriodChooser {...period} />}>
      {period.kind === 'range' && <RangeFields range={period.range} onChange={period.setRange} />}
      <BalancesRow />
      {range && <Trouble {...state} />}
      {range && state.totalled && (
        <Figures report={state.totalled.report} range={range} currency={currency} setCurrency={setCurrency} />
      )}
      {period.kind === 'year' && (
        <Button
          label="Change when the tax year starts"
          variant="plain"
          onPress={() => props.navigation.navigate('PaymentSettings')}
        />
      )}
    </StackScreen>
  );
}
