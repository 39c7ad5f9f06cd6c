import { cutoffOf, statusInput, type Appointment, type Party } from '@wellness/core';
import { useState, type ReactNode } from 'react';
import { selectLaterInSeries } from '../../redux/regulars/selectors';
import { shallowEqual } from 'react-redux';
import { useApi, useAppDispatch, useAppSelector } from '../../redux/hooks';
import { selectPractitioner } from '../../redux/practice/selectors';
import { latestRecord } from '../../redux/sync/catchUp';
import type { ApiFailure } from '../../types/api';
import { formatCount } from '../../utils/format/amounts';
import { asCancelled, asItStands } from '../../utils/schedule/waitingMoves';
import { OnlineButton } from '../forms/OnlineButton';
import { SubmitButton } from '../forms/SubmitButton';
import { useForm } from '../forms/useForm';
import { WhoIsTold } from '../messages/WhoIsTold';
import { Chips } from '../ui/Chips';
import { Field } from '../ui/Field';
import type { Option } from '../ui/RadioGroup';
import { Sheet } from '../ui/Sheet';
import { Text } from '../ui/Text';
import { TextField } from '../ui/TextField';
import { Toggle } from '../ui/Toggle';
import { useNow } from '../ui/useNow';
import { useDescribeAppointment } from './useDescribeAppointment';

const PARTIES: Option<Party>[] = [
  { value: 'client', label: 'The client' },
  { value: 'practitioner', label: 'Me' },
];

export function CancelButton({ appointment }: { appointment: Appointment }): ReactNode {
  const api = useApi();
  const [open, setOpen] = useState(false);
  const describe = useDescribeAppointment();
  // The sheet acts on the appointment that the user was looking at, not on what another device makes of it.
  const [shown, setShown] = useState(appointment);
  const dispatch = useAppDispatch();
  const standing = asItStands(open ? shown : appointment);
  const declining = standing.status === 'requested';
  const cancelCutoffHours = useAppSelector((state) => selectPractitioner(state)?.cancelCutoffHours ?? 0);
  const now = useNow();
  const later = useAppSelector((state) => selectLaterInSeries(state, appointment, now), shallowEqual);
  const insideCutoff = now >= cutoffOf(Date.parse(standing.startsAt), { cancelCutoffHours });
  const afterRefusal = async (failure: ApiFailure): Promise<void> => {
    const latest =
      failure.code === 'version_conflict' && (await dispatch(latestRecord('appointments', shown.id)));
    if (!latest) throw failure;
    if (latest.status === 'cancelled') return;
    setShown(latest);
    throw new Error(`${failure.message}. Check it above before you go on.`);
  };
  const form = useForm({
    initial: {
      cancelledBy: 'practitioner' as Party,
      cancelReason: '',
      late: undefined as boolean | undefined,
      notifyClient: true,
      scope: 'this' as 'this' | 'following',
    },
    schema: statusInput,
    toRequest: ({ late = insideCutoff, ...values }) => ({
      ...values,
      scope: later.length > 0 ? values.scope : undefined,
      lateCancellation: values.cancelledBy === 'client' && late,
      status: 'cancelled',
      version: shown.version,
    }),
    submit: (change) => api('setAppointmentStatus', { id: shown.id, ...change }).catch(afterRefusal),
    onFailure: () => setOpen(true),
  });
  const following = form.values.scope === 'following' ? later : [];
  const yes = following.length > 0 ? `Yes, cancel ${following.length + 1} visits` : 'Yes, cancel it';
  const frees = appointment.classId
    ? 'their place in the class'
    : following.length > 0
      ? 'the times'
      : 'the time';
  return (
    <>
      <OnlineButton
        grow={declining}
        label={declining ? 'Decline' : 'Cancel appointment'}
        icon="x"
        variant="danger"
        onPress={() => {
          setShown(appointment);
          form.set({ scope: 'this' });
          setOpen(true);
        }}
      />
      <Sheet
        title={declining ? 'Decline this request?' : 'Cancel this appointment?'}
        open={open}
        onClose={() => setOpen(false)}
      >
        <Text color="muted">{describe(standing)}</Text>
        {later.length > 0 && (
          <Field label="Which visits?">
            <Chips
              label="Which visits?"
              options={
                [
                  { value: 'this', label: 'This one', detail: '1 visit' },
                  { value: 'following', label: 'This and following', detail: `${later.length + 1} visits` },
                ] as const
              }
              value={form.values.scope}
              onChange={(scope) => form.set({ scope })}
            />
          </Field>
        )}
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
        {form.values.cancelledBy === 'client' && (
          <Toggle
            label={following.length > 0 ? 'Late cancellation, of this visit only' : 'Late cancellation'}
            hint={
              insideCutoff && cancelCutoffHours > 0
                ? `It is inside your cut-off of ${formatCount(cancelCutoffHours, 'hour')}.`
                : undefined
            }
            value={form.values.late ?? insideCutoff}
            onChange={(late) => form.set({ late })}
          />
        )}
        <TextField
          label="Reason"
          hint={`Only you see the reason. This frees ${frees}, and cannot be undone.`}
          {...form.text('cancelReason')}
        />
        <WhoIsTold
          visits={[shown, ...following].map(asCancelled)}
          notify={form.values.notifyClient}
          onChange={(notifyClient) => form.set({ notifyClient })}
        />
        <SubmitButton
          form={form}
          label={declining && following.length === 0 ? 'Yes, decline it' : yes}
          destructive
        />
      </Sheet>
    </>
  );
}
