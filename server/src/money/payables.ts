import { dateAt, owedForPack, visitsPaidBack } from '@wellness/core';
import { invalid } from '../base/refusal';
import type { Write } from '../base/runtime/write';
import { services } from '../practice/services';
import { appointments } from '../schedule/appointments';
import { lengthOf } from '../schedule/visitTimes';
import { packs, UNNAMED_PACK } from './packs';
import type { PaymentRow } from './payments';

/** What a payment, a refund or a void does to the thing paid for. */
export interface Effect {
  amountMinor: number;
  loweredMinor: number;
  visitsReturned: number;
}

/** A visit or a pack, as the ledger sees it. */
export interface Payable {
  column: 'appointmentId' | 'packId';
  id: string;
  /** What a payment copies from it. */
  facts: Pick<
    PaymentRow,
    'clientId' | 'currency' | 'item' | 'visitOn' | 'durationMin' | 'feeFor' | 'packVisits'
  >;
  taxed: boolean;
  paidMinor: number;
  creditMinor: number;
  /** Why it takes no money but a tip, if it does not. */
  closedBecause: string | null;
  visitsToReturn: (loweredMinor: number, chosen?: number) => number;
  apply: (effect: Effect, isNewPayment?: boolean) => Promise<unknown>;
}

async function payableVisit(write: Write, id: string): Promise<Payable> {
  const visit = await appointments.referencedBy('appointmentId', write, id);
  const { clientId, currency, chargeMinor, paidMinor } = visit;
  return {
    column: 'appointmentId',
    id,
    facts: {
      clientId,
      currency,
      item: visit.serviceName,
      visitOn: dateAt(visit.startsAt, write.practitioner.timeZone),
      durationMin: lengthOf(visit).durationMin,
      feeFor: visit.status === 'no_show' || visit.status === 'cancelled' ? visit.status : null,
      packVisits: null,
    },
    taxed: !!(await services.get(write, visit.serviceId)).taxed,
    paidMinor,
    creditMinor: Math.max(0, paidMinor - (chargeMinor ?? 0)),
    closedBecause: visit.packId && 'This visit is paid from a pack. Only a tip can be added.',
    visitsToReturn: () => 0,
    apply({ amountMinor, loweredMinor }, isNewPayment) {
      const charge = chargeMinor ?? (isNewPayment ? visit.priceMinor : null);
      return appointments.update(write, visit, {
        paidMinor: paidMinor + amountMinor,
        chargeMinor: charge === null ? null : charge - loweredMinor,
      });
    },
  };
}

async function payablePack(write: Write, id: string): Promise<Payable> {
  const pack = packs.recordOf(await packs.referencedBy('packId', write, id));
  const { clientId, currency } = pack;
  return {
    column: 'packId',
    id,
    facts: {
      clientId,
      currency,
      item: pack.name ?? UNNAMED_PACK,
      visitOn: null,
      durationMin: null,
      feeFor: null,
      packVisits: pack.visits,
    },
    taxed: pack.taxed,
    paidMinor: pack.paidMinor,
    creditMinor: Math.max(0, -owedForPack(pack)),
    closedBecause: pack.opening ? 'This pack was sold before, so its price is not paid here.' : null,
    visitsToReturn(loweredMinor, chosen = visitsPaidBack(pack, loweredMinor)) {
      if (chosen > pack.visitsLeft)
        throw invalid({ visitsReturned: `This pack has only ${pack.visitsLeft} left to return.` });
      return chosen;
    },
    apply: ({ amountMinor, loweredMinor, visitsReturned }) =>
      packs.update(write, pack, {
        paidMinor: pack.paidMinor + amountMinor,
        priceMinor: pack.priceMinor - loweredMinor,
        visits: pack.visits - visitsReturned,
        // An editor that is open elsewhere must not put the old price back.
        version: pack.version + (loweredMinor || visitsReturned ? 1 : 0),
      }),
  };
}

export function payableOf(
  write: Write,
  { appointmentId, packId }: { appointmentId?: string | null; packId?: string | null },
): Promise<Payable> {
  return appointmentId ? payableVisit(write, appointmentId) : payablePack(write, packId ?? '');
}
