import { owedForPack, paymentInput, type Payment, type PaymentMethod } from '@wellness/core';
import pickBy from 'lodash/pickBy';
import sumBy from 'lodash/sumBy';
import { useState } from 'react';
import { useAppDispatch, useAppSelector } from '../../../redux/hooks';
import {
  selectAccountOf,
  selectLatestMethod,
  selectOwedBesides,
  selectPaymentsFor,
  standsAsPaid,
} from '../../../redux/money/payments/selectors';
import { recordPayment } from '../../../redux/money/payments/thunks';
import { newId } from '../../../utils/device/newId';
import { formatMoney } from '../../../utils/format/amounts';
import { typedNumber } from '../../../utils/format/typedNumber';
import {
  describeRefund,
  describeRest,
  isPack,
  offeredRefund,
  visitsTakenOff,
  type Payable,
} from '../../../utils/money/payable';
import { offeredAmount, typedAmount } from '../../../utils/money/typedAmount';
import { dueOf } from '../../../utils/money/visitAccount';
import { useForm, type Form } from '../../editing/useForm';
import { usePracticeClock } from '../../timePickers/usePracticeClock';

type Values = Record<'amountMinor' | 'tipMinor' | 'paidOn' | 'visitsReturned', string> & {
  method: PaymentMethod | undefined;
};

/** What the user has not touched follows the records, which another device may change. */
type Touched = { [Field in keyof Values]: Values[Field] | null };
const UNTOUCHED: Touched = {
  amountMinor: null,
  tipMinor: null,
  method: null,
  paidOn: null,
  visitsReturned: null,
};

export interface PaymentForm extends Form<Touched> {
  shown: Values;
  /** A visit that uses a pack takes nothing else. */
  onlyTip: boolean;
  takesTip: boolean;
  /** What saving would do. */
  outcome: string | undefined;
  /** Set once the server is known to have it, even if its reply was lost. */
  stored: Payment | undefined;
  /** Makes the form ready for another payment. */
  startAgain: () => void;
}

export function usePaymentForm(
  item: Payable,
  refund: boolean,
  setOpen: (open: boolean) => void,
): PaymentForm {
  const dispatch = useAppDispatch();
  const { today } = usePracticeClock();
  const { currency } = item;
  // Every try sends the same id, so a lost reply cannot double the payment.
  const [id, setId] = useState(() => newId());
  const stored = useAppSelector((state) => state.records.payments[id]);
  const entries = useAppSelector((state) => selectPaymentsFor(state, item.id));
  const latestMethod = useAppSelector((state) => selectLatestMethod(state, item.clientId));
  const onlyTip = !refund && !isPack(item) && !!item.packId;
  const due = useAppSelector((state) => {
    if (isPack(item)) return Math.max(0, owedForPack(item));
    return onlyTip ? 0 : dueOf(selectAccountOf(state, item));
  });
  const otherOwed = useAppSelector((state) => selectOwedBesides(state, item));
  const tips = sumBy(entries, ({ voidedAt, tipMinor }) => (voidedAt ? 0 : tipMinor));

  const read = (touched: Touched) => {
    const typed = touched.amountMinor ?? offeredAmount(refund ? offeredRefund(item) : due, currency);
    const amount = typedAmount(onlyTip ? '' : typed, currency);
    const shown: Values = {
      amountMinor: typed,
      tipMinor: touched.tipMinor ?? '',
      method: touched.method ?? entries.findLast(standsAsPaid)?.method ?? latestMethod,
      paidOn: touched.paidOn ?? today,
      visitsReturned: touched.visitsReturned ?? String(isPack(item) ? visitsTakenOff(item, amount.minor) : 0),
    };
    const visits = typedNumber(shown.visitsReturned, /visits?/i);
    const tip = typedAmount(shown.tipMinor, currency);
    const tooMuch = refund && amount.minor > item.paidMinor;
    const errors = pickBy({
      amountMinor: tooMuch
        ? `At most ${formatMoney(item.paidMinor, currency)} can be given back.`
        : amount.error,
      tipMinor: tip.error ?? (onlyTip && tip.minor === 0 && 'Enter the tip.'),
      visitsReturned:
        refund && isPack(item) && !(visits <= item.visitsLeft) && `Enter 0 to ${item.visitsLeft}.`,
    }) as Record<string, string>;
    return { shown, amountMinor: amount.minor, tipMinor: tip.minor, visits, errors };
  };

  const startAgain = (): void => {
    setId(newId());
    form.reset(UNTOUCHED);
  };
  const signed = (minor: number): number => (refund ? 0 - minor : minor);
  const form: Form<Touched> = useForm({
    initial: UNTOUCHED,
    schema: paymentInput,
    toRequest(touched) {
      const { shown, amountMinor, tipMinor, visits } = read(touched);
      return {
        ...(isPack(item) ? { packId: item.id } : { appointmentId: item.id }),
        amountMinor: signed(amountMinor),
        tipMinor: signed(tipMinor),
        method: shown.method,
        paidBefore: item.paidMinor,
        // Today is left to the server, whose clock may not have reached this device's.
        paidOn: shown.paidOn === today ? undefined : shown.paidOn,
        visitsReturned: refund && isPack(item) ? visits : undefined,
      };
    },
    check: (touched) => read(touched).errors,
    async submit(request) {
      await dispatch(recordPayment({ ...request, id }));
      setOpen(false);
      startAgain();
    },
    onFailure: () => setOpen(true),
  });

  const { shown, amountMinor, visits, errors } = read(form.values);
  const describe = (): string =>
    refund ? describeRefund(item, amountMinor, visits, otherOwed) : describeRest(due, amountMinor, currency);
  return {
    ...form,
    shown,
    text: (field) => ({ ...form.text(field), value: shown[field] ?? '' }),
    onlyTip,
    takesTip: !refund || tips > 0,
    outcome: amountMinor > 0 && Object.keys(errors).length === 0 ? describe() : undefined,
    stored,
    startAgain,
  };
}
