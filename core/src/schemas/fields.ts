import * as z from 'zod';
import { MIN_PHONE_DIGITS, phonePartsOf } from '../text/phones';
import { canonicalEmail, plainText, tidyText } from '../text/tidy';
import { MINUTE_MS } from '../time/calendar';

// Control characters and halves of emoji: databases and mail store these differently, or not at all.
const UNSTORABLE = /[\0-\x08\x0e-\x1f\x7f\p{Cs}]/u;

/** Tidied text that may span lines. Every text field starts from this one. */
export function paragraphs(maxLength: number, missing = 'Enter some text.'): z.ZodString {
  return z
    .string(missing)
    .overwrite(tidyText)
    .max(maxLength, `Use at most ${maxLength} characters.`)
    .refine((text) => !UNSTORABLE.test(text), {
      error: 'This holds a hidden control character. Type it again.',
      params: { isUnstorable: true },
    });
}

/** Tidied text on one line, with single spaces. */
export function line(maxLength: number, missing = 'Enter some text.'): z.ZodString {
  return paragraphs(maxLength, missing).overwrite((text) => text.replace(/\s+/g, ' '));
}

export function requiredLine(maxLength: number, missing: string): z.ZodString {
  return line(maxLength, missing).min(1, missing);
}

/** A field that may be left out. Blank text and null both clear it. */
export function clearable(
  field: z.ZodType<string, string>,
): z.ZodOptional<z.ZodType<string | null, string | null>> {
  const blankAsNull = z
    .string('Enter some text.')
    .nullable()
    .transform((text) => tidyText(text ?? '') || null);
  return blankAsNull.pipe(field.nullable()).optional();
}

export function wholeNumber(min: number, max: number, unit: string): z.ZodInt {
  const message = `Enter a whole number of ${unit} from ${min} to ${max}.`;
  return z.int(message).min(min, message).max(max, message);
}

export function recordId(missing = 'This is not a valid id.'): z.ZodGUID {
  return z.guid(missing).toLowerCase();
}

export const email = line(254, 'Enter an email address.')
  .overwrite(canonicalEmail)
  .min(1, 'Enter an email address.')
  .regex(
    /^[\p{L}\p{M}\d.!#$%&'*+/=?^_`{|}~-]+@(?:[\p{L}\p{M}\d-]+\.)+[\p{L}\p{M}\d-]{2,}$/u,
    'Enter an email address like name@example.com.',
  );

export const phone = line(40)
  .overwrite(plainText)
  .refine((text) => {
    const length = phonePartsOf(text)?.number.replace('+', '').length ?? 0;
    return length >= MIN_PHONE_DIGITS && length <= 15;
  }, 'Enter a phone number with 7 to 15 digits.');

function isInSupportedYears(text: string): boolean {
  return text >= '1970' && text < '2200';
}

const YEARS = 'Choose a year from 1970 to 2199.';

export const localDate = z.iso.date('Choose a date, as YYYY-MM-DD.').refine(isInSupportedYears, YEARS);

export function instant(missing = 'Give a time in ISO 8601, with its zone.'): z.ZodISODateTime {
  return z.iso.datetime({ offset: true, error: missing }).refine(isInSupportedYears, YEARS);
}

export function wholeMinuteInstant(missing: string): z.ZodISODateTime {
  return instant(missing).refine((text) => !(Date.parse(text) % MINUTE_MS), 'Choose a whole minute.');
}

/** What every synced record has. Of two copies of a record, the one with the higher stamp is the newer. */
export const stamped = z.object({ id: z.guid(), stamp: z.int() });

export const idParams = z.object({ id: recordId() });

export const version = z.int('Send the version that this change started from.').min(1).max(2_000_000_000);

export const flag = z.boolean('Give true or false.');

export const pageQuery = z.object({ cursor: line(200).optional() });

export function listOf<Item extends z.ZodType>(
  item: Item,
): z.ZodObject<{ items: z.ZodArray<Item>; nextCursor: z.ZodOptional<z.ZodString> }> {
  return z.object({ items: z.array(item), nextCursor: z.string().optional() });
}
