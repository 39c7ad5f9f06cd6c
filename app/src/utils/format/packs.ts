import { hasExpired, type LocalDate, type Pack } from '@wellness/core';
import { formatDate } from './dates';

export const isUsable = (pack: Pack, today: LocalDate): boolean =>
  pack.visitsLeft > 0 && !hasExpired(pack, today);

export function describeVisitsLeft(pack: Pack, today: LocalDate): string {
  const { visits, visitsLeft, expiresOn } = pack;
  if (visitsLeft === 0) return 'No visits left';
  if (!expiresOn) return `${visitsLeft} of ${visits} left`;
  return hasExpired(pack, today)
    ? `Expired after ${formatDate(expiresOn)}, with ${visitsLeft} unused`
    : `${visitsLeft} of ${visits} left, until ${formatDate(expiresOn)}`;
}
