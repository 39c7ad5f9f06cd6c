import { cancelClassInput, isoOf } from '@wellness/core';
import { useState, type ReactNode } from 'react';
import { shallowEqual } from 'react-redux';
import { selectFollowingClasses } from '../../redux/classes/selectors';
import { useApi, useAppDispatch, useAppSelector } from '../../redux/hooks';
import { latestRecord } from '../../redux/sync/catchUp';
import type { ApiFailure } from '../../types/api';
import { formatMoment } from '../../utils/format/dates';
import { countEntries, describeSeats, visitsIn, type ClassEntry } from '../../utils/schedule/classEntries';
import { asCancelled } from '../../utils/schedule/waitingMoves';
import { OnlineButton } from '../editing/OnlineButton';
import { SubmitButton } from '../editing/SubmitButton';
import { useForm } from '../editing/useForm';
import { WhoIsTold } from '../messages/WhoIsTold';
import { CancellingNotice } from '../money/payments/ChargeFields';
import { SCOPES, type Scope } from '../series/ScopeChooser';
import { usePracticeClock } from '../timePickers/usePracticeClock';
import { Chips } from '../ui/Chips';
import { Sheet } from '../ui/Sheet';
import { Text } from '../ui/Text';
import { TextField } from '../ui/TextField';

interface Props {
  entry: ClassEntry;
  onTry: (cancelling: ClassEntry[], message: string) => void;
}

export function CancelClassButton({ entry, onTry }: Props): ReactNode {
  const api = useApi();
  const dispatch = useAppDispatch();
  const { now, today, timeZone } = usePracticeClock();
  const [open, setOpen] = useState(false);
  const { id, version } = entry;
  const following = useAppSelector((state) => selectFollowingClasses(state, entry, isoOf(now)), shallowEqual);
  const inScope = (scope?: Scope['value']): ClassEntry[] =>
    scope === 'following' ? [entry, ...following] : [entry];
  const afterRefusal = async (failure: ApiFailure): Promise<void> => {
    if (failure.code !== 'version_conflict') throw failure;
    if ((await dispatch(latestRecord('classes', id)))?.status !== 'cancelled')
      throw new Error('This class changed meanwhile, and is not cancelled. Check it above before you go on.');
  };
  const form = useForm({
    initial: { scope: 'this' as Scope['value'], message: '', notifyClient: true },
    schema: cancelClassInput,
    toRequest: (values) => ({ ...values, version }),
    submit(request) {
      onTry(inScope(request.scope), request.message ?? '');
      return api('cancelClass', { id, ...request }).catch(afterRefusal);
    },
    onFailure: () => setOpen(true),
  });
  const cancelling = inScope(form.values.scope);
  const visits = visitsIn(cancelling).map(asCancelled);
  return (
    <>
      <OnlineButton label="Cancel class" icon="x" variant="danger" onPress={() => setOpen(true)} />
      <Sheet title="Cancel this class?" open={open} onClose={() => setOpen(false)}>
        <Text color="muted">
          {entry.serviceName} · {formatMoment(Date.parse(entry.startsAt), timeZone, today)} ·{' '}
          {describeSeats(entry)} booked. This cannot be undone.
        </Text>
        {following.length > 0 && (
          <Chips
            label="Which classes?"
            options={SCOPES}
            value={form.values.scope}
            onChange={(scope) => form.set({ scope })}
          />
        )}
        <CancellingNotice visits={visits} />
        {visits.length > 0 && (
          <TextField
            label="Message"
            multiline
            hint="Optional. It goes into each email and text."
            {...form.text('message')}
          />
        )}
        <WhoIsTold
          listed
          visits={visits}
          notify={form.values.notifyClient}
          onChange={(notifyClient) => form.set({ notifyClient })}
        />
        <SubmitButton form={form} label={`Yes, cancel ${countEntries(cancelling)}`} destructive />
      </Sheet>
    </>
  );
}
