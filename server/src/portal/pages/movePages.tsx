import { cutoffOf, dateAt, isoOf, moveInput, startOfMonth, wordMoment, type LocalDate } from '@wellness/core';
import type { FastifyInstance } from 'fastify';
import type { VNode } from 'preact';
import { Refusal } from '../../base/refusal';
import type { Context } from '../../base/runtime/context';
import { isClass } from '../../practice/services';
import { moveByLink, slotsToMoveTo } from '../manageBooking';
import type { Days } from '../offers';
import { hasRoom, loadTimetable, type ListedClass } from '../timetable';
import { BookingPage } from './BookingPage';
import { freeDayNear, loadMonth } from './monthOfSlots';
import { heldStartOf, openOwnBooking, type OwnBooking } from './ownBooking';
import { Fact, HiddenFields, Page } from './Page';
import { parseForm, refusalIn } from './pageRefusals';
import { dateIn, manageTokenOf, sendPage, startIn, textFields, withQuery } from './pageRequests';
import { Contact, PlaceLines, spanOf } from './practiceParts';
import { TimeChooser } from './TimeChooser';
import { OtherDates, partOf, Timetable } from './Timetable';
import { When } from './When';
import { ZoneNote, ZonePage } from './zoneChoice';

const dayOf = (start: number | undefined, { clock }: OwnBooking): LocalDate | undefined =>
  start === undefined ? undefined : dateAt(start, clock.timeZone);

const timetableOf = ({ db }: Context, { loaded, now }: OwnBooking): Promise<ListedClass[]> =>
  loadTimetable({ db, practitioner: loaded.practitioner, now }, loaded.service, loaded.appointment);

async function classChooser(context: Context, own: OwnBooking, wanted?: LocalDate): Promise<VNode> {
  const { booking, clock, say } = own;
  const path = `${own.path}/move`;
  const current = Date.parse(booking.startsAt);
  const timetable = await timetableOf(context, own);
  if (!timetable.some((each) => hasRoom(each) && each.start !== current))
    return <p className="muted">{say('move.noOtherClass')}</p>;
  const part = partOf(timetable, clock, wanted ?? dayOf(heldStartOf(booking), own));
  return (
    <form className="timetable" action={`${path}/confirm`}>
      <div className="lines">
        <h2>{say('move.chooseClass')}</h2>
        <ZoneNote path={path} date={wanted} clock={clock} times={part.listed.map(({ start }) => start)} />
      </div>
      <HiddenFields fields={{ timeZone: clock.chosenZone }} />
      <Timetable listed={part.listed} clock={clock} current={current} />
      <OtherDates {...part} path={path} clock={clock} />
    </form>
  );
}

/** Opens on the booked day, even if that has no other free time. */
async function timeChooser(
  context: Context,
  own: OwnBooking,
  wanted?: LocalDate,
): Promise<VNode | undefined> {
  const { loaded, booking, path, clock, now } = own;
  const bookedDay = dateAt(heldStartOf(booking), clock.timeZone);
  const listSlots = (days: Days): Promise<number[]> => slotsToMoveTo(context, loaded, days);
  const search = { listSlots, practitioner: loaded.practitioner, timeZone: clock.timeZone, now };
  const month = await loadMonth(search, wanted ?? bookedDay);
  return (
    month && (
      <TimeChooser
        {...month}
        date={!wanted && month.month === startOfMonth(bookedDay) ? bookedDay : freeDayNear(month, wanted)}
        clock={clock}
        path={`${path}/move`}
        next={{ path: `${path}/move/confirm` }}
        current={Date.parse(booking.startsAt)}
      />
    )
  );
}

async function movePage(
  context: Context,
  own: OwnBooking,
  wanted?: LocalDate,
  refusal?: Refusal,
): Promise<VNode> {
  const { loaded, booking, back, clock, say } = own;
  const held = heldStartOf(booking);
  const chooser = isClass(loaded.service) ? classChooser : timeChooser;
  const isRequest = booking.status === 'requested' && !booking.movedFrom;
  const isCapped = refusal?.code === 'rate_limited';
  return (
    <Page
      title={say('move.title', { service: booking.serviceName })}
      site={booking.displayName}
      back={back}
      below={
        <p>{say(isRequest ? 'move.requestedFor' : 'move.bookedFor', { moment: wordMoment(held, clock) })}</p>
      }
      alert={refusal?.message}
      wide
    >
      {!isCapped && (await chooser(context, own, wanted))}
      <div className="pair">
        <Contact say={say} practice={booking} reason={say('move.askPractice')} />
      </div>
    </Page>
  );
}

type Target = Pick<ListedClass, 'start' | 'isRequest' | 'place'>;

/** Gives a refusal for a time that is not on offer. Only a class has a place of its own. */
async function targetAt(context: Context, own: OwnBooking, start: number): Promise<Target | Refusal> {
  const { loaded, booking, say } = own;
  if (isClass(loaded.service)) {
    const listed = (await timetableOf(context, own)).find((each) => each.start === start);
    if (listed && hasRoom(listed)) return listed;

    return new Refusal('outside_availability', say(listed ? 'move.classFull' : 'refusal.classGone'));
  }
  const day = { date: dateAt(start, booking.timeZone), days: 1 };
  return (await slotsToMoveTo(context, loaded, day)).includes(start)
    ? { start, isRequest: !loaded.practitioner.autoConfirm, place: null }
    : new Refusal('outside_availability', say('refusal.timeGone'));
}

function ConfirmMove({ start, isRequest, place, own }: Target & { own: OwnBooking }): VNode {
  const { booking, path, clock, now, say } = own;
  const { displayName, timeZone, status, movedFrom, cancelCutoffHours } = booking;
  const held = heldStartOf(booking);
  const isConfirmed = status === 'confirmed' || !!movedFrom;
  const isWithdrawal = start === held;
  const times = withQuery(`${path}/move`, { date: dayOf(start, own), timeZone: clock.chosenZone });
  return (
    <Page
      title={isWithdrawal ? say('move.keepQuestion') : say('move.question')}
      site={displayName}
      back={{ href: times, label: say('times.title') }}
    >
      <section className="card">
        <h2>{booking.serviceName}</h2>
        <dl>
          {!isWithdrawal && (
            <Fact label={say('move.from')}>
              <When start={held} clock={clock} practiceZone={timeZone} />
            </Fact>
          )}
          <Fact label={isWithdrawal ? say('visit.when') : say('move.to')}>
            <When start={start} clock={clock} practiceZone={timeZone} />
          </Fact>
          {place && !isWithdrawal && (
            <Fact label={say('visit.where')}>
              <PlaceLines say={say} place={{ ...place, directions: null }} />
            </Fact>
          )}
        </dl>
      </section>
      {!isWithdrawal && isRequest && (
        <p>
          {say('move.toConfirm', { practice: displayName })}
          {isConfirmed && ` ${say('move.oldTimeStands')}`}
        </p>
      )}
      {cutoffOf(start, booking) <= now && (
        <p className="notice">{say('move.isSoon', spanOf(cancelCutoffHours))} </p>
      )}
      <form className="actions" method="post" action={`${path}/move`}>
        <HiddenFields fields={{ startsAt: isoOf(start), timeZone: clock.chosenZone }} />
        <button className="button">{isWithdrawal ? say('move.yesKeep') : say('move.yes')}</button>
        <a className="button soft" href={path}>
          {say('move.no')}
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
    const { booking, path } = own;
    const start = startIn(textFields(request.query));
    // After a move, Back leads here with the time that is now theirs.
    if (!booking.canMove || start === Date.parse(booking.startsAt)) return reply.redirect(path, 303);
    if (start === undefined) return reply.redirect(`${path}/move`, 303);
    const target = await targetAt(context, own, start);
    return target instanceof Refusal
      ? sendPage(reply, await movePage(context, own, dayOf(start, own), target), target)
      : sendPage(reply, <ConfirmMove {...target} own={own} />);
  });

  pages.post('/manage/:manageToken/move', async (request, reply) => {
    const manageToken = manageTokenOf(request);
    const typed = textFields(request.body);
    try {
      await moveByLink(context, manageToken, parseForm(moveInput, typed).startsAt);
    } catch (error) {
      const own = await openOwnBooking(context, request);
      const refusal = refusalIn(own.say, error, request);
      const start = startIn(typed);
      if (own.booking.canMove)
        return sendPage(reply, await movePage(context, own, dayOf(start, own), refusal), refusal);
      // A move into the cut-off is refused when it is sent twice, although it was made.
      if (start !== Date.parse(own.booking.startsAt))
        return sendPage(
          reply,
          <BookingPage {...own} alert={own.say('move.refused', { reason: refusal.message })} />,
          refusal,
        );
    }
    return reply.redirect(`/book/manage/${manageToken}`, 303);
  });
}
