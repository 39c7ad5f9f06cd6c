import { useNavigation } from '@react-navigation/native';
import { isoOf } from '@wellness/core';
import type { ReactNode } from 'react';
import { selectRecentActivity } from '../../redux/activity/selectors';
import {
  selectAppointmentsByDay,
  selectNextAppointment,
  withoutCancelled,
} from '../../redux/appointments/selectors';
import { useAppSelector } from '../../redux/hooks';
import { selectServices } from '../../redux/services/selectors';
import { formatCount } from '../../utils/format/amounts';
import { formatLongDay } from '../../utils/format/dates';
import { TabScreen } from '../navigation/screens';
import { usePracticeClock } from '../schedule/usePracticeClock';
import { FirstServicePrompt } from '../services/FirstServicePrompt';
import { IconButton } from '../ui/Button';
import { Card, RowGroup, Section } from '../ui/Card';
import { EmptyState } from '../ui/EmptyState';
import { Text } from '../ui/Text';
import { ActivityRow } from './ActivityRow';
import { NextAppointmentCard } from './NextAppointmentCard';

export function DashboardScreen(): ReactNode {
  const navigation = useNavigation();
  const { now, today } = usePracticeClock();
  const todays = withoutCancelled(useAppSelector((state) => selectAppointmentsByDay(state).get(today)));
  const next = useAppSelector((state) => selectNextAppointment(state, isoOf(now)));
  const hasServices = useAppSelector((state) => selectServices(state).length > 0);
  const activity = useAppSelector(selectRecentActivity);
  return (
    <TabScreen
      title="Today"
      subtitle={formatLongDay(today)}
      actions={
        <IconButton
          label="New appointment"
          icon="plus"
          variant="primary"
          onPress={() => navigation.navigate('NewAppointment')}
        />
      }
    >
      {next && <NextAppointmentCard appointment={next} />}
      <Card>
        {todays.length > 0 ? (
          <Text variant="title">{formatCount(todays.length, 'appointment')} today</Text>
        ) : (
          <EmptyState icon="sun" title="No appointments today" message="Book one with the + button." />
        )}
      </Card>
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
