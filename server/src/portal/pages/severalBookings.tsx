import { foldText, MAX_DATES_AT_ONCE, wordMoment, zoneName } from '@wellness/core';
import type { Words } from '@wellness/core/words';
import type { FastifyInstance, FastifyRequest } from 'fastify';
import type { VNode } from 'preact';
import { Refusal } from '../../base/refusal';
import type { Context } from '../../base/runtime/context';
import { noSuchBooking } from '../../bookingLinks/links';
import { homeOf, stageOf, TypedFacts, wordAnswer } from './BookingPage';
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

function titleOf(say: Words, all: OwnBooking[]): string {
  if (isForSeveralPeople(all)) return say('dates.seatsTitle');
  const stages = new Set(all.map(stageOf));
  if (all.length === 1 || stages.size > 1) return say('dates.title');
  if (stages.has('confirmed')) return say('dates.confirmed', { count: all.length });
  return stages.has('requested') ? say('dates.requested', { count: all.length }) : say('dates.title');
}

function SeveralBookings({ first, all }: { first: OwnBooking; all: OwnBooking[] }): VNode {
  const { booking, clock, sendsMail, say } = first;
  const { displayName } = booking;
  const home = homeOf(first);
  const namesPeople = isForSeveralPeople(all);
  return (
    <Page
      title={titleOf(say, all)}
      site={displayName}
      {...(home ? { back: { href: home, label: displayName } } : { above: displayName })}
    >
      {namesPeople && <p className="notice">{say('dates.severalPeople')}</p>}
      {all.some((own) => stageOf(own) === 'requested') && (
        <p>
          {say('dates.someRequested')} {wordAnswer(first)}
        </p>
      )}
      <section className={sendsMail ? 'card' : 'card notice'}>
        <h2>{sendsMail ? say('dates.links') : say('dates.saveLinks')}</h2>
        <p>
          {[say('dates.ownLinks'), !sendsMail && say('dates.onlyWayBack'), say('dates.linksOpenThem')]
            .filter(Boolean)
            .join(' ')}{' '}
        </p>
      </section>
      <section className="card">
        <h2>{booking.serviceName}</h2>
        <p className="hint">{say('zone.shown', { zone: zoneName(clock.timeZone) })}</p>
        {all.map((own) => (
          <div key={own.path} className="lines">
            <p className="strong">{wordMoment(heldStartOf(own.booking), clock)}</p>
            {namesPeople && <p>{own.booking.fullName}</p>}
            <p className="muted">
              {[say(`booking.stage.${stageOf(own)}`), own.booking.place?.name].filter(Boolean).join(' · ')}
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
      {home && <Contact say={say} practice={booking} />}
      <Policy say={say} practice={booking} />
    </Page>
  );
}

export function addSeveralBookingsPage(pages: FastifyInstance, context: Context): void {
  pages.get('/manage/dates', async (request, reply) => {
    const all = await openSeveral(context, request);
    if (!all[0]) throw noSuchBooking();
    return sendPage(reply, <SeveralBookings first={all[0]} all={all} />);
  });
}
