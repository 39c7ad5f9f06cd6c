import fc from 'fast-check';
import { expect, test } from 'vitest';
import { birthDateFault, canonicalEmail, noteFields, parsePrice, tidyText, toAsciiDigits } from '../src';

test('the digits of every script that Intl knows are read', () => {
  const scripts = Intl.supportedValuesOf('numberingSystem')
    .map((numberingSystem) => new Intl.NumberFormat('en', { numberingSystem, useGrouping: false }))
    .map((format) => format.format(1234567890))
    .filter((digits) => /^\p{Nd}+$/u.test(digits));
  expect(scripts.length).toBeGreaterThan(50);
  expect(new Set(scripts.map(toAsciiDigits))).toEqual(new Set(['1234567890']));
});

test.each([
  ['a family', '👩‍👩‍👧 👩🏽‍⚕️ ❤️‍🔥 1️⃣ ©️'],
  ['a flag', '🏴\u{e0067}\u{e0062}\u{e0073}\u{e0063}\u{e0074}\u{e007f}'],
  ['Persian', 'می\u200cخواهم ۱۲ جلسه'],
  ['Hindi and Malayalam', 'क्\u200dष അവന്\u200d'],
  ['signs and indents', '½ m² ™\n\n\tnext'],
])('a note keeps %s', (_, body) => {
  expect(noteFields.parse({ body })).toEqual({ body });
});

const AWKWARD = [...'aE\u0301\u0323İΣ ＠℡৩\r\n\v\x1e\x1f\xad\u200b\u200c\u200d\u200f\u3164\ufe0f\ufeffم👩'];

test.each([tidyText, canonicalEmail])('%o changes nothing a second time', (tidy) => {
  const property = fc.property(fc.string({ unit: fc.constantFrom(...AWKWARD) }), (text) => {
    expect(tidy(tidy(text))).toBe(tidy(text));
  });
  fc.assert(property, { seed: 15, numRuns: 5000 });
});

test.each([
  ['৬৫.৫০', 6550],
  ['\u200f٦٥٫٥٠\u200f', 6550],
  ['۱٬۲۰۰', 120_000],
])('the price %s is read', (typed, minor) => {
  expect(parsePrice(typed, 'EUR')).toEqual({ minor });
});

test('a birth date may be today or blank, but not later', () => {
  const dates = ['1984-03-01', '2030-06-10', '', null, undefined, '2030-06-11', '2084-03-01'];
  expect(dates.filter((date) => birthDateFault(date, '2030-06-10'))).toEqual(['2030-06-11', '2084-03-01']);
});
