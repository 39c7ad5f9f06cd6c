import {
  dateAt,
  dayNumberAt,
  includedTax,
  owedForPack,
  owedForVisit,
  shareOf,
  type PaymentMethod,
} from '@wellness/core';
import type { PractitionerRow } from '../../server/src/base/database/practitioners';
import type { ClientRow } from '../../server/src/clients/clients';
import { packs, type PackRow } from '../../server/src/money/packs';
import { payments, type PaymentRow } from '../../server/src/money/payments';
import { issuerOf } from '../../server/src/money/paymentSettings';
import type { AppointmentRow } from '../../server/src/schedule/appointments';
import { lengthOf } from '../../server/src/schedule/visitTimes';
import { TIME_ZONE, type Sample } from './sample';
import { PROFILE } from './words';

const SETTINGS = {
  businessName: 'Maya Okafor Massage',
  address: '14 Alder Lane\nBristol',
  registration: 'Register of Massage Therapists, no. 20417',
  taxName: 'VAT',
  taxRate: 20,
  taxNumber: 'GB 000 0000 00',
  instructions:
    'By bank transfer to M Okafor, sort code 00-00-00, account 12345678. Give your name as the reference.',
  taxYearStart: '04-06',
};

export interface Entry {
  amountMinor: number;
  method: PaymentMethod;
  at: number;
  tipMinor?: number;
}

export type PackTerms = Pick<PackRow, 'name' | 'visits' | 'priceMinor' | 'serviceIds' | 'expiresOn'>;

/** Leaves in a sample's rows what the server's ledger would have stored. */
export class SampleLedger {
  private readonly payments: PaymentRow[];
  private readonly packs: PackRow[];
  private readonly clients: Map<string | null, ClientRow>;
  private readonly issuer: string;

  constructor(private readonly sample: Sample) {
    this.payments = sample.rowsOf('payments');
    this.packs = sample.rowsOf('packs');
    this.clients = new Map(sample.clients.map((client) => [client.id, client]));
    Object.assign(sample.profile, { paymentSettings: JSON.stringify(SETTINGS), paymentsStamp: 1 });
    this.issuer = JSON.stringify(
      issuerOf({ ...PROFILE, displayName: 'Maya Okafor', ...sample.profile } as PractitionerRow),
    );
  }

  private enter(
    { clientId, currency }: AppointmentRow | PackRow,
    { amountMinor, tipMinor = 0, method, at }: Entry,
    fields: Pick<PaymentRow, 'item'> & Partial<PaymentRow>,
  ): PaymentRow {
    const createdAt = Math.min(at, this.sample.now);
    const payment = {
      ...this.sample.owned(),
      ...payments.wholeRow({
        receiptNumber: 0,
        issuer: this.issuer,
        clientId,
        clientName: this.clients.get(clientId)?.fullName,
        currency,
        amountMinor,
        tipMinor,
        taxMinor: includedTax(Math.abs(amountMinor), SETTINGS.taxRate),
        taxName: SETTINGS.taxName,
        taxThousandths: SETTINGS.taxRate * 1000,
        method,
        paidDay: dayNumberAt(createdAt, TIME_ZONE),
        createdAt,
        ...fields,
      }),
    };
    this.payments.push(payment);
    return payment;
  }

  pay(visit: AppointmentRow, entry: Entry, fields?: Partial<PaymentRow>): PaymentRow {
    visit.chargeMinor ??= visit.priceMinor;
    if (!fields?.voidedAt) visit.paidMinor += entry.amountMinor;
    return this.enter(visit, entry, {
      appointmentId: visit.id,
      item: visit.serviceName,
      visitOn: dateAt(visit.startsAt, TIME_ZONE),
      durationMin: lengthOf(visit).durationMin,
      feeFor: visit.status === 'no_show' ? visit.status : null,
      ...fields,
    });
  }

  /** Gives back part of the one payment that settled a visit. */
  refund(visit: AppointmentRow, paid: PaymentRow, minor: number, at: number): void {
    const taxMinor = -shareOf(paid.taxMinor, minor, paid.amountMinor);
    this.pay(visit, { amountMinor: -minor, method: paid.method, at }, { taxMinor, loweredMinor: minor });
    visit.chargeMinor = visit.paidMinor;
  }

  /** It is paid in full as the visit ends. */
  sellPack({ clientId, currency, endsAt }: AppointmentRow, terms: PackTerms, method: PaymentMethod): PackRow {
    const pack = {
      ...this.sample.owned(),
      ...packs.wholeRow({ ...terms, clientId, currency, paidMinor: terms.priceMinor, createdAt: endsAt }),
    };
    this.packs.push(pack);
    this.enter(
      pack,
      { amountMinor: pack.priceMinor, method, at: endsAt },
      { packId: pack.id, packVisits: pack.visits, item: pack.name ?? '' },
    );
    return pack;
  }

  /** Numbers the receipts in the order of their making, and works out the balances. */
  close(): void {
    for (const [before, payment] of this.payments.sort((a, b) => a.createdAt - b.createdAt).entries())
      payment.receiptNumber = before + 1;
    this.sample.profile.lastReceiptNumber = this.payments.length;

    const owed = new Map<string | null, number>();
    const add = (clientId: string | null, minor: number): void =>
      void owed.set(clientId, (owed.get(clientId) ?? 0) + minor);
    for (const visit of this.sample.appointments) add(visit.clientId, owedForVisit(visit));
    for (const pack of this.packs) add(pack.clientId, owedForPack(packs.recordOf(pack)));
    for (const client of this.sample.clients) {
      const owedMinor = owed.get(client.id);
      if (owedMinor) client.balances = JSON.stringify([{ currency: 'GBP', owedMinor }]);
    }
  }
}
