import { statusChangeFault, type Appointment } from '@wellness/core';
import type { ReactNode } from 'react';
import { useApi } from '../../redux/hooks';
import { ActionButton, type ActionProps } from '../forms/ActionButton';
import { Row } from '../ui/Layout';
import { useNow } from '../ui/useNow';
import { RequestActions } from './RequestActions';
import { useAppointmentNames } from './useAppointmentNames';

const FINAL = 'This cannot be changed afterwards.';

export function CompleteButton({
  appointment,
  ...look
}: { appointment: Appointment } & Omit<ActionProps, 'action'>): ReactNode {
  const api = useApi();
  const { id, version } = appointment;
  const { clientName } = useAppointmentNames(appointment);
  return (
    <ActionButton
      {...look}
      question={{
        title: 'Mark as completed?',
        message: `The visit of ${clientName} cannot be changed afterwards.`,
        yes: 'Yes, completed',
      }}
      action={() => api('setAppointmentStatus', { id, version, status: 'completed' })}
    />
  );
}

/** The next step for an appointment: answering a request, or saying how a visit that has started went. */
export function StatusActions({ appointment }: { appointment: Appointment }): ReactNode {
  const api = useApi();
  const now = useNow();
  const { id, version, status } = appointment;
  if (status === 'requested') return <RequestActions appointment={appointment} />;
  if (statusChangeFault({ status, start: Date.parse(appointment.startsAt) }, 'completed', now)) return null;
  return (
    <Row wrap gap="sm">
      <CompleteButton appointment={appointment} grow label="Mark completed" icon="check-circle" />
      <ActionButton
        grow
        label="No-show"
        fullLabel="Mark no-show"
        icon="user-x"
        variant="soft"
        question={{ title: 'Mark as a no-show?', message: FINAL, yes: 'Yes, a no-show', destructive: true }}
        action={() => api('setAppointmentStatus', { id, version, status: 'no_show' })}
      />
    </Row>
  );
}
