import { calendarFile } from '@wellness/core';
import type { FastifyInstance } from 'fastify';
import type { Context } from '../../base/runtime/context';
import { calendarEventOf } from '../../bookingLinks/bookingView';
import { cancelByLink } from '../manageBooking';
import { BookingPage, Summary } from './BookingPage';
import { openOwnBooking } from './ownBooking';
import { Page } from './Page';
import { refusalIn } from './pageRefusals';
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
    const { booking, path, back, say } = own;
    if (!booking.canCancel) return reply.redirect(path, 303);
    return sendPage(
      reply,
      <Page title={say('cancel.title')} site={booking.displayName} back={back}>
        <Summary {...own} />
        {booking.movedFrom && <p>{say('cancel.notOnlyMove')}</p>}
        <Policy say={say} practice={booking} rule={null} />
        <form className="actions" method="post">
          <button className="button danger">{say('cancel.yes')}</button>
          <a className="button soft" href={path}>
            {say('cancel.no')}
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
      const own = await openOwnBooking(context, request);
      const refusal = refusalIn(own.say, error, request);
      if (own.booking.status !== 'cancelled')
        return sendPage(
          reply,
          <BookingPage {...own} alert={own.say('cancel.refused', { reason: refusal.message })} />,
          refusal,
        );
    }
    return reply.redirect(`/book/manage/${manageToken}`, 303);
  });
}
