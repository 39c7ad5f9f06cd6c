import { cancelClassInput } from '@wellness/core';
import { useState, type ReactNode } from 'react';
import { selectClassEntries } from '../../redux/classes/selectors';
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
import { CancelledDates, laterCancelled } from '../series/CancelledDates';
import { SCOPES } from '../series/ScopeChooser';
import { useScope } from '../series/useScope';
import { useWarnOfUncancelled } from '../series/useWarnOfUncancelled';
import { usePracticeClock } from '../timePickers/usePracticeClock';
import { Chips } from '../ui/Chips';
import { Sheet } from '../ui/Sheet';
import { Text } from '../ui/Text';
import { TextField } from '../ui/TextField';

interface Props {
  entry: ClassEntry;
  onTry: (cancelling: ClassEntry[]) => void;
}

export function CancelClassButton({ entry, onTry }: Props): ReactNode {
  const api = useApi();
  const dispatch = useAppDispatch();
  const { today, timeZone } = usePracticeClock();
  const [open, setOpen] = useState(false);
  const { id, version } = entry;
  const scope = useScope(useAppSelector(({ records }) => records.classes[id]));
  const plan = scope.following();
  const warnOfUncancelled = useWarnOfUncancelled(plan);
  const laterIds = laterCancelled(plan).map((each) => each.id);
  const cancelling = [
    entry,
    ...useAppSelector(selectClassEntries).filter((each) => laterIds.includes(each.id)),
  ];
  const afterRefusal = async (failure: ApiFailure): Promise<void> => {
    if (failure.code !== 'version_conflict') throw failure;
    if ((await dispatch(latestRecord('classes', id)))?.status !== 'cancelled')
      throw new Error(
        `This ${scope.value === 'this' ? 'class' : 'series'} changed meanwhile, and is not cancelled. Check it above before you go on.`,
      );
    await warnOfUncancelled();
  };
  const form = useForm({
    initial: { message: '', notifyClient: true },
    schema: cancelClassInput,
    toRequest: (values) => ({ ...values, version }),
    submit(request) {
      onTry(cancelling);
      return plan
        .save((following) => api('cancelClass', { id, ...request, ...following }))
        .catch(afterRefusal);
    },
    onFailure: () => setOpen(true),
  });
  const visits = visitsIn(cancelling).map(asCancelled);
  return (
    <>
      <OnlineButton label="Cancel class" icon="x" variant="danger" onPress={() => setOpen(true)} />
      <Sheet title="Cancel this class?" open={open} onClose={() => setOpen(false)}>
        <Text color="muted">
          {entry.serviceName} · {formatMoment(Date.parse(entry.startsAt), timeZone, today)} ·{' '}
          {describeSeats(entry)} booked. This cannot be undone.
        </Text>
        {scope.later.length > 0 && (
          <Chips label="Which classes?" options={SCOPES} value={scope.value} onChange={scope.onChange} />
        )}
        <CancelledDates following={plan} />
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
