import { PLAIN_LOCALE } from '@wellness/core';
import { wordsIn } from '@wellness/core/words';
import formBody from '@fastify/formbody';
import type { FastifyError, FastifyInstance } from 'fastify';
import { notFound } from '../../base/refusal';
import type { Context } from '../../base/runtime/context';
import { addBookingPages } from './bookingPages';
import { addEmailPages } from './emailPages';
import { addFormPages } from './formPages';
import { addManagePages } from './managePages';
import { addMovePages } from './movePages';
import { Page } from './Page';
import { refusalIn } from './pageRefusals';
import { sendPage } from './pageRequests';
import { addSeveralBookingsPage } from './severalBookings';
import { localeOf } from './visitorClock';

/** The pages on which clients book. They need no script and no account. */
export async function mountPages(pages: FastifyInstance, context: Context): Promise<void> {
  await pages.register(formBody);
  pages.setErrorHandler((error: FastifyError, request, reply) => {
    const say = wordsIn(localeOf(request) ?? PLAIN_LOCALE);
    const refusal = refusalIn(say, error, request);
    const page = (
      <Page
        title={refusal.code === 'not_found' ? say('page.notFound') : say('page.failed')}
        alert={refusal.message}
      >
        <p className="muted">{say('page.tryAgain')}</p>
      </Page>
    );
    return sendPage(reply, page, refusal);
  });
  addBookingPages(pages, context);
  addManagePages(pages, context);
  addSeveralBookingsPage(pages, context);
  addMovePages(pages, context);
  addFormPages(pages, context);
  await pages.register(async (scope) => addEmailPages(scope, context));
  pages.get('/*', async () => {
    throw notFound('page');
  });
}
