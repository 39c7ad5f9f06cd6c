import type { BookingRules } from '@wellness/core';
import { useState, type ReactNode } from 'react';
import { Linking } from 'react-native';
import { useApi, useAppSelector } from '../../redux/hooks';
import { selectPractitioner } from '../../redux/practice/selectors';
import { selectActiveServices } from '../../redux/services/selectors';
import { bookingLinkOf } from '../../utils/bookingLink';
import { shareLink, SHARING } from '../../utils/device/shareLink';
import { formatCount } from '../../utils/format/amounts';
import { ActionButton } from '../editing/ActionButton';
import { InstantToggle } from '../editing/InstantToggle';
import { StackScreen } from '../frame/screens';
import { useLinkTo } from '../frame/useLinkTo';
import { Button } from '../ui/Button';
import { Card, RowGroup, Section } from '../ui/Card';
import { Detail } from '../ui/Detail';
import { Row } from '../ui/Layout';
import { ListRow } from '../ui/ListRow';
import { Notice } from '../ui/Notice';
import { QrCode } from '../ui/QrCode';
import { Sheet } from '../ui/Sheet';
import { Text } from '../ui/Text';

function LinkCard({ link }: { link: string }): ReactNode {
  const [shared, setShared] = useState<string>();
  const [showsCode, setShowsCode] = useState(false);
  return (
    <Card>
      <Detail label="Your booking page" value={link} />
      <ActionButton
        worksOffline
        label={shared === link ? SHARING.done : SHARING.label}
        icon={SHARING.icon}
        action={() => shareLink(link).then(() => setShared(link))}
      />
      <Row wrap gap="sm">
        <Button grow label="QR code" icon="grid" variant="soft" onPress={() => setShowsCode(true)} />
        <ActionButton
          grow
          onlyReads
          label="Open"
          icon="external-link"
          variant="soft"
          action={() => Linking.openURL(link)}
        />
      </Row>
      <Sheet title="Scan to book" open={showsCode} onClose={() => setShowsCode(false)}>
        <QrCode text={link} label="QR code for your booking page" />
        <Text variant="small" color="muted" centered>
          {link}
        </Text>
      </Sheet>
    </Card>
  );
}

function describeRules({ noticeHours, horizonDays, cancelCutoffHours }: BookingRules): string {
  const cutoff =
    cancelCutoffHours > 0 ? `, cancel until ${formatCount(cancelCutoffHours, 'hour')} before` : '';
  return `From ${formatCount(noticeHours, 'hour')} to ${formatCount(horizonDays, 'day')} ahead${cutoff}`;
}

export function OnlineBookingScreen(): ReactNode {
  const linkTo = useLinkTo();
  const api = useApi();
  const practitioner = useAppSelector(selectPractitioner);
  const services = useAppSelector(selectActiveServices);
  if (!practitioner) return null;
  const { bookingSlug, autoConfirm, phone, contactEmail } = practitioner;
  return (
    <StackScreen title="Online booking">
      <LinkCard link={bookingLinkOf(bookingSlug)} />
      <Section title="Bookable online">
        <Notice
          tone="info"
          icon="info"
          message={
            !services.some(({ bookableOnline }) => bookableOnline) &&
            'Clients cannot book until a service is switched on.'
          }
        />
        {services.length > 0 && (
          <Card>
            {services.map(({ id, name, bookableOnline }) => (
              <InstantToggle
                key={id}
                label={name}
                value={bookableOnline}
                save={(on) => api('updateService', { id, bookableOnline: on })}
              />
            ))}
          </Card>
        )}
      </Section>
      <Card>
        <InstantToggle
          label="Confirm automatically"
          hint="When off, you accept or decline each request."
          value={autoConfirm}
          save={(on) => api('updatePractitioner', { autoConfirm: on })}
        />
      </Card>
      <RowGroup>
        <ListRow title="Booking rules" detail={describeRules(practitioner)} {...linkTo('BookingRules')} />
        <ListRow
          title="Contact details"
          detail={
            [phone, contactEmail].filter(Boolean).join(' · ') || 'Your page does not say how to reach you yet'
          }
          {...linkTo('Profile')}
        />
        <ListRow title="Link name" detail={bookingSlug} {...linkTo('BookingLink')} />
      </RowGroup>
    </StackScreen>
  );
}
