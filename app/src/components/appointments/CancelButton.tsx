import { statusInput, type Appointment, type Party } from '@wellness/core';
import { useState, type ReactNode } from 'react';
import { useApi } from '../../redux/hooks';
import { OnlineButton } from '../forms/OnlineButton';
import { SubmitButton } from '../forms/SubmitButton';
import { useForm } from '../forms/useForm';
import { Chips } from '../ui/Chips';
import { Field } from '../ui/Field';
import type { Option } from '../ui/RadioGroup';
import { Sheet } from '../ui/Sheet';
import { TextField } from '../ui/TextField';

const PARTIES: Option<Party>[] = [
  { value: 'client', label: 'The client' },
  { value: 'practitioner', label: 'Me' },
];

export function CancelButton({ appointment }: { appointment: Appointment }): ReactNode {
  const api = useApi();
  const [open, setOpen] = useState(false);
  const declining = appointment.status === 'requested';
  const form = useForm({
    initial: { cancelledBy: 'practitioner' as Party, cancelReason: '' },
    schema: statusInput,
    toRequest: (values) => ({ ...values, status: 'cancelled', version: appointment.version }),
    submit: (change) => api('setAppointmentStatus', { id: appointment.id, ...change }),
  });
  return (
    <>
      <OnlineButton
        grow={declining}
        label={declining ? 'Decline' : 'Cancel appointment'}
        icon="x"
        variant="danger"
        onPress={() => setOpen(true)}
      />
      <Sheet
        title={declining ? 'Decline this request?' : 'Cancel this appointment?'}
        open={open}
        onClose={() => setOpen(false)}
      >
        {!declining && (
          <Field label="Who cancelled?">
            <Chips
              label="Who cancelled?"
              options={PARTIES}
              value={form.values.cancelledBy}
              onChange={(cancelledBy) => form.set({ cancelledBy })}
            />
          </Field>
        )}
        <TextField
          label="Reason"
          hint="Only you see the reason. This frees the time, and cannot be undone."
          {...form.text('cancelReason')}
        />
        <SubmitButton form={form} label={declining ? 'Yes, decline it' : 'Yes, cancel it'} destructive />
      </Sheet>
    </>
  );
}
