import { useNavigation } from '@react-navigation/native';
import { daysFrom, isoOf, startOfWeek } from '@wellness/core';
import sumBy from 'lodash/sumBy';
import type { ReactNode } from 'react';
import { selectRecentActivity } from '../../redux/activity/selectors';
import {
  selectAppointmentsByDay,
  selectNextAppointment,
  countedVisits,
} from '../../redux/appointments/selectors';
import { useAppSelector } from '../../redux/hooks';
import { selectWeekStart } from '../../redux/practice/selectors';
import { selectActiveServices } from '../../redux/services/selectors';
import { formatCount, formatHours } from '../../utils/format/amounts';
import { formatLongDay } from '../../utils/format/dates';
import { ActivityRow } from '../alerts/ActivityRow';
import { PermissionNotice } from '../alerts/PermissionNotice';
import { AppointmentRow } from '../appointments/AppointmentRow';
import { usePracticeClock } from '../calendar/usePracticeClock';
import { AddButton } from '../frame/AddButton';
import { TabScreen } from '../frame/screens';
import { UnfinishedNotes } from '../notes/UnfinishedNotes';
import { FirstServicePrompt } from '../services/FirstServicePrompt';
import { Card, RowGroup, Section } from '../ui/Card';
import { EmptyState } from '../ui/EmptyState';
import { Text } from '../ui/Text';
import { BookingPagePointer } from './BookingPagePointer';
import { NeedsYou } from './NeedsYou';
import { NextAppointmentCard } from './NextAppointmentCard';
import { TomorrowsTexts } from './TomorrowsTexts';

function TodaysAppointments(): ReactNode {
  const { today } = usePracticeClock();
  const byDay = useAppSelector(selectAppointmentsByDay);
  const todays = countedVisits(byDay.get(today));
  const weekStart = useAppSelector(selectWeekStart);
  const week = daysFrom(startOfWeek(today, weekStart), 7).flatMap((day) => countedVisits(byDay.get(day)));
  const weekHours = `${formatHours(sumBy(week, 'durationMin'))} booked this week`;
  if (todays.length === 0)
    return (
      <Card>
        <EmptyState icon="sun" title="No appointments today" message={weekHours} />
      </Card>
    );
  return (
    <Section title={`${formatCount(todays.length, 'appointment')} today`}>
      <Text color="muted">{weekHours}</Text>
      <RowGroup>
        {todays.map((appointment) => (
          <AppointmentRow key={appointment.id} appointment={appointment} />
        ))}
      </RowGroup>
    </Section>
  );
}

export function DashboardScreen(): ReactNode {
  const navigation = useNavigation();
  const { now, today } = usePracticeClock();
  const next = useAppSelector((state) => selectNextAppointment(state, isoOf(now)));
  const hasServices = useAppSelector((state) => selectActiveServices(state).length > 0);
  const activity = useAppSelector(selectRecentActivity);
  return (
    <TabScreen
      title="Today"
      subtitle={formatLongDay(today)}
      actions={<AddButton label="New appointment" onPress={() => navigation.navigate('NewAppointment')} />}
    >
      <PermissionNotice />
      {next && <NextAppointmentCard appointment={next} />}
      <UnfinishedNotes />
      <NeedsYou />
      <TodaysAppointments />
      <TomorrowsTexts />
      <BookingPagePointer />
      {!hasServices && <FirstServicePrompt />}
      {activity.length > 0 && (
        <Section title="Recent activity">
          <RowGroup>
            {activity.map((item) => (
              <ActivityRow key={item.id} item={item} />
            ))}
          </RowGroup>
        </Section>
      )}
    </TabScreen>
  );
}
