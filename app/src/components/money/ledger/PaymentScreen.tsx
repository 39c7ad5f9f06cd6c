import { dateAt, isRefund, type Payment } from '@wellness/core';
import type { ReactNode } from 'react';
import { useApi, useAppSelector } from '../../../redux/hooks';
import { useHistory } from '../../../redux/sync/history';
import type { ScreenProps } from '../../../types/navigation';
import { formatMoney } from '../../../utils/format/amounts';
import { formatDate } from '../../../utils/format/dates';
import { describePayment, METHOD_NAMES } from '../../../utils/format/payments';
import { ActionButton } from '../../editing/ActionButton';
import { HistoryNotice } from '../../frame/HistoryNotice';
import { MissingScreen, StackScreen } from '../../frame/screens';
import { useLinkTo } from '../../frame/useLinkTo';
import { usePracticeClock } from '../../timePickers/usePracticeClock';
import { IconDisc } from '../../ui/Badges';
import { Card, RowGroup } from '../../ui/Card';
import { Detail } from '../../ui/Detail';
import { Column } from '../../ui/Layout';
import { ListRow } from '../../ui/ListRow';
import { Notice } from '../../ui/Notice';
import { Text } from '../../ui/Text';
import { ReceiptButtons } from '../receipts/ReceiptButtons';
import { ClientLink } from './ClientLink';

function PaymentDetail({ payment }: { payment: Payment }): ReactNode {
  const api = useApi();
  const linkTo = useLinkTo();
  const { timeZone } = usePracticeClock();
  const { id, appointmentId, packId, currency, voidedAt, tipMinor, taxName, taxRate } = payment;
  const noun = isRefund(payment) ? 'refund' : 'payment';
  const money = (minor: number): string => formatMoney(Math.abs(minor), currency);
  return (
    <StackScreen title={isRefund(payment) ? 'Refund' : 'Payment'}>
      <Column>
        <Column gap="xxs">
          <Text variant="display" style={!!voidedAt && { textDecorationLine: 'line-through' }}>
            {money(payment.amountMinor + tipMinor)}
          </Text>
          <Text color="muted">
            {METHOD_NAMES[payment.method]} · {formatDate(payment.paidOn)}
          </Text>
        </Column>
        <Notice
          tone="warning"
          icon="slash"
          message={
            voidedAt &&
            `Voided on ${formatDate(dateAt(Date.parse(voidedAt), timeZone))}. It counts in no balance or total.`
          }
        />
        <RowGroup>
          <ClientLink clientId={payment.clientId} />
          <ListRow
            leading={<IconDisc icon={packId ? 'layers' : 'calendar'} />}
            title={payment.item}
            detail={payment.visitOn ? formatDate(payment.visitOn) : 'Pack'}
            {...linkTo(packId ? 'Pack' : 'Appointment', { id: packId ?? appointmentId ?? '' })}
          />
        </RowGroup>
        <Card>
          <Detail label="Receipt number" value={String(payment.receiptNumber)} />
          <Detail label="Of which tip" value={tipMinor === 0 ? null : money(tipMinor)} />
          <Detail label={`Of which ${taxName} at ${taxRate}%`} value={taxName && money(payment.taxMinor)} />
        </Card>
      </Column>
      <ReceiptButtons payment={payment} />
      {!voidedAt && (
        <ActionButton
          label={`Void this ${noun}`}
          icon="slash"
          variant="danger"
          question={{
            title: `Void this ${noun}?`,
            message: `${describePayment(payment, currency)} will no longer count, and its receipt is marked void. This is for a mistake, and cannot be undone.${noun === 'payment' ? ' If you gave money back, record a refund instead.' : ''}`,
            yes: 'Yes, void it',
            destructive: true,
          }}
          action={() => api('voidPayment', { id })}
        />
      )}
    </StackScreen>
  );
}

export function PaymentScreen({ route }: ScreenProps<'Payment'>): ReactNode {
  const { id } = route.params;
  const payment = useAppSelector((state) => state.records.payments[id]);
  const history = useHistory('getPayment', !payment && { id });
  if (payment) return <PaymentDetail key={id} payment={payment} />;
  if (history === 'complete') return <MissingScreen noun="payment" />;
  return (
    <StackScreen title="Payment">
      <HistoryNotice status={history} noun="payments" />
    </StackScreen>
  );
}
