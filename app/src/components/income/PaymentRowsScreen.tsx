import { useNavigation } from '@react-navigation/native';
import {
  AMOUNT_IN,
  instantOf,
  reportPaymentsQuery,
  syncWindowStart,
  type DayRange,
  type Payment,
  type PaymentFilter,
  type PaymentPart,
} from '@wellness/core';
import { useMemo, type ReactNode } from 'react';
import { useAppSelector } from '../../redux/hooks';
import { selectPaymentsMatching } from '../../redux/income/selectors';
import { useHistory } from '../../redux/sync/history';
import type { ScreenProps } from '../../types/navigation';
import { formatCount, formatMoney } from '../../utils/format/amounts';
import { formatRelativeDay } from '../../utils/format/dates';
import { METHOD_NAMES } from '../../utils/format/payments';
import { usePracticeClock } from '../calendar/usePracticeClock';
import { MissingScreen } from '../frame/screens';
import { PaymentRow } from '../payments/PaymentRow';
import { CsvButton } from './CsvButton';
import { FigureRow } from './FigureRow';
import { RowsScreen } from './RowsScreen';
import { formatTotals } from '../../utils/payments/totals';

const PART_NAMES = { received: 'Received', tips: 'Tips', tax: 'Tax', refunds: 'Refunds' };

/** Shows only the part of a payment that is being added up. */
function PartRow({ payment, part }: { payment: Payment; part: PaymentPart }): ReactNode {
  const navigation = useNavigation();
  const { today } = usePracticeClock();
  const { id, clientName, paidOn, item, method, currency } = payment;

  return (
    <FigureRow
      title={clientName ?? 'Deleted client'}
      detail={[formatRelativeDay(paidOn, today), item, METHOD_NAMES[method]].join(' · ')}
      figure={formatMoney(AMOUNT_IN[part](payment), currency)}
      onPress={() => navigation.navigate('Payment', { id })}
    />
  );
}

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
      renderRow={(payment) =>
        part && part !== 'received' ? (
          <PartRow payment={payment} part={part} />
        ) : (
          <PaymentRow payment={payment} titledBy="client" />
        )
      }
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
