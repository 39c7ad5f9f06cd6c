import { dateHoursInput, type HoursRange, type HoursRule, type LocalDate } from '@wellness/core';
import isEqual from 'lodash/isEqual';
import { useState } from 'react';
import { useApi, useAppDispatch, useAppSelector, useAppStore } from '../../redux/hooks';
import { selectOwnHoursOn } from '../../redux/practice/selectors';
import { catchUp } from '../../redux/sync/catchUp';
import { formatRanges } from '../../utils/format/hours';
import { UNREACHABLE } from '../../utils/http/transport';
import { ChangedElsewhere, RecordSaver } from '../../utils/recordSaver';
import { useForm, type Form } from '../editing/useForm';
import { useLeaveGuard } from '../frame/LeaveGuard';

interface Stored {
  ranges?: HoursRange[];
  version: number;
}

const ON_WEEKLY_HOURS: Stored = { version: 0 };

export function rangesOf(rules: HoursRule[]): HoursRange[] | undefined {
  return dateHoursInput.safeParse({ ranges: rules }).data?.ranges;
}

/** A date's record is found by its date, since its id is the server's to give. */
export function useDateHoursForm(date: LocalDate, rules: HoursRule[]): Form<{ rules: HoursRule[] }> {
  const api = useApi();
  const dispatch = useAppDispatch();
  const store = useAppStore();
  const { leave } = useLeaveGuard();
  const own = useAppSelector((state) => selectOwnHoursOn(state, date));
  const stored = (): Stored => selectOwnHoursOn(store.getState(), date) ?? ON_WEEKLY_HOURS;
  const [{ initial, saver }] = useState(() => ({
    initial: { rules },
    saver: new RecordSaver<Stored, { ranges: HoursRange[] }>(stored()),
  }));
  const form = useForm({
    initial,
    schema: dateHoursInput,
    toRequest: (values) => ({ ranges: values.rules }),
    submit({ ranges }) {
      const put = ({ version }: Stored): Promise<Stored> => api('setDateHours', { date, ranges, version });
      return saver
        .save(
          { ranges },
          { create: () => put(ON_WEEKLY_HOURS), update: put, latest: () => dispatch(catchUp()).then(stored) },
        )
        .then(
          () => leave(),
          (failure: unknown) => {
            if (!(failure instanceof ChangedElsewhere)) throw failure;
            const theirs = (failure as ChangedElsewhere<Stored>).latest.ranges;
            const now = theirs ? formatRanges(theirs) || 'closed' : 'back on the weekly hours';
            throw new Error(
              `This day’s hours changed elsewhere: it is now ${now}. Save again to replace that.`,
            );
          },
        );
    },
  });
  const wasSaved = form.unanswered && !!own && isEqual(own.ranges, rangesOf(form.values.rules));
  return {
    ...form,
    errorOf: (field) => form.errorOf(field.replace('rules', 'ranges')),
    dirty: form.dirty && !wasSaved,
    failure:
      wasSaved && form.failure?.startsWith(UNREACHABLE.message)
        ? `${UNREACHABLE.message} just then, but it was saved.`
        : form.failure,
  };
}
