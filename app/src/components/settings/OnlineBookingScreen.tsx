import { useState, type ReactNode } from 'react';
import { Linking } from 'react-native';
import { useApi, useAppSelector, useOffline } from '../../redux/hooks';
import { selectPractitioner } from '../../redux/practice/selectors';
import { selectActiveServices } from '../../redux/services/selectors';
import { apiUrl } from '../../utils/device/apiUrl';
import { shareLink, SHARING } from '../../utils/device/shareLink';
import { ActionButton } from '../forms/ActionButton';
import { useInstantSetting } from '../forms/useInstantSetting';
import { StackScreen } from '../frame/screens';
import { Card, Section } from '../ui/Card';
import { Detail } from '../ui/Detail';
import { Row } from '../ui/Layout';
import { Notice } from '../ui/Notice';
import { Text } from '../ui/Text';
import { Toggle } from '../ui/Toggle';

interface SwitchProps {
  label: string;
  hint?: string;
  value: boolean;
  save: (value: boolean) => Promise<unknown>;
}

function InstantToggle({ value, save, ...toggle }: SwitchProps): ReactNode {
  const offline = useOffline();
  const { values, change, failure } = useInstantSetting({ value }, (changes) => save(!!changes.value));
  return (
    <>
      <Toggle {...toggle} disabled={offline} value={values.value} onChange={(on) => change({ value: on })} />
      <Notice urgent message={failure} />
    </>
  );
}

export function OnlineBookingScreen(): ReactNode {
  const api = useApi();
  const { bookingSlug, autoConfirm = false } = useAppSelector(selectPractitioner) ?? {};
  const services = useAppSelector(selectActiveServices);
  const [shared, setShared] = useState(false);
  const link = apiUrl.replace(/\/api\/?$/, `/book/${bookingSlug}`);
  return (
    <StackScreen title="Online booking">
      <Card>
        <Detail label="Your booking page" value={link} />
        <Row wrap gap="sm">
          <ActionButton
            grow
            worksOffline
            label={shared ? SHARING.done : SHARING.label}
            icon={SHARING.icon}
            action={() => shareLink(link).then(() => setShared(true))}
          />
          <ActionButton
            grow
            label="Open"
            icon="external-link"
            variant="soft"
            action={() => Linking.openURL(link)}
          />
        </Row>
        <Text variant="small" color="muted">
          Clients choose from your free times, from two hours to a year ahead. They need no account.
        </Text>
      </Card>
      <Card>
        <InstantToggle
          label="Confirm automatically"
          hint="When off, you accept or decline each request."
          value={autoConfirm}
          save={(on) => api('updatePractitioner', { autoConfirm: on })}
        />
      </Card>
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
    </StackScreen>
  );
}
