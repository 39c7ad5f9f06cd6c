import { useRef, type ReactNode } from 'react';
import { useAppDispatch, useAppSelector, useAppStore } from '../../redux/hooks';
import { selectWhyNoDocument } from '../../redux/messages/reach';
import { selectMailsWith, type MailedDocument } from '../../redux/messages/selectors';
import { mailDocument } from '../../redux/messages/thunks';
import { selectMustConfirmEmail } from '../../redux/server/selectors';
import { newId } from '../../utils/device/newId';
import { ActionButton } from '../forms/ActionButton';
import { Text } from '../ui/Text';
import { WHY_NO_MAIL } from './mailWords';

/** Absent while that document waits, and where no mail can be sent. Give it a key of its own for each document. */
export function SendDocumentButton({ document }: { document: MailedDocument }): ReactNode {
  const dispatch = useAppDispatch();
  const store = useAppStore();
  const id = useRef<string>(undefined);
  const client = useAppSelector((state) => state.records.clients[document.clientId]);
  const why = useAppSelector((state) => selectWhyNoDocument(state, document.clientId));
  const mails = useAppSelector((state) => selectMailsWith(state, document));
  if (!client || why || mails.some(({ status }) => status === 'waiting')) return null;
  const despiteOptOut = !client.messages;
  const send = (): Promise<unknown> => {
    // A try that got no answer is repeated under its id, until the log shows that it arrived.
    if (!id.current || store.getState().records.clientMails[id.current]) id.current = newId();
    return dispatch(mailDocument(document, { id: id.current, despiteOptOut }));
  };
  const question = {
    title: 'Send it although their emails are off?',
    message: `Emails to ${client.fullName} are turned off. Send this one only if they have asked for it, and ${client.email} is their address.`,
    yes: 'Send this one',
    no: 'Do not send',
  };
  return (
    <ActionButton
      label={mails.length > 0 ? 'Send again' : 'Send by email'}
      icon="send"
      variant="soft"
      question={despiteOptOut ? question : undefined}
      action={send}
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
