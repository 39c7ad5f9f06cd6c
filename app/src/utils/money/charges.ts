import { owedForVisit, type Appointment, type FieldErrors, type Pack } from '@wellness/core';
import { formatCount, formatMoney } from '../format/amounts';
import { nameOfPack } from '../format/payments';
import { formatTotals } from './totals';
import { amountText, typedAmount } from './typedAmount';
import { costOf, creditTowards, dueOf, type VisitAccount } from './visitAccount';

/** What a visit costs its client: an amount, a pack's visit, or neither. */
export type Charge = Pick<Appointment, 'chargeMinor' | 'packId'>;

export const NO_CHARGE: Charge = { chargeMinor: null, packId: null };

export const hasCharge = (visit: Charge, { chargeMinor, packId }: Charge): boolean =>
  visit.chargeMinor === chargeMinor && visit.packId === packId;

export const hasMoney = (visit: Appointment): boolean =>
  !hasCharge(visit, NO_CHARGE) || visit.paidMinor !== 0;

export interface ChargeChoice {
  kind: 'none' | 'amount' | 'pack';
  amount: string;
  packId?: string;
}

/** What the user has not touched leaves the visit as it is. */
export function chargeChoiceOf(visit: Appointment, touched: Partial<ChargeChoice>): ChargeChoice {
  return {
    kind: visit.packId ? 'pack' : visit.chargeMinor === null ? 'none' : 'amount',
    amount: amountText(costOf(visit), visit.currency),
    ...touched,
  };
}

export const chosenPack = ({ packs }: VisitAccount, packId?: string): Pack | undefined =>
  packId ? packs.find(({ id }) => id === packId) : packs[0];

export function readCharge(
  { kind, amount, packId }: ChargeChoice,
  account: VisitAccount,
): { charge: Charge; error?: string } {
  if (kind === 'none') return { charge: NO_CHARGE };
  if (kind === 'pack') {
    const pack = chosenPack(account, packId);
    if (!pack) return { charge: NO_CHARGE, error: 'That pack has no visit left for this. Choose again.' };
    return { charge: { chargeMinor: null, packId: pack.id } };
  }
  const { minor, error } = typedAmount(amount, account.visit.currency);
  return {
    charge: { chargeMinor: minor, packId: null },
    error: amount.trim() === '' ? 'Enter an amount.' : error,
  };
}

/** For a form that holds only what was touched. */
export function chosenCharge(
  touched: Partial<ChargeChoice>,
  account: VisitAccount,
): { charge: Charge; errors: FieldErrors } {
  const { charge, error } = readCharge(chargeChoiceOf(account.visit, touched), account);
  return { charge, errors: error ? { charge: error } : {} };
}

/** What follows from giving a visit this charge, and taking `handedMinor` for it. Empty if nothing does. */
export function describeCharging(account: VisitAccount, charge: Charge, handedMinor = 0): string {
  const { visit, packs } = account;
  const money = (minor: number): string => formatMoney(minor, visit.currency);
  const [given, used] = [visit.packId, charge.packId].map((id) => packs.find((pack) => pack.id === id));
  const after = { ...account, visit: { ...visit, ...charge, paidMinor: visit.paidMinor + handedMinor } };
  const chargeMinor = charge.chargeMinor ?? 0;
  const [credit, due, over] = [
    creditTowards(after, chargeMinor),
    dueOf(after, chargeMinor),
    -owedForVisit(after.visit),
  ];
  const towardsDebt = Math.min(over, Math.max(0, account.otherOwedMinor));
  return [
    given && given !== used && `Its visit goes back to “${nameOfPack(given)}”.`,
    used && `Uses “${nameOfPack(used)}”, leaving ${used.visitsLeft - (used === given ? 0 : 1)}.`,
    !!visit.chargeMinor &&
      charge.chargeMinor === null &&
      `The charge of ${money(visit.chargeMinor)} is cleared.`,
    credit > 0 && `${money(credit)} comes out of their credit.`,
    due > 0 && `This leaves ${money(due)} owed.`,
    towardsDebt > 0 && `${money(towardsDebt)} goes towards what they owe.`,
    over > towardsDebt && `${money(over - towardsDebt)} is kept as credit.`,
  ]
    .filter(Boolean)
    .join(' ');
}

/** What cancelling without a fee does to these visits' money. Empty if they have none. */
export function describeCancelling(visits: Appointment[]): string {
  const total = (field: 'chargeMinor' | 'paidMinor'): string =>
    formatTotals(
      visits.filter((visit) => visit[field]),
      (visit) => visit[field] ?? 0,
    );
  const [charged, paid] = [total('chargeMinor'), total('paidMinor')];
  const packUses = visits.filter(({ packId }) => packId).length;
  return [
    charged && `${charged} is no longer charged.`,
    packUses > 0 && `${formatCount(packUses, 'pack visit')} ${packUses === 1 ? 'is' : 'are'} given back.`,
    paid && `${paid} that was paid is kept as credit, which you can refund afterwards.`,
  ]
    .filter(Boolean)
    .join(' ');
}
