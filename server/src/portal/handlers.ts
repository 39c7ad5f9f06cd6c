import type { Handlers } from '../base/http/handler';
import { getPractitionerBySlug } from '../practice/slug';
import { lengthOf } from '../schedule/appointments';
import { slotListOf } from '../schedule/findSlots';
import { bookOnline } from './bookOnline';
import { cancelByLink, moveByLink, slotsToMoveTo } from './manageBooking';
import { getOnlineService, offeredSlots } from './offers';
import { openBooking, publicBookingOf } from './openBooking';
import { publicPracticeOf } from './publicPractice';

export const portalHandlers = {
  getPublicPractice: async ({ context: { db }, params }) =>
    publicPracticeOf(db, await getPractitionerBySlug(db, params.slug)),

  async listPublicSlots({ context: { db, now }, params, query: { serviceId, date, days = 1 } }) {
    const practitioner = await getPractitionerBySlug(db, params.slug);
    const service = await getOnlineService({ db, practitionerId: practitioner.id }, serviceId);
    return slotListOf(await offeredSlots(db, practitioner, { service, date, days }, now()), service);
  },

  createBooking: ({ context, params, body, ip }) => bookOnline(context, params.slug, body, ip),

  getBooking: async ({ context: { db, now }, params }) =>
    publicBookingOf(await openBooking(db, params.manageToken), now()),

  async listMoveSlots({ context, params, query: { date, days = 1 } }) {
    const loaded = await openBooking(context.db, params.manageToken);
    return slotListOf(await slotsToMoveTo(context, loaded, { date, days }), lengthOf(loaded.appointment));
  },

  moveBooking: ({ context, params, body }) => moveByLink(context, params.manageToken, body.startsAt),

  cancelBooking: ({ context, params }) => cancelByLink(context, params.manageToken),
} satisfies Partial<Handlers>;
