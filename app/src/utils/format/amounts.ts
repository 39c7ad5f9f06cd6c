import { formatPrice } from '@wellness/core';
import { deviceLocale } from '../device/locale';

export function formatMoney(minor: number, currency: string): string {
  return formatPrice(minor, currency, deviceLocale.languageTag);
}

export function formatHours(minutes: number): string {
  return minutes % 60 === 0 ? `${minutes / 60} h` : `${Math.floor(minutes / 60)} h ${minutes % 60} min`;
}

export function formatDuration(minutes: number): string {
  return minutes < 120 ? `${minutes} min` : formatHours(minutes);
}

export function formatCount(count: number, noun: string): string {
  return `${count} ${noun}${count === 1 ? '' : 's'}`;
}
