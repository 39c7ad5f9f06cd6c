import iconv from 'iconv-lite';
import { decode as decodeQuoted } from 'libqp';
import VCard from 'vcf';
import { isOwnLabel } from './headings';
import type { Sheet } from './sheet';

/** Google's way to put several values in one cell. */
const SEVERAL = ' ::: ';
const HEADINGS = [
  'Name',
  'Company',
  'Mobile',
  'Phone',
  'Email',
  'Birthday',
  'Address',
  'Notes',
  'Relatives and others',
];

const USED_PROPERTY = /^(?:[\w-]+\.)?(?:FN|N|NICKNAME|ORG|TEL|EMAIL|BDAY|ADR|NOTE|X-ABLABEL)[;:]/i;
const QUOTED = /^[^:]*QUOTED-PRINTABLE/i;

type Property = VCard.Property & { type?: string | string[]; group?: string; [parameter: string]: unknown };

export const holdsVCards = (text: string): boolean => /^\s*BEGIN:VCARD/im.test(text.slice(0, 1000));

/** One line for each property. The parser knows folding, but not quoted-printable's breaks. */
function unfolded(card: string): string[] {
  const properties: string[] = [];
  let isBroken = false;
  for (const line of card.split('\n')) {
    const continues: boolean = isBroken || /^[ \t]/.test(line);
    const isQuoted: boolean = isBroken || (!continues && QUOTED.test(line));
    const text = continues && !isBroken ? line.slice(1) : line;
    isBroken = isQuoted && line.trimEnd().endsWith('=');
    const piece = isBroken ? text.trimEnd().slice(0, -1) : text;
    if (continues && properties.length > 0) properties[properties.length - 1] += piece;
    else if (piece) properties.push(piece);
  }
  return properties;
}

const isOfType = (property: Property, types: RegExp): boolean => types.test(String(property.type ?? ''));

/** A property's parts, which semicolons divide. */
function partsOf(property: Property): string[] {
  const written = property.valueOf() ?? '';
  const charset = String(property.charset);
  const text = /quoted-printable/i.test(`${property.encoding} ${property.type}`)
    ? iconv.decode(decodeQuoted(written), iconv.encodingExists(charset) ? charset : 'utf8')
    : written;
  return (`${text};`.match(/(?:\\.|[^;])*;/gs) ?? []).map((part) =>
    part.slice(0, -1).replace(/\\(.)/gs, (_, sign: string) => (/n/i.test(sign) ? '\n' : sign)),
  );
}

const textOf = (property?: Property): string => (property ? partsOf(property).join(';').trim() : '');
const joined = (parts: (string | undefined)[], separator: string): string =>
  parts
    .map((part) => part?.trim())
    .filter(Boolean)
    .join(separator);

/** The shown name is in its language's order, but also has titles, which no diary repeats. */
function nameOf(shown: string, structured?: Property): string {
  const [last, first, middle, title, suffix] = structured ? partsOf(structured) : [];
  return shown && !title ? shown : joined([first, middle, last, suffix], ' ').replace(/, ?/g, ' ') || shown;
}

function birthdayOf(property?: Property): string {
  const text = textOf(property);
  const omitted = property?.xAppleOmitYear;
  return omitted ? text.replace(new RegExp(`^${Number(omitted)}-?`), '--') : text;
}

function cellsOf(card: string): string[] {
  // One broken line would fail its card, and a photo is most of a file, so only what is used is parsed.
  const lines = unfolded(card)
    .filter((line) => USED_PROPERTY.test(line))
    .map((line) => line.replace(/X-ABLABEL/i, 'X-ABLABEL'));
  const { data } = new VCard().parse(['BEGIN:VCARD', 'VERSION:3.0', ...lines, 'END:VCARD'].join('\r\n'));
  const all = (name: string): Property[] => {
    const found = [data[name] ?? []].flat() as Property[];
    const isPreferred = (each: Property): number => Number(isOfType(each, /pref/) || each.pref === '1');
    return found.sort((a, b) => isPreferred(b) - isPreferred(a));
  };
  // Apple and Google give a label of the user's own as a property in the same group, and Android as a type.
  const labelOf = ({ group, type = [] }: Property): string =>
    textOf(group ? all('xAblabel').find((label) => label.group === group) : undefined).replace(
      /_\$!<|>!\$_/g,
      '',
    ) ||
    [type]
      .flat()
      .flatMap((each) => /^x-(.+)/i.exec(each)?.[1] ?? [])
      .join(' ');
  const isOwn = (each: Property): boolean => isOwnLabel(labelOf(each));
  const numbers = all('tel').filter((each) => !/fax|pager/i.test(`${each.type} ${labelOf(each)}`));
  const phones = numbers.filter(isOwn);
  const related = [...numbers, ...all('email')].filter((each) => !isOwn(each));
  const isMobile = (each: Property): boolean => isOfType(each, /cell|mobile|iphone/);
  const listOf = (properties: Property[]): string => joined(properties.map(textOf), SEVERAL);
  const address = all('adr').find((each) => isOfType(each, /home/)) ?? all('adr')[0];
  return [
    nameOf(textOf(all('fn')[0]), all('n')[0]) || textOf(all('nickname')[0]),
    joined(all('org').flatMap(partsOf), ', '),
    listOf(phones.filter(isMobile)),
    listOf(phones.filter((each) => !isMobile(each))),
    listOf(all('email').filter(isOwn)),
    birthdayOf(all('bday')[0]),
    address ? joined(partsOf(address), ', ') : '',
    joined(all('note').map(textOf), '\n'),
    related.map((each) => `${textOf(each)} (${labelOf(each)})`).join(', '),
  ];
}

/** The headings are row 0, so that a row's number is its card's. */
export function vCardSheet(text: string): Sheet {
  const cards = text.split(/^[ \t]*BEGIN:VCARD/im).slice(1);
  const rows: string[][] = [];
  return {
    eachRow(take) {
      if (take(HEADINGS, 0) !== false)
        cards.every((card, index) => take((rows[index] ??= cellsOf(card)), index + 1) !== false);
    },
  };
}
