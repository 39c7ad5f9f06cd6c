import { useNavigation } from '@react-navigation/native';
import uniqBy from 'lodash/uniqBy';
import type { ReactNode } from 'react';
import { selectClientName } from '../../redux/appointments/selectors';
import { useAppSelector } from '../../redux/hooks';
import type { StuckMail } from '../../redux/messages/selectors';
import { formatMoment } from '../../utils/format/dates';
import { sortedBy } from '../../utils/sortedBy';
import { usePracticeClock } from '../calendar/usePracticeClock';
import { ActionRow } from '../ui/ActionRow';
import { IconDisc } from '../ui/Badges';
import { useNow } from '../ui/useNow';
import { DismissMailButton, SendMailButton } from './MailButtons';
import { explainOutcome, mailLookOf, nameOutcome } from './mailWords';

export function MailNeedRow({ mails }: { mails: StuckMail }): ReactNode {
  const navigation = useNavigation();
  const { today, timeZone } = usePracticeClock();
  const now = useNow();
  const visits = sortedBy(uniqBy([...mails].reverse(), 'appointmentId'), ({ startsAt }) => startsAt);
  // Only a visit that is still to come can be mailed about again.
  const mail = visits.find(({ startsAt }) => Date.parse(startsAt) > now) ?? visits[0] ?? mails[0];
  const about = `${formatMoment(Date.parse(mail.startsAt), timeZone, today)} visit${visits.length > 1 ? ` and ${visits.length - 1} more` : ''}`;
  const { appointmentId, clientId } = mail;
  const name = useAppSelector((state) => selectClientName(state, clientId));
  const email = useAppSelector((state) => state.records.clients[clientId]?.email);
  return (
    <ActionRow
      leading={<IconDisc {...mailLookOf(mail)} />}
      title={`${nameOutcome(mail)}: ${name}`}
      detail={[about, email, explainOutcome(mail)].filter(Boolean).join(' · ')}
      onPress={() => navigation.navigate('Appointment', { id: appointmentId })}
    >
      <DismissMailButton mails={mails} />
      <SendMailButton appointmentId={appointmentId} clientId={clientId} />
    </ActionRow>
  );
}
