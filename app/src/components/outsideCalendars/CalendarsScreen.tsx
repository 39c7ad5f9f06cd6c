import { MAX_CALENDARS } from '@wellness/core';
import type { ReactNode } from 'react';
import { useAppSelector } from '../../redux/hooks';
import { selectCalendars } from '../../redux/outsideCalendars/selectors';
import type { ScreenProps } from '../../types/navigation';
import { OnlineButton } from '../editing/OnlineButton';
import { StackScreen } from '../frame/screens';
import { useLinkTo } from '../frame/useLinkTo';
import { IconDisc } from '../ui/Badges';
import { RowGroup, Section } from '../ui/Card';
import { ListRow } from '../ui/ListRow';
import { Text } from '../ui/Text';
import { describeStatus } from './calendarWords';

export function CalendarsScreen({ navigation }: ScreenProps<'Calendars'>): ReactNode {
  const linkTo = useLinkTo();
  const calendars = useAppSelector(selectCalendars);
  return (
    <StackScreen title="Other calendars">
      <Section title="Block your busy times">
        <Text color="muted">
          Clients cannot book while you are busy in a calendar that you add. Only its times are kept, never
          what its events are.
        </Text>
        {calendars.length > 0 && (
          <RowGroup>
            {calendars.map((calendar) => (
              <ListRow
                key={calendar.id}
                leading={
                  calendar.problem ? (
                    <IconDisc icon="alert-triangle" tone="warning" />
                  ) : (
                    <IconDisc icon="calendar" />
                  )
                }
                title={calendar.name}
                detail={describeStatus(calendar)}
                {...linkTo('Calendar', { id: calendar.id })}
              />
            ))}
          </RowGroup>
        )}
        {calendars.length < MAX_CALENDARS ? (
          <OnlineButton
            label="Add a calendar"
            icon="plus"
            variant={calendars.length > 0 ? 'soft' : undefined}
            onPress={() => navigation.navigate('NewCalendar')}
          />
        ) : (
          <Text variant="small" color="muted">
            {`You can add up to ${MAX_CALENDARS} calendars. Remove one to add another.`}
          </Text>
        )}
      </Section>
      <Section title="See your bookings there">
        <RowGroup>
          <ListRow
            leading={<IconDisc icon="rss" />}
            title="Subscription address"
            detail="Shows your visits and classes in Google, Apple or Outlook"
            {...linkTo('CalendarFeed')}
          />
        </RowGroup>
      </Section>
    </StackScreen>
  );
}
