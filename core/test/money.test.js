import fc from 'fast-check';
import { expect, test } from 'vitest';
import { CURRENCIES, formatPrice, parsePrice, priceText } from '../src';

test.each([
  ['65,50', 'EUR', 6550],
  ['65.50', 'EUR', 6550],
  ['19.99', 'EUR', 1999],
  [' € 65 ', 'EUR', 6500],
  ['65,5 eur', 'EUR', 6550],
  ['1.250,50', 'EUR', 125050],
  ['1,250.50', 'USD', 125050],
  ['1 250', 'EUR', 125000],
  ["1'250.50", 'CHF', 125050],
  ['1,25,000', 'INR', 12500000],
  ['.5', 'USD', 50],
  ['0', 'USD', 0],
  ['8000', 'JPY', 8000],
  ['8,000', 'JPY', 8000],
  ['８０００', 'JPY', 8000],
  ['12.750', 'KWD', 12750],
  ['١٢٫٧٥٠', 'KWD', 12750],
  ['9000', 'HUF', 900000],
])('%s %s is %i minor units', (typed, currency, minor) => {
  expect(parsePrice(typed, currency)).toEqual({ minor });
});

test.each([
  ['-5', 'EUR', /negative/],
  ['8000.50', 'JPY', /no decimals/],
  ['65.5055', 'EUR', /at most 2 decimals/],
  ['1,250', 'EUR', /two ways/],
  ['1.250', 'EUR', /two ways/],
  ['', 'EUR', /Enter a price/],
  ['sixty', 'EUR', /number/],
  ['1.2.3', 'EUR', /number/],
  ['1e3', 'EUR', /number/],
  ['65 50', 'EUR', /number/],
  ['9'.repeat(30), 'EUR', /too large/],
])('%s %s is refused with its cause', (typed, currency, cause) => {
  expect(parsePrice(typed, currency).error).toMatch(cause);
});

test('prices show their ISO 4217 digits', () => {
  expect(formatPrice(8000, 'JPY', 'en-US')).toBe('¥8,000');
  expect(formatPrice(6500, 'GBP', 'en-GB')).toBe('£65.00');
  expect(formatPrice(900050, 'HUF', 'en-US')).toContain('9,000.50');
});

test('a price put into a form reads back the same', () => {
  const property = fc.property(fc.nat(), fc.constantFrom(...CURRENCIES), (minor, { code }) => {
    expect(parsePrice(priceText(minor, code), code)).toEqual({ minor });
  });
  fc.assert(property, { seed: 4217, numRuns: 1000 });
});
