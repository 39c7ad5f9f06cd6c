import { isStuck, type ClientMail } from '@wellness/core';
import type { ReactNode } from 'react';
import { selectClientName } from '../../redux/appointments/selectors';
import { useAppSelector } from '../../redux/hooks';
import { formatMoment } from '../../utils/format/dates';
import { usePracticeClock } from '../timePickers/usePracticeClock';
import { ActionRow } from '../ui/ActionRow';
import { IconDisc } from '../ui/Badges';
import { GrowingList } from '../ui/GrowingList';
import { DismissMailButton } from './MailButtons';
import { describePeriod, explainOutcome, mailLookOf, nameOutcome } from './mailWords';

function MailRow({ mail, clientId }: { mail: ClientMail; clientId: string | null }): ReactNode {
  const { today, timeZone } = usePracticeClock();
  const name = useAppSelector((state) => selectClientName(state, mail.clientId));
  const detail = [
    mail.clientId !== clientId && `For ${name}`,
    formatMoment(Date.parse(mail.sentAt ?? mail.createdAt), timeZone, today),
    mail.period && describePeriod(mail.period),
    explainOutcome(mail),
  ];
  return (
    <ActionRow
      leading={<IconDisc {...mailLookOf(mail)} />}
      title={nameOutcome(mail)}
      detail={detail.filter(Boolean).join(' · ')}
    >
      {isStuck(mail) && !mail.dismissed && <DismissMailButton mails={[mail]} />}
    </ActionRow>
  );
}

/** What became of each mail, latest first. One to someone other than `clientId` names them. */
export function MailLog({ mails, clientId }: { mails: ClientMail[]; clientId: string | null }): ReactNode {
  return (
    <GrowingList
      first={3}
      items={[...mails].reverse()}
      renderItem={(mail) => <MailRow key={mail.id} mail={mail} clientId={clientId} />}
    />
  );
}
