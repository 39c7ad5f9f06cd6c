import { METHOD_NAMES } from '../format/payments';
import { isMethod, type How } from './settlement';
import { costOf, creditTowards, dueOf, type VisitAccount } from './visitAccount';

/** Taking no money has a truer name where credit or an earlier payment covers the visit. */
export function nameHow(how: How, account: VisitAccount): string {
  if (isMethod(how)) return METHOD_NAMES[how];
  if (how === 'pack') return 'Pack';
  if (how === 'owes') return dueOf(account) === 0 && creditTowards(account) > 0 ? 'From credit' : 'Owes';
  const { visit } = account;
  return visit.paidMinor > 0 && visit.paidMinor >= costOf(visit) ? 'Paid already' : 'Nothing';
}

/** The ways in which one tap can settle a visit. None once it is settled. */
export function quickHows(account: VisitAccount): How[] {
  const { visit, packs } = account;
  const owed = costOf(visit) - visit.paidMinor;
  const isCharged = visit.chargeMinor !== null;
  if (visit.packId || owed <= 0 || (isCharged && dueOf(account) === 0)) return [];
  return [
    ...(packs.length > 0 && visit.paidMinor === 0 ? (['pack'] as const) : []),
    ...(dueOf(account) > 0 ? (['cash', 'card', 'transfer'] as const) : []),
    ...(isCharged ? [] : (['owes'] as const)),
  ];
}
