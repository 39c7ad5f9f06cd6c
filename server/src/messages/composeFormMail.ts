import type { PractitionerRow } from '../base/database/practitioners';
import type { ClientRow } from '../clients/clients';
import { FORM_LINK_DAYS } from '../forms/formLinks';
import type { FormRow } from '../forms/forms';
import type { DocumentMail } from './composeDocumentMail';
import { renderMail, senderOf } from './MailLayout';

export function composeFormMail(
  practitioner: PractitionerRow,
  client: ClientRow,
  form: FormRow,
  url: string,
): DocumentMail {
  const { displayName } = practitioner;
  // Families share a mailbox. A name that a visitor typed is left out, since it could be a message to a stranger.
  const whose = client.platformClientId ? [] : [{ label: 'For', text: client.fullName }];
  const mail = renderMail({
    sender: displayName,
    words: {
      headline: 'Please fill in a form',
      subject: `Please fill in a form for ${displayName}`,
      paragraphs: [`The link is private to you, and works for ${FORM_LINK_DAYS} days.`],
      details: [...whose, { label: 'Form', text: form.name }],
    },
    action: { label: 'Fill in the form', href: url },
    footer: [
      {
        text: `${displayName} sent you this. If you have a question, or it is not for you, reply to this email.`,
      },
    ],
  });
  return { ...mail, ...senderOf(practitioner) };
}
