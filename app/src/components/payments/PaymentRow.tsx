import { useNavigation } from '@react-navigation/native';
import { isRefund, type Payment } from '@wellness/core';
import type { ReactNode } from 'react';
import { formatMoney } from '../../utils/format/amounts';
import { formatRelativeDay } from '../../utils/format/dates';
import { METHOD_NAMES } from '../../utils/format/payments';
import { usePracticeClock } from '../calendar/usePracticeClock';
import { ListRow } from '../ui/ListRow';
import { Text } from '../ui/Text';

interface Props {
  payment: Payment;
  /** What heads the row: whichever the list around it does not already say. */
  titledBy?: 'client' | 'item' | 'method';
}

export function PaymentRow({ payment, titledBy = 'item' }: Props): ReactNode {
  const navigation = useNavigation();
  const { today } = usePracticeClock();
  const { id, clientName, item, method, amountMinor, tipMinor, currency, paidOn, voidedAt } = payment;
  const names = [clientName ?? 'Deleted client', item, METHOD_NAMES[method]];
  const [title = '', ...others] = names.slice(['client', 'item', 'method'].indexOf(titledBy));
  const details = [
    voidedAt && 'Void',
    isRefund(payment) && 'Refund',
    payment.feeFor && 'Fee',
    formatRelativeDay(paidOn, today),
    ...others,
    tipMinor !== 0 && `Tip ${formatMoney(tipMinor, currency)}`,
  ];
  return (
    <ListRow
      title={title}
      detail={details.filter(Boolean).join(' · ')}
      trailing={
        <Text
          variant="strong"
          color={voidedAt ? 'muted' : 'text'}
          style={!!voidedAt && { textDecorationLine: 'line-through' }}
        >
          {formatMoney(amountMinor, currency)}
        </Text>
      }
      onPress={() => navigation.navigate('Payment', { id })}
    />
  );
}
