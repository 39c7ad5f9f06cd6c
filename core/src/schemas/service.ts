import * as z from 'zod';
import { MAX_PRICE_MINOR } from '../money/prices';
import { MAX_BUFFER_MIN, MAX_DURATION_MIN } from '../scheduling/overlap';
import { hoursRule, weeklyRules } from './availability';
import {
  clearable,
  flag,
  line,
  paragraphs,
  recordId,
  requiredLine,
  stamped,
  version,
  wholeNumber,
} from './fields';

export const visitDuration = wholeNumber(5, MAX_DURATION_MIN, 'minutes').multipleOf(
  5,
  'Use steps of 5 minutes.',
);
export const visitPrice = wholeNumber(0, MAX_PRICE_MINOR, 'minor units');
export const MAX_CAPACITY = 100;
export const classCapacity = wholeNumber(1, MAX_CAPACITY, 'places');

export const SERVICE_COLORS = ['orange', 'gold', 'green', 'blue', 'purple', 'pink'] as const;
export type ServiceColor = (typeof SERVICE_COLORS)[number];
const serviceColor = z.enum(SERVICE_COLORS, `Choose one of ${SERVICE_COLORS.join(', ')}.`);

export const serviceFields = z.object({
  name: requiredLine(80, 'Enter a name for the service.'),
  durationMin: visitDuration,
  priceMinor: visitPrice,
  bufferMin: wholeNumber(0, MAX_BUFFER_MIN, 'minutes').optional(),
  category: clearable(line(60)),
  color: serviceColor.nullish().describe('Marks it in the Schedule. Clients do not see it.'),
  instructions: clearable(paragraphs(2000)),
  placeId: recordId().nullish(),
  capacity: classCapacity.nullish().describe('Makes it a class. Null is one to one.'),
  hours: weeklyRules.nullish().describe('They narrow the working hours. Null takes all of those.'),
  bookableOnline: flag.optional(),
  taxed: flag.optional().describe('False leaves the practice’s tax off it.'),
  formId: recordId().nullish().describe('The form that its clients are asked to fill in.'),
  formYearly: flag.optional().describe('They are asked every year, not just once.'),
  archived: flag.optional(),
});

export const serviceInput = serviceFields.extend({ id: recordId().optional() });
export const servicePatch = serviceFields.partial().extend({ version: version.optional() });

export const serviceRecord = stamped.extend({
  name: z.string(),
  durationMin: z.int(),
  priceMinor: z.int(),
  bufferMin: z.int(),
  category: z.string().nullable(),
  color: serviceColor.nullable(),
  instructions: z.string().nullable(),
  placeId: z.guid().nullable(),
  capacity: z.int().nullable(),
  hours: z.array(hoursRule).nullable(),
  bookableOnline: z.boolean(),
  taxed: z.boolean(),
  formId: z.guid().nullable(),
  formYearly: z.boolean(),
  archived: z.boolean(),
  version: z.int(),
  updatedAt: z.iso.datetime(),
});
export type Service = z.infer<typeof serviceRecord>;
