import { chargeInput, type Appointment } from '@wellness/core';
import { useState, type ReactNode } from 'react';
import { useApi } from '../../../redux/hooks';
import { formatMoney } from '../../../utils/format/amounts';
import { chosenCharge, hasCharge, NO_CHARGE, type ChargeChoice } from '../../../utils/money/charges';
import { OnlineButton } from '../../editing/OnlineButton';
import { SubmitButton } from '../../editing/SubmitButton';
import { useForm } from '../../editing/useForm';
import { Sheet } from '../../ui/Sheet';
import { Text } from '../../ui/Text';
import { ChargeFields } from './ChargeFields';
import { useAccount } from './useAccount';

/** For a discount, a fee, a debt without a payment, or another pack. */
export function ChargeButton({ visit }: { visit: Appointment }): ReactNode {
  const api = useApi();
  const [open, setOpen] = useState(false);
  const { id, version, serviceName, priceMinor, currency } = visit;
  const isUncharged = hasCharge(visit, NO_CHARGE);
  const account = useAccount(visit);
  const initial: { charge: Partial<ChargeChoice> } = { charge: isUncharged ? { kind: 'amount' } : {} };
  const form = useForm({
    initial,
    schema: chargeInput,
    toRequest: ({ charge }) => ({ ...chosenCharge(charge, account).charge, version }),
    check: ({ charge }) => chosenCharge(charge, account).errors,
    submit: (request) => api('setCharge', { id, ...request }).then(() => setOpen(false)),
    onFailure: () => setOpen(true),
  });
  const label = isUncharged ? 'Add a charge' : 'Change charge';
  return (
    <>
      <OnlineButton
        label={label}
        variant="plain"
        onPress={() => {
          form.reset(initial);
          setOpen(true);
        }}
      />
      <Sheet title={label} open={open} onClose={() => setOpen(false)}>
        <Text color="muted">
          {serviceName} is priced at {formatMoney(priceMinor, currency)}. Charge less to give a discount.
        </Text>
        <ChargeFields account={account} form={form} noun="Charge" />
        <SubmitButton form={form} label="Save charge" />
      </Sheet>
    </>
  );
}
