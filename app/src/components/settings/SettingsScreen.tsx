import type { ReactNode } from 'react';
import { selectUnreadAlerts } from '../../redux/alerts/selectors';
import { useAppSelector } from '../../redux/hooks';
import { selectPractitioner } from '../../redux/practice/selectors';
import type { Screens, ScreenTable } from '../../types/navigation';
import { describeTimeZone } from '../../utils/format/regions';
import { DownloadDataButton } from '../account/DownloadDataButton';
import { SignOutButton } from '../account/SignOutButton';
import { TabScreen } from '../frame/screens';
import { useLinkTo } from '../frame/useLinkTo';
import { Avatar, IconDisc } from '../ui/Badges';
import { RowGroup, Section } from '../ui/Card';
import type { IconName } from '../ui/Icon';
import { ListRow } from '../ui/ListRow';
import type { Tone } from '../ui/theme';

interface LinkProps {
  to: { [Name in keyof ScreenTable]: undefined extends Screens[Name] ? Name : never }[keyof ScreenTable];
  icon: IconName;
  tone?: Tone;
  title: string;
  detail?: string;
}

function Link({ to, icon, tone, ...words }: LinkProps): ReactNode {
  const linkTo = useLinkTo();
  return <ListRow {...words} leading={<IconDisc icon={icon} tone={tone} />} {...linkTo(to)} />;
}

export function SettingsScreen(): ReactNode {
  const linkTo = useLinkTo();
  const practitioner = useAppSelector(selectPractitioner);
  const unread = useAppSelector((state) => selectUnreadAlerts(state).length);
  if (!practitioner) return null;
  const { displayName, email, timeZone, currency, messageClients } = practitioner;
  return (
    <TabScreen title="Settings">
      <RowGroup>
        <ListRow
          leading={<Avatar name={displayName} />}
          title={displayName}
          detail="Your profile"
          {...linkTo('Profile')}
        />
        <Link
          to="Profile"
          icon="globe"
          title="Time zone and currency"
          detail={`${describeTimeZone(timeZone)} · ${currency}`}
        />
        <Link
          to="Notifications"
          icon="bell"
          title="Notifications"
          detail={unread > 0 ? `${unread} unread` : 'Alerts and reminders'}
        />
      </RowGroup>
      <Section title="Availability">
        <RowGroup>
          <Link to="WeeklyHours" icon="clock" title="Weekly hours" />
          <Link to="TimeOff" icon="umbrella" title="Time off" />
          <Link to="Calendars" icon="calendar" title="Other calendars" detail="Google, Apple or Outlook" />
        </RowGroup>
      </Section>
      <Section title="What clients see">
        <RowGroup>
          <Link to="OnlineBooking" icon="link" title="Online booking" detail="Your link for clients" />
          <Link to="Places" icon="map-pin" title="Places" detail="Addresses and video links" />
          <Link
            to="ClientMessages"
            icon="send"
            title="Emails to clients"
            detail={messageClients ? 'Confirmations and reminders' : 'Only for online bookings'}
          />
          <Link to="Forms" icon="clipboard" title="Forms" detail="Intake and consent" />
          <Link
            to="PaymentSettings"
            icon="credit-card"
            title="Receipts and tax"
            detail="And how clients can pay"
          />
        </RowGroup>
      </Section>
      <Section title="Your records">
        <RowGroup>
          <Link to="NoteTemplates" icon="file-text" title="Note templates" detail="A start for each note" />
          <Link to="Import" icon="upload" title="Import" detail="Clients and appointments from a file" />
          <Link to="Export" icon="download" title="Export" detail="Spreadsheets of your records" />
        </RowGroup>
        <DownloadDataButton />
      </Section>
      <Section title="Account">
        <RowGroup>
          <Link to="Email" icon="mail" title="Email" detail={email} />
          <Link to="ChangePassword" icon="lock" title="Change password" />
          <Link to="DeleteAccount" icon="trash-2" tone="danger" title="Delete my account" />
        </RowGroup>
        <SignOutButton />
      </Section>
    </TabScreen>
  );
}
