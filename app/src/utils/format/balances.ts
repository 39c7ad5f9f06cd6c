import type { Balance } from '@wellness/core';
import { formatMoney } from './amounts';

export function describeBalance({ currency, owedMinor }: Balance): string {
  return owedMinor > 0
    ? `Owes ${formatMoney(owedMinor, currency)}`
    : `${formatMoney(-owedMinor, currency)} in credit`;
}

/** Empty if all is settled. */
export function describeBalances(balances: Balance[]): string {
  return balances.map(describeBalance).join(' · ');
}
