import { cutoffOf, MINUTE_MS, wordMoment, wordPrice } from '@wellness/core';
import type { VNode } from 'preact';
import { heldStartOf, type OwnBooking } from './ownBooking';
import { Fact, Page } from './Page';
import { withQuery } from './pageRequests';
import { Contact, PlaceLines, Policy, type PlaceProps } from './practiceParts';
import { When } from './When';

const STAGES = {
  requested: { title: 'headline.requested', isOn: true },
  moveRequested: { title: 'headline.moveRequested', isOn: true },
  confirmed: { title: 'headline.confirmed', isOn: true },
  unanswered: { title: 'booking.unansweredTitle', isOn: false },
  declined: { title: 'headline.declined', isOn: false },
  cancelled: { title: 'headline.cancelled', isOn: false },
  past: { title: 'booking.pastTitle', isOn: false },
} as const;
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
export function TypedFacts({ booking, loaded, say }: OwnBooking): VNode {
  return (
    <>
      <Fact label={say('booking.holder')}>
        <p>{booking.fullName}</p>
        <p className="hint">{booking.email}</p>
      </Fact>
      {/* A mailed link leaves it out, or the form could carry a message to anyone's address. */}
      {loaded.isReaderUnproven && booking.clientNote && (
        <Fact label={say('booking.note')}>
          <p className="text">{booking.clientNote}</p>
        </Fact>
      )}
    </>
  );
}

export function Summary(own: OwnBooking): VNode {
  const { booking, clock, say } = own;
  const { isOn } = STAGES[stageOf(own)];
  const minutes = (Date.parse(booking.endsAt) - Date.parse(booking.startsAt)) / MINUTE_MS;
  return (
    <section className="card">
      <div className="service">
        <h2>{booking.serviceName}</h2>
        <p className="price">
          {say('page.terms', {
            minutes,
            price: wordPrice(booking.priceMinor, booking.currency, clock.locale),
          })}
        </p>
      </div>
      <dl>
        <Fact label={booking.movedFrom ? say('booking.stillBooked') : say('visit.when')}>
          <When start={heldStartOf(booking)} clock={clock} practiceZone={booking.timeZone} />
        </Fact>
        {booking.movedFrom && (
          <Fact label={say('booking.askedFor')}>
            <When start={Date.parse(booking.startsAt)} clock={clock} practiceZone={booking.timeZone} />
          </Fact>
        )}
        {booking.place && (
          <Fact label={say('visit.where')}>
            <PlaceLines say={say} place={booking.place} delivery={deliveryOf(own)} />
          </Fact>
        )}
        <TypedFacts {...own} />
        {isOn && booking.instructions && (
          <Fact label={say('booking.instructions')}>
            <p className="text">{booking.instructions}</p>
          </Fact>
        )}
      </dl>
    </section>
  );
}

/** Everyone reads the same condition, so that it tells nobody whether this client has turned emails off. */
export function wordAnswer({ booking, sendsMail, say }: OwnBooking): string {
  return say(sendsMail ? 'booking.answerByEmail' : 'booking.answerHere', { practice: booking.displayName });
}

/** The practice's first page, while it has one. */
export function homeOf({ booking, clock }: OwnBooking): string | null {
  const timeZone = clock.timeZone === booking.timeZone ? undefined : clock.timeZone;
  return booking.bookingSlug && withQuery(`/book/${booking.bookingSlug}`, { timeZone });
}

function standingOf(stage: Stage, own: OwnBooking): string | undefined {
  const { booking, clock, say } = own;
  const answer = wordAnswer(own);
  if (stage === 'requested') return `${say('booking.notConfirmed')} ${answer}`;
  if (stage === 'moveRequested')
    return `${say('booking.moveWaits', { moment: wordMoment(heldStartOf(booking), clock) })} ${answer}`;
  if (stage === 'declined') return say('booking.declined', { practice: booking.displayName });
  return stage === 'unanswered' ? say('booking.unanswered') : undefined;
}

function RefusedMove({ booking, clock, say }: OwnBooking): VNode | null {
  if (!booking.refusedStartsAt) return null;
  return (
    <p className="notice">
      {say('booking.moveRefused', {
        asked: wordMoment(Date.parse(booking.refusedStartsAt), clock),
        held: wordMoment(heldStartOf(booking), clock),
      })}{' '}
    </p>
  );
}

/** Why a change that the client may want has to go through the practice. */
function reasonToGetInTouch({ booking, say }: OwnBooking): string | undefined {
  if (!booking.canCancel) return say('policy.tooClose');
  return booking.canMove ? undefined : say('booking.cannotMove');
}

function deadlineOf({ booking, clock, say }: OwnBooking): string | null {
  if (!booking.canCancel || booking.cancelCutoffHours === 0) return null;
  const cutoff = wordMoment(cutoffOf(heldStartOf(booking), booking), clock, 'shortDay');
  return say(booking.canMove ? 'policy.changeUntil' : 'policy.cancelUntil', { moment: cutoff });
}

function PrivateLink({ path, link, sendsMail, say }: OwnBooking): VNode {
  return (
    <section className={sendsMail ? 'card' : 'card notice'}>
      <h2>{sendsMail ? say('booking.link') : say('booking.saveLink')}</h2>
      <p>
        {sendsMail ? say('booking.keepLink') : say('booking.onlyWayBack')} {say('booking.linkOpensIt')}
      </p>
      <a href={path}>{link}</a>
    </section>
  );
}

export function BookingPage({ alert, ...own }: OwnBooking & { alert?: string }): VNode {
  const { booking, path, sendsMail, say } = own;
  const { displayName, canCancel, canMove } = booking;
  const stage = stageOf(own);
  const { title, isOn } = STAGES[stage];
  const standing = standingOf(stage, own);
  const reason = isOn ? reasonToGetInTouch(own) : undefined;
  const home = homeOf(own);
  return (
    <Page
      title={say(title)}
      site={displayName}
      {...(home ? { back: { href: home, label: displayName } } : { above: displayName })}
      alert={alert}
    >
      {standing && <p>{standing}</p>}
      {stage === 'confirmed' && <RefusedMove {...own} />}
      {isOn && own.seatsOfClient > 1 && (
        <p className="notice">{say('booking.severalSeats', { count: own.seatsOfClient })} </p>
      )}
      {isOn && !sendsMail && <PrivateLink {...own} />}
      <Summary {...own} />
      {isOn && (
        <div className="actions">
          <a className="button soft long" href={`${path}/booking.ics`}>
            {say('booking.addToCalendar')}
          </a>
          {canMove && (
            <a className="button soft" href={`${path}/move`}>
              {say('booking.move')}
            </a>
          )}
          {canCancel && (
            <a className="button danger" href={`${path}/cancel`}>
              {say('booking.cancel')}
            </a>
          )}
        </div>
      )}
      {!isOn && home && (
        <a className="button" href={home}>
          {say('booking.bookAnother')}
        </a>
      )}
      {home ? (
        <Contact say={say} practice={booking} reason={reason} />
      ) : (
        <p className="muted">{say('practice.closed', { practice: displayName })}</p>
      )}
      {isOn && <Policy say={say} practice={booking} rule={deadlineOf(own)} />}
      {isOn && sendsMail && <PrivateLink {...own} />}
    </Page>
  );
}
