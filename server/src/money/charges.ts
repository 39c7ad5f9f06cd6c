import { dateAt, packUseFault } from '@wellness/core';
import { invalid, Refusal } from '../base/refusal';
import type { Write } from '../base/runtime/write';
import {
  appointments,
  type AppointmentEvent,
  type AppointmentRow,
  type Charge,
} from '../schedule/appointments';
import { refreshBalance } from './balances';
import { packs, type PackRow } from './packs';

const NO_CHARGE = { chargeMinor: null, packId: null };
const PACK_TERMS = ['clientId', 'serviceId', 'startsAt'] as const;

function packFaultFor(write: Write, pack: PackRow, visit: AppointmentRow): string | null {
  const date = dateAt(visit.startsAt, write.practitioner.timeZone);
  return packUseFault(packs.recordOf(pack), { ...visit, date });
}

/** Once an amount is chosen anew, voiding an earlier refund must not add to it. */
export async function forgetLowerings(
  { db }: Write,
  column: 'appointmentId' | 'packId',
  id: string,
  what: 'loweredMinor' | 'visitsReturned' = 'loweredMinor',
): Promise<void> {
  await db
    .updateTable('payments')
    .set({ [what]: 0 })
    .where(column, '=', id)
    .where(what, '>', 0)
    .execute();
}

export function hasCharge(visit: AppointmentRow, { chargeMinor = null, packId = null }: Charge): boolean {
  return visit.chargeMinor === chargeMinor && visit.packId === packId;
}

async function movePackUse(write: Write, visit: AppointmentRow, packId: string | null): Promise<void> {
  if (packId) {
    const pack = await packs.referencedBy('packId', write, packId);
    const fault = packFaultFor(write, pack, visit);
    if (fault) throw invalid({ packId: fault });
    if (pack.used >= pack.visits) throw invalid({ packId: 'This pack has no visit left.' });
    await packs.update(write, pack, { used: pack.used + 1 });
  }
  const former = visit.packId && (await packs.get(write, visit.packId));
  if (former) await packs.update(write, former, { used: former.used - 1 });
}

/** `store` is `update` where another change has already given the visit its next version. */
export async function setCharge(
  write: Write,
  visit: AppointmentRow,
  { chargeMinor = null, packId = null }: Charge,
  store: 'revise' | 'update',
): Promise<AppointmentRow> {
  if (packId && chargeMinor !== null)
    throw invalid({ packId: 'A visit has a charge or uses a pack, not both.' });
  if (packId !== visit.packId) await movePackUse(write, visit, packId);
  await forgetLowerings(write, 'appointmentId', visit.id);
  const charged = await appointments[store](write, visit, { chargeMinor, packId });
  await refreshBalance(write, visit.clientId);
  return charged;
}

async function refuseIfPaid({ db }: Write, visit: AppointmentRow, change: string): Promise<void> {
  const standing = db
    .selectFrom('payments')
    .select('id')
    .where('appointmentId', '=', visit.id)
    .where('voidedAt', 'is', null);
  if (await standing.limit(1).executeTakeFirst())
    throw new Refusal('invalid_transition', `This visit has payments, so ${change}. Void them first.`);
}

/** What a change of the visit leaves of its charge. */
async function chargeAfter(
  write: Write,
  before: AppointmentRow,
  visit: AppointmentRow,
): Promise<Charge | undefined> {
  if (visit.status === 'cancelled') return NO_CHARGE;
  if (visit.packId) {
    // A use stands though the pack's terms change, until the visit itself does.
    if (PACK_TERMS.every((term) => visit[term] === before[term])) return undefined;
    return packFaultFor(write, await packs.get(write, visit.packId), visit) ? NO_CHARGE : undefined;
  }
  if (visit.chargeMinor === null) return undefined;
  // A charge follows the price unless it was set apart from it, as a discount is.
  const follows = visit.chargeMinor === before.priceMinor || visit.currency !== before.currency;
  return follows ? { chargeMinor: visit.priceMinor } : undefined;
}

/** Keeps charges, packs and balances in step with a change of an appointment, wherever that was made. */
export async function followInLedger(
  write: Write,
  { appointment, before, charge: chosen }: AppointmentEvent,
): Promise<void> {
  if (!before) return;
  const newClient = before.clientId !== appointment.clientId;
  if (newClient) await refuseIfPaid(write, before, 'it cannot go to another client');
  if (before.currency !== appointment.currency)
    await refuseIfPaid(write, before, `it cannot change to a service priced in ${appointment.currency}`);

  if (!chosen && hasCharge(appointment, NO_CHARGE)) return;
  // One write can change a visit more than once.
  const visit = await appointments.get(write, appointment.id);
  const charge = chosen ?? (await chargeAfter(write, before, visit));
  if (charge && !hasCharge(visit, charge)) await setCharge(write, visit, charge, 'update');
  else await refreshBalance(write, visit.clientId);
  if (newClient) await refreshBalance(write, before.clientId);
}
