import { CURRENCIES, foldText, isCurrency, parsePrice, plainText } from '@wellness/core';

/** Signs and words that Intl does not give, with the currencies that they can mean. */
const SPELLINGS: Record<string, string> = {
  US$: 'USD',
  $US: 'USD',
  C$: 'CAD',
  AU$: 'AUD',
  S$: 'SGD',
  'euro euros': 'EUR',
  'pound pounds quid': 'GBP',
  'fr sfr franken': 'CHF',
  'yen 円': 'JPY',
  'rmb 元': 'CNY',
  원: 'KRW',
  'rs rupees': 'INR PKR LKR NPR',
  'kronor kroner': 'SEK DKK NOK',
  'руб р': 'RUB',
  грн: 'UAH',
  tl: 'TRY',
  rand: 'ZAR',
  'peso pesos': 'MXN ARS CLP COP UYU DOP PHP',
};

function currenciesBySign(): Map<string, string[]> {
  const bySign = new Map<string, string[]>();
  const add = (sign: string, code: string): void =>
    void bySign.set(foldText(sign), [...new Set(bySign.get(foldText(sign))).add(code)]);
  for (const { code } of CURRENCIES)
    for (const currencyDisplay of ['symbol', 'narrowSymbol'] as const) {
      const format = new Intl.NumberFormat('en', { style: 'currency', currency: code, currencyDisplay });
      add(format.formatToParts(1).find(({ type }) => type === 'currency')?.value ?? code, code);
    }
  for (const [signs, codes] of Object.entries(SPELLINGS))
    for (const sign of signs.split(' ')) for (const code of codes.split(' ')) add(sign, code);
  for (const word of ['dollar', 'dollars', 'bucks']) bySign.set(word, bySign.get('$') ?? []);
  return bySign;
}

let bySign: Map<string, string[]> | undefined;

/** Undefined for text that names no currency, and null for a sign, such as $, of several that are not `usual`. */
function currencyOf(sign: string, usual: string | null): string | null | undefined {
  if (isCurrency(sign.toUpperCase())) return sign.toUpperCase();
  const codes = (bySign ??= currenciesBySign()).get(foldText(sign));
  if (!codes) return undefined;
  if (usual && codes.includes(usual)) return usual;
  // The other pounds are written with a letter outside their own countries.
  if (sign === '£') return 'GBP';
  // A lone letter, as in "45p", is more often something else than a far country's currency.
  return codes.length === 1 && !/^[a-z]$/i.test(sign) ? codes[0] : null;
}

const SIGNS = /[\p{L}\p{Sc}]+/gu;
/** Any other word beside an amount may be a currency that is not known. */
const PLAIN_WORDS = /\b(?:each|ea|pp|per (?:person|session|visit)|cash|card|paid|net|gross|total)\b\.?/gi;

/** The currency that a cell names, or else `usual`. Null if that cannot be told. */
export function currencyIn(text: string, usual: string | null): string | null {
  // A code settles what a sign beside it leaves open, as in "$45 CAD".
  const signs = (text.match(SIGNS) ?? []).flatMap((sign) => sign.match(/[A-Z]{3}(?=\p{Sc})/u) ?? sign);
  const code = signs.map((sign) => sign.toUpperCase()).find(isCurrency);
  const named = new Set(signs.map((sign) => currencyOf(sign, code ?? usual)));
  named.delete(undefined);
  if (named.size === 0) return usual;
  return (named.size === 1 && [...named][0]) || null;
}

/** The currency that a heading names. Its ordinary words are no codes: "Price (all services)" is not in lek. */
export const currencyOfHeading = (heading: string, usual: string): string | null =>
  currencyIn(heading.match(/\b[A-Z]{3}\b|[A-Z]{0,2}\p{Sc}/gu)?.join(' ') ?? '', usual);

export interface Price {
  minor: number;
  currency: string;
}

/** Null for a negative amount, one that can be read in two ways, or one whose currency cannot be told. */
export function priceIn(cell: string, usual: string | null): Price | null {
  const text = plainText(cell.slice(0, 40)).replace(PLAIN_WORDS, '').trim();
  const currency = currencyIn(text, usual);
  if (!currency) return null;
  if (/^(free|gratis|gratuit|kostenlos)$/i.test(text)) return { minor: 0, currency };
  const amount = text
    .replace(/([\p{L}\p{Sc}]+)\.?/gu, (whole, sign: string) => (currencyOf(sign, currency) ? ' ' : whole))
    .trim()
    .replace(/[.,][-–]+$/, '');
  if (/\p{L}/u.test(amount)) return null;
  const price = parsePrice(amount, currency);
  return 'minor' in price ? { minor: price.minor, currency } : null;
}
