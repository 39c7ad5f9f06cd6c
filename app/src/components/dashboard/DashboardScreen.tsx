import { useNavigation } from '@react-navigation/native';
import { daysFrom, isoOf, startOfWeek } from '@wellness/core';
import sumBy from 'lodash/sumBy';
import type { ReactNode } from 'react';
import { selectRecentActivity } from '../../redux/activity/selectors';
import { countedVisits } from '../../redux/appointments/selectors';
import { selectEntriesByDay, selectNextEntry } from '../../redux/classes/selectors';
import { useAppSelector } from '../../redux/hooks';
import { selectWeekStart } from '../../redux/practice/selectors';
import { selectActiveServices } from '../../redux/services/selectors';
import { formatHours } from '../../utils/format/amounts';
import { formatLongDay } from '../../utils/format/dates';
import { countEntries } from '../../utils/schedule/classEntries';
import { ActivityRow } from '../alerts/ActivityRow';
import { PermissionNotice } from '../alerts/PermissionNotice';
import { WrapUpProvider } from '../appointments/WrapUpProvider';
import { usePracticeClock } from '../calendar/usePracticeClock';
import { EntryRow } from '../classes/EntryRow';
import { AddButton } from '../frame/AddButton';
import { TabScreen } from '../frame/screens';
import { MoneyRow } from '../income/MoneyRow';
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
  const byDay = useAppSelector(selectEntriesByDay);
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
    <Section title={`${countEntries(todays)} today`}>
      <Text color="muted">{weekHours}</Text>
      <RowGroup>
        {todays.map((entry) => (
          <EntryRow key={entry.id} entry={entry} />
        ))}
      </RowGroup>
    </Section>
  );
}

export function DashboardScreen(): ReactNode {
  const navigation = useNavigation();
  const { now, today } = usePracticeClock();
  const next = useAppSelector((state) => selectNextEntry(state, isoOf(now)));
  const hasServices = useAppSelector((state) => selectActiveServices(state).length > 0);
  const activity = useAppSelector(selectRecentActivity);
  return (
    <TabScreen
      title="Today"
      subtitle={formatLongDay(today)}
      actions={<AddButton label="New appointment" onPress={() => navigation.navigate('NewAppointment')} />}
    >
      <PermissionNotice />
      {next && <NextAppointmentCard entry={next} />}
      <UnfinishedNotes />
      <WrapUpProvider>
        <NeedsYou />
      </WrapUpProvider>
      <TodaysAppointments />
      <TomorrowsTexts />
      <MoneyRow />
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
