import { AMOUNT_IN, isRefund, type Payment, type PaymentPart } from '@wellness/core';
import type { ReactNode } from 'react';
import { formatMoney } from '../../../utils/format/amounts';
import { formatRelativeDay } from '../../../utils/format/dates';
import { METHOD_NAMES } from '../../../utils/format/payments';
import { useLinkTo } from '../../frame/useLinkTo';
import { usePracticeClock } from '../../timePickers/usePracticeClock';
import { FigureRow } from './FigureRow';

interface Props {
  payment: Payment;
  /** What heads the row: whichever the list around it does not already say. */
  titledBy?: 'client' | 'item' | 'method';
  /** The part of it that the list adds up. */
  part?: PaymentPart;
}

export function PaymentRow({ payment, titledBy = 'item', part = 'received' }: Props): ReactNode {
  const linkTo = useLinkTo();
  const { today } = usePracticeClock();
  const { id, clientName, item, method, tipMinor, currency, paidOn, voidedAt } = payment;
  const names = [clientName ?? 'Deleted client', item, METHOD_NAMES[method]];
  const [title = '', ...others] = names.slice(['client', 'item', 'method'].indexOf(titledBy));
  const details = [
    voidedAt && 'Void',
    isRefund(payment) && 'Refund',
    payment.feeFor && 'Fee',
    formatRelativeDay(paidOn, today),
    ...others,
    part === 'received' && tipMinor !== 0 && `Tip ${formatMoney(tipMinor, currency)}`,
  ];
  return (
    <FigureRow
      title={title}
      detail={details.filter(Boolean).join(' · ')}
      figure={formatMoney(AMOUNT_IN[part](payment), currency)}
      isVoid={!!voidedAt}
      {...linkTo('Payment', { id })}
    />
  );
}
