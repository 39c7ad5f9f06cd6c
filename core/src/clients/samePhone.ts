import { phonePartsOf, samePhoneAs } from '../text/phones';

/** Whether two numbers, as they were typed in `country`, ring the same phone. */
export function isSamePhone(one: string, other: string, country: string | null): boolean {
  const [a, b] = [phonePartsOf(one), phonePartsOf(other)];
  if (!a || !b || a.extension !== b.extension) return one === other;
  return samePhoneAs(a.number, country)(b.number) && samePhoneAs(b.number, country)(a.number);
}
