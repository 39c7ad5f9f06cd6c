import { statusInput, type Appointment } from '@wellness/core';
import { useState, type ReactNode } from 'react';
import { useApi, useOffline } from '../../redux/hooks';
import { asCancelled } from '../../utils/schedule/waitingMoves';
import { useAppointmentNames } from '../appointments/useAppointmentNames';
import { SubmitButton } from '../editing/SubmitButton';
import { useForm } from '../editing/useForm';
import { WhoIsTold } from '../messages/WhoIsTold';
import { CancellingNotice } from '../money/payments/ChargeFields';
import { IconButton } from '../ui/Button';
import { Sheet } from '../ui/Sheet';
import { Text } from '../ui/Text';

/** It goes with its row, so it closes once the seat is cancelled or moved, from here or elsewhere. */
export function RemoveSeatButton({ seat }: { seat: Appointment }): ReactNode {
  const api = useApi();
  const offline = useOffline();
  const [open, setOpen] = useState(false);
  const { clientName } = useAppointmentNames(seat);
  const form = useForm({
    initial: { notifyClient: true },
    schema: statusInput,
    toRequest: (values) => ({ ...values, status: 'cancelled', version: seat.version }),
    submit: (change) => api('setAppointmentStatus', { id: seat.id, ...change }),
    onFailure: () => setOpen(true),
  });
  return (
    <>
      <IconButton
        label={`Remove ${clientName}`}
        icon="user-minus"
        disabled={offline}
        onPress={() => setOpen(true)}
      />
      <Sheet title="Remove from this class?" open={open} onClose={() => setOpen(false)}>
        <Text color="muted">
          This cancels the place of {clientName}, on this date only. To record that they cancelled it
          themselves, open their appointment instead.
        </Text>
        <CancellingNotice visits={[seat]} />
        <WhoIsTold
          visits={[asCancelled(seat)]}
          notify={form.values.notifyClient}
          onChange={(notifyClient) => form.set({ notifyClient })}
        />
        <SubmitButton form={form} label="Yes, remove" destructive />
      </Sheet>
    </>
  );
}
