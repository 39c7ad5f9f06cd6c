import type { Appointment, RouteArguments } from '@wellness/core';
import { useState } from 'react';
import { useApi, useAppDispatch } from '../../redux/hooks';
import { latestRecord } from '../../redux/sync/catchUp';
import type { ApiFailure } from '../../types/api';

interface StatusSheet {
  /** What the user was looking at. The sheet acts on that, not on what another device makes of it. */
  shown: Appointment;
  open: boolean;
  setOpen: (open: boolean) => void;
  start: () => void;
  /** `ifDoneAlready` runs when an earlier try or another device has given it that status. */
  change: (
    request: Omit<RouteArguments<'setAppointmentStatus'>, 'id'>,
    ifDoneAlready?: () => Promise<void>,
  ) => Promise<unknown>;
}

/** The state of a sheet that gives an appointment a final status. */
export function useStatusSheet(appointment: Appointment): StatusSheet {
  const api = useApi();
  const dispatch = useAppDispatch();
  const [open, setOpen] = useState(false);
  const [shown, setShown] = useState(appointment);
  const { id } = appointment;
  return {
    shown,
    open,
    setOpen,
    start() {
      setShown(appointment);
      setOpen(true);
    },
    change: (request, ifDoneAlready) =>
      api('setAppointmentStatus', { id, ...request }).catch(async (failure: ApiFailure) => {
        const latest =
          failure.code === 'version_conflict' && (await dispatch(latestRecord('appointments', id)));
        if (!latest) throw failure;
        if (latest.status === request.status) return ifDoneAlready?.();
        setShown(latest);
        throw new Error(`${failure.message}. Check it above before you go on.`);
      }),
  };
}
