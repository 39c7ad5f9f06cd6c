import { intersects, intervalOf, isBusyDuring, type Appointment } from '@wellness/core';
import { useState, type ReactNode } from 'react';
import { useApi, useAppSelector } from '../../redux/hooks';
import { selectWorkingHours } from '../../redux/practice/selectors';
import { asItStands } from '../../utils/schedule/waitingMoves';
import { ActionButton } from '../editing/ActionButton';
import { WhoIsTold } from '../messages/WhoIsTold';
import { Column, Row } from '../ui/Layout';
import { Notice } from '../ui/Notice';
import { useNow } from '../ui/useNow';
import { CancelButton } from './CancelButton';

const ACCEPT_LATE = {
  title: 'Accept it all the same?',
  message: 'Its time has passed, so the client is not told. Accept it if the visit took place.',
  yes: 'Yes, accept it',
};

/** The answers to a request, or to a client's move. */
export function RequestActions({ appointment }: { appointment: Appointment }): ReactNode {
  const api = useApi();
  const now = useNow();
  const [notify, setNotify] = useState(true);
  const { id, version, startsAt, movedFrom } = appointment;
  const hours = useAppSelector(selectWorkingHours);
  const asked = intervalOf(appointment);
  const away = hours.timeOff.some((off) => intersects(off, asked))
    ? 'The time asked for is in your time off.'
    : isBusyDuring(hours, asked) && 'You are busy at this time in another calendar.';
  const hasPassed = [startsAt, movedFrom].some((time) => time && Date.parse(time) <= now);
  const passed = movedFrom
    ? 'This was not answered in time, so the old time stands.'
    : 'This request’s time has passed.';
  return (
    <Column gap="sm">
      <Notice tone="warning" icon="clock" message={hasPassed ? passed : away} />
      {(!hasPassed || !!movedFrom) && (
        <WhoIsTold
          visits={[hasPassed ? asItStands(appointment) : appointment]}
          notify={notify}
          onChange={setNotify}
        />
      )}
      <Row wrap gap="sm">
        {!(hasPassed && movedFrom) && (
          <ActionButton
            grow
            label="Accept"
            icon="check"
            question={hasPassed ? ACCEPT_LATE : undefined}
            action={() =>
              api('setAppointmentStatus', {
                id,
                version,
                status: 'confirmed',
                notifyClient: notify && !hasPassed,
              })
            }
          />
        )}
        {movedFrom ? (
          <ActionButton
            grow
            label="Keep the old time"
            icon="corner-up-left"
            variant="soft"
            action={() => api('keepOldTime', { id, version, notifyClient: notify })}
          />
        ) : (
          <CancelButton appointment={appointment} />
        )}
      </Row>
    </Column>
  );
}
