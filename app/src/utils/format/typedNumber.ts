import { toAsciiDigits } from '@wellness/core';

/** A whole number as people type it, in any script and perhaps with its unit. Anything else gives NaN. */
export function typedNumber(typed: string, unit: RegExp): number {
  return Number(toAsciiDigits(typed).replace(unit, ''));
}

export const MINUTES = /min\w*\.?/i;
export const HOURS = /h(ours?|rs?)?\.?/i;
export const DAYS = /d(ays?)?\.?/i;
