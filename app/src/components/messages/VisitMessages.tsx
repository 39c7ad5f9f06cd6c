import { isWorthTelling, type Appointment, type ClientMail } from '@wellness/core';
import isEqual from 'lodash/isEqual';
import type { ReactNode } from 'react';
import { shallowEqual } from 'react-redux';
import { useAppSelector } from '../../redux/hooks';
import { selectWhyNoMail } from '../../redux/messages/reach';
import { isOnItsWay, selectCanMailNow, selectMailsOf } from '../../redux/messages/selectors';
import { selectLatestNews, selectLostVisit } from '../../redux/messages/texts';
import { selectUntoldNews } from '../../redux/messages/untold';
import { Section } from '../ui/Card';
import { Text } from '../ui/Text';
import { useNow } from '../ui/useNow';
import { SendMailButton } from './MailButtons';
import { MailLog } from './MailLog';
import { WHY_NO_MAIL } from './mailWords';
import { TextButton } from './TextButton';

// A mail that a later one replaced is of no interest.
const informs = ({ status, reason }: ClientMail): boolean => status !== 'skipped' || reason !== 'outdated';

/** What was mailed about an appointment, and the ways to tell its client how it stands. */
export function VisitMessages({ appointment }: { appointment: Appointment }): ReactNode {
  const now = useNow();
  const { id, clientId } = appointment;
  const mails = useAppSelector((state) => selectMailsOf(state, id)).filter(informs);
  const client = useAppSelector((state) => state.records.clients[clientId ?? '']);
  const why = useAppSelector((state) => selectWhyNoMail(state, appointment, now));
  const canMail = useAppSelector((state) => selectCanMailNow(state, appointment, now));
  const news = useAppSelector(
    (state) => selectUntoldNews(state, appointment) ?? selectLatestNews(state, appointment),
    isEqual,
  );
  const lost = useAppSelector((state) => selectLostVisit(state, appointment), shallowEqual);
  const loser = useAppSelector((state) => state.records.clients[lost?.clientId ?? '']);

  const lastTo = (recipient: string | null) => mails.findLast((mail) => mail.clientId === recipient);
  const last = lastTo(clientId);
  const isCurrent = !!client && why !== 'time_passed';
  const canText = isCurrent && !!client.phone && (!!why || !last || !isOnItsWay(last));
  const lastToLoser = lost && lastTo(lost.clientId);
  const loserKnows = lastToLoser?.about === 'cancellation' && isOnItsWay(lastToLoser);
  const canTextLoser = !!lost && !!loser?.phone && !loserKnows && isWorthTelling(lost, now);
  if (mails.length === 0 && !canMail && !canText && !canTextLoser) return null;
  return (
    <Section title="Messages">
      <MailLog mails={mails} clientId={clientId} />
      {isCurrent && (!!why || canMail) && (
        <Text variant="small" color="muted">
          {[
            why &&
              `${client.fullName} is not emailed${canMail ? ' unless you send one' : ''}: ${WHY_NO_MAIL[why]}.`,
            canMail && `Emails go to ${client.email}`,
          ]
            .filter(Boolean)
            .join(' ')}
        </Text>
      )}
      <SendMailButton
        appointmentId={id}
        clientId={clientId}
        label={last && last.status !== 'skipped' ? 'Send again' : 'Send by email'}
      />
      {canText && <TextButton {...news} label="Write it as a text" />}
      {canTextLoser && (
        <TextButton visit={lost} news="cancelled" label={`Text ${loser.fullName} that it is off`} />
      )}
    </Section>
  );
}
