import { calendarFile } from '@wellness/core';
import type { FastifyInstance } from 'fastify';
import { refusalFor } from '../../base/http/sendError';
import type { Refusal } from '../../base/refusal';
import type { Context } from '../../base/runtime/context';
import { calendarEventOf } from '../../bookingLinks/bookingView';
import { cancelByLink } from '../manageBooking';
import { BookingPage, Summary } from './BookingPage';
import { openOwnBooking } from './ownBooking';
import { Page } from './Page';
import { manageTokenOf, sendPage } from './pageRequests';
import { Policy } from './practiceParts';

export function addManagePages(pages: FastifyInstance, context: Context): void {
  pages.get('/manage/:manageToken', async (request, reply) =>
    sendPage(reply, <BookingPage {...await openOwnBooking(context, request)} />),
  );

  pages.get('/manage/:manageToken/booking.ics', async (request, reply) => {
    const { loaded, link } = await openOwnBooking(context, request);
    const file = calendarFile(calendarEventOf(loaded, context.now(), link));
    return reply.type('text/calendar; charset=utf-8').header('cache-control', 'no-store').send(file);
  });

  // Mail scanners open links, so only a POST changes anything.
  pages.get('/manage/:manageToken/cancel', async (request, reply) => {
    const own = await openOwnBooking(context, request);
    const { booking, path, back } = own;
    if (!booking.canCancel) return reply.redirect(path, 303);
    return sendPage(
      reply,
      <Page title="Cancel this booking?" site={booking.displayName} back={back}>
        <Summary {...own} />
        {booking.movedFrom && <p>This cancels your booking, and not only the move that you asked for.</p>}
        <Policy practice={booking} rule={null} />
        <form className="actions" method="post">
          <button className="button danger">Yes, cancel it</button>
          <a className="button soft" href={path}>
            Keep it
          </a>
        </form>
      </Page>,
    );
  });

  pages.post('/manage/:manageToken/cancel', async (request, reply) => {
    const manageToken = manageTokenOf(request);
    try {
      await cancelByLink(context, manageToken);
    } catch (error) {
      const refusal = refusalFor(error as Refusal, request);
      const own = await openOwnBooking(context, request);
      if (own.booking.status !== 'cancelled')
        return sendPage(
          reply,
          <BookingPage {...own} alert={`It is not cancelled. ${refusal.message}`} />,
          refusal,
        );
    }
    return reply.redirect(`/book/manage/${manageToken}`, 303);
  });
}
