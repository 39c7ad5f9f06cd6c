import { cutoffOf, dateAt, isoOf, moveInput, startOfMonth, wordMoment, type LocalDate } from '@wellness/core';
import type { FastifyInstance } from 'fastify';
import type { VNode } from 'preact';
import { refusalFor } from '../../base/http/sendError';
import { parseOrRefuse, Refusal } from '../../base/refusal';
import type { Context } from '../../base/runtime/context';
import { moveByLink, slotsToMoveTo } from '../manageBooking';
import type { Days } from '../offers';
import { BookingPage } from './BookingPage';
import { freeDayNear, loadMonth } from './monthOfSlots';
import { heldStartOf, openOwnBooking, type OwnBooking } from './ownBooking';
import { Fact, HiddenFields, Page } from './Page';
import { dateIn, manageTokenOf, sendPage, startIn, textFields, withQuery } from './pageRequests';
import { Contact, wordHours } from './practiceParts';
import { TimeChooser } from './TimeChooser';
import { When } from './When';
import { ZonePage } from './zoneChoice';

const dayOf = (start: number | undefined, { clock }: OwnBooking): LocalDate | undefined =>
  start === undefined ? undefined : dateAt(start, clock.timeZone);

/** Opens on the booked day, even if that has no other free time. */
async function movePage(
  context: Context,
  own: OwnBooking,
  wanted?: LocalDate,
  refusal?: Refusal,
): Promise<VNode> {
  const { loaded, booking, path, back, clock, now } = own;
  const held = heldStartOf(booking);
  const bookedDay = dateAt(held, clock.timeZone);
  const listSlots = (days: Days): Promise<number[]> => slotsToMoveTo(context, loaded, days);
  const search = { listSlots, practitioner: loaded.practitioner, timeZone: clock.timeZone, now };
  const month = await loadMonth(search, wanted ?? bookedDay);
  const isCapped = refusal?.code === 'rate_limited';
  return (
    <Page
      title={`Move your ${booking.serviceName}`}
      site={booking.displayName}
      back={back}
      below={
        <p>
          {booking.status === 'requested' && !booking.movedFrom ? 'Requested' : 'Booked'} for{' '}
          {wordMoment(held, clock)}
        </p>
      }
      alert={refusal?.message}
      wide
    >
      {month && !isCapped && (
        <TimeChooser
          {...month}
          date={!wanted && month.month === startOfMonth(bookedDay) ? bookedDay : freeDayNear(month, wanted)}
          clock={clock}
          path={`${path}/move`}
          next={{ path: `${path}/move/confirm` }}
          current={Date.parse(booking.startsAt)}
        />
      )}
      <div className="pair">
        <Contact practice={booking} reason="If you cannot move it here, ask the practice." />
      </div>
    </Page>
  );
}

function ConfirmMove({ start, ...own }: OwnBooking & { start: number }): VNode {
  const { loaded, booking, path, clock, now } = own;
  const { displayName, timeZone, status, movedFrom, cancelCutoffHours } = booking;
  const held = heldStartOf(booking);
  const isConfirmed = status === 'confirmed' || !!movedFrom;
  const isWithdrawal = start === held;
  const times = withQuery(`${path}/move`, { date: dayOf(start, own), timeZone: clock.chosenZone });
  return (
    <Page
      title={isWithdrawal ? 'Keep your old time?' : 'Move this booking?'}
      site={displayName}
      back={{ href: times, label: 'Times' }}
    >
      <section className="card">
        <h2>{booking.serviceName}</h2>
        <dl>
          {!isWithdrawal && (
            <Fact label="From">
              <When start={held} clock={clock} practiceZone={timeZone} />
            </Fact>
          )}
          <Fact label={isWithdrawal ? 'When' : 'To'}>
            <When start={start} clock={clock} practiceZone={timeZone} />
          </Fact>
        </dl>
      </section>
      {!isWithdrawal && !loaded.practitioner.autoConfirm && (
        <p>
          {displayName} has to confirm the new time.{isConfirmed && ' Until then, your old time stands.'}
        </p>
      )}
      {cutoffOf(start, booking) <= now && (
        <p className="notice">
          The new time is within {wordHours(cancelCutoffHours)}. Once it is yours, you will not be able to
          move or cancel it online.
        </p>
      )}
      <form className="actions" method="post" action={`${path}/move`}>
        <HiddenFields fields={{ startsAt: isoOf(start), timeZone: clock.chosenZone }} />
        <button className="button">{isWithdrawal ? 'Yes, keep it' : 'Yes, move it'}</button>
        <a className="button soft" href={path}>
          Not now
        </a>
      </form>
    </Page>
  );
}

export function addMovePages(pages: FastifyInstance, context: Context): void {
  pages.get('/manage/:manageToken/move', async (request, reply) => {
    const own = await openOwnBooking(context, request);
    if (!own.booking.canMove) return reply.redirect(own.path, 303);
    return sendPage(reply, await movePage(context, own, dateIn(request)));
  });

  pages.get('/manage/:manageToken/move/zone', async (request, reply) => {
    const { path, clock, booking } = await openOwnBooking(context, request);
    return sendPage(
      reply,
      <ZonePage path={`${path}/move`} date={dateIn(request)} clock={clock} practice={booking} />,
    );
  });

  pages.get('/manage/:manageToken/move/confirm', async (request, reply) => {
    const own = await openOwnBooking(context, request);
    const { loaded, booking, path } = own;
    const start = startIn(textFields(request.query));
    // After a move, Back leads here with the time that is now theirs.
    if (!booking.canMove || start === Date.parse(booking.startsAt)) return reply.redirect(path, 303);
    if (start === undefined) return reply.redirect(`${path}/move`, 303);
    const day = { date: dateAt(start, booking.timeZone), days: 1 };
    if ((await slotsToMoveTo(context, loaded, day)).includes(start))
      return sendPage(reply, <ConfirmMove {...own} start={start} />);
    const gone = new Refusal('outside_availability', 'This time is no longer available. Choose another.');
    return sendPage(reply, await movePage(context, own, dayOf(start, own), gone), gone);
  });

  pages.post('/manage/:manageToken/move', async (request, reply) => {
    const manageToken = manageTokenOf(request);
    const typed = textFields(request.body);
    try {
      await moveByLink(context, manageToken, parseOrRefuse(moveInput, typed).startsAt);
    } catch (error) {
      const refusal = refusalFor(error as Refusal, request);
      const own = await openOwnBooking(context, request);
      const start = startIn(typed);
      if (own.booking.canMove)
        return sendPage(reply, await movePage(context, own, dayOf(start, own), refusal), refusal);
      // A move into the cut-off is refused when it is sent twice, although it was made.
      if (start !== Date.parse(own.booking.startsAt))
        return sendPage(
          reply,
          <BookingPage {...own} alert={`It is not moved. ${refusal.message}`} />,
          refusal,
        );
    }
    return reply.redirect(`/book/manage/${manageToken}`, 303);
  });
}
