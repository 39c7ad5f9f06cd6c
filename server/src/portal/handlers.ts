import type { Handlers } from '../base/http/handler';
import { getPractitionerBySlug } from '../practice/slug';
import { listSlots } from '../schedule/findSlots';
import { bookOnline } from './bookOnline';
import { cancelByLink, moveByLink, offeredMoves } from './manageBooking';
import { getOnlineService, offered } from './offers';
import { openBooking, publicBookingOf } from './openBooking';
import { publicPracticeOf } from './publicPractice';

export const portalHandlers = {
  getPublicPractice: async ({ context: { db }, params }) =>
    publicPracticeOf(db, await getPractitionerBySlug(db, params.slug)),

  async listPublicSlots({ context: { db, now }, params, query: { serviceId, date, days = 1 } }) {
    const practitioner = await getPractitionerBySlug(db, params.slug);
    const service = await getOnlineService({ db, practitionerId: practitioner.id }, serviceId);
    return listSlots(db, practitioner, offered({ service, date, days }, practitioner, now()));
  },

  createBooking: ({ context, params, body, ip }) => bookOnline(context, params.slug, body, ip),

  getBooking: async ({ context: { db, now }, params }) =>
    publicBookingOf(await openBooking(db, params.manageToken), now()),

  async listMoveSlots({ context: { db, now }, params, query: { date, days = 1 } }) {
    const loaded = await openBooking(db, params.manageToken);
    const search = offeredMoves(loaded, { date, days }, now());
    return search ? listSlots(db, loaded.practitioner, search) : { items: [] };
  },

  moveBooking: ({ context, params, body }) => moveByLink(context, params.manageToken, body.startsAt),

  cancelBooking: ({ context, params }) => cancelByLink(context, params.manageToken),
} satisfies Partial<Handlers>;
