import { isMailed, type PublicBooking } from '@wellness/core';
import { wordsIn, type Words } from '@wellness/core/words';
import type { FastifyRequest } from 'fastify';
import { mayUseEmail } from '../../accounts/practitioners';
import type { Context } from '../../base/runtime/context';
import { clockOf } from '../../bookingLinks/bookingView';
import { countSeatsOfClient } from '../../bookingLinks/seatsOfClient';
import { openBooking, publicBookingOf, type OpenedBooking } from '../openBooking';
import { manageTokenOf } from './pageRequests';
import { withChosenZone, type VisitorClock } from './visitorClock';

/** A booking's own pages, as one request sees them. */
export interface OwnBooking {
  loaded: OpenedBooking;
  booking: PublicBooking;
  path: string;
  /** The private link, whole. */
  link: string;
  back: { href: string; label: string };
  clock: VisitorClock;
  say: Words;
  now: number;
  /** Whether the practice mails about such a booking. It never depends on the client's record, which it would give away. */
  sendsMail: boolean;
  /** The client's places in this class. It is 0 for a reader who may be someone else. */
  seatsOfClient: number;
}

export async function openOwnBooking(
  context: Context,
  request: FastifyRequest,
  manageToken = manageTokenOf(request),
): Promise<OwnBooking> {
  const { db, settings } = context;
  const loaded = await openBooking(db, manageToken);
  const { practitioner, appointment, holder } = loaded;
  const now = context.now();
  const path = `/book/manage/${manageToken}`;
  const clock = withChosenZone(clockOf(loaded), request);
  const say = wordsIn(clock.locale);
  return {
    loaded,
    booking: publicBookingOf(loaded, now),
    path,
    link: context.publicUrl() + path,
    back: { href: path, label: say('booking.title') },
    clock,
    say,
    now,
    sendsMail:
      !!settings.smtpUrl &&
      mayUseEmail(settings, practitioner) &&
      isMailed(practitioner, { email: holder.email, messages: true }, appointment.source),
    seatsOfClient: loaded.isReaderUnproven ? 0 : await countSeatsOfClient(db, appointment),
  };
}

/** The time that the client holds. While a move waits, it is still the old one. */
export const heldStartOf = ({ movedFrom, startsAt }: PublicBooking): number =>
  Date.parse(movedFrom ?? startsAt);
