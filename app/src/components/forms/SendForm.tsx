import { useNavigation } from '@react-navigation/native';
import type { Client, IntakeForm } from '@wellness/core';
import type { ReactNode } from 'react';
import { useApi, useAppSelector, useAppStore } from '../../redux/hooks';
import { selectWhyNoDocument } from '../../redux/messages/reach';
import { selectMailsWith } from '../../redux/messages/selectors';
import { selectFormText } from '../../redux/messages/texts';
import { OnlineButton } from '../editing/OnlineButton';
import { SendDocumentButton, WhereDocumentGoes } from '../messages/DocumentMail';
import { MailLog } from '../messages/MailLog';
import { TextLinkButton } from '../messages/TextLinkButton';
import { Column, Row } from '../ui/Layout';

interface Props {
  client: Client;
  form: IntakeForm;
  /** Runs before another screen opens. */
  onLeave?: () => void;
}

/** The ways to hand a client a form's link. The phone never says whether a text was then sent. */
export function SendForm({ client: { id: clientId, phone }, form, onLeave }: Props): ReactNode {
  const api = useApi();
  const navigation = useNavigation();
  const store = useAppStore();
  const document = { clientId, formId: form.id, paymentId: null, period: null };
  const mails = useAppSelector((state) => selectMailsWith(state, document));
  const canMail = useAppSelector((state) => !selectWhyNoDocument(state, clientId));
  const write = async (): Promise<string> => {
    const { url } = await api('createFormLink', { clientId, formId: form.id, channel: 'text' });
    return selectFormText(store.getState(), form.name, url);
  };
  const showCode = (): void => {
    onLeave?.();
    navigation.navigate('FormCode', { clientId, formId: form.id });
  };
  return (
    <Column gap="sm">
      <Row wrap gap="sm" style={{ alignItems: 'flex-start' }}>
        {!!phone && <TextLinkButton key={`${clientId} ${form.id} ${phone}`} phone={phone} write={write} />}
        <OnlineButton grow label="QR code" icon="grid" variant="soft" onPress={showCode} />
      </Row>
      <SendDocumentButton document={document} labels={{ first: 'Email link', again: 'Email again' }} />
      {canMail && <WhereDocumentGoes clientId={clientId} />}
      <MailLog mails={mails} clientId={clientId} />
    </Column>
  );
}
