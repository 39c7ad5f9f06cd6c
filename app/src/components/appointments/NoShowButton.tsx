import { statusInput, type Appointment } from '@wellness/core';
import type { ReactNode } from 'react';
import { chosenCharge, hasCharge, type ChargeChoice } from '../../utils/money/charges';
import { OnlineButton } from '../editing/OnlineButton';
import { SubmitButton } from '../editing/SubmitButton';
import { useForm } from '../editing/useForm';
import { ChargeFields } from '../money/payments/ChargeFields';
import { useAccount } from '../money/payments/useAccount';
import { Sheet } from '../ui/Sheet';
import { Text } from '../ui/Text';
import { useDescribeAppointment } from './useDescribeAppointment';
import { useStatusSheet } from './useStatusSheet';

export function NoShowButton({ appointment }: { appointment: Appointment }): ReactNode {
  const describe = useDescribeAppointment('confirmed');
  const { shown, open, setOpen, start, change } = useStatusSheet(appointment);
  const account = useAccount(appointment);
  const asksFee = !!appointment.clientId;
  const form = useForm({
    initial: { charge: {} as Partial<ChargeChoice> },
    schema: statusInput,
    toRequest(values) {
      const { charge } = chosenCharge(values.charge, account);
      const isNew = asksFee && !hasCharge(appointment, charge);
      return { ...(isNew && charge), status: 'no_show', version: shown.version };
    },
    check: ({ charge }) => (asksFee ? chosenCharge(charge, account).errors : {}),
    submit: (request) => change(request),
    onFailure: () => setOpen(true),
  });
  return (
    <>
      <OnlineButton
        grow
        label="No-show"
        fullLabel="Mark no-show"
        icon="user-x"
        variant="soft"
        onPress={start}
      />
      <Sheet title="Mark as a no-show?" open={open} onClose={() => setOpen(false)}>
        <Text color="muted">{describe(shown)}. This cannot be changed afterwards.</Text>
        {asksFee && <ChargeFields account={account} form={form} noun="Fee" />}
        <SubmitButton form={form} label="Yes, a no-show" destructive />
      </Sheet>
    </>
  );
}
