import { isCurrency } from '@wellness/core';

// The workbook's parser knows date formats only. A phone's first 0 and a price's currency can be in a format too.

/** Gives a number as its cell shows it, or undefined to leave it a number. */
type Format = (value: string) => string | undefined;

const ENTITIES: Record<string, string> = { quot: '"', apos: "'", amp: '&', lt: '<', gt: '>' };

function attributeOf(tag: string, name: string): string | undefined {
  return new RegExp(`\\s${name}\\s*=\\s*(["'])(.*?)\\1`)
    .exec(tag)?.[2]
    ?.replace(/&(#?\w+);/g, (whole, entity: string) =>
      entity.startsWith('#')
        ? String.fromCodePoint(Number(`0${entity.slice(1)}`))
        : (ENTITIES[entity] ?? whole),
    );
}

const LITERAL = /"([^"]*)"|\\(.)|\[\$([^\]-]*)[^\]]*\]|(\p{Sc})/gu;

function currencyFormat(code: string): Format | undefined {
  const literals = [...code.matchAll(LITERAL)].map((match) => match.slice(1).join(''));
  const sign = literals.join('').trim();
  const isMoney = isCurrency(sign) || /^[A-Z]{0,3}\p{Sc}$/u.test(sign);
  return isMoney ? (value) => `${Number(Number(value).toPrecision(15))} ${sign}` : undefined;
}

/** One that pads a whole number or puts digits or a + before it, as 00000 000000 and "+44"0 do. */
function digitsFormat(code: string): Format | undefined {
  const parts = code.replace(/\[[^\]]*\]/g, '').match(/"[^"]*"|\\.|./g) ?? [];
  const isPlace = (part: string): boolean => part === '0' || part === '#';
  const literalOf = (part: string): string => part.replace(/^\\|"/g, '');
  const first = parts.findIndex(isPlace);
  const isPlain = parts.every(
    (part) => isPlace(part) || (part !== '.' && /^[\d +()./-]*$/.test(literalOf(part))),
  );
  if (first === -1 || !isPlain || parts.length === 1) return undefined;
  return (value) => {
    const number = Number(value);
    if (!Number.isSafeInteger(number) || number <= 0) return undefined;
    const digits = [...String(number)];
    let shown = '';
    for (const [index, part] of [...parts.entries()].reverse()) {
      const taken = isPlace(part) ? digits.splice(index === first ? 0 : -1).join('') : literalOf(part);
      shown = (taken || (part === '0' ? '0' : '')) + shown;
    }
    return /^\W*0|\+/.test(shown) || shown.replace(/\D/g, '') !== String(number) ? shown : undefined;
  };
}

function formatOf(code: string): Format | undefined {
  // After a condition, as in [<=9999999]000-0000;(000) 000-0000, the last section is for the longest numbers.
  const section = code.split(';').at(/^\[</.test(code) ? -1 : 0) ?? '';
  return code.length > 200 ? undefined : (currencyFormat(section) ?? digitsFormat(section));
}

/** A workbook's cell formats, by the index that a cell's `s` gives. */
export function formatsIn(styles: string): (Format | undefined)[] {
  const byId = new Map(
    (styles.match(/<(?:\w+:)?numFmt\s(?:"[^"]*"|[^<>"])*>/g) ?? []).map((tag) => [
      attributeOf(tag, 'numFmtId'),
      formatOf(attributeOf(tag, 'formatCode') ?? ''),
    ]),
  );
  const cellStyles = styles.slice(styles.search(/<(?:\w+:)?cellXfs\b/));
  return (cellStyles.match(/<(?:\w+:)?xf\b[^<>]*>/g) ?? []).map((tag) =>
    byId.get(attributeOf(tag, 'numFmtId')),
  );
}

const NUMBER_CELL =
  /(<(?:\w+:)?c)(\s[^<>]*[^<>/])>((?:<(?:\w+:)?f\b[^<>]*>(?:[^<]*<\/(?:\w+:)?f>)?|\s)*<(?:\w+:)?v>)([\d.eE+-]+)</g;

/** A sheet's XML, with each number that one of `formats` changes turned into the text that its cell shows. */
export function withFormatsApplied(sheet: string, formats: (Format | undefined)[]): string {
  return sheet.replace(
    NUMBER_CELL,
    (cell, open: string, attributes: string, inner: string, value: string) => {
      const format = formats[Number(/\ss=["'](\d+)/.exec(attributes)?.[1] ?? 0)];
      const others = attributes.replace(/\st=["']n["']/, '');
      const shown = format && !/\st=/.test(others) ? format(value) : undefined;
      return shown === undefined ? cell : `${open}${others} t="str">${inner}${shown}<`;
    },
  );
}
