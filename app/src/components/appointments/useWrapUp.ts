import type { Appointment } from '@wellness/core';
import isEmpty from 'lodash/isEmpty';
import pickBy from 'lodash/pickBy';
import { useState } from 'react';
import { useAppDispatch, useAppSelector } from '../../redux/hooks';
import { selectDraft } from '../../redux/notes/selectors';
import { wrapUp, type Failures, type Part } from '../../redux/wrapUp/thunks';
import { mayHaveHappened } from '../../utils/http/failures';
import { faultIn, hasContent } from '../../utils/notes/typedNote';
import { useLeaveGuard } from '../frame/LeaveGuard';
import { useSettling, type SettlingState } from '../money/payments/useSettling';
import { useRebooking, type Rebooking } from './useRebooking';

export interface WrapUpState {
  payment: SettlingState;
  rebooking: Rebooking;
  /** Read from the records, so that a part whose reply was lost counts once it has synced. */
  done: Record<Part, boolean>;
  /** The parts that failed at the last try, without those that sync has since shown to be saved. */
  failures: Failures;
  /** A try left something undone. */
  isResumed: boolean;
  /** Whether a try would write anything. */
  hasWork: boolean;
  /** Why the button did nothing. */
  complaint: string | undefined;
  showErrors: boolean;
  busy: boolean;
  submit: () => void;
}

export function useWrapUp(visit: Appointment, onOutcome: (isFinished: boolean) => void): WrapUpState {
  const dispatch = useAppDispatch();
  const { whileSaving } = useLeaveGuard();
  const payment = useSettling(visit);
  const rebooking = useRebooking(visit);
  const draft = useAppSelector((state) =>
    selectDraft(state, { clientId: visit.clientId ?? '', appointmentId: visit.id }),
  );
  const hasDraft = hasContent(draft);
  const [hadDraft, setHadDraft] = useState(false);
  const [failed, setFailed] = useState<Failures>();
  const [showErrors, setShowErrors] = useState(false);
  const [busy, setBusy] = useState(false);

  const done = {
    note: hadDraft && !hasDraft && !failed?.note,
    status: visit.status === 'completed',
    payment: payment.isSettled,
    booking: !!rebooking.booked,
  };
  const errors = [
    faultIn(draft),
    ...(payment.isLocked ? [] : Object.values(payment.read.errors)),
    rebooking.error,
  ];
  const [complaint] = errors.filter(Boolean);
  const { charge, payments } = payment.read.settlement;
  const hasPaymentWork = payment.isLocked ? !done.payment : !!charge || payments.length > 0;

  const submit = async (): Promise<void> => {
    setShowErrors(true);
    if (complaint || busy) return;
    setBusy(true);
    setHadDraft(hadDraft || hasDraft);
    rebooking.choose(rebooking.start);
    const saving = dispatch(wrapUp({ visit, settling: payment.begin(), booking: rebooking.request }));
    // A Back that is waiting goes on only if nothing failed.
    await whileSaving(saving.then((failures) => isEmpty(failures) || Promise.reject(failures))).then(
      () => onOutcome(true),
      (failures: Failures) => {
        setFailed(failures);
        onOutcome(false);
      },
    );
    setBusy(false);
  };
  return {
    payment,
    rebooking,
    done,
    failures: pickBy(failed, (failure, part) => !(done[part as Part] && mayHaveHappened(failure))),
    isResumed: !!failed,
    hasWork: hasDraft || !done.status || hasPaymentWork || !!rebooking.request || !!complaint,
    complaint: showErrors && !busy ? complaint : undefined,
    showErrors,
    busy,
    submit: () => void submit(),
  };
}
