import { practiceClock } from '@wellness/core';
import { wordsIn } from '@wellness/core/words';
import type { FastifyInstance } from 'fastify';
import type { VNode } from 'preact';
import type { Context } from '../../base/runtime/context';
import { openSlugOf } from '../../bookingLinks/bookingView';
import { mailPreferenceOf, setMailPreference, type MailPreference } from '../mailPreference';
import { HiddenFields, Page } from './Page';
import { manageTokenOf, sendPage, textFields } from './pageRequests';
import { Contact } from './practiceParts';

function EmailsPage({ practitioner, messages, changed }: MailPreference & { changed?: boolean }): VNode {
  const { displayName, timeZone } = practitioner;
  const say = wordsIn(practiceClock(timeZone).locale);
  const titleWhenOn = changed ? say('emails.on') : say('emails.question');
  return (
    <Page above={displayName} site={displayName} title={messages ? titleWhenOn : say('emails.off')}>
      <p>{say(messages ? 'emails.ifStopped' : 'emails.stopped', { practice: displayName })} </p>
      <form method="post">
        <HiddenFields fields={{ messages: messages ? 'off' : 'on' }} />
        <button className={messages && !changed ? 'button' : 'button soft'}>
          {messages ? say('emails.stop') : say('emails.restart')}
        </button>
      </form>
      {openSlugOf(practitioner) && <Contact say={say} practice={practitioner} />}
    </Page>
  );
}

export function addEmailPages(pages: FastifyInstance, context: Context): void {
  // A mail program's one-click request (RFC 8058) may be multipart. Its body only says what a POST here means anyway.
  pages.addContentTypeParser('multipart/form-data', { parseAs: 'buffer' }, async () => ({}));

  // Mail scanners open links, so only a POST changes anything.
  pages.get('/manage/:manageToken/emails', async (request, reply) =>
    sendPage(reply, <EmailsPage {...await mailPreferenceOf(context.db, manageTokenOf(request))} />),
  );

  // Mail programs follow no redirect, so the page itself is the answer.
  pages.post('/manage/:manageToken/emails', async (request, reply) => {
    const manageToken = manageTokenOf(request);
    await setMailPreference(context, manageToken, textFields(request.body).messages === 'on');
    return sendPage(reply, <EmailsPage {...await mailPreferenceOf(context.db, manageToken)} changed />);
  });
}
