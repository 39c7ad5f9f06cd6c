import type { Appointment, ClientMail } from '@wellness/core';
import type { ReactNode } from 'react';
import { shallowEqual } from 'react-redux';
import { selectClientName } from '../../redux/appointments/selectors';
import { useAppSelector } from '../../redux/hooks';
import { isOnItsWay, selectMailsOf } from '../../redux/messages/selectors';
import { ClientToText } from '../messages/ClientToText';
import { nameOutcome } from '../messages/mailWords';
import { Section } from '../ui/Card';
import { GrowingList } from '../ui/GrowingList';
import { ListRow } from '../ui/ListRow';
import { Text } from '../ui/Text';

const FIRST_SHOWN = 20;

function MailedRow({ mail }: { mail: ClientMail }): ReactNode {
  return (
    <ListRow
      title={useAppSelector((state) => selectClientName(state, mail.clientId))}
      detail={nameOutcome(mail)}
    />
  );
}

/** Goes by what became of each mail, so a client whose mail fails joins those to text. */
export function CancelledClients({ visits, message }: { visits: Appointment[]; message: string }): ReactNode {
  const mails = useAppSelector(
    (state) =>
      visits.map(({ id, clientId }) =>
        selectMailsOf(state, id).findLast(
          (mail) =>
            mail.clientId === clientId &&
            mail.about === 'cancellation' &&
            isOnItsWay(mail) &&
            state.server.sendsMail !== false,
        ),
      ),
    shallowEqual,
  );
  const untold = visits.filter((_, index) => !mails[index]);
  const sent = mails.filter((mail) => !!mail);
  return (
    <>
      {untold.length > 0 && (
        <Section title="Tell them yourself">
          <Text color="muted">
            No email has gone to these clients. Text opens your messages with the words typed in.
          </Text>
          <GrowingList
            items={untold}
            first={FIRST_SHOWN}
            renderItem={(visit) => (
              <ClientToText key={visit.id} visit={visit} news="cancelled" message={message} />
            )}
          />
        </Section>
      )}
      {sent.length > 0 && (
        <Section title="By email">
          <GrowingList items={sent} renderItem={(mail) => <MailedRow key={mail.id} mail={mail} />} />
        </Section>
      )}
    </>
  );
}
