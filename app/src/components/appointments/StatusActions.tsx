import { statusChangeFault, type Appointment, type AppointmentStatus } from '@wellness/core';
import type { ReactNode } from 'react';
import { useApi } from '../../redux/hooks';
import { ActionButton } from '../forms/ActionButton';
import { Row } from '../ui/Layout';
import { useNow } from '../ui/useNow';
import { CancelButton } from './CancelButton';

const FINAL = 'This cannot be changed afterwards.';

/** The next step for an appointment: answering a request, or saying how a visit that has started went. */
export function StatusActions({ appointment }: { appointment: Appointment }): ReactNode {
  const api = useApi();
  const now = useNow();
  const { id, version, status } = appointment;
  const mark = (next: AppointmentStatus) => () => api('setAppointmentStatus', { id, version, status: next });

  if (status === 'requested') {
    return (
      <Row wrap gap="sm">
        <ActionButton grow label="Accept" icon="check" action={mark('confirmed')} />
        <CancelButton appointment={appointment} />
      </Row>
    );
  }
  if (statusChangeFault({ status, start: Date.parse(appointment.startsAt) }, 'completed', now)) return null;
  return (
    <Row wrap gap="sm">
      <ActionButton
        grow
        label="Mark completed"
        icon="check-circle"
        question={{ title: 'Mark as completed?', message: FINAL, yes: 'Yes, completed' }}
        action={mark('completed')}
      />
      <ActionButton
        grow
        label="No-show"
        fullLabel="Mark no-show"
        icon="user-x"
        variant="soft"
        question={{ title: 'Mark as a no-show?', message: FINAL, yes: 'Yes, a no-show', destructive: true }}
        action={mark('no_show')}
      />
    </Row>
  );
}
