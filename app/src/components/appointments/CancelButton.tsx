import { cutoffOf, statusInput, type Appointment, type Party } from '@wellness/core';
import type { ReactNode } from 'react';
import { useAppSelector } from '../../redux/hooks';
import { selectPractitioner } from '../../redux/practice/selectors';
import { formatCount } from '../../utils/format/amounts';
import { chosenCharge, type ChargeChoice } from '../../utils/money/charges';
import { asCancelled, asItStands } from '../../utils/schedule/waitingMoves';
import { OnlineButton } from '../editing/OnlineButton';
import { SubmitButton } from '../editing/SubmitButton';
import { useForm } from '../editing/useForm';
import { WhoIsTold } from '../messages/WhoIsTold';
import { CancellingNotice, ChargeFields } from '../money/payments/ChargeFields';
import { useAccount } from '../money/payments/useAccount';
import { CancelledDates, laterCancelled } from '../series/CancelledDates';
import { useScope } from '../series/useScope';
import { useWarnOfUncancelled } from '../series/useWarnOfUncancelled';
import { Chips } from '../ui/Chips';
import { Field } from '../ui/Field';
import type { Option } from '../ui/RadioGroup';
import { Sheet } from '../ui/Sheet';
import { Text } from '../ui/Text';
import { TextField } from '../ui/TextField';
import { Toggle } from '../ui/Toggle';
import { useNow } from '../ui/useNow';
import { useDescribeAppointment } from './useDescribeAppointment';
import { useStatusSheet } from './useStatusSheet';

const PARTIES: Option<Party>[] = [
  { value: 'client', label: 'The client' },
  { value: 'practitioner', label: 'Me' },
];

export function CancelButton({ appointment }: { appointment: Appointment }): ReactNode {
  const describe = useDescribeAppointment('confirmed');
  const { shown, open, setOpen, start, change } = useStatusSheet(appointment);
  const account = useAccount(appointment);
  const standing = asItStands(open ? shown : appointment);
  const declining = standing.status === 'requested';
  const cancelCutoffHours = useAppSelector((state) => selectPractitioner(state)?.cancelCutoffHours ?? 0);
  const now = useNow();
  const scope = useScope(appointment);
  const { later } = scope;
  const plan = scope.following();
  const warnOfUncancelled = useWarnOfUncancelled(plan);
  const insideCutoff = now >= cutoffOf(Date.parse(standing.startsAt), { cancelCutoffHours });
  const isLate = ({ cancelledBy, late = insideCutoff }: { cancelledBy: Party; late?: boolean }): boolean =>
    cancelledBy === 'client' && late;
  const form = useForm({
    initial: {
      cancelledBy: 'practitioner' as Party,
      cancelReason: '',
      late: undefined as boolean | undefined,
      charge: { kind: 'none' } as Partial<ChargeChoice>,
      notifyClient: true,
    },
    schema: statusInput,
    toRequest: (values) => ({
      ...values,
      ...(isLate(values) && chosenCharge(values.charge, account).charge),
      lateCancellation: isLate(values),
      status: 'cancelled',
      version: shown.version,
    }),
    check: (values) => (isLate(values) ? chosenCharge(values.charge, account).errors : {}),
    submit: (request) => plan.save((following) => change({ ...request, ...following }, warnOfUncancelled)),
    onFailure: () => setOpen(true),
  });
  const following = laterCancelled(plan);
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
          scope.onChange('this');
          start();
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
              value={scope.value}
              onChange={scope.onChange}
            />
          </Field>
        )}
        <CancelledDates following={plan} />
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
        {isLate(form.values) && <ChargeFields account={account} form={form} noun="Fee" />}
        <CancellingNotice visits={isLate(form.values) ? following : [appointment, ...following]} />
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
