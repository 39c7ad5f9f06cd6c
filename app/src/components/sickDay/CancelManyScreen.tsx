import { useNavigation } from '@react-navigation/native';
import {
  intersects,
  intervalOf,
  localDate,
  spanOfDays,
  type Appointment,
  type Interval,
} from '@wellness/core';
import type { ReactNode } from 'react';
import { shallowEqual } from 'react-redux';
import { inOrderOfStart } from '../../redux/classes/selectors';
import { useAppSelector } from '../../redux/hooks';
import { selectWhyNoMail } from '../../redux/messages/reach';
import { selectMovingInto } from '../../redux/sickDay/selectors';
import type { ScreenProps } from '../../types/navigation';
import { formatLongDay, formatMoment } from '../../utils/format/dates';
import { countEntries, isClassEntry, visitsIn } from '../../utils/schedule/classEntries';
import { describeTimeOff } from '../../utils/schedule/timeOffDays';
import { asCancelled } from '../../utils/schedule/waitingMoves';
import { AppointmentRow } from '../appointments/AppointmentRow';
import { useAppointmentNames } from '../appointments/useAppointmentNames';
import { EntryRow } from '../classes/EntryRow';
import { FormScreen } from '../editing/FormScreen';
import { MissingScreen, StackScreen } from '../frame/screens';
import { WHY_NO_MAIL } from '../messages/mailWords';
import { WhoIsTold } from '../messages/WhoIsTold';
import { MailedClients, UntoldClients } from '../messages/WhoWasTold';
import { CancellingNotice } from '../money/payments/ChargeFields';
import { usePracticeClock } from '../timePickers/usePracticeClock';
import { Button } from '../ui/Button';
import { Section } from '../ui/Card';
import { GrowingList } from '../ui/GrowingList';
import { Column } from '../ui/Layout';
import { ListRow } from '../ui/ListRow';
import { Notice } from '../ui/Notice';
import { Text } from '../ui/Text';
import { TextField } from '../ui/TextField';
import { useNow } from '../ui/useNow';
import { useCancelMany } from './useCancelMany';

const TITLE = 'Cancel appointments';
const FIRST_SHOWN = 20;

function BookedRow({ visit, notify }: { visit: Appointment; notify: boolean }): ReactNode {
  const { now, today, timeZone } = usePracticeClock();
  const { clientName } = useAppointmentNames(visit);
  const why = useAppSelector((state) => selectWhyNoMail(state, visit, now));
  const how = why ? `Not emailed: ${WHY_NO_MAIL[why]}` : notify ? 'Gets an email' : 'Not emailed this time';
  return (
    <ListRow
      title={clientName}
      detail={`${formatMoment(Date.parse(visit.startsAt), timeZone, today)} · ${how}`}
    />
  );
}

function MovingInto({ span }: { span: Interval }): ReactNode {
  const now = useNow();
  const moves = useAppSelector((state) => selectMovingInto(state, span, now), shallowEqual);
  if (moves.length === 0) return null;
  return (
    <Section title="Still to answer">
      <Text color="muted">These clients ask to move into this time. Their visit is not cancelled.</Text>
      <GrowingList
        items={moves}
        renderItem={(move) => <AppointmentRow key={move.id} appointment={move} withDate />}
      />
    </Section>
  );
}

interface Props {
  span: Interval;
  when: string;
  /** True if the span is to be saved as time off too. */
  blocksIt?: boolean;
}

function CancelMany({ span, when, blocksIt = false }: Props): ReactNode {
  const navigation = useNavigation();
  const now = useNow();
  const { form, booked, cancelled } = useCancelMany(span, blocksIt);
  const { notifyClient } = form.values;
  const done = cancelled.entries.length > 0 && `${countEntries(cancelled.entries)} cancelled.`;
  const others = (
    <>
      <UntoldClients about={(visit) => visit.status === 'cancelled' && intersects(intervalOf(visit), span)} />
      <MailedClients cancelled={cancelled.visits} />
      <MovingInto span={span} />
    </>
  );
  const day = now > span.start ? 'The rest of the day' : 'The day';

  if (booked.length === 0) {
    return (
      <StackScreen title={TITLE} subtitle={when} footer={<Button label="Done" onPress={navigation.goBack} />}>
        <Notice
          tone="accent"
          icon="check"
          message={
            done
              ? `${done}${blocksIt ? ` ${day} is now time off.` : ''}`
              : 'Nothing is left to cancel in this time.'
          }
        />
        {others}
      </StackScreen>
    );
  }
  const visits = inOrderOfStart(visitsIn(booked).map(asCancelled));
  return (
    <FormScreen title={TITLE} form={form} destructive submitLabel={`Yes, cancel ${countEntries(booked)}`}>
      <Notice
        urgent
        tone="warning"
        message={
          !form.submitting &&
          done &&
          `${done} ${booked.length} more ${booked.length === 1 ? 'is' : 'are'} still booked in this time.`
        }
      />
      <Column gap="xs">
        <Text variant="strong">{when}</Text>
        <Text color="muted">
          This cannot be undone.{blocksIt && ` ${day} becomes time off, so that nobody books it again.`}
        </Text>
      </Column>
      <CancellingNotice visits={visits} />
      <GrowingList
        items={booked.filter(isClassEntry)}
        renderItem={(entry) => <EntryRow key={entry.id} entry={entry} withDate />}
      />
      <TextField
        label="Message"
        multiline
        hint="Optional. It goes into each email and text."
        {...form.text('message')}
      />
      <Column gap="sm">
        <WhoIsTold
          listed
          visits={visits}
          notify={notifyClient}
          onChange={(on) => form.set({ notifyClient: on })}
        />
        <GrowingList
          items={visits}
          first={FIRST_SHOWN}
          renderItem={(visit) => <BookedRow key={visit.id} visit={visit} notify={notifyClient} />}
        />
      </Column>
      {others}
    </FormScreen>
  );
}

export function CancelDayScreen({ route }: ScreenProps<'CancelDay'>): ReactNode {
  const { timeZone } = usePracticeClock();
  const date = localDate.safeParse(route.params.date).data;
  if (!date) return <MissingScreen noun="day" />;
  return <CancelMany blocksIt span={spanOfDays(date, 1, timeZone)} when={formatLongDay(date)} />;
}

export function CancelInTimeOffScreen({ route }: ScreenProps<'CancelInTimeOff'>): ReactNode {
  const { timeZone } = usePracticeClock();
  const timeOff = useAppSelector((state) => state.records.timeOff[route.params.id]);
  if (!timeOff) return <MissingScreen noun="time off" />;
  return <CancelMany span={intervalOf(timeOff)} when={describeTimeOff(timeOff, timeZone)} />;
}
