import { useNavigation } from '@react-navigation/native';
import type { Appointment } from '@wellness/core';
import type { ReactNode } from 'react';
import { selectNeeds, type Need } from '../../redux/attention/selectors';
import { useApi, useAppSelector } from '../../redux/hooks';
import { selectPractitioner } from '../../redux/practice/selectors';
import { formatCount } from '../../utils/format/amounts';
import { formatMoment } from '../../utils/format/dates';
import { PermissionRow } from '../alerts/PermissionRow';
import { CompleteButton } from '../appointments/StatusActions';
import { STATUS_LOOK } from '../appointments/statusLook';
import { useAppointmentNames } from '../appointments/useAppointmentNames';
import { DuplicateNeedRow } from '../clientRecord/DuplicateNeedRow';
import { ActionButton } from '../editing/ActionButton';
import { FormNeedRow } from '../forms/FormNeedRow';
import { useLinkTo } from '../frame/useLinkTo';
import { ImportNeedRow } from '../import/ImportNeedRow';
import { MailNeedRow } from '../messages/MailNeedRow';
import { CalendarNeedRow } from '../outsideCalendars/CalendarNeedRow';
import { usePracticeClock } from '../timePickers/usePracticeClock';
import { ActionRow } from '../ui/ActionRow';
import { IconDisc } from '../ui/Badges';
import { Button } from '../ui/Button';
import { Section } from '../ui/Card';
import { GrowingList } from '../ui/GrowingList';
import { ListRow } from '../ui/ListRow';
import { Text } from '../ui/Text';
import { useNow } from '../ui/useNow';
import { EndingSeriesRow } from './EndingSeriesRow';
import { TomorrowsTextsRow } from './TomorrowsTextsRow';
import { UnsavedNotesRow } from './UnsavedNotesRow';
import { UntoldNeedRow } from './UntoldNeedRow';

const FIRST_SHOWN = 4;

function useMoment(): (instant: string) => string {
  const { today, timeZone } = usePracticeClock();
  return (instant) => formatMoment(Date.parse(instant), timeZone, today);
}

/** It is answered on its own screen, which shows the client's note and who will be told. */
function RequestRow({ visit }: { visit: Appointment }): ReactNode {
  const linkTo = useLinkTo();
  const moment = useMoment();
  const { id, startsAt, movedFrom } = visit;
  const hasPassed = Date.parse(startsAt) <= useNow();
  const { clientName, serviceName } = useAppointmentNames(visit);
  return (
    <ListRow
      leading={<IconDisc {...STATUS_LOOK.requested} />}
      title={clientName}
      detail={
        movedFrom
          ? `Asks to move from ${moment(movedFrom)} to ${moment(startsAt)}`
          : `${moment(startsAt)} · ${hasPassed ? 'Its time has passed' : serviceName}`
      }
      trailing={
        <Text variant="strong" color="accent">
          Answer
        </Text>
      }
      {...linkTo('Appointment', { id })}
    />
  );
}

function UnmarkedRow({ visit }: { visit: Appointment }): ReactNode {
  const linkTo = useLinkTo();
  const moment = useMoment();
  const { clientName } = useAppointmentNames(visit);
  return (
    <ActionRow
      leading={<IconDisc icon="clipboard" tone="neutral" />}
      title={clientName}
      detail={`${moment(visit.startsAt)} · Not marked`}
      {...linkTo('Appointment', { id: visit.id })}
      beside={
        <CompleteButton
          appointment={visit}
          label="Complete"
          fullLabel={`Complete: ${clientName}, ${moment(visit.startsAt)}`}
          variant="plain"
        />
      }
    />
  );
}

function RegisterRow({ classId, seats }: { classId: string; seats: Appointment[] }): ReactNode {
  const linkTo = useLinkTo();
  const moment = useMoment();
  const [{ serviceName, startsAt }] = seats as [Appointment];
  return (
    <ListRow
      leading={<IconDisc icon="users" tone="neutral" />}
      title={serviceName}
      detail={`${moment(startsAt)} · ${formatCount(seats.length, 'client')} not marked yet`}
      {...linkTo('Class', { id: classId })}
    />
  );
}

function ConfirmEmailRow(): ReactNode {
  const navigation = useNavigation();
  const email = useAppSelector((state) => selectPractitioner(state)?.email);
  return (
    <ActionRow
      leading={<IconDisc icon="mail" tone="warning" />}
      title="Is this your email?"
      detail={`Until ${email} is confirmed, emails to your clients wait and you cannot reset your password.`}
    >
      <Button label="Confirm email" variant="soft" onPress={() => navigation.navigate('Email')} />
    </ActionRow>
  );
}

function AskAboutMessagesRow(): ReactNode {
  const api = useApi();
  const sendsMail = useAppSelector((state) => state.server.sendsMail);
  const answer = (messageClients: boolean) => () => api('updatePractitioner', { messageClients });
  return (
    <ActionRow
      leading={<IconDisc icon="send" tone="info" />}
      title="Email your clients?"
      detail={`Those with an email would hear of each new booking and change, and be reminded of their visits${sendsMail === false ? ', once this server is set up to send email' : ''}. You can change this in Settings.`}
    >
      <ActionButton label="No" fullLabel="No, do not email them" variant="plain" action={answer(false)} />
      <ActionButton label="Yes, email them" variant="soft" action={answer(true)} />
    </ActionRow>
  );
}

function rowFor(need: Need): ReactNode {
  switch (need.kind) {
    case 'unsavedNotes':
      return <UnsavedNotesRow key={need.key} />;
    case 'permission':
      return <PermissionRow key={need.key} />;
    case 'texts':
      return <TomorrowsTextsRow key={need.key} visits={need.visits} />;
    case 'confirmEmail':
      return <ConfirmEmailRow key={need.key} />;
    case 'askAboutMessages':
      return <AskAboutMessagesRow key={need.key} />;
    case 'request':
      return <RequestRow key={need.key} visit={need.visit} />;
    case 'unmarked':
      return <UnmarkedRow key={need.key} visit={need.visit} />;
    case 'register':
      return <RegisterRow key={need.key} classId={need.classId} seats={need.seats} />;
    case 'seriesEnding':
      return <EndingSeriesRow key={need.key} endings={need.endings} />;
    case 'form':
      return <FormNeedRow key={need.key} need={need} />;
    case 'calendar':
      return <CalendarNeedRow key={need.key} need={need} />;
    case 'duplicate':
      return <DuplicateNeedRow key={need.key} need={need} />;
    case 'import':
      return <ImportNeedRow key={need.key} need={need} />;
    case 'untold':
      return <UntoldNeedRow key={need.key} clients={need.clients} />;
    case 'mail':
      return <MailNeedRow key={need.key} mails={need.mails} />;
  }
}

export function NeedsYou(): ReactNode {
  const now = useNow();
  const needs = useAppSelector((state) => selectNeeds(state, now));
  if (needs.length === 0) return null;
  return (
    <Section title="Needs you">
      <GrowingList items={needs} first={FIRST_SHOWN} renderItem={rowFor} />
    </Section>
  );
}
