import {
  calendarFile,
  formatPrice,
  manageParams,
  moveInput,
  wordMoment,
  wordZone,
  type PublicBooking,
} from '@wellness/core';
import type { FastifyInstance, FastifyReply, FastifyRequest } from 'fastify';
import type { VNode } from 'preact';
import { refusalFor } from '../../base/http/sendError';
import { parseOrRefuse, type Refusal } from '../../base/refusal';
import type { Context } from '../../base/runtime/context';
import { calendarEventOf } from '../../messages/bookingView';
import { cancelByLink, moveByLink, slotsToMoveTo } from '../manageBooking';
import { openBooking, publicBookingOf } from '../openBooking';
import { Page } from './Page';
import { localeOf, paramsOf, sendPage, textFields } from './pageRequests';
import { loadMonth, TimeChooser } from './TimeChooser';

function Summary({ booking, locale }: { booking: PublicBooking; locale: string }): VNode {
  return (
    <div className="card">
      <h2>{booking.serviceName}</h2>
      <p>{wordMoment(Date.parse(booking.startsAt), { timeZone: booking.timeZone, locale })}</p>
      <p className="muted">
        {wordZone(booking.timeZone)} · {formatPrice(booking.priceMinor, booking.currency, locale)} · for{' '}
        {booking.fullName}
      </p>
      {booking.canCancel && booking.instructions && <p className="text">{booking.instructions}</p>}
    </div>
  );
}

function BookingPage({
  booking,
  locale,
  path,
  link,
}: {
  booking: PublicBooking;
  locale: string;
  path: string;
  link: string;
}): VNode {
  return (
    <Page above={booking.displayName} title={HEADLINES[booking.status]}>
      {booking.status === 'requested' && (
        <p>
          It is not confirmed yet. We will email {booking.email} when {booking.displayName} answers.
        </p>
      )}
      <Summary booking={booking} locale={locale} />
      {booking.canCancel ? (
        <>
          <a className="button soft" href={`${path}/booking.ics`}>
            Add to calendar
          </a>
          {booking.canMove && (
            <a className="button soft" href={`${path}/move`}>
              Move
            </a>
          )}
          <a className="button danger" href={`${path}/cancel`}>
            Cancel
          </a>
          <p className="hint">
            Keep this private link to move or cancel later: <a href={path}>{link}</a>
          </p>
        </>
      ) : (
        booking.bookingSlug && (
          <a className="button" href={`/book/${booking.bookingSlug}`}>
            Book another visit
          </a>
        )
      )}
    </Page>
  );
}

export function addManagePages(pages: FastifyInstance, context: Context): void {
  async function open(request: FastifyRequest) {
    const { manageToken } = paramsOf(manageParams, request);
    const loaded = await openBooking(context.db, manageToken);
    const booking = publicBookingOf(loaded, context.now());
    const path = `/book/manage/${manageToken}`;
    return {
      manageToken,
      loaded,
      booking,
      path,
      locale: localeOf(request),
      back: { href: path, label: 'Your booking' },
    };
  }

  async function showMove(
    request: FastifyRequest,
    reply: FastifyReply,
    refusal?: Refusal,
  ): Promise<FastifyReply> {
    const { loaded, booking, path, locale, back } = await open(request);
    if (!booking.canMove) return reply.redirect(path, 303);
    const month = await loadMonth(
      (days) => slotsToMoveTo(context, loaded, days),
      textFields(request.query).date,
      loaded.practitioner,
      context.now(),
    );
    const page = (
      <Page
        above={`Booked for  ${wordMoment(Date.parse(booking.startsAt), { timeZone: booking.timeZone, locale })}`}
        title={`Move your ${booking.serviceName}`}
        back={back}
        alert={refusal?.message}
      >
        <TimeChooser
          {...month}
          locale={locale}
          path={`${path}/move`}
          form={{ method: 'post', action: `${path}/move?date=${month.date}` }}
        />
      </Page>
    );
    return sendPage(reply, page, refusal);
  }

  pages.get('/manage/:manageToken', async (request, reply) => {
    const opened = await open(request);
    return sendPage(reply, <BookingPage {...opened} link={context.publicUrl() + opened.path} />);
  });

  pages.get('/manage/:manageToken/booking.ics', async (request, reply) => {
    const file = calendarFile(calendarEventOf((await open(request)).loaded));
    return reply.type('text/calendar; charset=utf-8').header('cache-control', 'no-store').send(file);
  });

  pages.get('/manage/:manageToken/move', (request, reply) => showMove(request, reply));

  pages.post('/manage/:manageToken/move', async (request, reply) => {
    const { manageToken, path } = await open(request);
    try {
      await moveByLink(context, manageToken, parseOrRefuse(moveInput, textFields(request.body)).startsAt);
      return reply.redirect(path, 303);
    } catch (error) {
      return showMove(request, reply, refusalFor(error as Refusal, request));
    }
  });

  // Mail scanners open links, so only a POST changes anything.
  pages.get('/manage/:manageToken/cancel', async (request, reply) => {
    const { booking, path, locale, back } = await open(request);
    if (!booking.canCancel) return reply.redirect(path, 303);
    return sendPage(
      reply,
      <Page above={booking.displayName} title="Cancel this booking?" back={back}>
        <Summary booking={booking} locale={locale} />
        <form method="post">
          <button className="button danger">Yes, cancel it</button>
        </form>
      </Page>,
    );
  });

  pages.post('/manage/:manageToken/cancel', async (request, reply) => {
    const { manageToken, booking, path } = await open(request);
    if (booking.status !== 'cancelled') await cancelByLink(context, manageToken);
    return reply.redirect(path, 303);
  });
}

const HEADLINES = {
  requested: 'Your request has been sent',
  confirmed: 'Your booking is confirmed',
  cancelled: 'Your booking is cancelled',
  // The practitioner's verdict on a visit is not for the client.
  completed: 'This booking is in the past',
  no_show: 'This booking is in the past',
};
