import { REMINDER_CHOICES, type NotificationPrefs } from '@wellness/core';
import type { ReactNode } from 'react';
import {
  selectAlerts,
  selectLacksPermission,
  selectNotificationPrefs,
  selectUnreadAlerts,
} from '../../redux/alerts/selectors';
import { useApi, useAppSelector, useOffline } from '../../redux/hooks';
import { ActionButton } from '../editing/ActionButton';
import { useInstantSetting } from '../editing/useInstantSetting';
import { StackScreen } from '../frame/screens';
import { Card, RowGroup, Section } from '../ui/Card';
import { Chips } from '../ui/Chips';
import { Field } from '../ui/Field';
import { GrowingList } from '../ui/GrowingList';
import { Notice } from '../ui/Notice';
import { Text } from '../ui/Text';
import { Toggle } from '../ui/Toggle';
import { ActivityRow } from './ActivityRow';
import { PermissionRow } from './PermissionRow';

const TOGGLES = [
  ['newBooking', 'New bookings'],
  ['change', 'Moved bookings'],
  ['cancellation', 'Cancellations'],
] as const;
const REMINDER_LABELS = { 0: 'Off', 15: '15 min', 60: '1 hour', 1440: '1 day' };
const REMINDERS = REMINDER_CHOICES.map((value) => ({ value, label: REMINDER_LABELS[value] }));

function AlertSettings({ prefs }: { prefs: NotificationPrefs }): ReactNode {
  const api = useApi();
  const offline = useOffline();
  const hasPush = useAppSelector((state) => !!state.alerts.permission);
  const { values, change, failure } = useInstantSetting(prefs, (changes) =>
    api('updateNotificationPrefs', changes),
  );
  return (
    <Section title="Tell me about">
      <Card>
        {TOGGLES.map(([name, label]) => (
          <Toggle
            key={name}
            label={label}
            disabled={offline}
            value={values[name]}
            onChange={(on) => change({ [name]: on })}
          />
        ))}
        <Field label="Reminder before each appointment">
          <Chips
            label="Reminder"
            disabled={offline}
            options={REMINDERS}
            value={values.reminderMinutes}
            onChange={(reminderMinutes) => change({ reminderMinutes })}
          />
        </Field>
        <Notice urgent message={failure} />
      </Card>
      {!hasPush && (
        <Text variant="small" color="muted">
          This device gets no push notifications or reminders. It shows alerts while the app is open.
        </Text>
      )}
    </Section>
  );
}

export function NotificationsScreen(): ReactNode {
  const api = useApi();
  const prefs = useAppSelector(selectNotificationPrefs);
  const alerts = useAppSelector(selectAlerts);
  const hasUnread = useAppSelector((state) => selectUnreadAlerts(state).length > 0);
  const lacksPermission = useAppSelector(selectLacksPermission);
  return (
    <StackScreen title="Notifications">
      {lacksPermission && (
        <RowGroup>
          <PermissionRow />
        </RowGroup>
      )}
      <Section
        title="Alerts"
        action={
          hasUnread && (
            <ActionButton label="Mark all read" variant="plain" action={() => api('markActivityRead', {})} />
          )
        }
      >
        <GrowingList items={alerts} renderItem={(alert) => <ActivityRow key={alert.id} item={alert} />} />
        {alerts.length === 0 && (
          <Text color="muted">When a client books, moves or cancels online, it shows here.</Text>
        )}
      </Section>
      {prefs && <AlertSettings prefs={prefs} />}
    </StackScreen>
  );
}
