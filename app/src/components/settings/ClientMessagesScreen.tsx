import { reminderLeadHours } from '@wellness/core';
import union from 'lodash/union';
import type { ReactNode } from 'react';
import { useApi, useAppSelector, useOffline } from '../../redux/hooks';
import { selectPractitioner } from '../../redux/practice/selectors';
import { formatCount } from '../../utils/format/amounts';
import { UnconfirmedEmailNotice } from '../account/EmailScreen';
import { useInstantSetting } from '../editing/useInstantSetting';
import { StackScreen } from '../frame/screens';
import { Card } from '../ui/Card';
import { Chips } from '../ui/Chips';
import { Field } from '../ui/Field';
import { Notice } from '../ui/Notice';
import { Text } from '../ui/Text';
import { Toggle } from '../ui/Toggle';

const USUAL_LEADS_H = [0, 2, 24, 48];

function describeLead(hours: number): string {
  if (hours === 0) return 'Off';
  return hours % 24 === 0 ? formatCount(hours / 24, 'day') : formatCount(hours, 'hour');
}

export function ClientMessagesScreen(): ReactNode {
  const api = useApi();
  const offline = useOffline();
  const {
    messageClients = false,
    clientReminderHours = 0,
    cancelCutoffHours = 0,
  } = useAppSelector(selectPractitioner) ?? {};
  const sendsMail = useAppSelector((state) => state.server.sendsMail);
  const { values, change, failure } = useInstantSetting({ messageClients, clientReminderHours }, (changes) =>
    api('updatePractitioner', changes),
  );
  const lead = reminderLeadHours({ ...values, cancelCutoffHours });
  return (
    <StackScreen title="Emails to clients">
      <Notice
        tone="warning"
        icon="mail"
        message={
          sendsMail === false &&
          'This server is not set up to send email, so clients get none. Ask whoever runs it.'
        }
      />
      <UnconfirmedEmailNotice />
      <Card>
        <Toggle
          label="Email my clients"
          hint="A confirmation, each change and a cancellation, with their private link. When off, only those who book online get these, and nobody is reminded."
          disabled={offline}
          value={values.messageClients}
          onChange={(on) => change({ messageClients: on })}
        />
        {values.messageClients && (
          <Field label="Remind them ahead of a visit">
            <Chips
              label="Reminder"
              disabled={offline}
              options={union(USUAL_LEADS_H, [clientReminderHours]).map((value) => ({
                value,
                label: describeLead(value),
              }))}
              value={values.clientReminderHours}
              onChange={(hours) => change({ clientReminderHours: hours })}
            />
            {lead !== values.clientReminderHours && (
              <Text variant="small" color="muted">
                It goes out {describeLead(lead)} ahead, so that they have it before your cut-off of{' '}
                {describeLead(cancelCutoffHours)} for moving or cancelling.
              </Text>
            )}
          </Field>
        )}
        <Notice urgent message={failure} />
      </Card>
      <Text color="muted">
        You can turn emails off for one client, or for one change as you make it. Clients can stop them from
        any email. Your notes are never in one.
      </Text>
    </StackScreen>
  );
}
