import type { ReactNode } from 'react';
import { selectClientName } from '../../redux/appointments/selectors';
import { useAppSelector } from '../../redux/hooks';
import type { Untold } from '../../redux/messages/untold';
import { formatCount } from '../../utils/format/amounts';
import { formatMoment } from '../../utils/format/dates';
import { useLinkTo } from '../frame/useLinkTo';
import { usePracticeClock } from '../timePickers/usePracticeClock';
import { ActionRow } from '../ui/ActionRow';
import { IconDisc } from '../ui/Badges';
import { useNow } from '../ui/useNow';
import { DismissMailButton, SendMailButton } from './MailButtons';
import { explainOutcome, NEWS_NAMES } from './mailWords';
import { TextButton } from './TextButton';

/** One client to tell, with why no mail did, and one text for all their visits. */
export function UntoldRow({ untold: { clientId, mails, news } }: { untold: Untold }): ReactNode {
  const linkTo = useLinkTo();
  const { today, timeZone } = usePracticeClock();
  const now = useNow();
  const name = useAppSelector((state) => selectClientName(state, clientId));
  const client = useAppSelector((state) => state.records.clients[clientId ?? '']);
  const first = news.find(({ visit }) => Date.parse(visit.endsAt) > now) ?? news[0];
  const others = news.filter((each) => each !== first);
  const { id, startsAt } = first.visit;
  const last = mails.at(-1) ?? mails[0];
  const when = formatMoment(Date.parse(startsAt), timeZone, today);
  const more = others.every((other) => other.news === first.news)
    ? `${others.length} more`
    : formatCount(others.length, 'other change');
  const detail = [
    `${NEWS_NAMES[first.news]}: ${when}${others.length > 0 ? `, and ${more}` : ''}`,
    client && !client.phone && 'No phone on record',
    explainOutcome(last),
  ];
  return (
    <ActionRow
      leading={<IconDisc icon="message-circle" tone="warning" />}
      title={`Tell ${name}`}
      detail={detail.filter(Boolean).join(' · ')}
      {...linkTo('Appointment', { id })}
    >
      <DismissMailButton mails={mails} />
      <SendMailButton appointmentId={id} clientId={clientId} label="Email" fullLabel={`Email ${name}`} />
      <TextButton {...first} others={others} />
    </ActionRow>
  );
}
