import type { ColumnMeaning } from '@wellness/core';
import { hasDate, momentIn } from './moments';
import { statusIn } from './statusWords';
import { durationIn } from './values';

const isEmail = (cell: string): boolean => /\S@\S+\.\S/.test(cell.slice(0, 300));
const isPhone = (cell: string): boolean =>
  /^\W*\d(?:[\s()./-]*\d){6,14}(?!\d)/.test(cell) && !(/\D/.test(cell) && hasDate(momentIn(cell)));
const isWords = (cell: string): boolean => /\p{L}/u.test(cell) && !/[@\d]/.test(cell);
const isMoment = (cell: string): boolean => /\d\D+\d|\d ?[ap]\.?m\b/i.test(cell) && momentIn(cell) !== null;

const FITS: Partial<Record<ColumnMeaning, (cell: string) => boolean>> = {
  name: isWords,
  email: isEmail,
  mobile: isPhone,
  phone: isPhone,
  birthDate: isMoment,
  start: isMoment,
  end: isMoment,
  duration: (cell) => durationIn(cell) !== null,
  status: (cell) => statusIn(cell) !== null,
};

export function mostlyFits(samples: string[], meaning: ColumnMeaning): boolean {
  const fits = FITS[meaning] ?? (() => true);
  return samples.length > 0 && samples.filter(fits).length * 2 >= samples.length;
}

/** Whether a cell can only be data, and no heading. */
export const isData = (cell: string): boolean => isEmail(cell) || isPhone(cell) || isMoment(cell);
