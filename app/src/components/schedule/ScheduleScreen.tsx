import { useNavigation } from '@react-navigation/native';
import { addDays, type LocalDate } from '@wellness/core';
import { useState, type ReactNode } from 'react';
import { selectAppointmentsByDay, withoutCancelled } from '../../redux/appointments/selectors';
import { useAppSelector } from '../../redux/hooks';
import { formatCount } from '../../utils/format/amounts';
import { formatLongDay } from '../../utils/format/dates';
import { TabScreen } from '../navigation/screens';
import { IconButton } from '../ui/Button';
import { DatePager } from './DatePager';
import { Timeline } from './Timeline';
import { usePracticeClock } from './usePracticeClock';
import { WeekStrip } from './WeekStrip';

export function ScheduleScreen(): ReactNode {
  const navigation = useNavigation();
  const { today } = usePracticeClock();
  const byDay = useAppSelector(selectAppointmentsByDay);
  const [chosen, setDate] = useState<LocalDate>();
  const date = chosen ?? today;
  const describe = (day: LocalDate): string | undefined => {
    const { length } = withoutCancelled(byDay.get(day));
    return length > 0 ? formatCount(length, 'appointment') : undefined;
  };
  return (
    <TabScreen
      title="Schedule"
      ownScroll
      actions={
        <IconButton
          label="New appointment"
          icon="plus"
          variant="primary"
          onPress={() => navigation.navigate('NewAppointment', { date })}
        />
      }
      toolbar={
        <>
          <DatePager
            title={formatLongDay(date)}
            unit="day"
            date={date}
            onChange={setDate}
            onStep={(direction) => setDate(addDays(date, direction))}
          />
          <WeekStrip date={date} today={today} describe={describe} onChange={setDate} />
        </>
      }
    >
      <Timeline date={date} />
    </TabScreen>
  );
}
