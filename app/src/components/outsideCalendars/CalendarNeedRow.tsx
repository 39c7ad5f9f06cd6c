import type { ReactNode } from 'react';
import type { CalendarNeed } from '../../redux/outsideCalendars/needs';
import { useLinkTo } from '../frame/useLinkTo';
import { ActionRow } from '../ui/ActionRow';
import { IconDisc } from '../ui/Badges';
import { ListRow } from '../ui/ListRow';
import { explainProblem, nameProblem } from './calendarWords';
import { CheckButton } from './CheckButton';
import { CoveredRow } from './CoveredRow';

export function CalendarNeedRow({ need }: { need: CalendarNeed }): ReactNode {
  const linkTo = useLinkTo();
  const { calendar } = need;
  const link = linkTo('Calendar', { id: calendar.id });
  switch (need.about) {
    case 'booking':
      return <CoveredRow calendar={calendar} booking={need.booking} />;
    case 'bookings':
      return (
        <ListRow
          leading={<IconDisc icon="alert-circle" tone="warning" />}
          title={`${need.count} bookings clash`}
          detail={`You are busy at their times in ${calendar.name}`}
          {...link}
        />
      );
    case 'problem':
      return (
        <ActionRow
          leading={<IconDisc icon="calendar" tone="warning" />}
          title={`${nameProblem(calendar)}: ${calendar.name}`}
          detail={explainProblem(calendar)}
          {...link}
        >
          <CheckButton calendar={calendar} />
        </ActionRow>
      );
  }
}
