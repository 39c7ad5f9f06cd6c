import type { Client } from '@wellness/core';
import { useState, type ReactNode } from 'react';
import { useAppDispatch, useAppSelector } from '../../redux/hooks';
import { selectWhyNoDocument } from '../../redux/messages/reach';
import { selectMailsWith, subjectOf, type MailedDocument } from '../../redux/messages/selectors';
import { mailDocument } from '../../redux/messages/thunks';
import { selectMustConfirmEmail } from '../../redux/server/selectors';
import { newId } from '../../utils/device/newId';
import { ActionButton } from '../editing/ActionButton';
import { Text } from '../ui/Text';
import { WHY_NO_MAIL } from './mailWords';

interface Props {
  document: MailedDocument;
}

function SendOnce({ document, client, label }: Props & { client: Client; label: string }): ReactNode {
  const dispatch = useAppDispatch();
  // Every try sends the same id, so a lost reply cannot double the mail.
  const [id] = useState(newId);
  const despiteOptOut = !client.messages;
  const question = {
    title: 'Send it although their emails are off?',
    message: `Emails to ${client.fullName} are turned off. Send this one only if they have asked for it, and ${client.email} is their address.`,
    yes: 'Send this one',
    no: 'Do not send',
  };
  return (
    <ActionButton
      label={label}
      icon="send"
      variant="soft"
      question={despiteOptOut ? question : undefined}
      action={() => dispatch(mailDocument(document, { id, despiteOptOut }))}
    />
  );
}

const LABELS = { first: 'Send by email', again: 'Send again' };

/** Absent while that document waits, and where no mail can be sent. */
export function SendDocumentButton({
  document,
  labels = LABELS,
}: Props & { labels?: typeof LABELS }): ReactNode {
  const client = useAppSelector((state) => state.records.clients[document.clientId]);
  const why = useAppSelector((state) => selectWhyNoDocument(state, document.clientId));
  const mails = useAppSelector((state) => selectMailsWith(state, document));
  if (!client || why || mails.some(({ status }) => status === 'waiting')) return null;
  return (
    <SendOnce
      // Once the log shows that a try arrived, the next is a new mail.
      key={`${subjectOf(document)} ${mails.length}`}
      document={document}
      client={client}
      label={mails.length > 0 ? labels.again : labels.first}
    />
  );
}

/** Says beforehand where a document would go, or why it cannot. */
export function WhereDocumentGoes({ clientId }: { clientId: string }): ReactNode {
  const client = useAppSelector((state) => state.records.clients[clientId]);
  const why = useAppSelector((state) => selectWhyNoDocument(state, clientId));
  const mustConfirm = useAppSelector(selectMustConfirmEmail);
  if (!client) return null;
  return (
    <Text variant="small" color="muted">
      {why
        ? `${client.fullName} cannot be emailed: ${WHY_NO_MAIL[why]}.`
        : `${mustConfirm ? 'Once you have confirmed your own email, it' : 'An email'} goes to ${client.email}`}
    </Text>
  );
}
