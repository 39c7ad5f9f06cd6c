import { cancelClassInput, type Interval } from '@wellness/core';
import { useState } from 'react';
import { shallowEqual } from 'react-redux';
import { useAppDispatch, useAppSelector } from '../../redux/hooks';
import { selectCancellable } from '../../redux/sickDay/selectors';
import { blockTime, cancelAll } from '../../redux/sickDay/thunks';
import { newId } from '../../utils/device/newId';
import type { DayEntry } from '../../utils/schedule/classEntries';
import { useCancelledHere, type CancelledHere } from '../classes/useCancelledHere';
import { useForm, type Form } from '../editing/useForm';
import { useNow } from '../ui/useNow';

interface CancelMany {
  form: Form<{ message: string; notifyClient: boolean }>;
  /** Still booked. */
  booked: DayEntry[];
  /** Cancelled from this screen. */
  cancelled: CancelledHere;
}

const telling = cancelClassInput.pick({ message: true, notifyClient: true });

/** Both lists are read from the records, so they are right after a lost reply, and show a booking that arrives late. */
export function useCancelMany(span: Interval, blocksIt: boolean): CancelMany {
  const dispatch = useAppDispatch();
  const now = useNow();
  const [timeOffId] = useState(newId);
  const booked = useAppSelector((state) => selectCancellable(state, span, now), shallowEqual);
  const cancelled = useCancelledHere();
  const form = useForm({
    initial: { message: '', notifyClient: true },
    schema: telling,
    async submit(request) {
      cancelled.willCancel(booked);
      // First, or a client could take a time as soon as it is freed.
      if (blocksIt) await dispatch(blockTime(timeOffId, { ...span, start: Math.max(span.start, now) }));
      await dispatch(cancelAll(booked, request));
    },
  });
  return { form, booked, cancelled };
}
