import { owedForVisit } from '@wellness/core';
import { formatMoney } from '../format/amounts';
import { describeBalance } from '../format/balances';
import { hasMoney } from './charges';
import { dueOf, type VisitAccount } from './visitAccount';

export interface Standing {
  label: string;
  isOwed: boolean;
}

/** Where a visit's money stands, in a few words. Nothing for a visit that has none. */
export function standingOf(account: VisitAccount): Standing | undefined {
  const { visit, packs } = account;
  if (!hasMoney(visit)) return undefined;
  const { currency } = visit;
  const [owed, due] = [owedForVisit(visit), dueOf(account, visit.chargeMinor ?? 0)];
  // Credit that has gone towards the client's other debts is no longer theirs to spend.
  const credit = -owed - Math.max(0, account.otherOwedMinor);
  const label = (): string => {
    if (due > 0) return describeBalance({ currency, owedMinor: due });
    if (owed > 0) return visit.paidMinor > 0 ? 'Rest paid from credit' : 'Paid from credit';
    if (visit.packId) return packs[0] ? `Pack · ${packs[0].visitsLeft} left` : 'Pack';
    if (credit > 0) return describeBalance({ currency, owedMinor: -credit });
    if (owed < 0) return visit.chargeMinor ? 'Paid, and credit used' : 'Credit used';
    return visit.paidMinor > 0 ? `Paid ${formatMoney(visit.paidMinor, currency)}` : 'No charge';
  };
  return { label: label(), isOwed: due > 0 };
}
