import { practiceClock } from '@wellness/core';
import { wordsIn } from '@wellness/core/words';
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
  const { displayName: practice, timeZone } = practitioner;
  const say = wordsIn(practiceClock(timeZone).locale);
  // Families share a mailbox. A name that a visitor typed is left out, since it could be a message to a stranger.
  const whose = client.platformClientId ? [] : [{ label: say('booking.holder'), text: client.fullName }];
  const mail = renderMail({
    say,
    sender: practice,
    words: {
      headline: say('mail.formHeadline'),
      subject: say('mail.formSubject', { practice }),
      paragraphs: [say('mail.formLink', { days: FORM_LINK_DAYS })],
      details: [...whose, { label: say('mail.form'), text: form.name }],
    },
    action: { label: say('mail.fillIn'), href: url },
    footer: [{ text: say('mail.sentBy', { practice }) }],
  });
  return { ...mail, ...senderOf(practitioner) };
}
