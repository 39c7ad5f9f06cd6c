import { isoOf, type TimeOff } from '@wellness/core';
import partition from 'lodash/partition';
import type { ReactNode } from 'react';
import { useAppSelector } from '../../redux/hooks';
import { selectTimeOff } from '../../redux/practice/selectors';
import type { ScreenProps } from '../../types/navigation';
import { describeTimeOff } from '../../utils/schedule/timeOffDays';
import { OnlineButton } from '../editing/OnlineButton';
import { AddButton } from '../frame/AddButton';
import { StackScreen } from '../frame/screens';
import { useLinkTo } from '../frame/useLinkTo';
import { usePracticeClock } from '../timePickers/usePracticeClock';
import { Section } from '../ui/Card';
import { EmptyState } from '../ui/EmptyState';
import { GrowingList } from '../ui/GrowingList';
import { ListRow } from '../ui/ListRow';

export function TimeOffScreen({ navigation }: ScreenProps<'TimeOff'>): ReactNode {
  const linkTo = useLinkTo();
  const { now, timeZone } = usePracticeClock();
  const [planned, past] = partition(useAppSelector(selectTimeOff), ({ endsAt }) => endsAt > isoOf(now));
  const add = (): void => navigation.navigate('NewTimeOff');
  const row = (timeOff: TimeOff): ReactNode => (
    <ListRow
      key={timeOff.id}
      title={describeTimeOff(timeOff, timeZone)}
      detail={timeOff.reason}
      {...linkTo('EditTimeOff', { id: timeOff.id })}
    />
  );
  return (
    <StackScreen title="Time off" actions={<AddButton label="New time off" onPress={add} />}>
      {planned.length === 0 && (
        <EmptyState icon="umbrella" title="No time off planned" message="Block a holiday or an afternoon.">
          <OnlineButton label="Add time off" icon="plus" onPress={add} />
        </EmptyState>
      )}
      <GrowingList items={planned} renderItem={row} />
      {past.length > 0 && (
        <Section title="Past">
          <GrowingList items={[...past].reverse()} renderItem={row} />
        </Section>
      )}
    </StackScreen>
  );
}
