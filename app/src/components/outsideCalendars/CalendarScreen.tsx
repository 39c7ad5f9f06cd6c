import { CALENDAR_REFRESH_MIN, type OutsideCalendar } from '@wellness/core';
import type { ReactNode } from 'react';
import { useApi, useAppSelector } from '../../redux/hooks';
import { selectCoveredBookings } from '../../redux/outsideCalendars/needs';
import { selectBusyByCalendar } from '../../redux/outsideCalendars/selectors';
import type { ScreenProps } from '../../types/navigation';
import { formatCount } from '../../utils/format/amounts';
import { formatMoment } from '../../utils/format/dates';
import { ActionButton } from '../editing/ActionButton';
import { useLeaveGuard } from '../frame/LeaveGuard';
import { MissingScreen, StackScreen } from '../frame/screens';
import { usePracticeClock } from '../timePickers/usePracticeClock';
import { Card, Section } from '../ui/Card';
import { Detail } from '../ui/Detail';
import { GrowingList } from '../ui/GrowingList';
import { Notice } from '../ui/Notice';
import { explainProblem, nameProblem } from './calendarWords';
import { CheckButton } from './CheckButton';
import { CoveredRow } from './CoveredRow';

interface Props {
  calendar: OutsideCalendar;
}

function Status({ calendar }: Props): ReactNode {
  const api = useApi();
  const { now, today, timeZone } = usePracticeClock();
  const { id, host, problem, problemSince, brokenEvents } = calendar;
  const next = useAppSelector(selectBusyByCalendar)
    .get(id)
    ?.find(({ end }) => end > now);
  const moment = (instant: number): string => formatMoment(instant, timeZone, today);
  return (
    <>
      <Notice tone="warning" message={problem && `${nameProblem(calendar)}. ${explainProblem(calendar)}`}>
        {problem === 'broken_events' && (
          <ActionButton
            label={`Ignore ${formatCount(brokenEvents, 'event')}`}
            variant="soft"
            action={() => api('dismissCalendarWarnings', { id, brokenEvents: true })}
          />
        )}
      </Notice>
      <Notice
        tone="warning"
        message={
          !problem &&
          brokenEvents > 0 &&
          `The time of ${formatCount(brokenEvents, 'event')} cannot be understood, so it is not blocked.`
        }
      />
      <Notice
        tone="accent"
        icon="check"
        message={!problem && 'Connected. Clients cannot book its busy times.'}
      />
      <Card>
        <Detail label="From" value={host} />
        <Detail label="Checked" value={`Every ${CALENDAR_REFRESH_MIN} minutes`} />
        <Detail label="Trouble began" value={problemSince && moment(Date.parse(problemSince))} />
        <Detail
          label="Next busy time"
          value={
            next
              ? next.start <= now
                ? 'Now'
                : moment(next.start)
              : 'None. Events marked “free” do not count, as all-day ones often are.'
          }
        />
        <CheckButton calendar={calendar} />
      </Card>
    </>
  );
}

function Clashes({ calendar }: Props): ReactNode {
  const api = useApi();
  const { now } = usePracticeClock();
  const bookings = useAppSelector((state) => selectCoveredBookings(state, now)).get(calendar.id) ?? [];
  if (bookings.length === 0) return null;
  const keepAll = () =>
    api('dismissCalendarWarnings', { id: calendar.id, bookings: bookings.map(({ id }) => id) });
  return (
    <Section title="Bookings that clash">
      <GrowingList
        items={bookings}
        renderItem={(booking) => <CoveredRow key={booking.id} calendar={calendar} booking={booking} />}
      />
      {bookings.length > 1 && (
        <ActionButton label={`Keep all ${bookings.length}`} variant="soft" action={keepAll} />
      )}
    </Section>
  );
}

export function CalendarScreen({ route }: ScreenProps<'Calendar'>): ReactNode {
  const api = useApi();
  const { leave } = useLeaveGuard();
  const calendar = useAppSelector((state) => state.records.calendars[route.params.id]);
  if (!calendar) return <MissingScreen noun="calendar" />;
  return (
    <StackScreen title={calendar.name}>
      <Status calendar={calendar} />
      <Clashes calendar={calendar} />
      <ActionButton
        label="Remove calendar"
        icon="trash-2"
        variant="danger"
        question={{
          title: `Remove ${calendar.name}?`,
          message: 'Clients can then book its busy times. Nothing changes in the calendar itself.',
          yes: 'Remove',
          destructive: true,
        }}
        action={() => api('deleteCalendar', { id: calendar.id }).then(() => leave())}
      />
    </StackScreen>
  );
}
