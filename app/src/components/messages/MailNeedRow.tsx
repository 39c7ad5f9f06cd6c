import type { ClientMail } from '@wellness/core';
import uniqBy from 'lodash/uniqBy';
import type { PropsWithChildren, ReactNode } from 'react';
import { selectClientName } from '../../redux/appointments/selectors';
import { useAppSelector } from '../../redux/hooks';
import type { StuckMail } from '../../redux/messages/selectors';
import { formatMoment } from '../../utils/format/dates';
import { sortedBy } from '../../utils/sortedBy';
import { useLinkTo, type Link } from '../frame/useLinkTo';
import { usePracticeClock } from '../timePickers/usePracticeClock';
import { ActionRow } from '../ui/ActionRow';
import { IconDisc } from '../ui/Badges';
import { useNow } from '../ui/useNow';
import { SendDocumentButton } from './DocumentMail';
import { DismissMailButton, SendMailButton } from './MailButtons';
import { describePeriod, explainOutcome, mailLookOf, nameOutcome } from './mailWords';

interface Props {
  mails: StuckMail;
  /** The mail that the row describes. */
  mail: ClientMail;
  about: string | null | undefined;
  link: Link;
}

function StuckRow({ mails, mail, about, link, children }: PropsWithChildren<Props>): ReactNode {
  const name = useAppSelector((state) => selectClientName(state, mail.clientId));
  const email = useAppSelector((state) => state.records.clients[mail.clientId ?? '']?.email);
  return (
    <ActionRow
      leading={<IconDisc {...mailLookOf(mail)} />}
      title={`${nameOutcome(mail)}: ${name}`}
      detail={[about, email, explainOutcome(mail)].filter(Boolean).join(' · ')}
      {...link}
    >
      <DismissMailButton mails={mails} />
      {children}
    </ActionRow>
  );
}

function VisitsRow({ mails }: { mails: StuckMail }): ReactNode {
  const linkTo = useLinkTo();
  const { today, timeZone } = usePracticeClock();
  const now = useNow();
  const visits = sortedBy(uniqBy([...mails].reverse(), 'appointmentId'), ({ startsAt }) => startsAt);
  // Only a visit that is still to come can be mailed about again.
  const mail = visits.find(({ startsAt }) => Date.parse(startsAt) > now) ?? visits[0] ?? mails[0];
  const others = visits.length > 1 ? ` and ${visits.length - 1} more` : '';
  const id = mail.appointmentId ?? '';
  return (
    <StuckRow
      mails={mails}
      mail={mail}
      about={`${formatMoment(Date.parse(mail.startsAt), timeZone, today)} visit${others}`}
      link={linkTo('Appointment', { id })}
    >
      <SendMailButton appointmentId={id} clientId={mail.clientId} />
    </StuckRow>
  );
}

function DocumentRow({ mails }: { mails: StuckMail }): ReactNode {
  const linkTo = useLinkTo();
  const mail = mails.at(-1) ?? mails[0];
  const { paymentId, period } = mail;
  const clientId = mail.clientId ?? '';
  const number = useAppSelector((state) => state.records.payments[paymentId ?? '']?.receiptNumber);
  return (
    <StuckRow
      mails={mails}
      mail={mail}
      about={period ? describePeriod(period) : number ? `Receipt ${number}` : null}
      link={paymentId ? linkTo('Payment', { id: paymentId }) : linkTo('Statement', { id: clientId })}
    >
      <SendDocumentButton document={{ clientId, paymentId, period }} />
    </StuckRow>
  );
}

function FormRow({ mails }: { mails: StuckMail }): ReactNode {
  const linkTo = useLinkTo();
  const mail = mails.at(-1) ?? mails[0];
  const { clientId, formId } = mail;
  const form = useAppSelector((state) => state.records.forms[formId ?? '']);
  if (!clientId) return null;
  return (
    <StuckRow mails={mails} mail={mail} about={form?.name} link={linkTo('Client', { id: clientId })}>
      {form && <SendDocumentButton document={{ ...mail, clientId }} />}
    </StuckRow>
  );
}

export function MailNeedRow({ mails }: { mails: StuckMail }): ReactNode {
  if (mails[0].formId) return <FormRow mails={mails} />;
  return mails[0].appointmentId ? <VisitsRow mails={mails} /> : <DocumentRow mails={mails} />;
}
