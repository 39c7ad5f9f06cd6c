import {
  owedForPack,
  owedForVisit,
  unusedValueOf,
  visitsPaidBack,
  type Appointment,
  type Pack,
} from '@wellness/core';
import { formatCount, formatMoney } from '../format/amounts';

/** What a payment is for. */
export type Payable = Appointment | Pack;

export const isPack = (item: Payable): item is Pack => 'visitsLeft' in item;

export const owedFor = (item: Payable): number => (isPack(item) ? owedForPack(item) : owedForVisit(item));

/** For a pack, what has been paid towards its unused visits. For a visit, its credit, or else all that was paid. */
export function offeredRefund(item: Payable): number {
  const owed = owedFor(item);
  if (!isPack(item)) return owed < 0 ? -owed : item.paidMinor;
  return Math.max(0, Math.min(item.paidMinor, unusedValueOf(item) - owed));
}

/** A refund returns credit first, and lowers the charge or the price by the rest. */
const loweredBy = (item: Payable, refundMinor: number): number =>
  Math.max(0, refundMinor + Math.min(0, owedFor(item)));

export const visitsTakenOff = (pack: Pack, refundMinor: number): number =>
  visitsPaidBack(pack, loweredBy(pack, refundMinor));

export function describeRefund(
  item: Payable,
  refundMinor: number,
  visitsReturned: number,
  otherOwedMinor: number,
): string {
  const money = (minor: number): string => formatMoney(minor, item.currency);
  const [owed, lowered] = [owedFor(item), loweredBy(item, refundMinor)];
  const [noun, before] = isPack(item) ? ['price', item.priceMinor] : ['charge', item.chargeMinor ?? 0];
  return [
    lowered < refundMinor && `It returns ${money(refundMinor - lowered)} of credit.`,
    lowered < refundMinor &&
      otherOwedMinor > 0 &&
      `That credit counts against ${money(otherOwedMinor)} owed for other visits or packs.`,
    lowered > 0 && `It lowers the ${noun} to ${money(before - lowered)}.`,
    isPack(item) &&
      `It takes ${formatCount(visitsReturned, 'visit')} off the pack, leaving ${item.visitsLeft - visitsReturned}.`,
    owed > 0 && `${money(owed)} stays owed.`,
  ]
    .filter(Boolean)
    .join(' ');
}

export function describeRest(dueMinor: number, paidMinor: number, currency: string): string {
  if (paidMinor === dueMinor) return 'This leaves nothing owed.';
  const rest = formatMoney(Math.abs(dueMinor - paidMinor), currency);
  return paidMinor < dueMinor ? `${rest} stays owed.` : `${rest} is kept as credit.`;
}
