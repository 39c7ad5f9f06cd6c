import { useState, type ReactNode } from 'react';
import { formatMoney } from '../../../utils/format/amounts';
import { describePayment, nameOfPack } from '../../../utils/format/payments';
import { isPack, type Payable } from '../../../utils/money/payable';
import { SubmitButton } from '../../editing/SubmitButton';
import { Button } from '../../ui/Button';
import { Notice } from '../../ui/Notice';
import { PickerField } from '../../ui/PickerField';
import { Sheet } from '../../ui/Sheet';
import { Text } from '../../ui/Text';
import { TextField } from '../../ui/TextField';
import { AmountField } from './AmountField';
import { MethodChooser } from './MethodChooser';
import { usePaymentForm } from './usePaymentForm';

interface Props {
  /** The appointment or the pack, as the store now has it. */
  item: Payable;
  refund?: boolean;
  /** Whose it is, where the screen beneath does not say. */
  clientName?: string;
  open: boolean;
  /** It also opens itself, to say why a save failed after it was closed. */
  setOpen: (open: boolean) => void;
}

/** Records a payment or a refund. Keep it mounted while closed: it holds the id that makes another try safe. */
export function PaymentSheet(props: Props): ReactNode {
  // A register has one for each seat, and most are never opened.
  const [wasOpened, setWasOpened] = useState(false);
  if (props.open && !wasOpened) setWasOpened(true);
  return wasOpened && <PaymentFormSheet {...props} />;
}

function PaymentFormSheet({ item, refund = false, clientName, open, setOpen }: Props): ReactNode {
  const form = usePaymentForm(item, refund, setOpen);
  const { currency } = item;
  const noun = refund ? 'refund' : 'payment';
  const stored = !form.submitting && form.stored;
  const close = (): void => {
    setOpen(false);
    if (stored) form.startAgain();
  };
  const about = [
    clientName,
    isPack(item) ? nameOfPack(item) : item.serviceName,
    item.paidMinor > 0 && `${formatMoney(item.paidMinor, currency)} paid so far`,
    form.onlyTip && 'Paid from a pack',
  ];
  return (
    <Sheet title={`Record a ${form.onlyTip ? 'tip' : noun}`} open={open} onClose={close}>
      <Text color="muted">{about.filter(Boolean).join(' · ')}</Text>
      {stored ? (
        <>
          <Notice
            tone="accent"
            icon="check"
            message={`An earlier try got through, so this ${noun} is recorded: ${describePayment(stored, currency)}.`}
          />
          <Button label="Done" onPress={close} />
        </>
      ) : (
        <>
          {!form.onlyTip && <AmountField label="Amount" currency={currency} {...form.text('amountMinor')} />}
          {refund && isPack(item) && (
            <TextField label="Visits to take off" inputMode="numeric" {...form.text('visitsReturned')} />
          )}
          <MethodChooser
            label={refund ? 'Given back by' : 'Paid by'}
            value={form.shown.method}
            error={form.errorOf('method')}
            onChange={(method) => form.set({ method })}
          />
          {form.takesTip && (
            <AmountField
              label={refund ? 'Tip given back' : 'Tip'}
              currency={currency}
              {...form.text('tipMinor')}
            />
          )}
          <PickerField
            mode="date"
            label={refund ? 'Given back on' : 'Paid on'}
            value={form.shown.paidOn}
            error={form.errorOf('paidOn')}
            onChange={(paidOn) => form.set({ paidOn })}
          />
          {!!form.outcome && <Text color="muted">{form.outcome}</Text>}
          <SubmitButton form={form} label={`Save ${form.onlyTip ? 'tip' : noun}`} />
        </>
      )}
    </Sheet>
  );
}
