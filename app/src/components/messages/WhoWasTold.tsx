import type { Appointment, ClientMail } from '@wellness/core';
import uniqBy from 'lodash/uniqBy';
import type { ReactNode } from 'react';
import { shallowEqual } from 'react-redux';
import { selectClientName } from '../../redux/appointments/selectors';
import { useAppSelector } from '../../redux/hooks';
import { isOnItsWay, selectMailsOf } from '../../redux/messages/selectors';
import { selectUntold } from '../../redux/messages/untold';
import { Section } from '../ui/Card';
import { GrowingList } from '../ui/GrowingList';
import { ListRow } from '../ui/ListRow';
import { Text } from '../ui/Text';
import { nameOutcome } from './mailWords';
import { UntoldRow } from './UntoldRow';

const FIRST_SHOWN = 20;

/** The part of Needs you that is about some visits, for the screen on which they were changed. */
export function UntoldClients({ about }: { about: (visit: Appointment) => boolean }): ReactNode {
  const clients = useAppSelector(selectUntold).filter(({ news }) => news.some(({ visit }) => about(visit)));
  if (clients.length === 0) return null;
  return (
    <Section title="Tell them yourself">
      <Text color="muted">
        No email has gone to these clients. Each stays in Needs you until you mark them as told.
      </Text>
      <GrowingList
        items={clients}
        first={FIRST_SHOWN}
        renderItem={(untold) => <UntoldRow key={untold.key} untold={untold} />}
      />
    </Section>
  );
}

function MailedRow({ mail }: { mail: ClientMail }): ReactNode {
  return (
    <ListRow
      title={useAppSelector((state) => selectClientName(state, mail.clientId))}
      detail={nameOutcome(mail)}
    />
  );
}

/** The clients to whom the cancellation of these visits has been mailed, or is about to be. */
export function MailedClients({ cancelled }: { cancelled: Appointment[] }): ReactNode {
  const mails = useAppSelector(
    (state) =>
      cancelled.flatMap(({ id, clientId }) =>
        selectMailsOf(state, id).filter(
          (mail) => mail.clientId === clientId && mail.about === 'cancellation' && isOnItsWay(mail),
        ),
      ),
    shallowEqual,
  );
  const sendsMail = useAppSelector((state) => state.server.sendsMail);
  if (mails.length === 0 || sendsMail === false) return null;
  return (
    <Section title="By email">
      <GrowingList
        items={uniqBy(mails, 'clientId')}
        renderItem={(mail) => <MailedRow key={mail.id} mail={mail} />}
      />
    </Section>
  );
}
