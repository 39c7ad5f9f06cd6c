import { useNavigation } from '@react-navigation/native';
import type { LocalDate } from '@wellness/core';
import type { ReactNode } from 'react';
import { selectEntriesByDay } from '../../redux/classes/selectors';
import { useAppSelector } from '../../redux/hooks';
import { formatLongDay } from '../../utils/format/dates';
import { EntryRow } from '../classes/EntryRow';
import { AwayNotices } from '../timePickers/AwayNotices';
import { RowGroup, Section } from '../ui/Card';
import { Text } from '../ui/Text';
import { DayActions } from './DayActions';

/** The day that is chosen in the month, as a list. */
export function DayAgenda({ date }: { date: LocalDate }): ReactNode {
  const navigation = useNavigation();
  const entries = useAppSelector(selectEntriesByDay).get(date);
  return (
    <Section title={formatLongDay(date)}>
      <AwayNotices date={date} onEdit={(id) => navigation.navigate('EditTimeOff', { id })} />
      {entries ? (
        <RowGroup>
          {entries.map((entry, index) => (
            <EntryRow key={index} entry={entry} />
          ))}
        </RowGroup>
      ) : (
        <Text color="muted">Nothing is booked. Add an appointment with the + button.</Text>
      )}
      <DayActions date={date} />
    </Section>
  );
}
