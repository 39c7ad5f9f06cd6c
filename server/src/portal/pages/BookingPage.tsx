import { cutoffOf, MINUTE_MS, wordMoment, wordPrice } from '@wellness/core';
import type { VNode } from 'preact';
import { heldStartOf, type OwnBooking } from './ownBooking';
import { Fact, Page } from './Page';
import { withQuery } from './pageRequests';
import { Contact, PlaceLines, Policy, type PlaceProps } from './practiceParts';
import { When } from './When';

export const STAGES = {
  requested: { label: 'Requested', title: 'Your request has been sent', isOn: true },
  moveRequested: { label: 'Move requested', title: 'You have asked for another time', isOn: true },
  confirmed: { label: 'Confirmed', title: 'Your booking is confirmed', isOn: true },
  unanswered: { label: 'Not confirmed in time', title: 'This request’s time has passed', isOn: false },
  declined: { label: 'Declined', title: 'Your request was declined', isOn: false },
  cancelled: { label: 'Cancelled', title: 'Your booking is cancelled', isOn: false },
  past: { label: 'In the past', title: 'This booking is in the past', isOn: false },
};
type Stage = keyof typeof STAGES;

export function stageOf({ booking, now }: OwnBooking): Stage {
  const { status, movedFrom, startsAt, endsAt, refusedStartsAt } = booking;
  if (status === 'cancelled') return refusedStartsAt ? 'declined' : 'cancelled';
  if (movedFrom) return 'moveRequested';
  if (status === 'requested') return now < Date.parse(startsAt) ? 'requested' : 'unanswered';
  // The practitioner's verdict on a visit is not for the client.
  return status === 'confirmed' && now < Date.parse(endsAt) ? 'confirmed' : 'past';
}

function deliveryOf(own: OwnBooking): PlaceProps['delivery'] {
  const stage = stageOf(own);
  if (!STAGES[stage].isOn) return null;
  if (stage === 'requested') return 'onceConfirmed';
  return own.sendsMail ? 'byEmail' : 'fromPractice';
}

/** Entries of a `dl`, by which a visitor sees what was stored. */
export function TypedFacts({ booking, loaded }: OwnBooking): VNode {
  return (
    <>
      <Fact label="For">
        <p>{booking.fullName}</p>
        <p className="hint">{booking.email}</p>
      </Fact>
      {/* A mailed link leaves it out, or the form could carry a message to anyone's address. */}
      {loaded.isReaderUnproven && booking.clientNote && (
        <Fact label="Your note">
          <p className="text">{booking.clientNote}</p>
        </Fact>
      )}
    </>
  );
}

export function Summary(own: OwnBooking): VNode {
  const { booking, clock } = own;
  const { isOn } = STAGES[stageOf(own)];
  const minutes = (Date.parse(booking.endsAt) - Date.parse(booking.startsAt)) / MINUTE_MS;
  return (
    <section className="card">
      <div className="service">
        <h2>{booking.serviceName}</h2>
        <p className="price">
          {minutes} min · {wordPrice(booking.priceMinor, booking.currency, clock.locale)}
        </p>
      </div>
      <dl>
        <Fact label={booking.movedFrom ? 'Still booked' : 'When'}>
          <When start={heldStartOf(booking)} clock={clock} practiceZone={booking.timeZone} />
        </Fact>
        {booking.movedFrom && (
          <Fact label="Asked for">
            <When start={Date.parse(booking.startsAt)} clock={clock} practiceZone={booking.timeZone} />
          </Fact>
        )}
        {booking.place && (
          <Fact label="Where">
            <PlaceLines place={booking.place} delivery={deliveryOf(own)} />
          </Fact>
        )}
        <TypedFacts {...own} />
        {isOn && booking.instructions && (
          <Fact label="Good to know">
            <p className="text">{booking.instructions}</p>
          </Fact>
        )}
      </dl>
    </section>
  );
}

/** Everyone reads the same condition, so that it tells nobody whether this client has turned emails off. */
export function wordAnswer({ booking: { displayName }, sendsMail }: OwnBooking): string {
  return sendsMail
    ? `We will email you when ${displayName} answers, unless emails are turned off for you. This page will show the answer too.`
    : `Come back to this page to see the answer from ${displayName}.`;
}

/** The practice's first page, while it has one. */
export function homeOf({ booking, clock }: OwnBooking): string | null {
  const timeZone = clock.timeZone === booking.timeZone ? undefined : clock.timeZone;
  return booking.bookingSlug && withQuery(`/book/${booking.bookingSlug}`, { timeZone });
}

function standingOf(stage: Stage, own: OwnBooking): string | undefined {
  const { booking, clock } = own;
  const answer = wordAnswer(own);
  if (stage === 'requested') return `It is not confirmed yet. ${answer}`;
  if (stage === 'moveRequested')
    return `The new time is not confirmed yet. Until it is, your booking on ${wordMoment(heldStartOf(booking), clock)} stands. ${answer}`;
  if (stage === 'declined')
    return `${booking.displayName} could not take this booking, so nothing is booked.`;
  return stage === 'unanswered' ? 'It was not confirmed in time.' : undefined;
}

function RefusedMove({ booking, clock }: OwnBooking): VNode | null {
  if (!booking.refusedStartsAt) return null;
  return (
    <p className="notice">
      Your request to move to {wordMoment(Date.parse(booking.refusedStartsAt), clock)} was not accepted. Your
      booking is on {wordMoment(heldStartOf(booking), clock)}.
    </p>
  );
}

/** Why a change that the client may want has to go through the practice. */
function reasonToGetInTouch({ booking }: OwnBooking): string | undefined {
  if (!booking.canCancel) return 'It is now too close to the visit to move or cancel online.';
  return booking.canMove ? undefined : 'This booking cannot be moved online.';
}

function deadlineOf({ booking, clock }: OwnBooking): string | null {
  if (!booking.canCancel || booking.cancelCutoffHours === 0) return null;
  const cutoff = wordMoment(cutoffOf(heldStartOf(booking), booking), clock, 'shortDay');
  return `You can ${booking.canMove ? 'move or cancel' : 'cancel'} online until ${cutoff}.`;
}

function PrivateLink({ path, link, sendsMail }: OwnBooking): VNode {
  return (
    <section className={sendsMail ? 'card' : 'card notice'}>
      <h2>{sendsMail ? 'Your private link' : 'Save your private link'}</h2>
      <p>
        {sendsMail
          ? 'Keep it to come back to this booking.'
          : 'Bookmark this page or copy its link now. It is your only way back to this booking.'}{' '}
        Anyone who has it can see and change the booking.
      </p>
      <a href={path}>{link}</a>
    </section>
  );
}

export function BookingPage({ alert, ...own }: OwnBooking & { alert?: string }): VNode {
  const { booking, path, sendsMail } = own;
  const { displayName, canCancel, canMove } = booking;
  const stage = stageOf(own);
  const { title, isOn } = STAGES[stage];
  const standing = standingOf(stage, own);
  const reason = isOn ? reasonToGetInTouch(own) : undefined;
  const home = homeOf(own);
  return (
    <Page
      title={title}
      site={displayName}
      {...(home ? { back: { href: home, label: displayName } } : { above: displayName })}
      alert={alert}
    >
      {standing && <p>{standing}</p>}
      {stage === 'confirmed' && <RefusedMove {...own} />}
      {isOn && own.seatsOfClient > 1 && (
        <p className="notice">
          You have {own.seatsOfClient} places in this class. This link is for one of them. If you do not need
          it, please cancel it.
        </p>
      )}
      {isOn && !sendsMail && <PrivateLink {...own} />}
      <Summary {...own} />
      {isOn && (
        <div className="actions">
          <a className="button soft long" href={`${path}/booking.ics`}>
            Add to calendar
          </a>
          {canMove && (
            <a className="button soft" href={`${path}/move`}>
              Move
            </a>
          )}
          {canCancel && (
            <a className="button danger" href={`${path}/cancel`}>
              Cancel
            </a>
          )}
        </div>
      )}
      {!isOn && home && (
        <a className="button" href={home}>
          Book another visit
        </a>
      )}
      {home ? (
        <Contact practice={booking} reason={reason} />
      ) : (
        <p className="muted">{displayName} no longer takes bookings here.</p>
      )}
      {isOn && <Policy practice={booking} rule={deadlineOf(own)} />}
      {isOn && sendsMail && <PrivateLink {...own} />}
    </Page>
  );
}
