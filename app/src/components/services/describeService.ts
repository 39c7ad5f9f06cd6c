import type { Service } from '@wellness/core';
import { formatDuration, formatMoney } from '../../utils/format/amounts';

export function describeService(
  { durationMin, priceMinor }: Pick<Service, 'durationMin' | 'priceMinor'>,
  currency: string,
): string {
  return `${formatDuration(durationMin)} · ${formatMoney(priceMinor, currency)}`;
}
