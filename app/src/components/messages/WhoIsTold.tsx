import uniq from 'lodash/uniq';
import uniqBy from 'lodash/uniqBy';
import type { ReactNode } from 'react';
import { shallowEqual } from 'react-redux';
import { useAppSelector } from '../../redux/hooks';
import { selectWhyNoMail, type ClientsVisit } from '../../redux/messages/reach';
import { selectMustConfirmEmail } from '../../redux/server/selectors';
import { formatCount } from '../../utils/format/amounts';
import { Column } from '../ui/Layout';
import { Text } from '../ui/Text';
import { Toggle } from '../ui/Toggle';
import { useNow } from '../ui/useNow';
import { WHY_NO_MAIL } from './mailWords';

interface Props {
  /** Each visit as it will be once the action is taken. */
  visits: ClientsVisit[];
  /** For many clients. Those who are emailed are only counted, and the others named without the reason. */
  listed?: boolean;
  notify: boolean;
  onChange: (notify: boolean) => void;
}

const MOST_NAMED = 12;

function nameSome(names: string[]): string {
  const rest = names.length - MOST_NAMED;
  return names.slice(0, MOST_NAMED).join(', ') + (rest > 0 ? ` and ${rest} more` : '');
}

/** Says before an action who will be emailed and who will not, with the switch to tell nobody this time. */
export function WhoIsTold({ visits, listed, notify, onChange }: Props): ReactNode {
  const now = useNow();
  const clients = useAppSelector((state) => state.records.clients);
  const mustConfirm = useAppSelector(selectMustConfirmEmail);
  const whys = useAppSelector(
    (state) => visits.map((visit) => selectWhyNoMail(state, visit, now)),
    shallowEqual,
  );
  const all = visits.flatMap(({ clientId, status }, index) => {
    const client = clients[clientId ?? ''];
    return client ? { client, status, why: whys[index] } : [];
  });
  if (all.length === 0) return null;
  const mailed = all.filter(({ why }) => !why);
  const recipients = uniq(mailed.map(({ client }) => client));
  const left = uniqBy(
    all.flatMap(({ client, why }) => (why && !recipients.includes(client) ? { client, why } : [])),
    'client',
  );

  const how = (): string | undefined => {
    if (!notify) return 'No email is sent this time.';
    if (mustConfirm) return 'It waits until you confirm your own email.';
    if (listed) return undefined;
    if (uniq(all.map(({ status }) => status)).length === 1)
      return recipients.map(({ email }) => email).join(', ');
    return mailed
      .map(
        ({ client, status }) =>
          `${status === 'cancelled' ? 'A cancellation' : 'The booking'} goes to ${client.email}.`,
      )
      .join(' ');
  };
  const notMailed = !listed
    ? left.map(({ client, why }) => `${client.fullName} is not emailed: ${WHY_NO_MAIL[why]}.`).join(' ')
    : `${formatCount(left.length, 'client')} will get no email: ${nameSome(left.map(({ client }) => client.fullName))}.`;
  return (
    <Column gap="xs">
      {recipients.length > 0 && (
        <Toggle
          label={`Email ${!listed ? recipients.map(({ fullName }) => fullName).join(' and ') : formatCount(recipients.length, 'client')}`}
          hint={how()}
          value={notify}
          onChange={onChange}
        />
      )}
      {left.length > 0 && (
        <Text variant="small" color="muted">
          {notMailed}
        </Text>
      )}
    </Column>
  );
}
