import { useNavigation } from '@react-navigation/native';
import { localDate } from '@wellness/core';
import { useState, type ReactNode } from 'react';
import { useAppSelector } from '../../redux/hooks';
import { selectDateHours } from '../../redux/practice/selectors';
import type { ScreenProps } from '../../types/navigation';
import { formatFullDay } from '../../utils/format/dates';
import { formatRanges } from '../../utils/format/hours';
import { OnlineButton } from '../editing/OnlineButton';
import { MissingScreen, StackScreen } from '../frame/screens';
import { usePracticeClock } from '../timePickers/usePracticeClock';
import { Section } from '../ui/Card';
import { GrowingList } from '../ui/GrowingList';
import { Column } from '../ui/Layout';
import { ListRow } from '../ui/ListRow';
import { PickerField } from '../ui/PickerField';
import { Text } from '../ui/Text';
import { DateHoursEditor } from './DateHoursEditor';

const isDate = (date: string): boolean => localDate.safeParse(date).success;

function ComingDates(): ReactNode {
  const navigation = useNavigation<ScreenProps<'DateHours'>['navigation']>();
  const { today } = usePracticeClock();
  const coming = useAppSelector(selectDateHours).filter(({ date }) => date >= today);
  const [chosen, setChosen] = useState(today);
  const [error, setError] = useState<string>();
  const open = (date: string): void => navigation.push('DateHours', { date });
  return (
    <StackScreen title="Hours for one date">
      <Column>
        <Text color="muted">
          Open a day that is usually off, or work other hours just once. They replace that day’s weekly hours.
        </Text>
        <PickerField
          mode="date"
          label="Date"
          error={error}
          value={chosen}
          onChange={(date) => {
            setChosen(date);
            setError(undefined);
          }}
        />
        <OnlineButton
          label="Set its hours"
          icon="clock"
          onPress={() =>
            isDate(chosen) && chosen >= today ? open(chosen) : setError('Choose today or a later date.')
          }
        />
      </Column>
      {coming.length > 0 && (
        <Section title="Coming dates">
          <GrowingList
            items={coming}
            renderItem={({ date, ranges }) => (
              <ListRow
                key={date}
                title={formatFullDay(date)}
                detail={formatRanges(ranges) || 'Closed'}
                onPress={() => open(date)}
              />
            )}
          />
        </Section>
      )}
    </StackScreen>
  );
}

export function DateHoursScreen({ route }: ScreenProps<'DateHours'>): ReactNode {
  const date = route.params?.date;
  if (date === undefined) return <ComingDates />;
  return isDate(date) ? <DateHoursEditor key={date} date={date} /> : <MissingScreen noun="date" />;
}
