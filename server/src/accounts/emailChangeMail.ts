import { DAY_MS } from '@wellness/core';
import type { MessageKind } from '../base/outbox/messageKind';

interface Details {
  practitionerId: string;
  oldEmail: string;
  newEmail: string;
  stage: 'asked' | 'made';
}

const WORDS: Record<Details['stage'], (newEmail: string) => { subject: string; paragraphs: string[] }> = {
  asked: (newEmail) => ({
    subject: 'A change of your account’s email was asked for',
    paragraphs: [
      `Someone who knows your password has asked to change your account’s email to ${newEmail}. It changes once the code that is mailed there is typed in.`,
      'If this was not you, choose “Forgot password” on the sign-in screen now. Resetting your password stops the change and signs every device out.',
    ],
  }),
  made: (newEmail) => ({
    subject: 'Your account’s email has been changed',
    paragraphs: [
      `Your account’s email is now ${newEmail}. This address no longer signs in, and gets no reset link.`,
      'If this was not you, contact whoever runs your server at once.',
    ],
  }),
};

/** Goes to the old address, whose owner may not be the one who is changing it. */
export const emailChangeMail: MessageKind<Details> = {
  name: 'emailChange',
  channel: 'mail',
  lifetimeMs: 3 * DAY_MS,
  send({ mailer }, { practitionerId, oldEmail, newEmail, stage }) {
    const { subject, paragraphs } = WORDS[stage](newEmail);
    return mailer({ to: oldEmail, subject, text: paragraphs.join('\n\n'), erasedWith: [practitionerId] });
  },
};
