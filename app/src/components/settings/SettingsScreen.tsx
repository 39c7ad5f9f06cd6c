import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { selectUnreadAlerts } from '../../redux/alerts/selectors';
import { useAppSelector } from '../../redux/hooks';
import { selectPractitioner } from '../../redux/practice/selectors';
import { describeTimeZone } from '../../utils/format/regions';
import { DownloadDataButton } from '../account/DownloadDataButton';
import { SignOutButton } from '../account/SignOutButton';
import { TabScreen } from '../frame/screens';
import { Avatar, IconDisc } from '../ui/Badges';
import { RowGroup, Section } from '../ui/Card';
import { ListRow } from '../ui/ListRow';

export function SettingsScreen(): ReactNode {
  const navigation = useNavigation();

  const practitioner = useAppSelector(selectPractitioner);
  const unread = useAppSelector((state) => selectUnreadAlerts(state).length);
  if (!practitioner) return null;
  const { displayName, email, timeZone, currency, messageClients } = practitioner;
  const editProfile = (): void => navigation.navigate('Profile');
  return (
    <TabScreen title="Settings">
      <RowGroup>
        <ListRow
          leading={<Avatar name={displayName} />}
          title={displayName}
          detail="Your profile"
          onPress={editProfile}
        />
        <ListRow
          leading={<IconDisc icon="globe" />}
          title="Time zone and currency"
          detail={`${describeTimeZone(timeZone)} · ${currency}`}
          onPress={editProfile}
        />
      </RowGroup>
      <RowGroup>
        <ListRow
          leading={<IconDisc icon="link" />}
          title="Online booking"
          detail="Your link for clients"
          onPress={() => navigation.navigate('OnlineBooking')}
        />
        <ListRow
          leading={<IconDisc icon="map-pin" />}
          title="Places"
          detail="Addresses and video links"
          onPress={() => navigation.navigate('Places')}
        />
        <ListRow
          leading={<IconDisc icon="send" />}
          title="Emails to clients"
          detail={messageClients ? 'Confirmations and reminders' : 'Only for online bookings'}
          onPress={() => navigation.navigate('ClientMessages')}
        />
        <ListRow
          leading={<IconDisc icon="bell" />}
          title="Notifications"
          detail={unread > 0 ? `${unread} unread` : 'Alerts and reminders'}
          onPress={() => navigation.navigate('Notifications')}
        />
      </RowGroup>
      <Section title="Availability">
        <RowGroup>
          <ListRow
            leading={<IconDisc icon="clock" />}
            title="Weekly hours"
            onPress={() => navigation.navigate('WeeklyHours')}
          />
          <ListRow
            leading={<IconDisc icon="umbrella" />}
            title="Time off"
            onPress={() => navigation.navigate('TimeOff')}
          />
          <ListRow
            leading={<IconDisc icon="calendar" />}
            title="Other calendars"
            detail="Google, Apple or Outlook"
            onPress={() => navigation.navigate('Calendars')}
          />
        </RowGroup>
      </Section>
      <Section title="Records">
        <RowGroup>
          <ListRow
            leading={<IconDisc icon="credit-card" />}
            title="Receipts and tax"
            detail="And how clients can pay"
            onPress={() => navigation.navigate('PaymentSettings')}
          />
          <ListRow
            leading={<IconDisc icon="clipboard" />}
            title="Forms"
            detail="Intake and consent"
            onPress={() => navigation.navigate('Forms')}
          />
          <ListRow
            leading={<IconDisc icon="file-text" />}
            title="Note templates"
            detail="A start for each note"
            onPress={() => navigation.navigate('NoteTemplates')}
          />
          <ListRow
            leading={<IconDisc icon="upload" />}
            title="Import"
            detail="Clients and appointments from a file"
            onPress={() => navigation.navigate('Import')}
          />
          <ListRow
            leading={<IconDisc icon="download" />}
            title="Export"
            detail="Spreadsheets of your records"
            onPress={() => navigation.navigate('Export')}
          />
        </RowGroup>
      </Section>
      <Section title="Account">
        <RowGroup>
          <ListRow
            leading={<IconDisc icon="mail" />}
            title="Email"
            detail={email}
            onPress={() => navigation.navigate('Email')}
          />
          <ListRow
            leading={<IconDisc icon="lock" />}
            title="Change password"
            onPress={() => navigation.navigate('ChangePassword')}
          />
          <ListRow
            leading={<IconDisc icon="trash-2" tone="danger" />}
            title="Delete my account"
            onPress={() => navigation.navigate('DeleteAccount')}
          />
        </RowGroup>
        <DownloadDataButton />
        <SignOutButton />
      </Section>
    </TabScreen>
  );
}
