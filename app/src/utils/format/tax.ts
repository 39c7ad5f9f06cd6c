import { plainText, splitNumber } from '@wellness/core';
import { deviceLocale } from '../device/locale';
import { formatDayAndLongMonth } from './dates';

/** A rate as people type it. None gives null, and anything unreadable NaN. No rate has thousands. */
export function typedPercent(typed: string): number | null {
  const text = plainText(typed).replace(/[%٪]/, '').trim();
  if (text === '') return null;
  const parts = splitNumber(text);
  return parts ? Number(`${parts.whole}.${parts.fraction}`) : NaN;
}

/** With the device's own decimal mark, as its keypad has it. */
export function percentText(rate: number | null | undefined): string {
  return rate?.toLocaleString(deviceLocale.languageTag, { maximumFractionDigits: 3 }) ?? '';
}

/** Takes MM-DD. */
export const formatDayOfYear = (day: string): string => formatDayAndLongMonth(`2001-${day}`);
