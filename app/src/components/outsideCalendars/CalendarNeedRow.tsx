import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import type { CalendarNeed } from '../../redux/outsideCalendars/needs';
import { ActionRow } from '../ui/ActionRow';
import { IconDisc } from '../ui/Badges';
import { ListRow } from '../ui/ListRow';
import { explainProblem, nameProblem } from './calendarWords';
import { CheckButton } from './CheckButton';
import { CoveredRow } from './CoveredRow';

export function CalendarNeedRow({ need }: { need: CalendarNeed }): ReactNode {
  const navigation = useNavigation();
  const { calendar } = need;
  const open = (): void => navigation.navigate('Calendar', { id: calendar.id });
  switch (need.about) {
    case 'booking':
      return <CoveredRow calendar={calendar} booking={need.booking} />;
    case 'bookings':
      return (
        <ListRow
          leading={<IconDisc icon="alert-circle" tone="warning" />}
          title={`${need.count} bookings clash`}
          detail={`You are busy at their times in ${calendar.name}`}
          onPress={open}
        />
      );
    case 'problem':
      return (
        <ActionRow
          leading={<IconDisc icon="calendar" tone="warning" />}
          title={`${nameProblem(calendar)}: ${calendar.name}`}
          detail={explainProblem(calendar)}
          onPress={open}
        >
          <CheckButton calendar={calendar} />
        </ActionRow>
      );
  }
}
