import { statusChangeFault, type Appointment } from '@wellness/core';
import type { ComponentProps, ReactNode } from 'react';
import { OnlineButton } from '../editing/OnlineButton';
import { Row } from '../ui/Layout';
import { useNow } from '../ui/useNow';
import { NoShowButton } from './NoShowButton';
import { RequestActions } from './RequestActions';
import { useStartWrapUp } from './WrapUpProvider';

export function CompleteButton({
  appointment,
  ...look
}: { appointment: Appointment } & Omit<ComponentProps<typeof OnlineButton>, 'onPress'>): ReactNode {
  const startWrapUp = useStartWrapUp();
  return <OnlineButton {...look} onPress={() => startWrapUp(appointment.id)} />;
}

/** The next step for an appointment: answering a request, or saying how a visit that has started went. */
export function StatusActions({ appointment }: { appointment: Appointment }): ReactNode {
  const now = useNow();
  const { status } = appointment;
  if (status === 'requested') return <RequestActions appointment={appointment} />;
  if (statusChangeFault({ status, start: Date.parse(appointment.startsAt) }, 'completed', now)) return null;
  return (
    <Row wrap gap="sm">
      <CompleteButton appointment={appointment} grow label="Mark completed" icon="check-circle" />
      <NoShowButton appointment={appointment} />
    </Row>
  );
}
