import groupBy from 'lodash/groupBy';
import sumBy from 'lodash/sumBy';
import { formatMoney } from '../format/amounts';

/** A sum for each currency, since those are never added together. Empty if there are no rows. */
export function formatTotals<Row extends { currency: string }>(
  rows: Row[],
  minorOf: (row: Row) => number,
): string {
  return Object.entries(groupBy(rows, 'currency'))
    .map(([currency, same]) => formatMoney(sumBy(same, minorOf), currency))
    .join(' and ');
}
