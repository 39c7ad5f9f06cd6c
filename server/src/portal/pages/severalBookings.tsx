import { foldText, MAX_DATES_AT_ONCE, wordMoment, wordZone } from '@wellness/core';
import type { FastifyInstance, FastifyRequest } from 'fastify';
import type { VNode } from 'preact';
import { notFound, Refusal } from '../../base/refusal';
import type { Context } from '../../base/runtime/context';
import { homeOf, stageOf, STAGES, TypedFacts, wordAnswer } from './BookingPage';
import { heldStartOf, openOwnBooking, type OwnBooking } from './ownBooking';
import { Page } from './Page';
import { sendPage, textFields } from './pageRequests';
import { Contact, Policy } from './practiceParts';

// A family's term, in an address that proxies still take.
const MAX_LINKS = 4 * MAX_DATES_AT_ONCE;

/** Its address is made of the bookings' own links, so it opens nothing that they do not. */
export const pathOfSeveral = (manageTokens: string[]): string =>
  `/book/manage/dates?links=${manageTokens.slice(0, MAX_LINKS).join('.')}`;

/** A link that has ended is left out, so that the others can still be found. */
async function openSeveral(context: Context, request: FastifyRequest): Promise<OwnBooking[]> {
  const tokens = new Set(textFields(request.query).links?.split('.', MAX_LINKS));
  const opened: OwnBooking[] = [];
  for (const token of tokens) {
    try {
      opened.push(await openOwnBooking(context, request, token));
    } catch (error) {
      if (!(error instanceof Refusal && error.code === 'not_found')) throw error;
    }
  }
  return opened
    .filter(({ loaded }) => loaded.practitioner.id === opened[0]?.loaded.practitioner.id)
    .sort((a, b) => heldStartOf(a.booking) - heldStartOf(b.booking));
}

const isForSeveralPeople = (all: OwnBooking[]): boolean =>
  new Set(all.map(({ booking }) => foldText(booking.fullName))).size > 1;

function titleOf(all: OwnBooking[]): string {
  if (isForSeveralPeople(all)) return 'Your places';
  const stages = new Set(all.map(stageOf));
  if (all.length === 1 || stages.size > 1) return 'Your dates';
  if (stages.has('confirmed')) return `Your ${all.length} dates are confirmed`;
  return stages.has('requested') ? `Your request for ${all.length} dates has been sent` : 'Your dates';
}

function SeveralBookings({ first, all }: { first: OwnBooking; all: OwnBooking[] }): VNode {
  const { booking, clock, sendsMail } = first;
  const { displayName } = booking;
  const home = homeOf(first);
  const namesPeople = isForSeveralPeople(all);
  return (
    <Page
      title={titleOf(all)}
      site={displayName}
      {...(home ? { back: { href: home, label: displayName } } : { above: displayName })}
    >
      {namesPeople && (
        <p className="notice">
          You have booked more than one place in a class: one for each name below. If you only meant to
          correct a name, open the wrong one’s link and cancel it.
        </p>
      )}
      {all.some((own) => stageOf(own) === 'requested') && (
        <p>A date that is marked “Requested” is not confirmed yet. {wordAnswer(first)}</p>
      )}
      <section className={sendsMail ? 'card' : 'card notice'}>
        <h2>{sendsMail ? 'Your private links' : 'Save your private links'}</h2>
        <p>
          Each booking has its own link, to add it to your calendar, move it or cancel it.{' '}
          {!sendsMail && 'Bookmark this page or copy the links now. They are your only way back. '}
          Anyone who has this page or a link can see and change those bookings.
        </p>
      </section>
      <section className="card">
        <h2>{booking.serviceName}</h2>
        <p className="hint">Times are in {wordZone(clock.timeZone)}.</p>
        {all.map((own) => (
          <div key={own.path} className="lines">
            <p className="strong">{wordMoment(heldStartOf(own.booking), clock)}</p>
            {namesPeople && <p>{own.booking.fullName}</p>}
            <p className="muted">
              {[STAGES[stageOf(own)].label, own.booking.place?.name].filter(Boolean).join(' · ')}
            </p>
            <a className="own" href={own.path}>
              {own.link}
            </a>
          </div>
        ))}
      </section>
      {!namesPeople && (
        <section className="card">
          <dl>
            <TypedFacts {...first} />
          </dl>
        </section>
      )}
      {home && <Contact practice={booking} />}
      <Policy practice={booking} />
    </Page>
  );
}

export function addSeveralBookingsPage(pages: FastifyInstance, context: Context): void {
  pages.get('/manage/dates', async (request, reply) => {
    const all = await openSeveral(context, request);
    if (!all[0]) throw notFound('booking');
    return sendPage(reply, <SeveralBookings first={all[0]} all={all} />);
  });
}
