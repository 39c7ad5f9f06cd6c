import {
  AMOUNT_IN,
  instantOf,
  reportPaymentsQuery,
  syncWindowStart,
  type DayRange,
  type PaymentFilter,
} from '@wellness/core';
import { useMemo, type ReactNode } from 'react';
import { useAppSelector } from '../../../redux/hooks';
import { selectPaymentsMatching } from '../../../redux/money/income/selectors';
import { useHistory } from '../../../redux/sync/history';
import type { ScreenProps } from '../../../types/navigation';
import { formatCount } from '../../../utils/format/amounts';
import { METHOD_NAMES } from '../../../utils/format/payments';
import { formatTotals } from '../../../utils/money/totals';
import { MissingScreen } from '../../frame/screens';
import { usePracticeClock } from '../../timePickers/usePracticeClock';
import { PaymentRow } from '../payments/PaymentRow';
import { CsvButton } from './CsvButton';
import { RowsScreen } from './RowsScreen';

const PART_NAMES = { received: 'Received', tips: 'Tips', tax: 'Tax', refunds: 'Refunds' };

function PaymentRows({ filter }: { filter: DayRange & PaymentFilter }): ReactNode {
  const { now, timeZone } = usePracticeClock();
  const { part, method, service, pack } = filter;
  // A payment is recorded on its day or later, so the device holds all those of recent days.
  const history = useHistory(
    'listReportPayments',
    instantOf(filter.from, 0, timeZone) < syncWindowStart(now) && filter,
  );
  const payments = useAppSelector((state) => selectPaymentsMatching(state, filter));
  const total = formatTotals(payments, (payment) =>
    payment.voidedAt ? 0 : AMOUNT_IN[part ?? 'received'](payment),
  );
  return (
    <RowsScreen
      title={
        service ?? pack ?? (method && METHOD_NAMES[method]) ?? (part ? PART_NAMES[part] : 'All receipts')
      }
      range={filter}
      noun="payments"
      rows={payments}
      renderRow={(payment) => <PaymentRow payment={payment} titledBy="client" part={part} />}
      total={`${total} · ${formatCount(payments.length, 'receipt')}`}
      history={history}
      download={<CsvButton route="exportPayments" query={filter} />}
    />
  );
}

export function PaymentRowsScreen({ route: { params } }: ScreenProps<'MoneyPayments'>): ReactNode {
  const filter = useMemo(() => reportPaymentsQuery.safeParse(params).data, [params]);
  return filter ? <PaymentRows filter={filter} /> : <MissingScreen noun="list" />;
}
