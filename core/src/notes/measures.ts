import * as z from 'zod';
import { clearable, line, requiredLine } from '../schemas/fields';
import { splitNumber } from '../text/splitNumber';
import { plainText } from '../text/tidy';

export const MAX_MEASURES = 20;
const MAX_VALUE = 1_000_000_000;
const NOT_A_NUMBER = 'Enter one number, such as 6 or 72.5.';

export const measureRecord = z.object({ name: z.string(), value: z.number(), unit: z.string().nullable() });
export type Measure = z.infer<typeof measureRecord>;

/** What is measured, and in which unit. */
export interface MeasureKind {
  name: string;
  unit?: string | null;
}

// Gentler than `foldText`, which would make "1.5 km" of "15 km", and no unit of a foot mark.
function spellingOf(text: string | null | undefined): string {
  return plainText((text ?? '').replace(/[º˚]/g, '°'))
    .normalize('NFD')
    .toLowerCase()
    .replace(/[\s\u0300-\u036f]/g, '')
    .replace(/[\u2010-\u2015]/g, '-');
}

const unitKey = (unit: MeasureKind['unit']): string => spellingOf(unit).replace(/^0-(?=\d+$)/, '/');

/** Equal for the same measure in the same unit, whatever their case, accents or spacing. */
export const measureKey = ({ name, unit }: MeasureKind): string => `${spellingOf(name)} ${unitKey(unit)}`;

/** The top of a scale, whose unit is written like "/10" or "0–10". */
export function scaleTopOf(unit: MeasureKind['unit']): number | undefined {
  // Most units have no digit, and search asks this of every measure.
  return (unit && /\p{Nd}/u.test(unit) && Number(/^\/(\d+)$/.exec(unitKey(unit))?.[1])) || undefined;
}

const measureKindFields = z.object({
  name: requiredLine(60, 'Name the measure.'),
  unit: clearable(line(20)).describe('A unit like "/10" or "0-10" is a scale from 0 to that number.'),
});

const measureInput = measureKindFields
  .extend({
    value: z
      .number(NOT_A_NUMBER)
      .min(-MAX_VALUE, 'This number is too small.')
      .max(MAX_VALUE, 'This number is too large.'),
  })
  .superRefine(({ value, unit }, context) => {
    const top = scaleTopOf(unit);
    if (top && (value < 0 || value > top))
      context.addIssue({ code: 'custom', path: ['value'], message: `Enter a number from 0 to ${top}.` });
  })
  .transform(({ name, value, unit }): Measure => ({ name, value: value || 0, unit: unit ?? null }));

export const measureList = z
  .array(measureInput, 'Give a list of measures.')
  .max(MAX_MEASURES, `A note holds at most ${MAX_MEASURES} measures.`)
  .superRefine(
    (measures, context) => {
      const keys = measures.map(measureKey);
      const again = keys.findIndex((key, index) => keys.indexOf(key) < index);
      const message = 'This measure is in the note twice. Give the second another name.';
      if (again >= 0) context.addIssue({ code: 'custom', path: [again, 'name'], message });
    },
    { when: ({ issues }) => issues.length === 0 },
  );

/** Reads a value as people type it, with a decimal comma or point, and perhaps with its unit. */
export function parseMeasureValue(
  typed: string,
  unit?: MeasureKind['unit'],
): { value: number } | { error: string } {
  const [, sign, digits = '', rest] = /^([+−–-]?)([\d.,'’٬\s]*)(.*)$/.exec(plainText(typed)) ?? [];
  const parts = splitNumber(digits);
  if (!parts || (rest && unitKey(rest) !== unitKey(unit))) return { error: NOT_A_NUMBER };
  const { whole, fraction, ambiguous } = parts;
  if (ambiguous)
    return {
      error: `“${digits.trim()}” can be read in two ways. Type ${whole}${fraction}, or ${digits.trim()}0 for the decimal.`,
    };
  return { value: Number(`${sign && sign !== '+' ? '-' : ''}0${whole}.${fraction}0`) };
}

/** A value as text that `parseMeasureValue` reads back. */
export function measureValueText(value: number): string {
  const text = /e/.test(String(value)) ? value.toFixed(20) : String(value);
  return 'error' in parseMeasureValue(text) ? `${text}0` : text;
}

/** "72.5 kg", "6/10", "110°" or "3 (1–5)". */
export function withUnit(number: number | string, unit: MeasureKind['unit']): string {
  if (!unit) return String(number);
  const top = scaleTopOf(unit);
  if (top) return `${number}/${top}`;
  if (/^\d/.test(unit)) return `${number} (${unit})`;
  return `${number}${/^([/%]|°$)/.test(unit) ? '' : ' '}${unit}`;
}

/** One line for each measure. Stored notes are recognised by this wording, so it must not change. */
export function stateMeasures(measures: Measure[]): string {
  return measures.map(({ name, value, unit }) => `${name}: ${withUnit(value, unit)}`).join('\n');
}
