import { dateAt, type Appointment, type ClientMail } from '@wellness/core';
import groupBy from 'lodash/groupBy';
import uniqBy from 'lodash/uniqBy';
import type { ReactNode } from 'react';
import { shallowEqual } from 'react-redux';
import { selectClientName } from '../../redux/appointments/selectors';
import { useAppSelector } from '../../redux/hooks';
import { isOnItsWay, selectMailsOf } from '../../redux/messages/selectors';
import { selectTimeZone } from '../../redux/practice/selectors';
import { formatShortDay, formatTime } from '../../utils/format/dates';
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

/** One text for a client, however many of their visits are off. */
function UntoldRow({
  visits: [first, ...later],
  message,
}: {
  visits: Appointment[];
  message: string;
}): ReactNode {
  const timeZone = useAppSelector(selectTimeZone);
  const times = later
    .map(({ startsAt }) => Date.parse(startsAt))
    .map((start) => `${formatShortDay(dateAt(start, timeZone))}, ${formatTime(start, timeZone)}`);
  const also = times.length > 0 ? `Also cancelled: ${times.join('; ')}.` : '';
  return first && <ClientToText visit={first} news="cancelled" message={`${message}\n${also}`.trim()} />;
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
  const untold = Object.entries(
    groupBy(
      visits.filter((_, index) => !mails[index]),
      'clientId',
    ),
  );
  const sent = uniqBy(
    mails.filter((mail) => !!mail),
    'clientId',
  );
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
            renderItem={([clientId, theirs]) => (
              <UntoldRow key={clientId} visits={theirs} message={message} />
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
