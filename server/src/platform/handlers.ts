import { foldText, type PublicBooking } from '@wellness/core';
import { edit } from '../appointments/booking';
import { changeStatus } from '../appointments/changeStatus';
import { slotListOf } from '../appointments/findSlots';
import { lengthOf } from '../appointments/store';
import type { Call, Handlers } from '../http/handler';
import { Refusal } from '../http/refusal';
import { countAttempt } from '../limits/rateLimits';
import { getPractitionerBySlug } from '../practitioner/store';
import { services } from '../services/store';
import { writePractice, type Write } from '../sync/writePractice';
import { isOnline, loadBooking, publicBookingOf, type LoadedBooking } from './bookingView';
import { bookOnline } from './bookOnline';
import { getOnlineService, offeredSlots, requireOffered } from './offers';
import { getBookingByToken, issueManageToken } from './store';

type Managing = Pick<Call<'getBooking'>, 'context' | 'params'>;

const load = async ({ context, params }: Managing, db = context.db): Promise<LoadedBooking> =>
  loadBooking(db, await getBookingByToken(db, params.manageToken));

async function changeAsClient(
  call: Managing,
  may: 'canMove' | 'canCancel',
  change: (write: Write, loaded: LoadedBooking) => Promise<unknown>,
): Promise<PublicBooking> {
  const allowed = (loaded: LoadedBooking): LoadedBooking => {
    if (publicBookingOf(loaded, call.context.now())[may]) return loaded;
    throw new Refusal(
      'invalid_transition',
      'This booking can no longer be changed here. Contact the practice.',
    );
  };
  const { practitionerId } = allowed(await load(call)).booking;
  return writePractice({ context: call.context, practitionerId, actor: 'client' }, async (write) => {
    // Read again under the lock: the practitioner may have changed it meanwhile.
    await change(write, allowed(await load(call, write.db)));
    return publicBookingOf(await load(call, write.db), write.now);
  });
}

/** The client pages call these too, so each takes only what it uses. */
export const platformHandlers = {
  async getPublicPractice({
    context: { db },
    params,
  }: Pick<Call<'getPublicPractice'>, 'context' | 'params'>) {
    const {
      id: practitionerId,
      displayName,
      practiceType,
      timeZone,
      currency,
      autoConfirm,
    } = await getPractitionerBySlug(db, params.slug);
    const online = (await services.all({ db, practitionerId }))
      .filter(isOnline)
      .map(({ id, name, category, durationMin, priceMinor, instructions }) => ({
        id,
        name,
        category,
        durationMin,
        priceMinor,
        instructions,
      }))
      .sort(
        (a, b) =>
          foldText(a.category ?? '').localeCompare(foldText(b.category ?? '')) ||
          foldText(a.name).localeCompare(foldText(b.name)),
      );
    return { displayName, practiceType, timeZone, currency, autoConfirm: !!autoConfirm, services: online };
  },

  async listPublicSlots({
    context: { db, now },
    params,
    query,
  }: Pick<Call<'listPublicSlots'>, 'context' | 'params' | 'query'>) {
    const practitioner = await getPractitionerBySlug(db, params.slug);
    const service = await getOnlineService({ db, practitionerId: practitioner.id }, query.serviceId);
    return slotListOf(
      await offeredSlots(db, practitioner, { service, date: query.date, days: query.days ?? 1 }, now()),
      service,
    );
  },

  async createBooking({
    context,
    params,
    body,
    ip,
  }: Pick<Call<'createBooking'>, 'context' | 'params' | 'body' | 'ip'>) {
    await countAttempt(context, 'bookingByAddress', ip);
    const { id: practitionerId } = await getPractitionerBySlug(context.db, params.slug);
    return writePractice({ context, practitionerId, actor: 'client' }, async (write) => {
      const booking = await bookOnline(write, body, ip);
      const manageToken = await issueManageToken(write.db, booking.appointmentId);
      return { ...publicBookingOf(await loadBooking(write.db, booking), write.now), manageToken };
    });
  },

  getBooking: async (call: Managing) => publicBookingOf(await load(call), call.context.now()),

  async listMoveSlots(call: Managing & Pick<Call<'listMoveSlots'>, 'query'>) {
    const { db, now } = call.context;
    const loaded = await load(call);
    if (!publicBookingOf(loaded, now()).canMove) return { items: [] };
    const search = {
      service: lengthOf(loaded.appointment),
      moving: loaded.appointment,
      date: call.query.date,
      days: call.query.days ?? 1,
    };
    return slotListOf(await offeredSlots(db, loaded.practitioner, search, now()), search.service);
  },

  moveBooking: (call: Managing & Pick<Call<'moveBooking'>, 'body'>) =>
    changeAsClient(call, 'canMove', async (write, { appointment }) => {
      if (Date.parse(call.body.startsAt) === appointment.startsAt) return;
      await requireOffered(write, call.body.startsAt, {
        service: lengthOf(appointment),
        moving: appointment,
      });
      await countAttempt(write, 'movesByBooking', appointment.id);
      await edit(write, appointment, call.body);
    }),

  async cancelBooking(call: Managing) {
    await changeAsClient(call, 'canCancel', (write, { appointment }) =>
      changeStatus(write, appointment, { status: 'cancelled', cancelledBy: 'client' }),
    );
  },
} satisfies Partial<Handlers>;
