import type { Appointment, Pack } from '@wellness/core';

/** A visit's money, with all of its client's that bears on it. */
export interface VisitAccount {
  visit: Appointment;
  /** What the client owes apart from this visit, in its currency. Negative is credit. */
  otherOwedMinor: number;
  /** The packs that the visit can use. The one that it does use comes first. */
  packs: Pack[];
  /** The packs that the visit could use if they had not expired. */
  expiredPacks: Pack[];
}

/** A visit's charge, or else the charge that a payment would give it. */
export const costOf = ({ chargeMinor, priceMinor }: Appointment): number => chargeMinor ?? priceMinor;

/** How much of a charge the client's credit from elsewhere covers. No money moves: their balance evens out. */
export function creditTowards({ visit, otherOwedMinor }: VisitAccount, chargeMinor = costOf(visit)): number {
  return Math.max(0, Math.min(-otherOwedMinor, chargeMinor - visit.paidMinor));
}

/** What the client has still to hand over. */
export function dueOf(account: VisitAccount, chargeMinor = costOf(account.visit)): number {
  return Math.max(0, chargeMinor - account.visit.paidMinor) - creditTowards(account, chargeMinor);
}
