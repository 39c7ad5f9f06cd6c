import { useState, type ComponentProps, type ReactNode } from 'react';
import type { Payable } from '../../../utils/money/payable';
import { OnlineButton } from '../../editing/OnlineButton';
import { PaymentSheet } from './PaymentSheet';

interface Props extends Omit<ComponentProps<typeof OnlineButton>, 'onPress'> {
  item: Payable;
  refund?: boolean;
  /** Without it the button goes, while its sheet stays to say how a save ended. */
  offered?: boolean;
}

export function PaymentButton({ item, refund, offered = true, ...button }: Props): ReactNode {
  const [open, setOpen] = useState(false);
  return (
    <>
      {offered && <OnlineButton {...button} onPress={() => setOpen(true)} />}
      <PaymentSheet item={item} refund={refund} open={open} setOpen={setOpen} />
    </>
  );
}
