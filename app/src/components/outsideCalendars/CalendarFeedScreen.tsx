import { dateAt } from '@wellness/core';
import { useState, type ReactNode } from 'react';
import { ActivityIndicator, Linking } from 'react-native';
import { useOffline } from '../../redux/hooks';
import { shareLink, SHARING } from '../../utils/device/shareLink';
import { formatDate } from '../../utils/format/dates';
import { ActionButton } from '../editing/ActionButton';
import { InstantToggle } from '../editing/InstantToggle';
import { StackScreen } from '../frame/screens';
import { usePracticeClock } from '../timePickers/usePracticeClock';
import { Card } from '../ui/Card';
import { Detail } from '../ui/Detail';
import { EmptyState } from '../ui/EmptyState';
import { Notice } from '../ui/Notice';
import { Text } from '../ui/Text';
import { SUBSCRIBING } from './calendarWords';
import { ProviderSteps } from './ProviderSteps';
import { useCalendarFeed, type FeedControl } from './useCalendarFeed';

const STOPS = 'Calendars that use the present address stop getting your bookings.';

function NewAddress({ url }: { url: string }): ReactNode {
  const [shared, setShared] = useState(false);
  return (
    <>
      <Card>
        <Detail label="Your secret address" value={url} />
        <Text variant="small" color="muted">
          It is shown only now. Anyone who has it can see when you are booked.
        </Text>
        <ActionButton
          worksOffline
          label={shared ? SHARING.done : SHARING.label}
          icon={SHARING.icon}
          action={() => shareLink(url).then(() => setShared(true))}
        />
        <ActionButton
          onlyReads
          label="Open in a calendar app"
          icon="external-link"
          variant="soft"
          action={() =>
            Linking.openURL(url.replace(/^https?:/, 'webcal:')).catch(() => {
              throw new Error('No app on this device subscribes to calendars. Follow the steps below.');
            })
          }
        />
      </Card>
      <ProviderSteps title="How to subscribe" steps={SUBSCRIBING} />
    </>
  );
}

function FeedSettings({ feed, failure, load, create, nameClients, revoke }: FeedControl): ReactNode {
  const offline = useOffline();
  const { timeZone } = usePracticeClock();
  if (!feed && offline)
    return <Notice tone="info" icon="wifi-off" message="This can be set up once you are online." />;
  if (!feed && !failure) return <ActivityIndicator aria-label="Loading" />;
  if (!feed)
    return (
      <Notice message={failure}>
        <ActionButton onlyReads label="Try again" variant="soft" action={load} />
      </Notice>
    );
  if (!feed.createdAt)
    return (
      <EmptyState
        icon="rss"
        title="Your bookings in your own calendar"
        message="Make a secret address, and subscribe to it in Google, Apple or Outlook. It shows each time and service, and no client’s name unless you choose so."
      >
        <ActionButton label="Make an address" icon="plus" action={create} />
      </EmptyState>
    );
  return (
    <>
      {feed.url ? (
        <NewAddress key={feed.url} url={feed.url} />
      ) : (
        <Card>
          <Detail label="Address made" value={formatDate(dateAt(Date.parse(feed.createdAt), timeZone))} />
          <Text variant="small" color="muted">
            It is secret, so it is not shown again. If you no longer have it, make a new one.
          </Text>
        </Card>
      )}
      <Card>
        <InstantToggle
          label="Show clients’ names"
          hint="Your calendar’s provider then holds them too. Notes are never included."
          value={feed.namesClients}
          save={nameClients}
        />
      </Card>
      <Text variant="small" color="muted">
        Each calendar decides how often it looks for changes. Google can take up to a day.
      </Text>
      <ActionButton
        label="Make a new address"
        icon="refresh-cw"
        variant="soft"
        question={{ title: 'Replace the address?', message: STOPS, yes: 'Replace' }}
        action={create}
      />
      <ActionButton
        label="Turn off"
        icon="slash"
        variant="danger"
        question={{
          title: 'Turn the address off?',
          message: STOPS,
          yes: 'Yes, turn it off',
          destructive: true,
        }}
        action={revoke}
      />
    </>
  );
}

export function CalendarFeedScreen(): ReactNode {
  return (
    <StackScreen title="Subscription address">
      <FeedSettings {...useCalendarFeed()} />
    </StackScreen>
  );
}
