import type { Appointment } from '@wellness/core';
import { useState } from 'react';
import { shallowEqual } from 'react-redux';
import { selectAppointmentsInOrder } from '../../redux/appointments/selectors';
import { selectClassEntries } from '../../redux/classes/selectors';
import { useAppSelector, useAppStore } from '../../redux/hooks';
import type { Table } from '../../redux/sync/records';
import type { DayEntry } from '../../utils/schedule/classEntries';

export interface CancelledHere {
  /** Call it before each try. */
  willCancel: (entries: DayEntry[]) => void;
  entries: DayEntry[];
  /** Every client's appointment among them, seats too. */
  visits: Appointment[];
}

/** Read from the records, so it is right after a lost reply, and has a seat that was booked at the last moment. */
export function useCancelledHere(): CancelledHere {
  const store = useAppStore();
  const [tried, setTried] = useState<{ ids: Set<string | null>; before: Table<'appointments'> }>();
  const visits = useAppSelector(
    (state) =>
      tried
        ? selectAppointmentsInOrder(state).filter(
            ({ id, classId, cancelledBy }) =>
              cancelledBy === 'practitioner' &&
              (tried.ids.has(id) || tried.ids.has(classId)) &&
              tried.before[id]?.status !== 'cancelled',
          )
        : [],
    shallowEqual,
  );
  const classes = useAppSelector(
    (state) =>
      selectClassEntries(state).filter(({ id, status }) => status === 'cancelled' && tried?.ids.has(id)),
    shallowEqual,
  );
  return {
    visits,
    entries: [...visits.filter(({ id }) => tried?.ids.has(id)), ...classes],
    willCancel: (entries) =>
      setTried({
        ids: new Set([...(tried?.ids ?? []), ...entries.map(({ id }) => id)]),
        before: tried?.before ?? store.getState().records.appointments,
      }),
  };
}
