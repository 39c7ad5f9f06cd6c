import type { Appointment } from '../schemas/appointment';
import type { Pack } from '../schemas/pack';
import type { Payment } from '../schemas/payment';
import type { LocalDate } from '../time/calendar';

/** Negative is credit. A visit without a charge is not owed, so history never becomes debt. */
export function owedForVisit({
  chargeMinor,
  paidMinor,
}: Pick<Appointment, 'chargeMinor' | 'paidMinor'>): number {
  return (chargeMinor ?? 0) - paidMinor;
}

export function owedForPack({
  priceMinor,
  paidMinor,
  opening,
}: Pick<Pack, 'priceMinor' | 'paidMinor' | 'opening'>): number {
  return opening ? 0 : priceMinor - paidMinor;
}

export function isRefund({ amountMinor, tipMinor }: Pick<Payment, 'amountMinor' | 'tipMinor'>): boolean {
  return amountMinor + tipMinor < 0;
}

export function hasExpired({ expiresOn }: Pick<Pack, 'expiresOn'>, date: LocalDate): boolean {
  return expiresOn !== null && expiresOn < date;
}

/** Why a pack cannot be used for a visit, however many visits it has left, or null if it can. */
export function packUseFault(
  pack: Pick<Pack, 'clientId' | 'serviceIds' | 'expiresOn'>,
  visit: Pick<Appointment, 'clientId' | 'serviceId'> & { date: LocalDate },
): string | null {
  if (!pack.clientId || pack.clientId !== visit.clientId) return 'This pack is another client’s.';
  if (pack.serviceIds && !pack.serviceIds.includes(visit.serviceId))
    return 'This pack is not for this service.';
  return hasExpired(pack, visit.date) ? 'This pack’s last day is before this visit.' : null;
}

/** `amount × part ÷ whole` to the nearest unit. The product can pass what a number holds exactly. */
export function shareOf(amount: number, part: number, whole: number): number {
  const [product, divisor] = [BigInt(amount) * BigInt(part), BigInt(whole)];
  return Number((2n * product + divisor) / (2n * divisor));
}

/** The tax that an amount includes, at a rate in percent. */
export function includedTax(amountMinor: number, rate: number): number {
  const thousandths = Math.round(rate * 1000);
  return shareOf(amountMinor, thousandths, 100_000 + thousandths);
}

/** What a pack's unused visits are worth, at its own price. */
export function unusedValueOf({ priceMinor, visits, visitsLeft }: Pack): number {
  return visits === 0 ? 0 : shareOf(priceMinor, visitsLeft, visits);
}

/** How many unused visits a refund pays for. One minor unit of rounding is forgiven. */
export function visitsPaidBack(
  { priceMinor, visits, visitsLeft }: Pick<Pack, 'priceMinor' | 'visits' | 'visitsLeft'>,
  loweredMinor: number,
): number {
  if (loweredMinor === 0) return 0;
  return Math.min(visitsLeft, Math.floor((loweredMinor * visits + visits - 1) / priceMinor));
}
