import type { ClientMail } from '@wellness/core';
import uniqBy from 'lodash/uniqBy';
import type { ReactNode } from 'react';
import { selectClientName } from '../../redux/appointments/selectors';
import { useApi, useAppSelector } from '../../redux/hooks';
import { selectCanMailNow } from '../../redux/messages/selectors';
import { ActionButton } from '../editing/ActionButton';
import { useNow } from '../ui/useNow';

interface Props {
  appointmentId: string;
  /** Nothing is shown unless the appointment is still theirs. */
  clientId: string | null;
  label?: string;
  fullLabel?: string;
}

export function SendMailButton({
  appointmentId,
  clientId,
  label = 'Send again',
  fullLabel,
}: Props): ReactNode {
  const api = useApi();
  const now = useNow();
  const canMail = useAppSelector((state) => {
    const appointment = state.records.appointments[appointmentId];
    return appointment?.clientId === clientId && selectCanMailNow(state, appointment, now);
  });
  if (!canMail) return null;
  return (
    <ActionButton
      label={label}
      fullLabel={fullLabel}
      icon="send"
      variant="soft"
      action={() => api('mailAppointment', { id: appointmentId })}
    />
  );
}

/** For one client's mail. The server dismisses a mail about several visits as a whole. */
export function DismissMailButton({ mails }: { mails: ClientMail[] }): ReactNode {
  const api = useApi();
  const name = useAppSelector((state) => selectClientName(state, mails[0]?.clientId ?? null));
  const mustBeTold = mails.some((mail) => mail.mustBeTold);
  return (
    <ActionButton
      label={mustBeTold ? 'Mark as told' : 'Dismiss'}
      fullLabel={mustBeTold ? `Mark as told: ${name}` : undefined}
      variant="plain"
      action={() =>
        Promise.all(
          uniqBy(mails, ({ createdAt, stamp }) => `${createdAt} ${stamp}`).map(({ id }) =>
            api('dismissClientMail', { id }),
          ),
        )
      }
    />
  );
}
